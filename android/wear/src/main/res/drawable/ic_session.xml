<?xml version="1.0" encoding="utf-8"?>
<!-- The bookmark of the phone's Mark button. The watch face tints it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M7,3H17Q19,3 19,5V21L12,17L5,21V5Q5,3 7,3Z" />
</vector>
