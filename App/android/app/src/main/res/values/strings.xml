<resources>
    <string name="app_name">Stowshot</string>
</resources>
