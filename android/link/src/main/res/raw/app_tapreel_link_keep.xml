<?xml version="1.0" encoding="utf-8"?>
<!-- No code refers to this array, so resource shrinking would remove it from both apps. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities" />
