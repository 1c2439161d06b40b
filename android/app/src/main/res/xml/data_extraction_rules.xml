<!-- For Android 12 and later, where allowBackup="false" stops cloud backups but not device transfers. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <!-- The directories of nativeStorage.ts and nativeFiles.ts. The tokens' key cannot leave the device. -->
    <device-transfer>
        <include domain="file" path="storage" />
        <include domain="file" path="files" />
    </device-transfer>
</data-extraction-rules>
