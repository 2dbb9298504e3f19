import { appendToGroup, groupBy, splitIntoChunks } from '../../domain/collections';
import type { Journal } from '../../domain/journal';
import { COLLECTION_NAMES, type CollectionName, type JournalRecord, type RecordSet } from '../../domain/records';
import { getShardKey } from '../storage/storageFormat';
import { forEachInChunks, waitForTimeout } from '../tasks/chunking';

/** These sizes keep one task within a frame on an interpreter. */
const SCANNED_RECORDS_PER_TASK = 2000;
const SHARDS_PER_TASK = 8;

export interface RecordEntry {
  name: CollectionName;
  record: JournalRecord;
}

/** Visits every record, tombstones included, without blocking a frame. */
export async function scanJournal(journal: Journal, visitEntry: (entry: RecordEntry) => void): Promise<void> {
  for (const name of COLLECTION_NAMES) {
    await forEachInChunks(journal.getRecords(name), SCANNED_RECORDS_PER_TASK, (record) => visitEntry({ name, record }));
  }
}

/** Passes `entries` to `writeBatch` a few storage shards at a time, so that each shard is serialized once. */
export async function writeByShard(
  entries: readonly RecordEntry[],
  writeBatch: (batch: RecordEntry[]) => Promise<unknown>,
): Promise<void> {
  const entriesByShard = new Map<string, RecordEntry[]>();
  await forEachInChunks(entries, SCANNED_RECORDS_PER_TASK, (entry) =>
    appendToGroup(entriesByShard, getShardKey(entry.record), entry),
  );
  for (const shardGroups of splitIntoChunks([...entriesByShard.values()], SHARDS_PER_TASK)) {
    await writeBatch(shardGroups.flat());
    await waitForTimeout(0);
  }
}

export function createRecordSet(entries: readonly RecordEntry[]): RecordSet {
  const groups = [...groupBy(entries, ({ name }) => name)];
  return Object.fromEntries(groups.map(([name, group]) => [name, group.map(({ record }) => record)]));
}
