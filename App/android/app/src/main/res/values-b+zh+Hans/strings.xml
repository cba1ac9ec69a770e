<resources>
    <string name="uploads">上传</string>
</resources>
