<resources>
    <string name="app_name">Throughline</string>
</resources>
