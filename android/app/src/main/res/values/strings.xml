<resources>
    <string name="app_name">Keepby</string>
</resources>
