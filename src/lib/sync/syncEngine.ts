import { createInboundQueue } from './inboundQueue';
import { createOutboundQueue } from './outboundQueue';
import { createPhotoTransfers } from './photoTransfers';
import { createPuller } from './puller';
import { createPusher } from './pusher';
import type { SyncContext } from './syncContext';
import type { EngineStatus } from './syncStatus';
import { SECOND_MS } from '../../domain/time';
import { getSyncErrorCode } from '../../services/SyncError';

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

export type SyncEngine = ReturnType<typeof startSyncEngine>;

/** Syncs the journal with one account until `context.stopSignal` aborts. Each connection pulls before it pushes. */
export function startSyncEngine(context: SyncContext, onStatusChange: (status: EngineStatus) => void) {
  const { local, checkpoint, services, stopSignal } = context;
  let connection: EngineStatus['connection'] = 'connecting';
  let connectionController = new AbortController();
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let pulledCount = 0;

  const isOnline = () => connection === 'online' && !stopSignal.aborted;
  const inbound = createInboundQueue(context);
  const outbound = createOutboundQueue(context);
  const outboundLoad = outbound.loadFlaggedRecords().then(publishStatus);
  const photoTransfers = createPhotoTransfers(context, publishStatus);
  const puller = createPuller(context, inbound);
  const pusher = createPusher(context, {
    inbound,
    outbound,
    canPush: isOnline,
    onBatchSettled: recordProgress,
    onError: (error) => scheduleRetry(connectionController.signal, error),
  });

  function publishStatus(): void {
    if (stopSignal.aborted) return;
    const { pendingCount, pushedCount } = pusher.getProgress();
    onStatusChange({
      connection,
      pulledCount,
      pushedCount,
      pendingCount: pendingCount + photoTransfers.getPendingCount(),
      refusedRecords: [...new Map([...outbound.failedKeys, ...photoTransfers.failedKeys]).values()],
    });
  }

  function recordProgress(): void {
    const isComplete = isOnline() && pusher.getProgress().pendingCount === 0 && !puller.isFullPullDue();
    if (isComplete) checkpoint.setState({ lastSyncedAt: services.getCurrentTime() });
    publishStatus();
  }

  function pushChanges(): void {
    void pusher.pushQueuedRecords();
    publishStatus();
  }

  function closeConnection(): void {
    clearTimeout(retryTimeoutId);
    connectionController.abort();
  }

  /** Handles the first error of the connection that `signal` belongs to. */
  function scheduleRetry(signal: AbortSignal, error: unknown): void {
    if (signal.aborted) return;
    closeConnection();
    connection = getSyncErrorCode(error) === 'refused' ? 'refused' : 'offline';
    retryTimeoutId = setTimeout(openConnection, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    publishStatus();
  }

  function countPulledDocuments(documentCount: number): void {
    pulledCount += documentCount;
    recordProgress();
  }

  async function openConnection(): Promise<void> {
    connectionController = new AbortController();
    const { signal } = connectionController;
    const handleError = (error: unknown) => scheduleRetry(signal, error);
    pulledCount = 0;

    const pull = puller.startPull({ signal, onDocumentsMerged: countPulledDocuments, onListenerError: handleError });
    await Promise.all([pull, outboundLoad]).catch(handleError);
    if (signal.aborted) return;

    connection = 'online';
    retryDelayMs = MIN_RETRY_DELAY_MS;
    photoTransfers.enqueuePhotos(local.getJournal().getRecords('photos'));
    recordProgress();
    pushChanges();
  }

  /** Reconnects without delay, and pushes the refused records again. */
  function restartConnection(): void {
    closeConnection();
    connection = 'connecting';
    retryDelayMs = MIN_RETRY_DELAY_MS;
    outbound.enqueueFailedRecords();
    void openConnection();
    publishStatus();
  }

  /** Also reads the malformed documents again, which takes a full pull because the cursors have passed them. */
  function retryFailures(): void {
    if (checkpoint.getState().malformedDocuments.length > 0) puller.resetPull();
    restartConnection();
  }

  const unsubscribe = local.onChange((changes) => {
    outbound.trackChanges(changes);
    if (isOnline()) photoTransfers.enqueuePhotos(changes.photos ?? []);
    pushChanges();
  });
  stopSignal.addEventListener('abort', unsubscribe);
  stopSignal.addEventListener('abort', closeConnection);
  void openConnection();

  return { pushChanges, restartConnection, retryFailures };
}
