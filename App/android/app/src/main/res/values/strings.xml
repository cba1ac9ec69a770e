<resources>
    <string name="app_name">Stowshot</string>
    <!-- The name of the sending notice in Android's settings. -->
    <string name="uploads">Uploads</string>
</resources>
