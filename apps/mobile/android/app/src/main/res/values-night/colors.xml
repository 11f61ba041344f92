<resources>
    <color name="accent">#4DB882</color>
</resources>
