<resources>

    <!-- Android 12 and later draw the adaptive icon on this colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>

</resources>
