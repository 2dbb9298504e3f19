import type { InboundQueue } from './inboundQueue';
import type { OutboundQueue } from './outboundQueue';
import type { SyncContext } from './syncContext';
import { getSharedRecord } from '../../domain/mergeRecord';
import { mapRecords } from '../../domain/records';
import { getSyncErrorCode } from '../../services/SyncError';
import { createRecordSet, writeByShard, type RecordEntry } from '../storage/recordBatches';
import { forEachInChunks } from '../tasks/chunking';

const MAX_IN_FLIGHT_COUNT = 100;
/** The SDK takes about 4 ms a write on an interpreter, and handles the acknowledgements that arrive together in one task. */
const STARTED_WRITES_PER_TASK = 1;

interface PushOptions {
  inbound: InboundQueue;
  outbound: OutboundQueue;
  canPush(): boolean;
  onBatchSettled(): void;
  onError(error: unknown): void;
}

/** Uploads the outbound queue, one batch at a time. */
export function createPusher(
  { remote, local, sessionVersions, stopSignal }: SyncContext,
  { inbound, outbound, canPush, onBatchSettled, onError }: PushOptions,
) {
  let inFlightCount = 0;
  /** Since the queue was last empty. */
  let pushedCount = 0;

  /** Merges the version that the server holds afterward, which clears the flag unless the local version is newer. */
  async function pushRecord({ name, record }: RecordEntry): Promise<void> {
    if (stopSignal.aborted) return;
    const fields = getSharedRecord(record);
    const serverDocument = await remote.writeRecord(name, fields).then(
      () => ({ id: record.id, fields }),
      (error: unknown) => {
        if (getSyncErrorCode(error) !== 'refused') throw error;
        // The rules also refuse a version that is not newer than the server's.
        return remote.readDocument(name, record.id);
      },
    );
    if (serverDocument !== null) await inbound.mergeDocuments(name, [serverDocument]);
  }

  /** A record that neither a merge nor an edit has replaced since it was pushed was refused. */
  function markRefusedRecords(answeredEntries: readonly RecordEntry[]): Promise<void> {
    const isUnchanged = ({ name, record }: RecordEntry) => local.getJournal().getRecord(name, record.id) === record;
    return writeByShard(answeredEntries.filter(isUnchanged), (entries) => {
      const refusedRecords = createRecordSet(entries.filter(isUnchanged));
      const changes = mapRecords(refusedRecords, (_name, record) => ({ ...record, uploadState: 'failed' }));
      if (!stopSignal.aborted) local.applyChanges(changes);
      return local.flushWrites();
    });
  }

  async function pushBatch(entries: readonly RecordEntry[]): Promise<void> {
    createRecordSet(entries).sessions?.forEach(sessionVersions.trackSentVersion);
    await local.flushWrites();

    const answeredEntries: RecordEntry[] = [];
    const requests: Promise<unknown>[] = [];
    await forEachInChunks(entries, STARTED_WRITES_PER_TASK, (entry) => {
      const request = pushRecord(entry).then(
        () => answeredEntries.push(entry),
        (error: unknown) => {
          outbound.enqueueRecord({ name: entry.name, id: entry.record.id });
          onError(error);
        },
      );
      requests.push(request);
    });
    await Promise.all(requests);
    await markRefusedRecords(answeredEntries);
  }

  /** Does nothing while a batch is in flight: the call that started that batch continues with the queue. */
  async function pushQueuedRecords(): Promise<void> {
    while (inFlightCount === 0 && canPush() && outbound.getPendingCount() > 0) {
      const entries = outbound.dequeueRecords(MAX_IN_FLIGHT_COUNT);
      inFlightCount = entries.length;
      await pushBatch(entries);
      inFlightCount = 0;
      pushedCount = outbound.getPendingCount() === 0 ? 0 : pushedCount + entries.length;
      onBatchSettled();
    }
  }

  return {
    pushQueuedRecords,
    getProgress: () => ({ pendingCount: outbound.getPendingCount() + inFlightCount, pushedCount }),
  };
}
