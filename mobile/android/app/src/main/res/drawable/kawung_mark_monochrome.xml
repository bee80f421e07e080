<?xml version="1.0" encoding="utf-8"?>
<!-- Themed icons use only the alpha channel, so the amber petal is translucent here. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.42"
        android:scaleY="0.42"
        android:translateX="33"
        android:translateY="33">
        <path
            android:fillColor="#8CFFFFFF"
            android:pathData="M54.5,45.5 A30,16 -45 0 1 97,3 A30,16 -45 0 1 54.5,45.5 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M54.5,54.5 A30,16 45 0 1 97,97 A30,16 45 0 1 54.5,54.5 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M45.5,54.5 A30,16 -45 0 1 3,97 A30,16 -45 0 1 45.5,54.5 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M45.5,45.5 A30,16 45 0 1 3,3 A30,16 45 0 1 45.5,45.5 Z" />
    </group>
</vector>
