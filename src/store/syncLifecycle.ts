import { createStore } from 'zustand/vanilla';

import type { CoreStores } from './coreStores';
import type { SyncEngineHost } from './syncEngineHost';
import { EMPTY_CHECKPOINT } from '../lib/sync/syncContext';
import type { SyncEngine } from '../lib/sync/syncEngine';
import { INITIAL_ENGINE_STATUS, type AccountStatus, type SyncStatus } from '../lib/sync/syncStatus';
import type { Account, SyncBackend } from '../services/SyncBackend';

export type SyncLifecycle = ReturnType<typeof createSyncLifecycle>;

/** Holds the sync status, and runs an engine while the backend confirms the account that owns this journal. */
export function createSyncLifecycle({ services, storageStore, toastStore }: CoreStores, engineHost: SyncEngineHost) {
  const { checkpoint } = engineHost;
  const accountStatus = storageStore.createDeviceState<AccountStatus>('syncAccount', {
    account: null,
    ownerUid: null,
    isDeletionPending: false,
  });
  const state = createStore<SyncStatus>(() => ({
    ...INITIAL_ENGINE_STATUS,
    ...accountStatus.getState(),
    ...checkpoint.getState(),
    operation: null,
    deletedCount: 0,
  }));
  let controller = new AbortController();
  let engine: SyncEngine | null = null;

  const updateStatus = (fields: Partial<SyncStatus>) => state.setState(fields);
  accountStatus.subscribe(updateStatus);
  checkpoint.subscribe(updateStatus);

  async function loadBackend(): Promise<SyncBackend> {
    if (services.syncProvider === null) throw new Error('syncProvider is null: this build has no Firebase settings');
    return services.syncProvider.loadBackend();
  }

  function stopSync(): void {
    controller.abort();
    engine = null;
    updateStatus(INITIAL_ENGINE_STATUS);
  }

  /** Stops syncing and clears the checkpoint, so that every sign-in starts with a full pull. */
  function setAccount(account: Account | null): void {
    stopSync();
    checkpoint.setState(EMPTY_CHECKPOINT);
    const ownerUid = accountStatus.getState().ownerUid ?? account?.uid ?? null;
    accountStatus.setState({ account, ownerUid, isDeletionPending: false });
  }

  function handleBackendAccount(backend: SyncBackend, backendAccount: Account | null): void {
    const { account, ownerUid, isDeletionPending } = accountStatus.getState();
    if (backendAccount === null || backendAccount.uid !== account?.uid) {
      setAccount(null);
      toastStore.showInfo('You were signed out, so sync is off. Your journal is still here.');
    } else if (backendAccount.uid === ownerUid && !isDeletionPending) {
      engine ??= engineHost.startEngine(backend.openJournal(ownerUid), controller.signal, updateStatus);
    }
  }

  async function observeAccount(): Promise<void> {
    const { account, operation } = state.getState();
    if (account === null || operation !== null) return;
    if (services.syncProvider === null) return setAccount(null);

    stopSync();
    controller = new AbortController();
    const { signal } = controller;
    try {
      const backend = await loadBackend();
      if (signal.aborted) return;
      const unsubscribe = backend.onAccountChange((backendAccount) => handleBackendAccount(backend, backendAccount));
      signal.addEventListener('abort', unsubscribe);
    } catch {
      updateStatus({ connection: 'offline' });
    }
  }

  return {
    state,
    accountStatus,
    loadBackend,
    setAccount,
    stopSync,
    reconnectEngine: () => engine?.resumeSync(),
    resumeSync: () => (engine === null ? void observeAccount() : engine.resumeSync()),
    retrySync: () => (engine === null ? void observeAccount() : engine.retryFailures()),
  };
}
