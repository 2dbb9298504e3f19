import { useStore } from 'zustand';

import { useStores } from './useStores';
import { getSyncPhase, type SyncPhase, type SyncStatus } from '../lib/sync/syncStatus';

export function useSyncStatus(): SyncStatus {
  return useStore(useStores().syncStore.state);
}

/** Unlike `useSyncStatus`, does not render again when only a count changes. */
export function useSyncPhase(): SyncPhase {
  return useStore(useStores().syncStore.state, getSyncPhase);
}
