<?xml version="1.0" encoding="utf-8"?>
<!-- The manifest turns cloud backup off. A move to a new phone takes the waiting photos and their records, but not the sign-in. -->
<data-extraction-rules>
    <device-transfer>
        <!-- The keychain, whose key never leaves the phone that made it. -->
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
