<resources>
    <string name="app_name">Synced Band</string>
</resources>
