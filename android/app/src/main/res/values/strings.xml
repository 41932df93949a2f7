<resources>
    <string name="app_name">Yuito</string>
</resources>
