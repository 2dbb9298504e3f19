import { getShardKey } from './storageFormat';
import { appendToGroup, groupBy, splitIntoChunks } from '../../domain/collections';
import type { Journal } from '../../domain/journal';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type JournalRecord,
  type RecordSet,
  type SharedRecord,
} from '../../domain/records';
import { forEachInChunks, waitForTimeout } from '../tasks/chunking';

/** These sizes keep one task within a frame on an interpreter. */
const SCANNED_RECORDS_PER_TASK = 2000;
const SHARDS_PER_TASK = 4;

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

export async function groupByShard<Entry extends { record: SharedRecord<CollectionName> }>(
  entries: Iterable<Entry>,
): Promise<Entry[][]> {
  const entriesByShard = new Map<string, Entry[]>();
  await forEachInChunks(entries, SCANNED_RECORDS_PER_TASK, (entry) =>
    appendToGroup(entriesByShard, getShardKey(entry.record), entry),
  );
  return [...entriesByShard.values()];
}

/** Passes a few of `shardGroups` to `writeBatch` at a time, yielding to the event loop between the calls. */
export async function writeShardGroups<Entry>(
  shardGroups: readonly Entry[][],
  writeBatch: (batch: Entry[]) => Promise<unknown>,
): Promise<void> {
  for (const [index, groups] of splitIntoChunks(shardGroups, SHARDS_PER_TASK).entries()) {
    if (index > 0) await waitForTimeout(0);
    await writeBatch(groups.flat());
  }
}

/** Passes `entries` to `writeBatch` a few storage shards at a time, so that each shard is serialized once. */
export async function writeByShard(
  entries: readonly RecordEntry[],
  writeBatch: (batch: RecordEntry[]) => Promise<unknown>,
): Promise<void> {
  await writeShardGroups(await groupByShard(entries), writeBatch);
}

export function createRecordSet(entries: readonly RecordEntry[]): RecordSet {
  const groups = [...groupBy(entries, ({ name }) => name)];
  return Object.fromEntries(groups.map(([name, group]) => [name, group.map(({ record }) => record)]));
}
