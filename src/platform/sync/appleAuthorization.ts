import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { OAuthProvider, type User } from 'firebase/auth';

import type { Authorization } from './firebaseBackend';
import { SyncError } from '../../services/SyncError';
import { createId } from '../createId';

const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

/** Calls the REST endpoint, because the SDK's `revokeAccessToken` does not accept an authorization code. */
async function revokeAuthorizationCode(apiKey: string, user: User, authorizationCode: string): Promise<void> {
  const idToken = await user.getIdToken();
  const response = await fetch(`${REVOKE_TOKEN_URL}?key=${apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Ios-Bundle-Identifier': Constants.expoConfig?.ios?.bundleIdentifier ?? '',
    },
    body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: authorizationCode, idToken }),
  }).catch((error: unknown) => {
    throw new SyncError('unavailable', error);
  });
  if (!response.ok) throw new Error(`accounts:revokeToken returned HTTP status ${response.status}`);
}

export async function requestAppleAuthorization(apiKey: string): Promise<Authorization> {
  // Apple signs the nonce's hash into the identity token, and Firebase compares that with the raw nonce.
  const rawNonce = createId();
  const { identityToken, authorizationCode } = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  }).catch((error: { code?: string }) => {
    throw new SyncError(error.code === 'ERR_REQUEST_CANCELED' ? 'cancelled' : 'refused', error);
  });
  if (identityToken === null || authorizationCode === null) throw new SyncError('refused');

  return {
    credential: new OAuthProvider('apple.com').credential({ idToken: identityToken, rawNonce }),
    revokeAccess: (user) => revokeAuthorizationCode(apiKey, user, authorizationCode),
  };
}
