import { MAX_PHOTO_EDGE_PX } from '../../domain/limits';
import { getPhotoPath } from '../../domain/records';
import type { Services } from '../../services/Services';

/** A picked image that is waiting to be encoded. */
export interface PendingPhoto {
  id: string;
  sourceUri: string;
}

/** The photo files in the documents directory. Unsaved photos are there too, since the system may purge the cache. */
export function createPhotoFiles({ documentFiles, imageEncoder }: Pick<Services, 'documentFiles' | 'imageEncoder'>) {
  /** Returns the size of the downscaled photo. */
  async function writePhoto({ id, sourceUri }: PendingPhoto): Promise<{ width: number; height: number }> {
    const { uri, width, height } = await imageEncoder.encodeJpeg(sourceUri, MAX_PHOTO_EDGE_PX);
    await documentFiles.moveFile(uri, getPhotoPath(id));
    return { width, height };
  }

  async function removePhotos(photoIds: readonly string[]): Promise<void> {
    for (const photoId of photoIds) await documentFiles.removeFile(getPhotoPath(photoId));
  }

  /** Returns `null` if the file is not on this device. */
  function getPhotoUri(photoId: string): string | null {
    const path = getPhotoPath(photoId);
    return documentFiles.hasFile(path) ? documentFiles.getUri(path) : null;
  }

  return { writePhoto, removePhotos, getPhotoUri };
}
