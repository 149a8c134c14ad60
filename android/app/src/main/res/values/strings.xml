<resources>
    <string name="app_name">Field Service</string>
</resources>
