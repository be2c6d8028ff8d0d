<resources>
    <color name="background">#14151E</color>
    <color name="accent">#FFC377</color>
</resources>
