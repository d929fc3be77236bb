<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Google Play services reads this array by name. The value is a Capability of the link module. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>tapreel_watch</item>
    </string-array>
</resources>
