<resources>
    <string name="app_name">JlptReading</string>
</resources>
