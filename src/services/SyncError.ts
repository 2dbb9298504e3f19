/** `unavailable` may succeed if repeated; `refused` is the service's answer. The other two come from a sign-in prompt. */
export type SyncErrorCode = 'unavailable' | 'refused' | 'cancelled' | 'accountMismatch';

export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    cause?: unknown,
  ) {
    super(`Sync request failed with code "${code}"`, { cause });
  }
}

export function getSyncErrorCode(error: unknown): SyncErrorCode {
  return error instanceof SyncError ? error.code : 'unavailable';
}
