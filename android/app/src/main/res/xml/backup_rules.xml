<!-- Android 11 and earlier. Same content as cloud-backup in data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="async-storage" />
</full-backup-content>
