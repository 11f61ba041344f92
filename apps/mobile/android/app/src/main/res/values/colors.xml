<resources>
    <color name="bootsplash_background">#0f7048</color>
    <color name="accent">#0F7048</color>
</resources>
