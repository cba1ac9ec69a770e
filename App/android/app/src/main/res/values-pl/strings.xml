<resources>
    <string name="uploads">Wysyłanie</string>
</resources>
