<resources>
    <color name="app_background">#0F1412</color>
    <color name="app_primary">#6FD0A6</color>
</resources>
