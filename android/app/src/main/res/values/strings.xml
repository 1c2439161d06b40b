<resources>
    <string name="app_name">Rolvia</string>
</resources>
