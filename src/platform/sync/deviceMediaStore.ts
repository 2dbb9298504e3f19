import { getPhotoPath } from '../../domain/records';
import type { FileStore } from '../../services/FileStore';
import type { MediaStore } from '../../services/MediaStore';

/** Keeps photo files in the documents directory, so they never leave the device. */
export function createDeviceMediaStore(documentFiles: FileStore): MediaStore {
  return {
    isRemote: () => false,
    put: (photoId, bytes) => documentFiles.writeBytes(getPhotoPath(photoId), bytes),
    async get(photoId) {
      const path = getPhotoPath(photoId);
      return documentFiles.hasFile(path) ? documentFiles.readBytes(path) : null;
    },
    remove: (photoId) => documentFiles.removeFile(getPhotoPath(photoId)),
  };
}
