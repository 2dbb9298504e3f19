import { getShardKey } from './storageFormat';
import { groupBy } from '../../domain/collections';
import { COLLECTION_NAMES, type JournalRecord, type RecordSet } from '../../domain/records';

/** Puts `changes` into `shards`, keeping the position of each existing record. Returns the keys of the changed shards. */
export function putShardRecords(shards: Map<string, RecordSet>, changes: RecordSet): Set<string> {
  const changedKeys = new Set<string>();
  for (const name of COLLECTION_NAMES) {
    for (const [key, records] of groupBy<string, JournalRecord>(changes[name] ?? [], getShardKey)) {
      const shard = shards.get(key) ?? {};
      const recordsById = new Map([...(shard[name] ?? []), ...records].map((record) => [record.id, record]));
      shards.set(key, { ...shard, [name]: [...recordsById.values()] });
      changedKeys.add(key);
    }
  }
  return changedKeys;
}
