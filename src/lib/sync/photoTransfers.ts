import type { RecordKey, SyncContext } from './syncContext';
import type { Photo, TransferState } from '../../domain/records';
import { getSyncErrorCode } from '../../services/SyncError';
import { createSerialQueue } from '../tasks/serialQueue';

/** Copies photo files to and from a remote `MediaStore`, one at a time, and maintains `Photo.syncState`. */
export function createPhotoTransfers(context: SyncContext, onTransferSettled: () => void) {
  const { local, stopSignal } = context;
  const { mediaStore, documentFiles } = context.services;
  const runSerially = createSerialQueue();
  const queuedIds = new Set<string>();
  const failedKeys = new Map<string, RecordKey>();

  const getPhoto = (photoId: string) => local.getJournal().getRecord('photos', photoId);
  const needsTransfer = ({ deletedAt, syncState }: Photo) => syncState !== (deletedAt === null ? 'synced' : 'pending');

  /** Returns the photo's new `syncState`. A removed file becomes `pending`, so that Undo uploads it again. */
  async function transferFile({ id, localUri, deletedAt }: Photo): Promise<TransferState> {
    if (deletedAt !== null) {
      await mediaStore.remove(id);
      return 'pending';
    }
    if (documentFiles.hasFile(localUri)) {
      await mediaStore.put(id, await documentFiles.readBytes(localUri));
      return 'synced';
    }
    const bytes = await mediaStore.get(id);
    if (bytes === null) return 'pending';
    await documentFiles.writeBytes(localUri, bytes);
    local.notifyFilesChanged();
    return 'synced';
  }

  async function transferPhoto(photoId: string): Promise<void> {
    const photo = getPhoto(photoId);
    if (photo === undefined || stopSignal.aborted) return;
    const syncState = await transferFile(photo).catch((error: unknown): TransferState =>
      getSyncErrorCode(error) === 'refused' ? 'failed' : photo.syncState,
    );
    if (stopSignal.aborted) return;

    const currentPhoto = { ...(getPhoto(photoId) ?? photo), syncState };
    if (syncState !== photo.syncState) local.applyChanges({ photos: [currentPhoto] });
    if (syncState === 'failed') failedKeys.set(photoId, { name: 'photos', id: photoId });
    queuedIds.delete(photoId);
    if (currentPhoto.deletedAt !== photo.deletedAt) enqueuePhotos([currentPhoto]);
    onTransferSettled();
  }

  function enqueuePhotos(photos: Iterable<Photo>): void {
    if (!mediaStore.isRemote()) return;
    for (const photo of photos) {
      if (!needsTransfer(photo) || queuedIds.has(photo.id)) continue;
      queuedIds.add(photo.id);
      failedKeys.delete(photo.id);
      void runSerially(() => transferPhoto(photo.id));
    }
  }

  return {
    enqueuePhotos,
    getPendingCount: () => queuedIds.size,
    failedKeys,
  };
}
