<resources>
    <color name="app_background">#121A1B</color>
    <color name="app_primary">#7FD1C8</color>
</resources>
