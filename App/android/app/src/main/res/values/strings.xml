<resources>
    <string name="app_name" translatable="false">Stowshot</string>
    <!-- The name of the sending notice in Android's settings. -->
    <string name="uploads">Uploads</string>
</resources>
