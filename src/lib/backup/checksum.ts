import { InvalidBackupError } from './backupErrors';
import { concatBytes } from './concatBytes';
import type { ComputeSha256 } from '../../services/BackupServices';
import type { FileAppender, FileRangeReader } from '../../services/FileStore';
import type { TaskContext } from '../tasks/taskContext';

// A backup ends with its checksum: SHA-256 over the concatenated SHA-256 digests of each chunk of the bytes before it.
// expo-crypto has no incremental digest, so hashing by chunk is what keeps memory bounded.
export const CHECKSUM_LENGTH = 64;
const CHUNK_BYTE_COUNT = 1024 * 1024;

export async function computeHexDigest(computeSha256: ComputeSha256, bytes: Uint8Array): Promise<string> {
  return Array.from(await computeSha256(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export async function assertDigest(
  computeSha256: ComputeSha256,
  name: string,
  bytes: Uint8Array,
  expectedDigest: string,
) {
  const digest = await computeHexDigest(computeSha256, bytes);
  if (digest !== expectedDigest)
    throw new InvalidBackupError('damaged', `SHA-256 of ${name} must be ${expectedDigest}, got ${digest}`);
}

/** Hashes the bytes on their way to `appender`, which receives them one chunk at a time. */
export function createChecksumWriter(computeSha256: ComputeSha256, appender: FileAppender) {
  const chunkDigests: Uint8Array[] = [];
  let chunk = new Uint8Array(CHUNK_BYTE_COUNT);
  let chunkLength = 0;

  async function appendChunk(bytes: Uint8Array): Promise<void> {
    chunkDigests.push(await computeSha256(bytes));
    await appender.appendBytes(bytes);
  }

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    let offset = 0;
    while (offset < bytes.length) {
      const part = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT - chunkLength);
      chunk.set(part, chunkLength);
      chunkLength += part.length;
      offset += part.length;
      if (chunkLength === CHUNK_BYTE_COUNT) {
        await appendChunk(chunk);
        chunk = new Uint8Array(CHUNK_BYTE_COUNT);
        chunkLength = 0;
      }
    }
  }

  /** Writes the last, partial chunk and then the checksum. */
  async function writeChecksum(): Promise<void> {
    if (chunkLength > 0) await appendChunk(chunk.slice(0, chunkLength));
    const checksum = await computeHexDigest(computeSha256, concatBytes(chunkDigests));
    await appender.appendBytes(new TextEncoder().encode(checksum));
  }

  return { writeBytes, writeChecksum };
}

export async function assertChecksum(
  computeSha256: ComputeSha256,
  reader: FileRangeReader,
  expectedChecksum: string,
  task: TaskContext,
): Promise<void> {
  const endOffset = reader.byteCount - CHECKSUM_LENGTH;
  const chunkDigests: Uint8Array[] = [];
  for (let offset = 0; offset < endOffset; offset += CHUNK_BYTE_COUNT) {
    task.signal.throwIfAborted();
    task.reportProgress({ label: 'Reading the file', fraction: offset / endOffset });
    const chunk = await reader.readRange(offset, Math.min(CHUNK_BYTE_COUNT, endOffset - offset));
    chunkDigests.push(await computeSha256(chunk));
  }
  await assertDigest(computeSha256, 'the chunk digests', concatBytes(chunkDigests), expectedChecksum);
}
