<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-8" android:translateY="-8">
        <path android:fillColor="@color/on_brand" android:pathData="M10 23V16Q10 10 16 10H23V14H16Q14 14 14 16V23ZM41 10H48Q54 10 54 16V23H50V16Q50 14 48 14H41ZM54 41V48Q54 54 48 54H41V50H48Q50 50 50 48V41ZM23 54H16Q10 54 10 48V41H14V48Q14 50 16 50H23ZM20 22H44Q46 22 46 24V40Q46 42 44 42H20Q18 42 18 40V24Q18 22 20 22ZM22 26V38H24V26ZM28 26V38H30V26ZM34 26V38H36V26ZM40 26V38H42V26Z" />
    </group>
</vector>
