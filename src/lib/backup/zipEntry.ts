import { Inflate } from 'fflate';

import { assertWithinLimit, InvalidBackupError } from './backupErrors';
import { readCompressedBytes, type ZipEntry } from './zipDirectory';
import type { FileRangeReader } from '../../services/FileStore';
import { startTimeSlice } from '../tasks/timeSlice';

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Deflate expands at most 1,032 times, so one step yields at most 17 MB whatever size the entry declares. */
const INFLATE_STEP_BYTE_COUNT = 16 * 1024;

async function inflateEntry(compressedBytes: Uint8Array, entry: ZipEntry): Promise<Uint8Array> {
  const { yieldIfExpired } = startTimeSlice();
  const bytes = new Uint8Array(entry.byteCount);
  let length = 0;
  const inflater = new Inflate((part) => {
    // Throws a RangeError as soon as the output exceeds the declared size.
    bytes.set(part, length);
    length += part.length;
  });

  try {
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_STEP_BYTE_COUNT) {
      const endOffset = offset + INFLATE_STEP_BYTE_COUNT;
      inflater.push(compressedBytes.subarray(offset, endOffset), endOffset >= compressedBytes.length);
      await yieldIfExpired();
    }
  } catch (error) {
    throw new InvalidBackupError('damaged', `Cannot inflate "${entry.name}": ${error}`);
  }
  return bytes;
}

export function assertEntrySize(entry: ZipEntry, maxByteCount: number): void {
  assertWithinLimit(`Size of "${entry.name}"`, Math.max(entry.byteCount, entry.compressedByteCount), maxByteCount);
}

/** Call `assertEntrySize` first. Entries are deflated only in a backup that was unzipped and zipped again. */
export async function readZipEntry(reader: FileRangeReader, entry: ZipEntry): Promise<Uint8Array> {
  const { name, isEncrypted, compressionMethod } = entry;
  if (isEncrypted) throw new InvalidBackupError('unsupportedZip', `Entry "${name}" is encrypted`);
  if (compressionMethod === STORE_METHOD) return readCompressedBytes(reader, entry);
  if (compressionMethod === DEFLATE_METHOD) return inflateEntry(await readCompressedBytes(reader, entry), entry);
  throw new InvalidBackupError('unsupportedZip', `Entry "${name}" has compressionMethod ${compressionMethod}`);
}
