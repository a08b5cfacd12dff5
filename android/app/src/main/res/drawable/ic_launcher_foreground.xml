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
            android:fillColor="@color/icon_paper"
            android:pathData="M36,32 H72 Q76,32 76,36 V63 L63,76 H36 Q32,76 32,72 V36 Q32,32 36,32 Z" />
        <path
            android:fillColor="@color/icon_paper_edge"
            android:pathData="M36,32 H72 Q76,32 76,36 V40 H32 V36 Q32,32 36,32 Z" />
        <path
            android:fillColor="@color/icon_paper_curl"
            android:pathData="M76,63 L63,76 Q65,72 64.5,67 Q64.3,64.3 67,64.5 Q72,65 76,63 Z" />
        <path
            android:pathData="M43,56 L50,63 L64,48"
            android:strokeColor="@color/icon_mark"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
    </group>
</vector>
