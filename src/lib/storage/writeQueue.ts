import { FORMAT_KEY, STORAGE_FORMAT } from './storageFormat';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { createSerialQueue } from '../tasks/serialQueue';

export interface WriteQueue {
  /** Schedules `value` to be stored as JSON. Values queued in one task are written in one batch. */
  enqueueWrite(key: string, value: unknown): void;
  /** Resolves to `true` once everything queued so far is stored, or to `false` if the write failed. */
  flushWrites(): Promise<boolean>;
}

/** Values whose write failed stay queued and are part of the next batch. */
export function createWriteQueue(storage: KeyValueStorage, onBatchSettled: (isStored: boolean) => void): WriteQueue {
  const runSerially = createSerialQueue();
  let queuedValues = new Map<string, unknown>();
  let isFlushScheduled = false;

  async function writeBatch(): Promise<boolean> {
    isFlushScheduled = false;
    if (queuedValues.size === 0) return true;

    const batch = queuedValues.set(FORMAT_KEY, STORAGE_FORMAT);
    queuedValues = new Map();
    try {
      await storage.multiSet([...batch].map(([key, value]) => [key, JSON.stringify(value)]));
    } catch {
      queuedValues = new Map([...batch, ...queuedValues]);
      onBatchSettled(false);
      return false;
    }
    onBatchSettled(true);
    return true;
  }

  const flushWrites = () => runSerially(writeBatch);

  function enqueueWrite(key: string, value: unknown): void {
    queuedValues.set(key, value);
    if (isFlushScheduled) return;
    isFlushScheduled = true;
    void flushWrites();
  }

  return { enqueueWrite, flushWrites };
}
