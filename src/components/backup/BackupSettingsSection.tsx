export function BackupSettingsSection() {
  return null;
}
