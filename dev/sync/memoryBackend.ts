import { createStore } from 'zustand/vanilla';

import type { MemoryServer } from './memoryServer';
import { promptForLogin, type SyncControls } from './syncControls';
import type { Account, SyncBackend } from '../../src/services/SyncBackend';
import { SyncError } from '../../src/services/SyncError';

/** One device's client of `server`. An account's uid is its email address. */
export function createMemoryBackend(server: MemoryServer, controls: SyncControls): SyncBackend {
  const state = createStore<{ account: Account | null }>(() => ({ account: null }));

  return {
    onAccountChange(listener) {
      void Promise.resolve().then(() => listener(state.getState().account));
      return state.subscribe(({ account }) => listener(account));
    },
    async signIn() {
      const email = promptForLogin(controls);
      const account = { uid: email, email };
      state.setState({ account });
      return account;
    },
    signOut: async () => state.setState({ account: null }),
    async deleteAccount(deleteData) {
      if (promptForLogin(controls) !== state.getState().account?.email) throw new SyncError('accountMismatch');
      await deleteData();
      state.setState({ account: null });
    },
    openJournal: server.getJournal,
  };
}
