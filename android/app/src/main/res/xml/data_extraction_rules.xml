<!-- Records only. Tokens are encrypted with a key that cannot leave the phone. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="async-storage" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="async-storage" />
    </device-transfer>
</data-extraction-rules>
