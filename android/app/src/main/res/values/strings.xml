<resources>
    <string name="app_name">Warhost</string>
</resources>
