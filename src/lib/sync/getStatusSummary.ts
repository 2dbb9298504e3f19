import { getSyncPhase, type SyncStatus } from './syncStatus';
import { formatCount } from '../../domain/text';
import { getDayNumber, getDeviceLocalTime } from '../../domain/time';
import type { DateFormatter } from '../format/dateFormatter';

function formatLastSync(lastSyncedAt: number | null, dateFormatter: DateFormatter): string {
  if (lastSyncedAt === null) return 'Not synced yet';
  const localTime = getDeviceLocalTime(lastSyncedAt);
  const isToday = getDayNumber(localTime) === getDayNumber(dateFormatter.getToday());
  return `Synced ${isToday ? 'today' : dateFormatter.formatDate(localTime)} at ${dateFormatter.formatTime(localTime)}`;
}

function getProgressSummary({ connection, pulledCount, pendingCount }: SyncStatus): string {
  if (connection === 'online') return `${formatCount(pendingCount, 'change')} to go`;
  return pulledCount === 0 ? 'Checking for changes' : `${formatCount(pulledCount, 'change')} received`;
}

/** Returns the user-facing line beneath the title of the current phase. */
export function getStatusSummary(status: SyncStatus, dateFormatter: DateFormatter): string {
  switch (getSyncPhase(status)) {
    case 'off':
    case 'signingIn':
      return 'Your journal is only on this phone';
    case 'confirmingAccount':
      return 'Nothing is synced until you choose';
    case 'syncing':
      return getProgressSummary(status);
    case 'upToDate':
      return formatLastSync(status.lastSyncedAt, dateFormatter);
    case 'offline':
      return status.pendingCount === 0 ? 'No changes waiting' : `${formatCount(status.pendingCount, 'change')} waiting`;
    case 'failed':
      return status.connection === 'refused'
        ? 'The sync service refused this phone'
        : `${formatCount(status.refusedRecords.length + status.malformedDocuments.length, 'item')} didn’t sync`;
    case 'deletingAccount':
      return status.deletedCount === 0 ? 'Confirming it’s you' : `${formatCount(status.deletedCount, 'item')} erased`;
    case 'deletionInterrupted':
      return 'The deletion was interrupted';
  }
}
