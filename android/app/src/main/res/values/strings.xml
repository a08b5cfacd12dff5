<resources>
    <string name="app_name" translatable="false">Perch</string>
    <string name="new_note">New note</string>

    <!-- The notification uses these until JavaScript has stored its labels in the language of the app. -->
    <string name="notification_channel_name">Floating notes</string>
    <string name="notification_counts">{open} open · {minimized} minimized</string>
    <string name="notification_no_notes">No notes on screen</string>
    <string name="notification_show_all">Show all</string>
    <string name="notification_hide_all">Hide all</string>
    <string name="notification_permission_missing">Notes can’t float over other apps</string>
    <string name="notification_grant_permission">Grant permission</string>
    <string name="notification_restore_notes">Tap to restore notes</string>
</resources>
