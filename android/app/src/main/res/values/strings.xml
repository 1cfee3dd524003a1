<resources>
    <string name="app_name">Luckpenny</string>
</resources>
