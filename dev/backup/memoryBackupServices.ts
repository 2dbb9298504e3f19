import { createHash } from 'node:crypto';

import type { BackupServices, PickedFile } from '../../src/services/BackupServices';

export const PICKED_FILE_URI = 'file:///downloads/backup.zip';

/** The picker returns the file at `PICKED_FILE_URI`. If `files` has none, the user closes the picker. */
export function createMemoryBackupServices(files: Map<string, Uint8Array>): BackupServices {
  async function pickFile(): Promise<PickedFile | null> {
    const bytes = files.get(PICKED_FILE_URI);
    return bytes === undefined ? null : { uri: PICKED_FILE_URI, byteCount: bytes.length, isTemporaryCopy: false };
  }

  return { filePicker: { pickFile }, computeSha256: async (bytes) => createHash('sha256').update(bytes).digest() };
}
