<resources>
    <!-- From Android 12 the system draws the launch screen itself. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/brand</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/mark</item>
    </style>
</resources>
