<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:rotation="-8">
        <path
            android:pathData="M38,34 H70 Q74,34 74,38 V62 L62,74 H38 Q34,74 34,70 V38 Q34,34 38,34 Z M44,53 L50,59 L63,45"
            android:strokeColor="@android:color/black"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
        <path
            android:fillColor="@android:color/black"
            android:pathData="M74,62 L62,74 V65 Q62,62 65,62 Z" />
    </group>
</vector>
