<resources>
    <string name="app_name">Sidelight</string>
</resources>
