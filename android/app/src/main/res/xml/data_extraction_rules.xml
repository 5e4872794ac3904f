<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <device-transfer>
        <!-- The bearer token is encrypted with a Keystore key, which does not move to the new phone. -->
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
