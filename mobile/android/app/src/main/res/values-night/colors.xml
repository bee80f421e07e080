<resources>
    <color name="primary">#A5B4FC</color>
    <color name="screen_background">#0D1019</color>
    <color name="splash_background">#0D1019</color>
</resources>
