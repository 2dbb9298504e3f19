import type { RemoteJournal } from './RemoteJournal';
import type { Unsubscribe } from './System';

export interface Account {
  uid: string;
  email: string | null;
}

/** Accounts and their journals on the server. Every promise rejects with a `SyncError`. */
export interface SyncBackend {
  /** Calls `listener` once the stored sign-in has been restored, and on every later change. */
  onAccountChange(listener: (account: Account | null) => void): Unsubscribe;
  /** Shows the platform's sign-in prompt. */
  signIn(): Promise<Account>;
  signOut(): Promise<void>;
  /** Shows the sign-in prompt again, awaits `deleteData`, then deletes the signed-in user. */
  deleteAccount(deleteData: () => Promise<void>): Promise<void>;
  openJournal(uid: string): RemoteJournal;
}
