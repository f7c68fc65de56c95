<resources>
    <color name="launch_background">#123268</color>
    <color name="accent">#FFCD2E</color>
</resources>
