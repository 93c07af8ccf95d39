<resources>
    <color name="brand_background">#0A3A33</color>
    <color name="accent">#0B5C50</color>
</resources>
