<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:startColor="#F0305E"
        android:centerColor="#D20236"
        android:endColor="#9E0129" />
</shape>
