import { createStore } from 'zustand/vanilla';

import type { JournalStore } from './journalStore';
import type { StorageStore } from './storageStore';
import { SECOND_MS } from '../domain/time';
import { createPhotoFiles } from '../lib/photos/photoFiles';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/System';

const CLEANUP_INTERVAL_MS = 5 * SECOND_MS;

export type PhotoFileStore = ReturnType<typeof createPhotoFileStore>;

export function createPhotoFileStore(services: Services, storage: StorageStore, journal: JournalStore) {
  const photoFiles = createPhotoFiles(services);
  const createState = () => ({ getPhotoUri: (photoId: string) => photoFiles.getPhotoUri(photoId) });
  const state = createStore(createState);
  const removals = storage.createDeviceState<{ dueAtByPhotoId: Record<string, number> }>('photoRemovals', {
    dueAtByPhotoId: {},
  });

  /** Removes the files of `photoIds` after `delayMs`, across launches, unless their records are live by then. */
  function scheduleRemoval(photoIds: readonly string[], delayMs: number): void {
    if (photoIds.length === 0) return;
    const dueAt = services.getCurrentTime() + delayMs;
    const newEntries = Object.fromEntries(photoIds.map((photoId) => [photoId, dueAt]));
    removals.setState(({ dueAtByPhotoId }) => ({ dueAtByPhotoId: { ...dueAtByPhotoId, ...newEntries } }));
  }

  async function removeDueFiles(): Promise<void> {
    const nowMs = services.getCurrentTime();
    const getEntries = () => Object.entries(removals.getState().dueAtByPhotoId);
    const dueIds = getEntries().flatMap(([photoId, dueAt]) => (dueAt <= nowMs ? [photoId] : []));
    // A file is removed only once its tombstone is stored.
    if (dueIds.length === 0 || !(await storage.flushWrites())) return;

    for (const photoId of dueIds) {
      if (journal.getJournal().getRecord('photos', photoId)?.deletedAt) await photoFiles.removePhotos([photoId]);
    }
    removals.setState({ dueAtByPhotoId: Object.fromEntries(getEntries().filter(([, dueAt]) => dueAt > nowMs)) });
  }

  /** A failed cleanup loses nothing and is repeated at the next interval or launch, so it is not reported. */
  function startCleanup(): Unsubscribe {
    void Promise.allSettled([photoFiles.clearStagedPhotos(), removeDueFiles()]);
    const intervalId = setInterval(() => Promise.allSettled([removeDueFiles()]), CLEANUP_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }

  /** Call after files arrive for existing records. Replacing `getPhotoUri` makes mounted images look for them again. */
  const notifyFilesChanged = () => state.setState(createState());

  return { ...photoFiles, state, scheduleRemoval, startCleanup, notifyFilesChanged };
}
