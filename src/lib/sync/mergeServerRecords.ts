import { TOMBSTONE_RETENTION_MS, type SyncContext } from './syncContext';
import { getSharedRecord, mergeRecord } from '../../domain/mergeRecord';
import { hasChangedFields, type JournalRecord, type Photo } from '../../domain/records';
import { createRecordSet, type RecordEntry } from '../storage/recordBatches';

/** Returns `localRecord` itself if nothing needs to be stored. */
function getMergedRecord(localRecord: JournalRecord | undefined, { name, record }: RecordEntry): JournalRecord {
  if (localRecord === undefined) return record;

  const mergedRecord = mergeRecord(name, localRecord, getSharedRecord(record), 'server');
  const isServerOlder = mergedRecord === localRecord;
  if (isServerOlder && localRecord.uploadState === 'synced') return { ...localRecord, uploadState: 'pending' };
  return hasChangedFields(localRecord, mergedRecord) ? mergedRecord : localRecord;
}

/** The files outlive their tombstones' arrival, because a newer edit on another device can still undo the deletion. */
function scheduleFileRemoval({ local, services }: SyncContext, changedPhotos: readonly Photo[]): void {
  const photoIds = changedPhotos
    .filter(({ id, deletedAt }) => deletedAt !== null && local.getJournal().getRecord('photos', id)?.deletedAt === null)
    .filter(({ localUri }) => services.documentFiles.hasFile(localUri))
    .map(({ id }) => id);
  local.schedulePhotoRemoval(photoIds, TOMBSTONE_RETENTION_MS);
}

/** Merges server versions into the journal as one change. `serverEntries` may hold several versions of a record. */
export function mergeServerRecords(context: SyncContext, serverEntries: readonly RecordEntry[]): void {
  const { local, sessionVersions } = context;
  const changedEntries = new Map<string, RecordEntry>();

  for (const serverEntry of serverEntries) {
    const { name, record } = serverEntry;
    const localRecord = changedEntries.get(record.id)?.record ?? local.getJournal().getRecord(name, record.id);
    if (localRecord !== undefined && 'notes' in localRecord && 'notes' in record) {
      local.addReplacedNotes(record.id, sessionVersions.trackServerVersion(localRecord, record));
    }
    const mergedRecord = getMergedRecord(localRecord, serverEntry);
    if (mergedRecord !== localRecord) changedEntries.set(record.id, { name, record: mergedRecord });
  }
  if (changedEntries.size === 0) return;

  const changes = createRecordSet([...changedEntries.values()]);
  scheduleFileRemoval(context, changes.photos ?? []);
  local.applyChanges(changes);
}
