import type { CoreStores } from './coreStores';
import type { Undo } from './journalStore';
import { TOAST_DURATION_MS } from './toastStore';
import type { RecordSet } from '../domain/records';
import { createTombstones } from '../domain/recordTrees';

const PHOTO_REMOVAL_DELAY_MS = 2 * TOAST_DURATION_MS;

/** Writes tombstones for `records`, and removes their photo files once Undo is no longer offered. */
export function deleteRecords({ services, journalStore, photoFileStore }: CoreStores, records: RecordSet): Undo {
  const photoIds = (records.photos ?? []).map((photo) => photo.id);
  photoFileStore.scheduleRemoval(photoIds, PHOTO_REMOVAL_DELAY_MS);
  return journalStore.saveEdits(createTombstones(records, services.getCurrentTime()));
}
