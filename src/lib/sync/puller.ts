import { readBacklogs } from './backlogReader';
import { createCursorTracker } from './cursorTracker';
import { flagMissingRecords } from './flagMissingRecords';
import type { InboundQueue } from './inboundQueue';
import { EMPTY_CHECKPOINT, TOMBSTONE_RETENTION_MS, type SyncContext } from './syncContext';
import { COLLECTION_NAMES, type CollectionName } from '../../domain/records';
import type { RemoteDocument } from '../../services/RemoteJournal';

interface PullOptions {
  /** Ends the pull and its listeners. */
  signal: AbortSignal;
  onDocumentsPulled(documentCount: number): void;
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
  async function startPull({ signal, onDocumentsPulled, onListenerError }: PullOptions): Promise<void> {
    const cursors = createCursorTracker(context, inbound, signal);

    async function storeDocuments(name: CollectionName, documents: RemoteDocument[]): Promise<boolean> {
      if (signal.aborted || documents.length === 0) return !signal.aborted;
      for (const { id } of documents) serverIds?.add(id);
      if (!(await inbound.mergeDocuments(name, documents)) || signal.aborted) return false;
      cursors.advanceCursor(name, documents);
      return true;
    }

    function reportProgress(documentCount: number): void {
      if (documentCount > 0 && !signal.aborted) onDocumentsPulled(documentCount);
    }

    async function storeSnapshot(name: CollectionName, documents: RemoteDocument[]): Promise<void> {
      if (await storeDocuments(name, documents)) cursors.scheduleOverlapRemoval(name, documents);
      reportProgress(documents.length);
    }

    /** Resolves once the listener's first snapshot is stored. */
    function startListener(name: CollectionName): Promise<void> {
      return new Promise((resolve) => {
        const unsubscribe = remote.watchCollection(name, cursors.getCursor(name), {
          onDocuments: (documents) => void storeSnapshot(name, documents).then(resolve, onListenerError),
          onError: onListenerError,
        });
        signal.addEventListener('abort', unsubscribe);
      });
    }

    await remote.connect();
    if (signal.aborted) return;
    if (isFullPullDue()) resetPull();
    await readBacklogs({ remote, cursors, signal, storeDocuments, reportProgress });
    if (signal.aborted) return;
    await Promise.all(COLLECTION_NAMES.map(startListener));
    if (signal.aborted || serverIds === null) return;
    await flagMissingRecords(context, serverIds);
    if (!signal.aborted) serverIds = null;
  }

  return { startPull, resetPull, isFullPullDue };
}
