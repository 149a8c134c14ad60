<resources>
    <string name="app_name">FieldService</string>
</resources>
