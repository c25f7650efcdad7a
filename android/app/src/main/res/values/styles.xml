<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <!-- The text cursor, selection handles and the date picker use colorAccent. -->
    <item name="colorAccent">@color/accent_text</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/background</item>
    <item name="android:windowLightNavigationBar">@bool/is_light_theme</item>
    <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
  </style>
</resources>
