<resources>
    <string name="app_name">Arribo</string>
</resources>
