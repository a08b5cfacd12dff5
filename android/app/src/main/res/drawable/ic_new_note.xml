<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M5,3 H19 Q21,3 21,5 V15.5 L15.5,21 H5 Q3,21 3,19 V5 Q3,3 5,3 Z M11.5,7.5 V15.5 M7.5,11.5 H15.5"
        android:strokeColor="@android:color/white"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:fillColor="@android:color/white"
        android:pathData="M21,15.5 L15.5,21 V17 Q15.5,15.5 17,15.5 Z" />
</vector>
