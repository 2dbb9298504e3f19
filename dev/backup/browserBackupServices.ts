import type { BackupServices } from '../../src/services/BackupServices';

export function createBrowserBackupServices(): BackupServices {
  return {};
}
