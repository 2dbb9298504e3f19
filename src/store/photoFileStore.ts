import { createStore } from 'zustand/vanilla';

import type { JournalStore } from './journalStore';
import { startPeriodicTask } from './periodicTask';
import type { StorageStore } from './storageStore';
import { SECOND_MS } from '../domain/time';
import { createPhotoFiles } from '../lib/photos/photoFiles';
import { createSerialQueue } from '../lib/tasks/serialQueue';
import { startTimeSlice } from '../lib/tasks/timeSlice';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/System';

const CLEANUP_INTERVAL_MS = 5 * SECOND_MS;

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

  /** Runs in time slices, because a phone removes a file with synchronous calls. */
  async function removeDueFiles(): Promise<void> {
    const { yieldIfExpired } = startTimeSlice();
    const nowMs = services.getCurrentTime();
    const getDueTimes = () => removals.getState().dueAtByPhotoId;
    const isDue = (photoId: string) => (getDueTimes()[photoId] ?? Infinity) <= nowMs;
    // Checked first because it is cheap: a removal can wait 30 days, and this runs every few seconds.
    if (!Object.values(getDueTimes()).some((dueAt) => dueAt <= nowMs)) return;
    const dueIds = Object.keys(getDueTimes()).filter(isDue);
    // A file is removed only once its tombstone is stored.
    if (!(await storage.flushWrites())) return;

    for (const photoId of dueIds) {
      const isDeleted = Boolean(journal.getJournal().getRecord('photos', photoId)?.deletedAt);
      if (isDeleted && isDue(photoId)) await photoFiles.removePhotos([photoId]);
      await yieldIfExpired();
    }
    const remainingEntries = Object.entries(getDueTimes()).filter(([, dueAt]) => dueAt > nowMs);
    removals.setState({ dueAtByPhotoId: Object.fromEntries(remainingEntries) });
  }

  /** A failed cleanup loses nothing and is repeated at the next interval or launch, so it is not reported. */
  function startCleanup(): Unsubscribe {
    const runSerially = createSerialQueue();
    const runCleanup = () => void Promise.allSettled([runSerially(removeDueFiles)]);
    return startPeriodicTask(services.system, CLEANUP_INTERVAL_MS, runCleanup);
  }

  /** Call after files arrive for existing records. Replacing `getPhotoUri` makes mounted images look for them again. */
  const notifyFilesChanged = () => state.setState(createState());

  return { ...photoFiles, state, scheduleRemoval, startCleanup, notifyFilesChanged };
}
