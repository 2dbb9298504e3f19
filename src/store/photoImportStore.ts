import type { CoreStores } from './coreStores';
import type { RecordingStore } from './recordingStore';
import { removeById } from '../domain/collections';
import { createPhoto } from '../domain/recordFactories';
import { getPhotoErrorMessage } from '../lib/photos/getPhotoErrorMessage';
import type { PendingPhoto } from '../lib/photos/photoFiles';
import { createSerialQueue } from '../lib/tasks/serialQueue';

interface PhotoImport extends PendingPhoto {
  sessionId: string;
}

interface PhotoImportState {
  imports: PhotoImport[];
  /** The session for which the camera or library is open. */
  pickerSessionId: string | null;
}

/** Adds picked images to a session in progress. Its state is stored, so an import continues after a kill. */
export function createPhotoImportStore(
  { services, storageStore, journalStore, photoFileStore, toastStore }: CoreStores,
  recordingStore: RecordingStore,
) {
  const state = storageStore.createDeviceState<PhotoImportState>('photoImports', {
    imports: [],
    pickerSessionId: null,
  });
  const runSerially = createSerialQueue();
  let isPickerOpen = false;

  async function attachPhoto(photoImport: PhotoImport): Promise<void> {
    const { id, sessionId } = photoImport;
    const stagedPhoto = await photoFileStore.stagePhoto(photoImport);
    await photoFileStore.commitPhotos([id]);

    const journal = journalStore.getJournal();
    if (journal.getSession(sessionId) === undefined) return photoFileStore.removePhotos([id]);
    const order = (journal.getPhotos(sessionId).at(-1)?.order ?? -1) + 1;
    journalStore.saveEdits({ photos: [createPhoto({ ...stagedPhoto, sessionId, order })] });
  }

  async function runImport(photoImport: PhotoImport): Promise<void> {
    try {
      await runSerially(() => attachPhoto(photoImport));
    } catch (error) {
      toastStore.showError(getPhotoErrorMessage(error));
    }
    state.setState(({ imports }) => ({ imports: removeById(imports, photoImport.id) }));
  }

  /** Stores the draft, then adds the images that `pickUris` returns. Android may kill the app while the picker is open. */
  async function importPhotos(sessionId: string, pickUris: () => Promise<string[]>): Promise<void> {
    // A double tap would open a second picker.
    if (isPickerOpen) return;
    isPickerOpen = true;
    recordingStore.saveDraft(sessionId);
    state.setState({ pickerSessionId: sessionId });
    await storageStore.flushWrites();

    const sourceUris = await pickUris().catch((error: unknown) => {
      toastStore.showError(getPhotoErrorMessage(error));
      return [];
    });
    isPickerOpen = false;
    const newImports = sourceUris.map((sourceUri) => ({ id: services.createId(), sessionId, sourceUri }));
    state.setState(({ imports }) => ({ imports: [...imports, ...newImports], pickerSessionId: null }));
    await Promise.all(newImports.map(runImport));
  }

  function resumeImports(): void {
    const { imports, pickerSessionId } = state.getState();
    for (const photoImport of imports) void runImport(photoImport);
    if (pickerSessionId !== null) void importPhotos(pickerSessionId, () => services.photoPicker.getPendingPhotos());
  }

  return { state, importPhotos, resumeImports };
}
