import { CURSOR_OVERLAP_MS, type CursorTracker } from './cursorTracker';
import { COLLECTION_NAMES, type CollectionName } from '../../domain/records';
import type { DocumentPage, RemoteDocument, RemoteJournal } from '../../services/RemoteJournal';
import { waitForTimeout } from '../tasks/chunking';
import { createSerialQueue } from '../tasks/serialQueue';

/** Storing each page by itself would rewrite one storage shard for nearly every document. */
const DOCUMENTS_PER_STORED_BATCH = 500;

interface BacklogOptions {
  remote: RemoteJournal;
  cursors: CursorTracker;
  signal: AbortSignal;
  /** Advances the cursor and resolves to `true`, unless storage failed or `signal` aborted. */
  storeDocuments(name: CollectionName, documents: RemoteDocument[]): Promise<boolean>;
  reportProgress(documentCount: number): void;
}

/**
 * Reads pages until less than one page exceeds the cursor of each collection. The rest becomes the first snapshot of a
 * listener, which the SDK processes in one task.
 */
export async function readBacklogs(options: BacklogOptions): Promise<void> {
  const { remote, cursors, signal, storeDocuments, reportProgress } = options;
  // The SDK also processes the pages of concurrent queries in one task.
  const runSerially = createSerialQueue();

  /** Every write with a `syncedAt` up to `committedUntil` must have committed, so the cursor needs no overlap. */
  async function readPages(name: CollectionName, committedUntil: number): Promise<void> {
    const batch: RemoteDocument[] = [];
    let lastSyncedAt = 0;
    let readPage: DocumentPage['readNextPage'] = () => remote.readFirstPage(name, cursors.getCursor(name));
    while (readPage !== null && lastSyncedAt <= committedUntil && !signal.aborted) {
      const { documents, readNextPage }: DocumentPage = await readPage();
      readPage = readNextPage;
      lastSyncedAt = documents.at(-1)?.syncedAt ?? lastSyncedAt;
      batch.push(...documents);
      reportProgress(documents.length);
      if (batch.length >= DOCUMENTS_PER_STORED_BATCH && !(await storeDocuments(name, batch.splice(0)))) return;
    }
    const isStored = await storeDocuments(name, batch);
    if (isStored && lastSyncedAt >= committedUntil) cursors.raiseCursor(name, committedUntil);
  }

  /** Resolves to `true` if it stored a backlog of several pages, during which another may have built up. */
  async function readBacklog(name: CollectionName): Promise<boolean> {
    const initialCursor = cursors.getCursor(name);
    const { documents, readNextPage } = await remote.readFirstPage(name, initialCursor);
    if (readNextPage === null) {
      await storeDocuments(name, documents);
      reportProgress(documents.length);
      return false;
    }

    const newestSyncedAt = await remote.readNewestSyncedAt(name);
    await waitForTimeout(CURSOR_OVERLAP_MS);
    await runSerially(() => readPages(name, newestSyncedAt));
    return cursors.getCursor(name) > initialCursor;
  }

  let mayHaveBacklog = true;
  while (mayHaveBacklog && !signal.aborted) {
    mayHaveBacklog = (await Promise.all(COLLECTION_NAMES.map(readBacklog))).includes(true);
  }
}
