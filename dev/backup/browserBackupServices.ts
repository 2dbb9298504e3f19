// expo-document-picker and expo-crypto both run in a browser.
export { createPhoneBackupServices as createBrowserBackupServices } from '../../src/platform/backup/phoneBackupServices';
