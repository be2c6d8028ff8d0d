<resources>
    <string name="app_name">Awning</string>
</resources>
