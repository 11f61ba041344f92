<resources>
    <string name="app_name">JLPT Reading</string>
</resources>
