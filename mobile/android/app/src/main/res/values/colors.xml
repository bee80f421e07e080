<resources>
    <color name="primary">#4F46E5</color>
    <color name="screen_background">#F7F8FB</color>
    <color name="splash_background">#4F46E5</color>
</resources>
