<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@drawable/window_background</item>
        <item name="android:windowLightStatusBar">@bool/is_background_light</item>
    </style>

    <!-- Android 12 and later ignore windowBackground and draw the app icon on one color. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/background_top</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background_top</item>
    </style>
</resources>
