<resources>
    <color name="accent">#5CC8D4</color>
    <color name="background">#000000</color>
</resources>
