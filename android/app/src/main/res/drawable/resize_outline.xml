<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="12dp" />
    <solid android:color="@color/resize_fill" />
    <stroke
        android:width="2dp"
        android:color="@color/accent" />
</shape>
