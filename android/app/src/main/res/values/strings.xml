<resources>
    <string name="app_name">Tapreel</string>
</resources>
