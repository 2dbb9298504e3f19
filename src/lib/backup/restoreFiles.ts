import { assertWithinLimit } from './backupErrors';
import { RESTORE_LIMITS } from './backupFormat';
import { assertFreeSpace } from './freeSpace';
import type { Backup, BackupPhotoFile } from './readBackup';
import { getPhotoPath } from '../../domain/records';
import type { PickedFile } from '../../services/BackupServices';
import type { FileRangeReader } from '../../services/FileStore';
import type { Services } from '../../services/Services';
import { createSubtask, forEachPhoto, type TaskContext } from '../tasks/taskContext';
import { startTimeSlice } from '../tasks/timeSlice';

/** The part of the progress bar that extraction takes; moving the extracted files takes the rest. */
const EXTRACTION_FRACTION = 0.9;

/** The files of one restore: the app's copy of the backup and the photos extracted from it, under `workDirectory`. */
export function createRestoreFiles(
  { cacheFiles, documentFiles, computeSha256 }: Pick<Services, 'cacheFiles' | 'documentFiles' | 'computeSha256'>,
  workDirectory: string,
) {
  const archivePath = `${workDirectory}/backup.zip`;
  const stagingDirectory = `${workDirectory}/photos`;
  const getStagedPath = (photoId: string) => `${stagingDirectory}/${photoId}.jpg`;
  let reader: FileRangeReader | null = null;

  /** Android's document providers may not support random access, so the backup is read from a copy. */
  async function importArchive({ uri, byteCount, isTemporaryCopy }: PickedFile): Promise<void> {
    if (isTemporaryCopy) return cacheFiles.moveFile(uri, archivePath);
    assertWithinLimit('File size', byteCount, RESTORE_LIMITS.archiveByteCount);
    await assertFreeSpace(cacheFiles, byteCount);
    await cacheFiles.copyFile(uri, archivePath);
  }

  /** Checks `pickedFile`, and keeps it open until `removeFiles`. */
  async function openBackup(pickedFile: PickedFile, task: TaskContext): Promise<Backup> {
    await importArchive(pickedFile);
    task.signal.throwIfAborted();
    const { readBackup } = await import('./readBackup');
    reader = await cacheFiles.openReader(archivePath);
    return readBackup(computeSha256, reader, task);
  }

  /** Never replaces an existing file, and so never removes one when it rolls back. */
  async function commitPhotos(photoFiles: readonly BackupPhotoFile[], task: TaskContext): Promise<void> {
    const { yieldIfExpired } = startTimeSlice();
    const committedPaths: string[] = [];
    try {
      for (const [index, { photoId }] of photoFiles.entries()) {
        task.reportProgress({ label: 'Adding to your journal', fraction: index / photoFiles.length });
        const path = getPhotoPath(photoId);
        if (!documentFiles.hasFile(path)) {
          committedPaths.push(path);
          await documentFiles.moveFile(cacheFiles.getUri(getStagedPath(photoId)), path);
        }
        await yieldIfExpired();
        task.signal.throwIfAborted();
      }
    } catch (error) {
      for (const path of committedPaths) await documentFiles.removeFile(path).then(yieldIfExpired);
      throw error;
    }
  }

  /** Adds all of `photoFiles` to the documents directory or, if it rejects, none of them. */
  async function extractPhotos(photoFiles: readonly BackupPhotoFile[], task: TaskContext): Promise<void> {
    const requiredByteCount = photoFiles.reduce((total, file) => total + file.byteCount, 0);
    await assertFreeSpace(documentFiles, requiredByteCount);
    task.signal.throwIfAborted();
    try {
      await forEachPhoto(photoFiles, createSubtask(task, 0, EXTRACTION_FRACTION), async (file) =>
        cacheFiles.writeBytes(getStagedPath(file.photoId), await file.readBytes()),
      );
      await commitPhotos(photoFiles, createSubtask(task, EXTRACTION_FRACTION, 1));
    } catch (error) {
      await cacheFiles.removeDirectory(stagingDirectory);
      throw error;
    }
  }

  /** Never rejects: whatever remains is removed at the next launch. */
  async function removeFiles(): Promise<void> {
    await Promise.allSettled([reader?.closeFile(), cacheFiles.removeDirectory(workDirectory)]);
    reader = null;
  }

  return { openBackup, extractPhotos, removeFiles };
}
