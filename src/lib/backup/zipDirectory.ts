import { assertWithinLimit, InvalidBackupError } from './backupErrors';
import { RESTORE_LIMITS } from './backupFormat';
import { createDataView, DIRECTORY_HEADER, END_RECORD, LOCAL_HEADER } from './zipFormat';
import type { FileRangeReader } from '../../services/FileStore';
import { startTimeSlice } from '../tasks/timeSlice';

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
  const view = createDataView(bytes);
  const decoder = new TextDecoder();
  return {
    hasRecord: ({ signature, length }: { signature: number; length: number }, offset: number) =>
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
  const { fields } = END_RECORD;
  const tailLength = Math.min(reader.byteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = createFieldReader(await reader.readRange(reader.byteCount - tailLength, tailLength));

  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset--) {
    const commentLength = tailLength - offset - END_RECORD.length;
    if (tail.hasRecord(END_RECORD, offset) && tail.readUint16(offset + fields.commentLength) === commentLength) {
      return {
        entryCount: tail.readUint16(offset + fields.entryCount),
        directoryByteCount: tail.readUint32(offset + fields.directoryByteCount),
        directoryOffset: tail.readUint32(offset + fields.directoryOffset),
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
  const { fields } = DIRECTORY_HEADER;
  const { yieldIfExpired } = startTimeSlice();
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    if (!directory.hasRecord(DIRECTORY_HEADER, offset))
      throw new InvalidBackupError('damaged', `No central directory header at offset ${directoryOffset + offset}`);

    const nameLength = directory.readUint16(offset + fields.nameLength);
    const extraFieldLength = directory.readUint16(offset + fields.extraFieldLength);
    const commentLength = directory.readUint16(offset + fields.commentLength);
    entries.push({
      name: directory.readText(offset + DIRECTORY_HEADER.length, nameLength).replaceAll('\\', '/'),
      isEncrypted: (directory.readUint16(offset + fields.flags) & ENCRYPTION_FLAG) !== 0,
      compressionMethod: directory.readUint16(offset + fields.compressionMethod),
      compressedByteCount: directory.readUint32(offset + fields.compressedByteCount),
      byteCount: directory.readUint32(offset + fields.byteCount),
      headerOffset: directory.readUint32(offset + fields.headerOffset),
    });
    offset += DIRECTORY_HEADER.length + nameLength + extraFieldLength + commentLength;
    await yieldIfExpired();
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

  const nameLength = header.readUint16(LOCAL_HEADER.fields.nameLength);
  const extraFieldLength = header.readUint16(LOCAL_HEADER.fields.extraFieldLength);
  const contentOffset = entry.headerOffset + LOCAL_HEADER.length + nameLength + extraFieldLength;
  return readExactRange(reader, contentOffset, entry.compressedByteCount);
}
