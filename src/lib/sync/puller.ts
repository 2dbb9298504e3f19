import { createCursorTracker } from './cursorTracker';
import { flagMissingRecords } from './flagMissingRecords';
import type { InboundQueue } from './inboundQueue';
import { EMPTY_CHECKPOINT, TOMBSTONE_RETENTION_MS, type SyncContext } from './syncContext';
import { COLLECTION_NAMES, type CollectionName } from '../../domain/records';
import type { DocumentPage, RemoteDocument } from '../../services/RemoteJournal';

interface PullOptions {
  /** Ends the pull and its listeners. */
  signal: AbortSignal;
  onDocumentsMerged(documentCount: number): void;
  onListenerError(error: unknown): void;
}

export function createPuller(context: SyncContext, inbound: InboundQueue) {
  const { remote, checkpoint, services } = context;
  let fullPullStartedAt: number | null = null;
  /** The ids received so far by an unfinished full pull, which continues across connections. */
  let serverIds: Set<string> | null = null;

  /** True after a sign-in, and once the server may have purged a tombstone that this device never received. */
  function isFullPullDue(): boolean {
    const verifiedAt = checkpoint.getState().lastSyncedAt ?? fullPullStartedAt;
    return verifiedAt === null || Math.abs(services.getCurrentTime() - verifiedAt) >= TOMBSTONE_RETENTION_MS;
  }

  function resetPull(): void {
    checkpoint.setState(EMPTY_CHECKPOINT);
    fullPullStartedAt = services.getCurrentTime();
    serverIds = new Set();
  }

  /** Resolves once every collection is current. The listeners stay open until `signal` aborts. */
  async function startPull({ signal, onDocumentsMerged, onListenerError }: PullOptions): Promise<void> {
    const { getCursor, advanceCursor } = createCursorTracker(context, inbound, signal);

    async function storeDocuments(name: CollectionName, documents: RemoteDocument[]): Promise<void> {
      if (signal.aborted || documents.length === 0) return;
      for (const { id } of documents) serverIds?.add(id);
      if (await inbound.mergeDocuments(name, documents)) advanceCursor(name, documents);
      onDocumentsMerged(documents.length);
    }

    /** Pages keep a large backlog from arriving as one snapshot, which the SDK would process in one task. */
    async function readBacklog(name: CollectionName): Promise<void> {
      let readPage: DocumentPage['readNextPage'] = () => remote.readFirstPage(name, getCursor(name));
      while (readPage !== null && !signal.aborted) {
        const page: DocumentPage = await readPage();
        await storeDocuments(name, page.documents);
        readPage = page.readNextPage;
      }
    }

    /** Resolves once the listener's first snapshot is stored. */
    function startListener(name: CollectionName): Promise<void> {
      return new Promise((resolve) => {
        const unsubscribe = remote.watchCollection(name, getCursor(name), {
          onDocuments: (documents) => void storeDocuments(name, documents).then(resolve, onListenerError),
          onError: onListenerError,
        });
        signal.addEventListener('abort', unsubscribe);
      });
    }

    await remote.connect();
    if (signal.aborted) return;
    if (isFullPullDue()) resetPull();
    await Promise.all(COLLECTION_NAMES.map(readBacklog));
    if (signal.aborted) return;
    await Promise.all(COLLECTION_NAMES.map(startListener));
    if (signal.aborted || serverIds === null) return;
    await flagMissingRecords(context, serverIds);
    if (!signal.aborted) serverIds = null;
  }

  return { startPull, resetPull, isFullPullDue };
}
