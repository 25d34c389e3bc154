<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. react-native-keychain writes to datastore and RN_KEYCHAIN.xml. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="datastore" />
        <exclude domain="sharedpref" path="RN_KEYCHAIN.xml" />
        <!-- Android skips the whole backup of an app above 25 MB. -->
        <exclude domain="file" path="photos" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="datastore" />
        <exclude domain="sharedpref" path="RN_KEYCHAIN.xml" />
    </device-transfer>
</data-extraction-rules>
