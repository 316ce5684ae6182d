<resources>
    <string name="app_name">FlipSleeve</string>
</resources>
