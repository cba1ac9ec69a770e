<!-- From Android 13, the system's settings offer these for Stowshot alone. -->
<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="es" />
    <locale android:name="pl" />
    <locale android:name="vi" />
    <locale android:name="zh-Hans" />
</locale-config>
