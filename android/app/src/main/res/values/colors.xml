<resources>
    <color name="ground">#F7F8FD</color>
    <color name="brand">#0A3A9B</color>
</resources>
