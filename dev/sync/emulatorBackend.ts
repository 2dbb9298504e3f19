import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, GoogleAuthProvider, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { promptForLogin, type SyncControls } from './syncControls';
import { emulators } from '../../firebase.json';
import { createFirebaseBackend, createFirestore } from '../../src/platform/sync/firebaseBackend';
import type { SyncBackend } from '../../src/services/SyncBackend';

export const EMULATOR_PROJECT_ID = 'demo-benchnote';

interface EmulatorOptions {
  /** Must be unique among the clients of one process. */
  appName: string;
  host: string;
  firestorePort?: number;
  persistence: Persistence;
}

/** The app's Firebase backend on the local emulators, which accept an unsigned token as a test login. */
export function createEmulatorBackend(
  controls: SyncControls,
  { appName, host, firestorePort = emulators.firestore.port, persistence }: EmulatorOptions,
): SyncBackend {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = createFirestore(app);
  connectAuthEmulator(auth, `http://${host}:${emulators.auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, firestorePort);

  return createFirebaseBackend(auth, firestore, async () => {
    const email = promptForLogin(controls);
    const credential = GoogleAuthProvider.credential(JSON.stringify({ sub: email, email, email_verified: true }));
    return { credential, revokeAccess: async () => undefined };
  });
}
