import type { CoreStores } from './coreStores';
import type { RecordingStore } from './recordingStore';
import { createSyncAccountActions } from './syncAccountActions';
import { createSyncEngineHost } from './syncEngineHost';
import { createSyncLifecycle } from './syncLifecycle';
import { SECOND_MS } from '../domain/time';
import type { Unsubscribe } from '../services/System';

/** Lets the first screen render before the backend's SDK is evaluated. */
const LAUNCH_DELAY_MS = SECOND_MS / 2;

export function createSyncStore(stores: CoreStores, recordingStore: RecordingStore) {
  const { services } = stores;
  const engineHost = createSyncEngineHost(stores, recordingStore);
  const lifecycle = createSyncLifecycle(stores, engineHost);

  /** Syncs at launch, on foreground and on every network change, if the user is signed in. */
  function startSync(): Unsubscribe {
    const isSignedIn = lifecycle.state.getState().account !== null;
    const launchTimeoutId = isSignedIn ? setTimeout(lifecycle.resumeSync, LAUNCH_DELAY_MS) : undefined;
    const stopFunctions = [
      () => clearTimeout(launchTimeoutId),
      engineHost.startVersionTracking(),
      services.onNetworkChange(lifecycle.reconnectEngine),
      services.system.onAppStateChange((appState) => appState === 'foreground' && lifecycle.resumeSync()),
      lifecycle.stopSync,
    ];
    return () => stopFunctions.forEach((stopTask) => stopTask());
  }

  return {
    state: lifecycle.state,
    replacedNotes: engineHost.replacedNotes,
    startSync,
    retrySync: lifecycle.retrySync,
    ...createSyncAccountActions(stores, lifecycle),
  };
}
