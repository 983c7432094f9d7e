<resources>
    <color name="primary_fill">#D04800</color>
    <color name="screen_background">#F8F8F8</color>
</resources>
