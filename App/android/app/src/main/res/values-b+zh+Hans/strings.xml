<resources>
    <string name="uploads">上传任务</string>
</resources>
