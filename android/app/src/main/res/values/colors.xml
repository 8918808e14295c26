<resources>
    <color name="brand">#2196F3</color>
    <color name="page">#F5F5F5</color>
</resources>
