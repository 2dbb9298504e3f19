import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { GoogleAuthProvider } from 'firebase/auth';

import type { Authorization } from './firebaseBackend';
import { SyncError } from '../../services/SyncError';

export async function requestGoogleAuthorization(webClientId: string): Promise<Authorization> {
  GoogleSignin.configure({ webClientId });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Without this, signIn returns the previous account and shows no account chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') throw new SyncError('cancelled');

  return {
    credential: GoogleAuthProvider.credential(response.data.idToken),
    revokeAccess: () => GoogleSignin.revokeAccess(),
  };
}
