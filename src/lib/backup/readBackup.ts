import { InvalidBackupError } from './backupErrors';
import {
  DATA_ENTRY_NAME,
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
  RESTORE_LIMITS,
  type BackupRecords,
} from './backupFormat';
import { assertChecksum, assertDigest } from './checksum';
import { parseDigest, parseManifest } from './manifest';
import { parseRecords } from './parseRecords';
import { readZipDirectory, type ZipEntry } from './zipDirectory';
import { assertEntrySize, readZipEntry } from './zipEntry';
import type { ComputeSha256 } from '../../services/BackupServices';
import type { FileRangeReader } from '../../services/FileStore';
import { createSubtask, forEachPhoto, mapInSlices, type TaskContext } from '../tasks/taskContext';
import { startTimeSlice } from '../tasks/timeSlice';

export interface BackupPhotoFile {
  photoId: string;
  byteCount: number;
  /** Verifies the digest on every call. Valid until the backup's reader is closed. */
  readBytes(): Promise<Uint8Array>;
}

/** A backup that passed every check. */
export interface Backup {
  createdAt: number;
  byteCount: number;
  records: BackupRecords;
  photoFiles: readonly BackupPhotoFile[];
}

/** Returns the directory that holds the manifest: "" as exported, or one such as "Backup/" after zipping it again. */
function findRootDirectory(entries: readonly ZipEntry[]): string {
  const findEntry = (fileName: string) => entries.find(({ name }) => `/${name}`.endsWith(`/${fileName}`));
  const manifestEntry = findEntry(MANIFEST_ENTRY_NAME);
  if (manifestEntry !== undefined) return manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);

  const reason = findEntry(DATA_ENTRY_NAME) === undefined ? 'notBackup' : 'missingManifest';
  throw new InvalidBackupError(reason, `No entry is named "${MANIFEST_ENTRY_NAME}"`);
}

function createEntryIndex(entries: readonly ZipEntry[]) {
  const rootDirectory = findRootDirectory(entries);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  function getEntry(name: string, maxByteCount: number): ZipEntry {
    const entry = entriesByName.get(rootDirectory + name);
    if (entry === undefined) throw new InvalidBackupError('missingEntry', `No entry is named "${name}"`);
    assertEntrySize(entry, maxByteCount);
    return entry;
  }

  return { getEntry, hasEntry: (name: string) => entriesByName.has(rootDirectory + name) };
}

function parseJson(name: string, bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new InvalidBackupError('damaged', `Cannot parse "${name}": ${error}`);
  }
}

/** Checks the whole file and changes nothing. Rejects with `InvalidBackupError` if it is not a valid backup. */
export async function readBackup(
  computeSha256: ComputeSha256,
  reader: FileRangeReader,
  task: TaskContext,
): Promise<Backup> {
  const { yieldIfExpired } = startTimeSlice();
  const { comment, entries } = await readZipDirectory(reader);
  const { getEntry, hasEntry } = createEntryIndex(entries);

  // The manifest comes first: a later format may change any other part, and must be reported as unknown, not damaged.
  const manifestBytes = await readZipEntry(reader, getEntry(MANIFEST_ENTRY_NAME, RESTORE_LIMITS.manifestByteCount));
  const manifest = parseManifest(parseJson(MANIFEST_ENTRY_NAME, manifestBytes));
  await yieldIfExpired();

  const dataEntry = getEntry(DATA_ENTRY_NAME, RESTORE_LIMITS.dataByteCount);
  const photoFiles = await mapInSlices(Object.keys(manifest.photoSha256), task.signal, (photoId): BackupPhotoFile => {
    const digest = parseDigest(manifest.photoSha256[photoId]);
    const entry = getEntry(getPhotoEntryName(photoId), RESTORE_LIMITS.photoByteCount);
    async function readBytes() {
      const bytes = await readZipEntry(reader, entry);
      await assertDigest(computeSha256, entry.name, bytes, digest);
      return bytes;
    }
    return { photoId, byteCount: entry.byteCount, readBytes };
  });

  if (comment !== '') await assertChecksum(computeSha256, reader, comment, createSubtask(task, 0, 0.4));

  async function readRecords(): Promise<BackupRecords> {
    const bytes = await readZipEntry(reader, dataEntry);
    await assertDigest(computeSha256, DATA_ENTRY_NAME, bytes, manifest.sha256);
    await yieldIfExpired();
    const json = parseJson(DATA_ENTRY_NAME, bytes);
    await yieldIfExpired();
    return parseRecords(json, manifest.counts, createSubtask(task, 0.4, 0.5));
  }
  const records = await readRecords();

  // After this check every photoId is the id of a validated record, and so is safe in a file path.
  const storedIds = (
    await mapInSlices(records.photos, task.signal, ({ id }) => (hasEntry(getPhotoEntryName(id)) ? [id] : []))
  ).flat();
  await yieldIfExpired();
  if (storedIds.length !== photoFiles.length || storedIds.some((id) => manifest.photoSha256[id] === undefined))
    throw new InvalidBackupError(
      'wrongCounts',
      'The keys of photoSha256 must be the ids of the photos that have a file',
    );

  await forEachPhoto(photoFiles, createSubtask(task, 0.5, 1), (photoFile) => photoFile.readBytes());
  return { createdAt: manifest.createdAt, byteCount: reader.byteCount, records, photoFiles };
}
