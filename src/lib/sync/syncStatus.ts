import type { RecordKey, SyncCheckpoint } from './syncContext';
import type { Account } from '../../services/SyncBackend';

export interface EngineStatus {
  /** `connecting` lasts until every collection has been pulled. */
  connection: 'connecting' | 'online' | 'offline' | 'refused';
  /** Documents received on this connection. */
  pulledCount: number;
  /** Records uploaded since the outbound queue was last empty. */
  pushedCount: number;
  pendingCount: number;
  refusedRecords: RecordKey[];
}

export const INITIAL_ENGINE_STATUS: EngineStatus = {
  connection: 'connecting',
  pulledCount: 0,
  pushedCount: 0,
  pendingCount: 0,
  refusedRecords: [],
};

/** Persisted, so that a launch knows whether to load the backend. */
export interface AccountStatus {
  account: Account | null;
  /** The account with which this journal was last synced. It is kept after signing out. */
  ownerUid: string | null;
  isDeletionPending: boolean;
}

export interface SyncStatus extends EngineStatus, AccountStatus, Omit<SyncCheckpoint, 'cursors'> {
  operation: 'signingIn' | 'deletingAccount' | null;
  /** Documents removed by the current `deletingAccount` operation. */
  deletedCount: number;
}

export type SyncPhase = ReturnType<typeof getSyncPhase>;

export function getSyncPhase(status: SyncStatus) {
  if (status.operation !== null) return status.operation;
  if (status.account === null) return 'off';
  if (status.isDeletionPending) return 'deletionInterrupted';
  if (status.account.uid !== status.ownerUid) return 'confirmingAccount';
  if (status.connection === 'offline') return 'offline';
  if (status.connection === 'refused') return 'failed';
  if (status.connection === 'connecting' || status.pendingCount > 0) return 'syncing';
  return status.refusedRecords.length + status.malformedDocuments.length > 0 ? 'failed' : 'upToDate';
}

/** True in the phases in which the engine runs. */
export function isSyncEnabled(phase: SyncPhase): boolean {
  return phase === 'syncing' || phase === 'upToDate' || phase === 'offline' || phase === 'failed';
}
