import type { RecordKey, SyncContext } from './syncContext';
import { appendToGroup } from '../../domain/collections';
import { forEachRecord, type RecordSet } from '../../domain/records';
import { scanJournal, type RecordEntry } from '../storage/recordBatches';
import { forEachInChunks } from '../tasks/chunking';

const QUEUED_RECORDS_PER_TASK = 2000;

export type OutboundQueue = ReturnType<typeof createOutboundQueue>;

/** An in-memory index of the records that are flagged for upload. The flags are the persistent state. */
export function createOutboundQueue({ local, sessionVersions }: SyncContext) {
  /** By record id, oldest edit first. */
  const pendingKeys = new Map<string, RecordKey>();
  const failedKeys = new Map<string, RecordKey>();

  /** Queues the record unless it is already synced. */
  function enqueueRecord(key: RecordKey): void {
    failedKeys.delete(key.id);
    if (local.getJournal().getRecord(key.name, key.id)?.uploadState !== 'synced') pendingKeys.set(key.id, key);
  }

  /** Queues the pending and failed records of the stored journal, in `updatedAt` order. */
  async function loadFlaggedRecords(): Promise<void> {
    const keysByUpdatedAt = new Map<number, RecordKey[]>();
    await scanJournal(local.getJournal(), ({ name, record }) => {
      if (record.uploadState !== 'synced') appendToGroup(keysByUpdatedAt, record.updatedAt, { name, id: record.id });
    });

    const sortedKeys: RecordKey[] = [];
    // A typed array sorts natively; a comparator function would block several frames on a large journal.
    await forEachInChunks(Float64Array.from(keysByUpdatedAt.keys()).sort(), QUEUED_RECORDS_PER_TASK, (updatedAt) =>
      keysByUpdatedAt.get(updatedAt)?.forEach((key) => sortedKeys.push(key)),
    );
    await forEachInChunks(sortedKeys, QUEUED_RECORDS_PER_TASK, enqueueRecord);
  }

  function trackChanges(changes: RecordSet): void {
    forEachRecord(changes, (name, { id, uploadState }) => {
      pendingKeys.delete(id);
      failedKeys.delete(id);
      if (uploadState === 'pending') pendingKeys.set(id, { name, id });
      if (uploadState === 'failed') failedKeys.set(id, { name, id });
    });
  }

  /** Returns the id of the running draft if it is queued only because of the autosave, which needs no upload. */
  function findDeferredId(): string | undefined {
    const sessionId = local.getRunningSessionId();
    if (sessionId === undefined || !pendingKeys.has(sessionId)) return undefined;
    const session = local.getJournal().getRecord('sessions', sessionId);
    return session !== undefined && sessionVersions.hasOnlyAutosaveChanges(session) ? sessionId : undefined;
  }

  /** Removes up to `maxCount` records from the queue, and returns their current versions. */
  function dequeueRecords(maxCount: number): RecordEntry[] {
    const deferredId = findDeferredId();
    const entries: RecordEntry[] = [];
    for (const { name, id } of pendingKeys.values()) {
      if (entries.length === maxCount) break;
      const record = local.getJournal().getRecord(name, id);
      if (record !== undefined && id !== deferredId) entries.push({ name, record });
    }
    for (const { record } of entries) pendingKeys.delete(record.id);
    return entries;
  }

  return {
    loadFlaggedRecords,
    trackChanges,
    enqueueRecord,
    dequeueRecords,
    enqueueFailedRecords: () => failedKeys.forEach(enqueueRecord),
    getPendingCount: () => pendingKeys.size - (findDeferredId() === undefined ? 0 : 1),
    failedKeys,
  };
}
