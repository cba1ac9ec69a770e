<resources>
    <color name="brand">#0B6470</color>
    <color name="on_brand">#FFFFFF</color>
    <color name="accent">#0B6470</color>
    <color name="background">#F2F2F6</color>
</resources>
