import type { CoreStores } from './coreStores';
import { createPhotoImportQueue, type ImportTarget } from './photoImportQueue';
import type { RecordingStore } from './recordingStore';
import { getNextPhotoOrder } from '../domain/projects';

/** Owns the app's one import queue, which forms use too, and adds picked images to a session in progress. */
export function createPhotoImportStore(stores: CoreStores, recordingStore: RecordingStore) {
  const { getJournal, saveEdits } = stores.journalStore;
  const queue = createPhotoImportQueue(stores);
  const { imports: interruptedImports, pickerTarget: interruptedPicker } = queue.state.getState();
  /** The session in progress whose picker was open when the app was killed. */
  const interruptedDraftId = interruptedPicker?.targetType === 'draft' ? interruptedPicker.sessionId : null;

  const createDraftTarget = (sessionId: string): ImportTarget => ({
    targetType: 'draft',
    sessionId,
    storeTarget: () => recordingStore.saveDraft(sessionId),
    attachPhoto(photo) {
      if (getJournal().getSession(sessionId) === undefined) return false;
      saveEdits({ photos: [{ ...photo, order: getNextPhotoOrder(getJournal(), sessionId) }] });
      return true;
    },
  });

  /** Resumes the imports into sessions in progress. A form resumes its own when it reopens. */
  function resumeImports(): void {
    const draftImports = interruptedImports.filter(({ targetType }) => targetType === 'draft');
    const sessionIds = new Set(draftImports.map(({ sessionId }) => sessionId));
    if (interruptedDraftId !== null) sessionIds.add(interruptedDraftId);
    for (const sessionId of sessionIds) void queue.resumeImports(createDraftTarget(sessionId));
  }

  return {
    state: queue.state,
    queue,
    interruptedDraftId,
    importPhotos: (sessionId: string, pickUris: () => Promise<string[]>) =>
      void queue.importPhotos(createDraftTarget(sessionId), pickUris),
    resumeImports,
  };
}
