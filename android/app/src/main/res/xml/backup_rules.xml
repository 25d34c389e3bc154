<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier; equal to cloud-backup in data_extraction_rules.xml. -->
<full-backup-content>
    <exclude domain="file" path="datastore" />
    <exclude domain="sharedpref" path="RN_KEYCHAIN.xml" />
    <exclude domain="file" path="photos" />
</full-backup-content>
