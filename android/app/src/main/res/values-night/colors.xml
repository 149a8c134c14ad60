<resources>
    <color name="page">#0B1623</color>
    <color name="primary">#F2A154</color>
</resources>
