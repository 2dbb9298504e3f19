import type { BackupRecords } from './backupFormat';
import type { BackupEntry } from './restorePlan';
import { COLLECTION_NAMES, type CollectionName } from '../../domain/records';
import { groupByShard, writeShardGroups } from '../storage/recordBatches';

function* getEntries(records: BackupRecords, names: readonly CollectionName[]): Generator<BackupEntry> {
  for (const name of names) {
    for (const record of records[name]) yield { name, record };
  }
}

/**
 * Passes `records` to `writeBatch` a few storage shards at a time. The projects come first and a session shares its
 * batch with its children, so a restore that is interrupted leaves no record without its parent.
 */
export async function writeBackupRecords(
  records: BackupRecords,
  writeBatch: (batch: BackupEntry[]) => Promise<unknown>,
): Promise<void> {
  const descendantNames = COLLECTION_NAMES.filter((name) => name !== 'projects');
  const projectGroups = await groupByShard(getEntries(records, ['projects']));
  const descendantGroups = await groupByShard(getEntries(records, descendantNames));
  await writeShardGroups([...projectGroups, ...descendantGroups], writeBatch);
}
