import type { StoreApi } from 'zustand/vanilla';

import type { AppStores } from './appStores';
import { isSameTarget, type ImportTarget, type PhotoImportState } from './photoImportQueue';
import type { SessionFormState } from './sessionFormState';
import { upsertById } from '../domain/collections';
import { formatCount } from '../domain/text';

/** The imports and files of the photos that are added to one session form. */
export function createSessionFormPhotos(
  { journalStore, photoFileStore, photoImportStore: { queue }, toastStore }: AppStores,
  state: StoreApi<SessionFormState>,
  limitUris?: ImportTarget['limitUris'],
) {
  const runningTasks = new Set<Promise<boolean>>();
  const target: ImportTarget = {
    targetType: 'form',
    sessionId: state.getState().values.session.id,
    storeTarget: () => state.setState({ isEdited: true }),
    limitUris,
    attachPhoto(photo) {
      state.setState(({ values, addedPhotoIds }) => ({
        values: { ...values, photos: upsertById(values.photos, photo) },
        addedPhotoIds: [...addedPhotoIds, photo.id],
      }));
      return true;
    },
  };

  const selectPendingPhotos = ({ imports }: PhotoImportState) => imports.filter((item) => isSameTarget(target, item));

  const isPicking = ({ pickerTarget }: PhotoImportState) => isSameTarget(target, pickerTarget);

  /** True from the opening of the picker until its last image is attached. */
  function isImporting(importState: PhotoImportState): boolean {
    return isPicking(importState) || selectPendingPhotos(importState).length > 0;
  }

  function trackTask(task: Promise<boolean>): void {
    runningTasks.add(task);
    void task.then(() => runningTasks.delete(task));
  }

  /** Android's cloud backup restores a stored form without its files. */
  function removeMissingPhotos(): void {
    const { values, addedPhotoIds } = state.getState();
    const isMissing = (id: string) => addedPhotoIds.includes(id) && photoFileStore.getPhotoUri(id) === null;
    const photos = values.photos.filter(({ id }) => !isMissing(id));
    const missingCount = values.photos.length - photos.length;
    if (missingCount === 0) return;
    state.setState({ values: { ...values, photos } });
    toastStore.showError(
      `${formatCount(missingCount, 'unsaved photo is', 'unsaved photos are')} no longer on this phone.`,
    );
  }

  /** After a kill, drops the photos without a file and resumes the imports. Does nothing for a new form. */
  function restorePhotos(): void {
    removeMissingPhotos();
    trackTask(queue.resumeImports(target));
  }

  /** Cancels the imports, and removes the files of added photos that are not in the journal. */
  function discardUnsavedPhotos(): void {
    queue.cancelImports(target);
    const journal = journalStore.getJournal();
    const unsavedIds = state.getState().addedPhotoIds.filter((id) => journal.getRecord('photos', id) === undefined);
    void photoFileStore.removePhotos(unsavedIds);
  }

  return {
    selectPendingPhotos,
    isPicking,
    isImporting,
    /** Includes the photos that are still being encoded. */
    getPhotoCount: () => state.getState().values.photos.length + selectPendingPhotos(queue.state.getState()).length,
    addPhotos: (pickUris: () => Promise<string[]>) => trackTask(queue.importPhotos(target, pickUris)),
    /** Resolves to `false` if one of the running imports failed. */
    waitForImports: async () => (await Promise.all(runningTasks)).every(Boolean),
    restorePhotos,
    discardUnsavedPhotos,
  };
}
