import { assertWithinLimit, InvalidBackupError } from './backupErrors';
import { RESTORE_LIMITS } from './backupFormat';
import type { FileRangeReader } from '../../services/FileStore';

// Signatures, lengths and field offsets are those of PKWARE's APPNOTE.TXT, section 4.3. Fields are little-endian.
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_LENGTH = 0xffff;
const ENCRYPTION_FLAG = 1;

export interface ZipEntry {
  /** With forward slashes. Used for lookup only, never as a file path. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

function createFieldReader(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const decoder = new TextDecoder();
  return {
    hasRecord: ({ signature, length }: typeof END_RECORD, offset: number) =>
      offset + length <= bytes.length && view.getUint32(offset, true) === signature,
    readUint16: (offset: number) => view.getUint16(offset, true),
    readUint32: (offset: number) => view.getUint32(offset, true),
    readText: (offset: number, length: number) => decoder.decode(bytes.subarray(offset, offset + length)),
  };
}

async function readExactRange(reader: FileRangeReader, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > reader.byteCount)
    throw new InvalidBackupError('damaged', `Range ${offset}+${length} exceeds the file size ${reader.byteCount}`);
  return reader.readRange(offset, length);
}

async function readEndRecord(reader: FileRangeReader) {
  const tailLength = Math.min(reader.byteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = createFieldReader(await reader.readRange(reader.byteCount - tailLength, tailLength));

  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset--) {
    const commentLength = tailLength - offset - END_RECORD.length;
    if (tail.hasRecord(END_RECORD, offset) && tail.readUint16(offset + 20) === commentLength) {
      return {
        entryCount: tail.readUint16(offset + 10),
        directoryByteCount: tail.readUint32(offset + 12),
        directoryOffset: tail.readUint32(offset + 16),
        comment: tail.readText(offset + END_RECORD.length, commentLength),
      };
    }
  }

  const startsAsZip = createFieldReader(await reader.readRange(0, LOCAL_HEADER.length)).hasRecord(LOCAL_HEADER, 0);
  throw new InvalidBackupError(startsAsZip ? 'truncated' : 'notBackup', 'End of central directory record not found');
}

/** Reads the comment and the central directory of a zip, without loading its entries. */
export async function readZipDirectory(reader: FileRangeReader): Promise<{ comment: string; entries: ZipEntry[] }> {
  if (reader.byteCount === 0) throw new InvalidBackupError('empty', 'File size is 0');
  assertWithinLimit('File size', reader.byteCount, RESTORE_LIMITS.archiveByteCount);
  const { entryCount, directoryByteCount, directoryOffset, comment } = await readEndRecord(reader);
  assertWithinLimit('entryCount', entryCount, RESTORE_LIMITS.entryCount);
  assertWithinLimit('directoryByteCount', directoryByteCount, RESTORE_LIMITS.directoryByteCount);

  const directory = createFieldReader(await readExactRange(reader, directoryOffset, directoryByteCount));
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    if (!directory.hasRecord(DIRECTORY_HEADER, offset))
      throw new InvalidBackupError('damaged', `No central directory header at offset ${directoryOffset + offset}`);

    const nameLength = directory.readUint16(offset + 28);
    const extraFieldLength = directory.readUint16(offset + 30);
    const commentLength = directory.readUint16(offset + 32);
    entries.push({
      name: directory.readText(offset + DIRECTORY_HEADER.length, nameLength).replaceAll('\\', '/'),
      isEncrypted: (directory.readUint16(offset + 8) & ENCRYPTION_FLAG) !== 0,
      compressionMethod: directory.readUint16(offset + 10),
      compressedByteCount: directory.readUint32(offset + 20),
      byteCount: directory.readUint32(offset + 24),
      headerOffset: directory.readUint32(offset + 42),
    });
    offset += DIRECTORY_HEADER.length + nameLength + extraFieldLength + commentLength;
  }

  const totalByteCount = entries.reduce((byteCount, entry) => byteCount + entry.byteCount, 0);
  assertWithinLimit('Total entry size', totalByteCount, RESTORE_LIMITS.archiveByteCount);
  return { comment, entries };
}

/** Returns the bytes of `entry` as they are stored in the archive. */
export async function readCompressedBytes(reader: FileRangeReader, entry: ZipEntry): Promise<Uint8Array> {
  const header = createFieldReader(await readExactRange(reader, entry.headerOffset, LOCAL_HEADER.length));
  if (!header.hasRecord(LOCAL_HEADER, 0))
    throw new InvalidBackupError('damaged', `No local header at offset ${entry.headerOffset}`);

  const nameLength = header.readUint16(26);
  const extraFieldLength = header.readUint16(28);
  const contentOffset = entry.headerOffset + LOCAL_HEADER.length + nameLength + extraFieldLength;
  return readExactRange(reader, contentOffset, entry.compressedByteCount);
}
