<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54,40 V68 M40,54 H68"
        android:strokeColor="@color/icon_mark"
        android:strokeLineCap="round"
        android:strokeWidth="5" />
</vector>
