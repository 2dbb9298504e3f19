import type { CoreStores } from './coreStores';
import type { SyncLifecycle } from './syncLifecycle';
import { COLLECTION_NAMES } from '../domain/records';
import type { SyncStatus } from '../lib/sync/syncStatus';
import type { RemoteJournal } from '../services/RemoteJournal';
import type { SyncBackend } from '../services/SyncBackend';
import { getSyncErrorCode } from '../services/SyncError';

const ERROR_MESSAGES = {
  unavailable: 'Couldn’t reach the sync service. Check your connection.',
  refused: 'That sign-in wasn’t accepted. Your journal is still on this phone.',
  accountMismatch: 'That’s a different account. Choose the one you sync with.',
};

/** None of these actions removes anything from the journal on this device. */
export function createSyncAccountActions({ storageStore, toastStore }: CoreStores, lifecycle: SyncLifecycle) {
  const { state, accountStatus } = lifecycle;

  async function callBackend(request: (backend: SyncBackend) => Promise<void>): Promise<void> {
    try {
      await request(await lifecycle.loadBackend());
    } catch (error) {
      const code = getSyncErrorCode(error);
      if (code !== 'cancelled') toastStore.showError(ERROR_MESSAGES[code]);
    }
  }

  async function runOperation(
    operation: SyncStatus['operation'],
    request: (backend: SyncBackend) => Promise<void>,
  ): Promise<void> {
    if (state.getState().operation !== null) return;
    toastStore.dismissToast();
    state.setState({ operation, deletedCount: 0 });
    await callBackend(request);
    state.setState({ operation: null });
    lifecycle.resumeSync();
  }

  const signIn = () => runOperation('signingIn', async (backend) => lifecycle.setAccount(await backend.signIn()));

  function signOut(): Promise<void> {
    lifecycle.setAccount(null);
    return callBackend((backend) => backend.signOut());
  }

  /** Allows this journal to be merged with a signed-in account other than the one it was last synced with. */
  function confirmAccount(): void {
    accountStatus.setState(({ account, ownerUid }) => ({ ownerUid: account?.uid ?? ownerUid }));
    lifecycle.resumeSync();
  }

  async function deleteDocuments(remote: RemoteJournal): Promise<void> {
    lifecycle.stopSync();
    // Stored first: after a kill, sync must stay stopped and the user must be offered the rest of the deletion.
    accountStatus.setState({ isDeletionPending: true });
    await storageStore.flushWrites();
    await remote.connect();

    for (const name of COLLECTION_NAMES) {
      let pageSize;
      do {
        pageSize = await remote.deletePage(name);
        state.setState({ deletedCount: state.getState().deletedCount + pageSize });
      } while (pageSize > 0);
    }
  }

  /** Deletes the account's documents, then its user. Calling it again resumes an interrupted deletion. */
  async function deleteAccount(): Promise<void> {
    const { account } = state.getState();
    if (account === null) return;
    await runOperation('deletingAccount', async (backend) => {
      await backend.deleteAccount(() => deleteDocuments(backend.openJournal(account.uid)));
      lifecycle.setAccount(null);
      toastStore.showSuccess('Account deleted. Your journal is still on this phone.');
    });
  }

  return { signIn, signOut, confirmAccount, deleteAccount };
}
