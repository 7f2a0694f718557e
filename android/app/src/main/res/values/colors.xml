<resources>
    <color name="bootsplash_background">#FFF2D9</color>
    <color name="icon_background">#FFF2D9</color>
    <color name="accent">#EF7E06</color>
</resources>
