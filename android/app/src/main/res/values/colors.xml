<resources>
    <color name="app_background">#F7F6F1</color>
    <color name="app_primary">#17694F</color>
    <color name="mark_background">#12463A</color>
</resources>
