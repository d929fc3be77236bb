<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Tapreel</string>

    <string name="start">Start</string>
    <string name="all_marks_sent">All marks sent</string>
    <string name="not_saved">Not saved. Tap to retry</string>
    <string name="load_failed">Can’t open your marks</string>
    <string name="retry">Retry</string>
    <plurals name="pending_count">
        <item quantity="one">%d pending</item>
        <item quantity="other">%d pending</item>
    </plurals>

    <string name="mark">Mark</string>
    <string name="mark_with_count">Mark · %d</string>
    <string name="mark_as_tag">Mark as %s</string>
    <plurals name="mark_count">
        <item quantity="one">%,d mark</item>
        <item quantity="other">%,d marks</item>
    </plurals>
    <string name="limit_reached">Limit reached</string>
    <string name="limit_advice">%,d marks. End this session to start another.</string>

    <string name="hold_to_end">Hold to end</string>
    <string name="keep_holding">Keep holding to end</string>
    <string name="end_session">End session</string>
    <string name="elapsed_time">Elapsed time %s</string>
    <string name="elapsed_minutes">%d min</string>

    <string name="session_in_progress">Session in progress</string>
    <string name="open_to_mark">Open to mark a moment</string>
</resources>
