import { createInboundQueue } from './inboundQueue';
import { createOutboundQueue } from './outboundQueue';
import { createPhotoTransfers } from './photoTransfers';
import { createPuller } from './puller';
import { createPusher } from './pusher';
import type { SyncContext } from './syncContext';
import type { EngineStatus } from './syncStatus';
import { SECOND_MS } from '../../domain/time';
import { getSyncErrorCode, SyncError } from '../../services/SyncError';

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const MIN_PULL_TIMEOUT_MS = 20 * SECOND_MS;
/**
 * The SDK keeps every document that a listener has received, this device's own writes included, and visits all of them
 * for each snapshot. These bound that.
 */
const MAX_PUSH_COUNT_WITH_LISTENERS = 50;
const MAX_LISTENED_DOCUMENT_COUNT = 50;

export type SyncEngine = ReturnType<typeof startSyncEngine>;

/** Syncs the journal with one account until `context.stopSignal` aborts. Each connection pulls before it pushes. */
export function startSyncEngine(context: SyncContext, onStatusChange: (status: EngineStatus) => void) {
  const { local, checkpoint, services, stopSignal } = context;
  let connection: EngineStatus['connection'] = 'connecting';
  let pullController = new AbortController();
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let pullTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let pulledCount = 0;
  let listenedCount = 0;

  const isOnline = () => connection === 'online' && !stopSignal.aborted;
  const isListening = () => isOnline() && !pullController.signal.aborted;
  const inbound = createInboundQueue(context);
  const outbound = createOutboundQueue(context);
  const outboundLoad = outbound.loadFlaggedRecords().then(publishStatus);
  const photoTransfers = createPhotoTransfers(context, publishStatus);
  const puller = createPuller(context, inbound);
  const pusher = createPusher(context, {
    inbound,
    outbound,
    canPush: isOnline,
    onBatchSettled: handleBatchSettled,
    onError: (error) => isOnline() && scheduleRetry(error),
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
    const isComplete = isListening() && pusher.getProgress().pendingCount === 0 && !puller.isFullPullDue();
    if (isComplete) checkpoint.setState({ lastSyncedAt: services.getCurrentTime() });
    publishStatus();
  }

  function handleBatchSettled(): void {
    if (isOnline() && !isListening() && outbound.getPendingCount() === 0) reopenConnection();
    else recordProgress();
  }

  function handleDocumentsPulled(documentCount: number): void {
    pulledCount += documentCount;
    if (!isOnline() && !pullController.signal.aborted) restartPullTimeout();
    if (isListening()) listenedCount += documentCount;
    if (listenedCount > MAX_LISTENED_DOCUMENT_COUNT) reopenConnection();
    else recordProgress();
  }

  function pushChanges(): void {
    if (isOnline() && outbound.getPendingCount() > MAX_PUSH_COUNT_WITH_LISTENERS) pullController.abort();
    void pusher.pushQueuedRecords();
    publishStatus();
  }

  function closeConnection(): void {
    clearTimeout(retryTimeoutId);
    clearTimeout(pullTimeoutId);
    pullController.abort();
  }

  function scheduleRetry(error: unknown): void {
    closeConnection();
    connection = getSyncErrorCode(error) === 'refused' ? 'refused' : 'offline';
    retryTimeoutId = setTimeout(openConnection, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    publishStatus();
  }

  /** Retries a pull that makes no progress. The timeout grows with each failure, so that a slow network succeeds. */
  function restartPullTimeout(): void {
    clearTimeout(pullTimeoutId);
    pullTimeoutId = setTimeout(
      () => scheduleRetry(new SyncError('unavailable')),
      MIN_PULL_TIMEOUT_MS + 2 * retryDelayMs,
    );
  }

  async function openConnection(): Promise<void> {
    pullController = new AbortController();
    const { signal } = pullController;
    const handleError = (error: unknown) => !signal.aborted && scheduleRetry(error);
    pulledCount = 0;
    listenedCount = 0;
    restartPullTimeout();

    const pull = puller.startPull({ signal, onDocumentsPulled: handleDocumentsPulled, onListenerError: handleError });
    await Promise.all([pull, outboundLoad]).catch(handleError);
    if (signal.aborted) return;

    clearTimeout(pullTimeoutId);
    connection = 'online';
    retryDelayMs = MIN_RETRY_DELAY_MS;
    photoTransfers.enqueuePhotos(local.getJournal().getRecords('photos'));
    recordProgress();
    pushChanges();
  }

  function reopenConnection(): void {
    closeConnection();
    connection = 'connecting';
    retryDelayMs = MIN_RETRY_DELAY_MS;
    void openConnection();
    publishStatus();
  }

  /** Reconnects without delay, and pushes the refused records again. */
  function resumeSync(): void {
    outbound.enqueueFailedRecords();
    reopenConnection();
  }

  /** Also reads the malformed documents again, which takes a full pull because the cursors have passed them. */
  function retryFailures(): void {
    if (checkpoint.getState().malformedDocuments.length > 0) puller.resetPull();
    resumeSync();
  }

  const unsubscribe = local.onChange((changes) => {
    outbound.trackChanges(changes);
    if (isOnline()) photoTransfers.enqueuePhotos(changes.photos ?? []);
    pushChanges();
  });
  stopSignal.addEventListener('abort', unsubscribe);
  stopSignal.addEventListener('abort', closeConnection);
  void openConnection();

  return { pushChanges, resumeSync, retryFailures };
}
