<resources>
    <color name="app_background">#FAF6F0</color>
    <color name="app_primary">#0F5C5A</color>
    <color name="ic_launcher_background">#0F5C5A</color>
</resources>
