<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- Light, because the app has no dark palette. -->
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <!-- Some vendors invert light apps in dark mode, which would change the fit colours. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- Text selection and its handles. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <!-- In use until MainActivity.onCreate. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_background</item>
    </style>

</resources>
