<resources>
    <string name="app_name">Evenway</string>
</resources>
