import { MAX_PHOTO_EDGE_PX } from '../../domain/limits';
import { getPhotoPath } from '../../domain/records';
import type { Services } from '../../services/Services';
import { createSerialQueue } from '../tasks/serialQueue';

/** A picked image that is waiting to be encoded. */
export interface PendingPhoto {
  id: string;
  sourceUri: string;
}

export interface StagedPhoto {
  id: string;
  width: number;
  height: number;
}

export type PhotoFiles = ReturnType<typeof createPhotoFiles>;

const STAGING_DIRECTORY = 'staged-photos';
const getStagedPath = (photoId: string) => `${STAGING_DIRECTORY}/${photoId}.jpg`;

/** A photo file is staged in the cache directory, then committed to the documents directory before its record is saved. */
export function createPhotoFiles({
  documentFiles,
  cacheFiles,
  imageEncoder,
}: Pick<Services, 'documentFiles' | 'cacheFiles' | 'imageEncoder'>) {
  // One image is decoded at a time, which bounds memory for any selection size.
  const runSerially = createSerialQueue();

  function stagePhoto({ id, sourceUri }: PendingPhoto): Promise<StagedPhoto> {
    return runSerially(async () => {
      const { uri, width, height } = await imageEncoder.encodeJpeg(sourceUri, MAX_PHOTO_EDGE_PX);
      await cacheFiles.moveFile(uri, getStagedPath(id));
      return { id, width, height };
    });
  }

  /** Moves the staged files of `photoIds` to the documents directory. Ids without a staged file are skipped. */
  async function commitPhotos(photoIds: readonly string[]): Promise<void> {
    for (const photoId of photoIds) {
      const stagedPath = getStagedPath(photoId);
      if (cacheFiles.hasFile(stagedPath))
        await documentFiles.moveFile(cacheFiles.getUri(stagedPath), getPhotoPath(photoId));
    }
  }

  /** Removes the files of `photoIds`, staged or committed. */
  async function removePhotos(photoIds: readonly string[]): Promise<void> {
    for (const photoId of photoIds) {
      await cacheFiles.removeFile(getStagedPath(photoId));
      await documentFiles.removeFile(getPhotoPath(photoId));
    }
  }

  /** Returns the URI of the staged or committed file, or `null` if this device has neither. */
  function getPhotoUri(photoId: string): string | null {
    if (documentFiles.hasFile(getPhotoPath(photoId))) return documentFiles.getUri(getPhotoPath(photoId));
    return cacheFiles.hasFile(getStagedPath(photoId)) ? cacheFiles.getUri(getStagedPath(photoId)) : null;
  }

  const clearStagedPhotos = () => runSerially(() => cacheFiles.removeDirectory(STAGING_DIRECTORY));

  return { stagePhoto, commitPhotos, removePhotos, getPhotoUri, clearStagedPhotos };
}
