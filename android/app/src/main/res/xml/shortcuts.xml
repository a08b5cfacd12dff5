<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@mipmap/ic_shortcut_new_note"
        android:shortcutId="new_note"
        android:shortcutShortLabel="@string/new_note">
        <intent
            android:action="app.perch.notes.action.NEW_NOTE"
            android:targetClass="app.perch.notes.commands.CommandActivity"
            android:targetPackage="app.perch.notes" />
    </shortcut>
</shortcuts>
