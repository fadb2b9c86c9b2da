<resources>
    <string name="app_name">坦途</string>
</resources>
