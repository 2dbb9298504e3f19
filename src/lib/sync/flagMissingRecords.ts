import type { SyncContext } from './syncContext';
import { isRecordVisible } from '../../domain/journal';
import type { CollectionName } from '../../domain/records';
import { mapRecords } from '../../domain/records';
import { createRecordSet, scanJournal, writeByShard, type RecordEntry } from '../storage/recordBatches';

/**
 * Sets the upload flag of each record whose id is not in `serverIds`. A visible one is flagged, since absence from the
 * server never deletes. A deleted one is not, so text that the user deleted before signing in stays on the device.
 */
export async function flagMissingRecords(
  { local, stopSignal }: SyncContext,
  serverIds: ReadonlySet<string>,
): Promise<void> {
  const journal = local.getJournal();
  const getUploadState = (name: CollectionName, id: string) =>
    isRecordVisible(journal, name, id) ? 'pending' : 'synced';
  const missingEntries: RecordEntry[] = [];
  await scanJournal(journal, (entry) => {
    const { id, uploadState } = entry.record;
    if (!serverIds.has(id) && uploadState !== getUploadState(entry.name, id)) missingEntries.push(entry);
  });

  await writeByShard(missingEntries, (entries) => {
    // Each record is read again, because the user may have edited it since the scan.
    const changes = mapRecords(createRecordSet(entries), (name, record) => ({
      ...(journal.getRecord(name, record.id) ?? record),
      uploadState: getUploadState(name, record.id),
    }));
    if (!stopSignal.aborted) local.applyChanges(changes);
    return local.flushWrites();
  });
}
