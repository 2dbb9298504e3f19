export function SyncSettingsSection() {
  return null;
}
