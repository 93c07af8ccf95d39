<!-- Only the database is backed up. The session token's key cannot leave the device. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="arribo.sqlite" />
        <include domain="database" path="arribo.sqlite-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="arribo.sqlite" />
        <include domain="database" path="arribo.sqlite-wal" />
    </device-transfer>
</data-extraction-rules>
