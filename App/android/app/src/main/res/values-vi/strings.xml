<resources>
    <string name="uploads">Tải lên</string>
</resources>
