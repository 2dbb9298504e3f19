import type { InboundQueue } from './inboundQueue';
import type { SyncCheckpoint, SyncContext } from './syncContext';
import { COLLECTION_NAMES, type CollectionName } from '../../domain/records';
import { SECOND_MS } from '../../domain/time';
import type { RemoteDocument } from '../../services/RemoteJournal';

/** `syncedAt` is assigned before a write commits, so a document can appear after one with a higher `syncedAt`. */
export const CURSOR_OVERLAP_MS = 5 * SECOND_MS;

const getNewestSyncedAt = (documents: readonly RemoteDocument[]) =>
  documents.reduce((max, { syncedAt }) => Math.max(max, syncedAt), 0);

export type CursorTracker = ReturnType<typeof createCursorTracker>;

/**
 * Advances the cursors during one connection. A cursor trails the newest document by `CURSOR_OVERLAP_MS`. Once the
 * listeners have stayed connected for that long, the overlap is removed, so the next launch does not read it again.
 */
export function createCursorTracker({ remote, checkpoint }: SyncContext, inbound: InboundQueue, signal: AbortSignal) {
  const newestSyncedAt: SyncCheckpoint['cursors'] = {};
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timeoutId));

  const getCursor = (name: CollectionName) => checkpoint.getState().cursors[name] ?? 0;

  function raiseCursor(name: CollectionName, cursor: number): void {
    if (cursor > getCursor(name)) checkpoint.setState(({ cursors }) => ({ cursors: { ...cursors, [name]: cursor } }));
  }

  async function removeOverlap(): Promise<void> {
    const finalCursors = { ...newestSyncedAt };
    await remote.waitForObservers();
    if (!(await inbound.flushDocuments()) || signal.aborted) return;
    for (const name of COLLECTION_NAMES) raiseCursor(name, finalCursors[name] ?? 0);
  }

  /** Call once `documents` are stored. */
  function advanceCursor(name: CollectionName, documents: readonly RemoteDocument[]): void {
    raiseCursor(name, getNewestSyncedAt(documents) - CURSOR_OVERLAP_MS);
  }

  /** Call once a listener's `documents` are stored. Only a listener receives the late writes within the overlap. */
  function scheduleOverlapRemoval(name: CollectionName, documents: readonly RemoteDocument[]): void {
    if (documents.length === 0) return;
    newestSyncedAt[name] = Math.max(newestSyncedAt[name] ?? 0, getNewestSyncedAt(documents));
    clearTimeout(timeoutId);
    // A failure only leaves the overlap in place.
    timeoutId = setTimeout(() => Promise.allSettled([removeOverlap()]), CURSOR_OVERLAP_MS);
  }

  return { getCursor, raiseCursor, advanceCursor, scheduleOverlapRemoval };
}
