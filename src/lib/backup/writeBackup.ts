import { assertWithinLimit } from './backupErrors';
import {
  BACKUP_FORMAT,
  DATA_ENTRY_NAME,
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
  mapCollections,
  RESTORE_LIMITS,
} from './backupFormat';
import { CHECKSUM_LENGTH, computeHexDigest, createChecksumWriter } from './checksum';
import { encodeArrays } from './encodeArrays';
import type { ExportContents } from './exportContents';
import type { Manifest } from './manifest';
import { createZipWriter } from './zipWriter';
import { getSharedRecord } from '../../domain/mergeRecord';
import { COLLECTION_NAMES, getPhotoPath, type JournalRecord, type RecordSet } from '../../domain/records';
import { getDeviceLocalTime } from '../../domain/time';
import type { FileAppender } from '../../services/FileStore';
import type { Services } from '../../services/Services';
import { forEachPhoto, mapInSlices, type TaskContext } from '../tasks/taskContext';
import { startTimeSlice } from '../tasks/timeSlice';

/** A deleted project or session that a live descendant keeps visible is exported as live. */
const getExportedRecord = (record: JournalRecord) => ({ ...getSharedRecord(record), deletedAt: null });

async function encodeRecords(records: Required<RecordSet>, signal: AbortSignal): Promise<Uint8Array> {
  const data = mapCollections<object[]>(() => []);
  for (const name of COLLECTION_NAMES) data[name] = await mapInSlices(records[name], signal, getExportedRecord);
  const bytes = await encodeArrays(data);
  assertWithinLimit(`Size of "${DATA_ENTRY_NAME}"`, bytes.length, RESTORE_LIMITS.dataByteCount);
  return bytes;
}

/** Streams a backup of `contents` to `appender`, holding one photo in memory at a time. */
export async function writeBackup(
  services: Pick<Services, 'computeSha256' | 'documentFiles' | 'getCurrentTime'>,
  { records, photoFileIds }: ExportContents,
  appender: FileAppender,
  task: TaskContext,
): Promise<void> {
  const createdAt = services.getCurrentTime();
  const checksumWriter = createChecksumWriter(services.computeSha256, appender);
  const entryDate = new Date(getDeviceLocalTime(createdAt));
  const zipWriter = createZipWriter({ entryDate, writeBytes: checksumWriter.writeBytes });

  async function writeAndHashEntry(name: string, bytes: Uint8Array): Promise<string> {
    await zipWriter.writeEntry(name, bytes);
    return computeHexDigest(services.computeSha256, bytes);
  }

  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    createdAt,
    counts: mapCollections((name) => records[name].length),
    sha256: await writeAndHashEntry(DATA_ENTRY_NAME, await encodeRecords(records, task.signal)),
    photoSha256: {},
  };
  await forEachPhoto(photoFileIds, task, async (photoId) => {
    const bytes = await services.documentFiles.readBytes(getPhotoPath(photoId));
    manifest.photoSha256[photoId] = await writeAndHashEntry(getPhotoEntryName(photoId), bytes);
  });

  // The manifest is last because it holds the digests of the other entries.
  const { yieldIfExpired } = startTimeSlice();
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest));
  await yieldIfExpired();
  await zipWriter.writeEntry(MANIFEST_ENTRY_NAME, manifestBytes);
  await zipWriter.finishArchive(CHECKSUM_LENGTH);
  await checksumWriter.writeChecksum();
}
