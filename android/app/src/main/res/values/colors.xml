<resources>
    <color name="bootsplash_background">#10375c</color>
    <color name="page">#F7F9FC</color>
    <color name="primary">#10375C</color>
</resources>
