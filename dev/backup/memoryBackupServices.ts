import type { BackupServices } from '../../src/services/BackupServices';

export function createMemoryBackupServices(_files: Map<string, Uint8Array>): BackupServices {
  return {};
}
