<resources>
    <color name="background">#FAF7F2</color>
    <color name="accent">#8F4B00</color>
    <color name="launcher_background">#FFB048</color>
</resources>
