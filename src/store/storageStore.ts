import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '../domain/time';
import type { StoredData } from '../lib/storage/loadStoredData';
import { DEVICE_KEY_PREFIX } from '../lib/storage/storageFormat';
import { createWriteQueue } from '../lib/storage/writeQueue';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { Unsubscribe } from '../services/System';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

export type StorageStore = ReturnType<typeof createStorageStore>;

export function createStorageStore(keyValueStorage: KeyValueStorage, storedData: StoredData) {
  const state = createStore(() => ({ hasWriteFailed: false, hasCorruptValues: storedData.corruptValueCount > 0 }));
  const { enqueueWrite, flushWrites } = createWriteQueue(keyValueStorage, (isStored) =>
    state.setState({ hasWriteFailed: !isStored }),
  );

  /** Creates a store whose state is kept on this device under `name`. It is never synced or backed up. */
  function createDeviceState<State extends object>(name: string, defaultState: State): StoreApi<State> {
    const key = DEVICE_KEY_PREFIX + name;
    const deviceState = createStore<State>(() => ({ ...defaultState, ...storedData.deviceValues.get(key) }));
    deviceState.subscribe((value) => enqueueWrite(key, value));
    return deviceState;
  }

  function startWriteRetries(): Unsubscribe {
    const intervalId = setInterval(flushWrites, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }

  const dismissCorruptionNotice = () => state.setState({ hasCorruptValues: false });

  return { state, enqueueWrite, flushWrites, createDeviceState, startWriteRetries, dismissCorruptionNotice };
}
