import type { SyncContext } from './syncContext';
import { isRecordVisible } from '../../domain/journal';
import { mapRecords } from '../../domain/records';
import { createRecordSet, scanJournal, writeByShard, type RecordEntry } from '../storage/recordBatches';

/** Flags for upload the visible records whose id is not in `serverIds`. Absence from the server never deletes. */
export async function flagMissingRecords(
  { local, stopSignal }: SyncContext,
  serverIds: ReadonlySet<string>,
): Promise<void> {
  const journal = local.getJournal();
  const missingEntries: RecordEntry[] = [];
  await scanJournal(journal, (entry) => {
    const { id, uploadState } = entry.record;
    if (uploadState === 'synced' && !serverIds.has(id) && isRecordVisible(journal, entry.name, id))
      missingEntries.push(entry);
  });

  await writeByShard(missingEntries, (entries) => {
    // Each record is read again, because the user may have edited it since the scan.
    const changes = mapRecords(createRecordSet(entries), (name, record) => ({
      ...(journal.getRecord(name, record.id) ?? record),
      uploadState: 'pending',
    }));
    if (!stopSignal.aborted) local.applyChanges(changes);
    return local.flushWrites();
  });
}
