import { SyncError, type SyncErrorCode } from '../../services/SyncError';

/** Every other Firestore and Auth error code is a refusal. */
const SYNC_CODES_BY_FIREBASE_CODE: Record<string, SyncErrorCode> = {
  aborted: 'unavailable',
  cancelled: 'unavailable',
  'deadline-exceeded': 'unavailable',
  internal: 'unavailable',
  'resource-exhausted': 'unavailable',
  unavailable: 'unavailable',
  unknown: 'unavailable',
  'auth/internal-error': 'unavailable',
  'auth/network-request-failed': 'unavailable',
  'auth/timeout': 'unavailable',
  'auth/too-many-requests': 'unavailable',
  'auth/user-mismatch': 'accountMismatch',
};

export function convertError(error: unknown): SyncError {
  if (error instanceof SyncError) return error;
  // Not `instanceof FirebaseError`: a phone bundle has two copies of that class, and Firestore extends the other one.
  const firebaseCode = typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
  return new SyncError(SYNC_CODES_BY_FIREBASE_CODE[firebaseCode] ?? 'refused', error);
}

/** Returns a version of `request` that rejects only with a `SyncError`. */
export function wrapRequest<Arguments extends unknown[], Result>(request: (...args: Arguments) => Promise<Result>) {
  return async (...args: Arguments): Promise<Result> => {
    try {
      return await request(...args);
    } catch (error) {
      throw convertError(error);
    }
  };
}
