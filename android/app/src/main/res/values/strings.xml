<resources>
    <string name="app_name">Cardstill</string>
</resources>
