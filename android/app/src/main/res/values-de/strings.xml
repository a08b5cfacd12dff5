<resources>
    <string name="new_note">Neue Notiz</string>

    <string name="notification_channel_name">Schwebende Notizen</string>
    <string name="notification_counts">{open} offen · {minimized} minimiert</string>
    <string name="notification_no_notes">Keine Notizen auf dem Bildschirm</string>
    <string name="notification_show_all">Alle zeigen</string>
    <string name="notification_hide_all">Alle ausblenden</string>
    <string name="notification_permission_missing">Notizen können nicht über anderen Apps schweben</string>
    <string name="notification_grant_permission">Berechtigung erteilen</string>
    <string name="notification_restore_notes">Zum Wiederherstellen der Notizen tippen</string>
</resources>
