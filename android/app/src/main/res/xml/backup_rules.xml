<!-- Android 11 and earlier. Keep the list equal to the one in data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="arribo.sqlite" />
    <include domain="database" path="arribo.sqlite-wal" />
</full-backup-content>
