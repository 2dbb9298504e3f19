import type { BackupServices } from '../../services/BackupServices';

export function createPhoneBackupServices(): BackupServices {
  return {};
}
