<resources>
    <string name="app_name">Sivitas</string>
</resources>
