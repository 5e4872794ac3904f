<resources>
    <color name="background">#131110</color>
    <color name="accent">#E4B865</color>
</resources>
