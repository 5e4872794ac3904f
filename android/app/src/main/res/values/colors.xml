<resources>
    <color name="background">#F2EBDC</color>
    <color name="accent">#80510A</color>
</resources>
