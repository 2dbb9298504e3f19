<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Anything that is not included is excluded. -->
<full-backup-content>
  <include domain="database" path="." />
  <include domain="file" path="photos" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
