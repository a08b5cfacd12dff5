<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- Follows the system, and gives the splash screen its background. -->
    <style name="AppTheme" parent="DayTheme" />

    <!-- ThemeController applies one of these over the other at run time, so both must set the same items. -->
    <style name="DayTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/day_accent_text</item>
        <item name="android:colorBackgroundFloating">@color/day_surface</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:popupMenuStyle">@style/PopupMenu</item>
        <item name="android:statusBarColor">@color/day_background</item>
        <item name="android:textColorPrimary">@color/day_text</item>
        <item name="android:windowBackground">@color/day_background</item>
        <item name="android:windowLightStatusBar">true</item>
    </style>

    <style name="NightTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/night_accent_text</item>
        <item name="android:colorBackgroundFloating">@color/night_surface</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:popupMenuStyle">@style/PopupMenu</item>
        <item name="android:statusBarColor">@color/night_background</item>
        <item name="android:textColorPrimary">@color/night_text</item>
        <item name="android:windowBackground">@color/night_background</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <style name="PopupMenu" parent="android:Widget.Material.PopupMenu">
        <item name="android:popupBackground">@drawable/popup_menu_background</item>
    </style>

    <style name="TranslucentTheme" parent="android:Theme.Translucent.NoTitleBar">
        <item name="android:navigationBarColor">@android:color/transparent</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowAnimationStyle">@null</item>
        <item name="android:windowDisablePreview">true</item>
        <item name="android:windowDrawsSystemBarBackgrounds">true</item>
    </style>
</resources>
