<resources>
    <string name="uploads">Subidas</string>
</resources>
