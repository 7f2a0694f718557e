<resources>
    <color name="bootsplash_background">#1B140D</color>
    <color name="accent">#F79431</color>
</resources>
