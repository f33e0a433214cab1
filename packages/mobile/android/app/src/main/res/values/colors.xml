<resources>
    <color name="brand">#0761E0</color>
    <color name="page">#F5F5F8</color>
</resources>
