<!-- Android 12 and later. The session token (files/datastore) is never copied: its Keystore key
     does not leave the device, so a copy could not be decrypted. -->
<data-extraction-rules>
    <!-- Records and settings only. Photos could exceed the 25 MB quota, which stops the whole backup. -->
    <cloud-backup>
        <include domain="database" path="." />
        <include domain="file" path="async-storage" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="." />
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
