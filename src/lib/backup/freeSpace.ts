import { InsufficientSpaceError } from './backupErrors';
import type { FileStore } from '../../services/FileStore';

/** Left free so that the journal can still be saved. */
const RESERVED_BYTE_COUNT = 50e6;

/** Returns the space that must be freed before `requiredByteCount` bytes can be written, or 0. */
export async function getMissingByteCount(fileStore: FileStore, requiredByteCount: number): Promise<number> {
  return Math.max(0, requiredByteCount + RESERVED_BYTE_COUNT - (await fileStore.getFreeByteCount()));
}

export async function assertFreeSpace(fileStore: FileStore, requiredByteCount: number): Promise<void> {
  const missingByteCount = await getMissingByteCount(fileStore, requiredByteCount);
  if (missingByteCount > 0) throw new InsufficientSpaceError(missingByteCount);
}
