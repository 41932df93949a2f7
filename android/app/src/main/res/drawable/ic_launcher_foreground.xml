<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="29.04" android:translateY="29.04" android:scaleX="0.78" android:scaleY="0.78">
        <path
            android:pathData="M4 51C12 58 23 55 32 47.5C42 39.5 54 32 54 20.5C54 13 48.5 9 43 9C35 9 26.5 16 26.5 24.5C26.5 32 37.5 32 37.5 24.5C37.5 16 29 9 21 9C15.5 9 10 13 10 20.5C10 32 22 39.5 32 47.5C41 55 52 58 60 51"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.4" />
    </group>
</vector>
