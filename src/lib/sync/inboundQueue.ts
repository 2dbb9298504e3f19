import { mergeServerRecords } from './mergeServerRecords';
import type { RecordKey, SyncContext } from './syncContext';
import { mergeRecord } from '../../domain/mergeRecord';
import type { CollectionName } from '../../domain/records';
import { RECORD_SCHEMAS } from '../../domain/recordSchemas';
import type { RemoteDocument } from '../../services/RemoteJournal';
import { writeByShard, type RecordEntry } from '../storage/recordBatches';
import { forEachInChunks, waitForTimeout } from '../tasks/chunking';
import { createSerialQueue } from '../tasks/serialQueue';

/** Documents that arrive within this time share their storage writes and renders. */
const BATCH_DELAY_MS = 100;
const PARSED_DOCUMENTS_PER_TASK = 50;
const MAX_MALFORMED_DOCUMENT_COUNT = 100;

type DocumentContent = Pick<RemoteDocument, 'id' | 'fields'>;
type QueuedDocument = RecordKey & DocumentContent;

export type InboundQueue = ReturnType<typeof createInboundQueue>;

/** Validates, merges and stores server versions in arrival order, whether they were pulled or just acknowledged. */
export function createInboundQueue(context: SyncContext) {
  const { local, checkpoint, stopSignal } = context;
  const runSerially = createSerialQueue();
  const queuedDocuments: QueuedDocument[] = [];
  let nextBatch: Promise<boolean> | null = null;

  /** Returns the valid documents as records, and lists the others in the checkpoint. */
  async function parseDocuments(documents: readonly QueuedDocument[]): Promise<RecordEntry[]> {
    const entries: RecordEntry[] = [];
    const malformedKeys = new Map(checkpoint.getState().malformedDocuments.map((key) => [key.id, key]));
    await forEachInChunks(documents, PARSED_DOCUMENTS_PER_TASK, ({ name, id, fields }) => {
      const sharedRecord = RECORD_SCHEMAS[name].safeParse(fields).data;
      if (sharedRecord?.id === id) {
        entries.push({ name, record: mergeRecord(name, undefined, sharedRecord, 'server') });
        malformedKeys.delete(id);
      } else if (malformedKeys.size < MAX_MALFORMED_DOCUMENT_COUNT) {
        malformedKeys.set(id, { name, id });
      }
    });
    if (!stopSignal.aborted) checkpoint.setState({ malformedDocuments: [...malformedKeys.values()] });
    return entries;
  }

  async function mergeNextBatch(): Promise<boolean> {
    await waitForTimeout(BATCH_DELAY_MS);
    nextBatch = null;
    await writeByShard(await parseDocuments(queuedDocuments.splice(0)), (entries) => {
      if (!stopSignal.aborted) mergeServerRecords(context, entries);
      return local.flushWrites();
    });
    return local.flushWrites();
  }

  /** Resolves to `true` once every document queued so far is stored, or to `false` if storage failed. */
  function flushDocuments(): Promise<boolean> {
    nextBatch ??= runSerially(mergeNextBatch);
    return nextBatch;
  }

  /** Queues `documents`, and resolves as `flushDocuments` does. */
  function mergeDocuments(name: CollectionName, documents: readonly DocumentContent[]): Promise<boolean> {
    for (const { id, fields } of documents) queuedDocuments.push({ name, id, fields });
    return flushDocuments();
  }

  return { mergeDocuments, flushDocuments };
}
