<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="WearTheme" parent="@android:style/Theme.DeviceDefault">
        <item name="android:windowBackground">@android:color/black</item>
        <!-- A tap that slides on a moving wrist must not close a session's screen. IdleScreen handles the swipe itself. -->
        <item name="android:windowSwipeToDismiss">false</item>
    </style>
</resources>
