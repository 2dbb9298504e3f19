import type { FirebaseApp } from 'firebase/app';
import {
  deleteUser,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCredential,
  signOut,
  type Auth,
  type AuthCredential,
  type User,
} from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache, type Firestore } from 'firebase/firestore';

import { wrapRequest } from './firebaseErrors';
import { createFirestoreJournal } from './firestoreJournal';
import type { Account, SyncBackend } from '../../services/SyncBackend';
import { SyncError } from '../../services/SyncError';

/** The result of the platform's sign-in prompt. */
export interface Authorization {
  credential: AuthCredential;
  /** Removes this app from the user's Apple or Google account. */
  revokeAccess(user: User): Promise<unknown>;
}

const getAccount = ({ uid, email }: User): Account => ({ uid, email });

/**
 * The client releases a document once no query holds it. By default it would keep 40 MB of documents, and sort the
 * cached part of a collection for every query.
 */
export function createFirestore(app: FirebaseApp): Firestore {
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return initializeFirestore(app, { localCache });
}

/** `requestAuthorization` must reject with the code `cancelled` if the user closes the prompt. */
export function createFirebaseBackend(
  auth: Auth,
  firestore: Firestore,
  requestAuthorization: () => Promise<Authorization>,
): SyncBackend {
  return {
    onAccountChange: (listener) => onAuthStateChanged(auth, (user) => listener(user && getAccount(user))),
    signIn: wrapRequest(async () => {
      const { credential } = await requestAuthorization();
      return getAccount((await signInWithCredential(auth, credential)).user);
    }),
    signOut: wrapRequest(() => signOut(auth)),
    deleteAccount: wrapRequest(async (deleteData) => {
      await auth.authStateReady();
      const user = auth.currentUser;
      if (user === null) throw new SyncError('refused');

      // deleteUser requires a recent sign-in, so it is obtained before any data is deleted.
      const { credential, revokeAccess } = await requestAuthorization();
      await reauthenticateWithCredential(user, credential);
      await deleteData();
      await revokeAccess(user);
      await deleteUser(user);
    }),
    openJournal: (uid) => createFirestoreJournal(firestore, uid),
  };
}
