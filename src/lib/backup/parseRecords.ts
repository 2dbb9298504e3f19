import { z } from 'zod/v3';

import { InvalidBackupError } from './backupErrors';
import { mapCollections, type BackupRecords, type RecordCounts } from './backupFormat';
import { COLLECTION_NAMES, type CollectionName, type SharedRecord } from '../../domain/records';
import { RECORD_SCHEMAS } from '../../domain/recordSchemas';
import { mapInSlices, type TaskContext } from '../tasks/taskContext';

/** Leaves the elements unvisited, so that they can be parsed in time slices. */
const collectionsSchema = z.object(mapCollections(() => z.custom<unknown[]>(Array.isArray)));

type IdSets = Record<CollectionName, Set<string>>;

function hasParent(record: SharedRecord<CollectionName>, parsedIds: IdSets): boolean {
  if ('projectId' in record) return parsedIds.projects.has(record.projectId);
  if ('sessionId' in record) return parsedIds.sessions.has(record.sessionId);
  return true;
}

function parseRecord(name: CollectionName, json: unknown, parsedIds: IdSets): SharedRecord<CollectionName> {
  const createError = (problem: string) => new InvalidBackupError('invalidRecords', `Record in ${name}: ${problem}`);
  const { data: record, error } = RECORD_SCHEMAS[name].safeParse(json);
  if (record === undefined) throw createError(error.message);
  if (record.deletedAt !== null) throw createError(`deletedAt of ${record.id} must be null, got ${record.deletedAt}`);
  if (parsedIds[name].has(record.id)) throw createError(`id ${record.id} is not unique`);
  if (!hasParent(record, parsedIds)) throw createError(`the parent of ${record.id} is not in the backup`);

  parsedIds[name].add(record.id);
  return record;
}

/** Validates the contents of `data.json`, yielding to the event loop between time slices. */
export async function parseRecords(
  json: unknown,
  expectedCounts: RecordCounts,
  task: TaskContext,
): Promise<BackupRecords> {
  const { data: collections, error } = collectionsSchema.safeParse(json);
  if (collections === undefined)
    throw new InvalidBackupError('invalidRecords', `Invalid collections: ${error.message}`);

  const records = mapCollections<readonly SharedRecord<CollectionName>[]>(() => []);
  const parsedIds = mapCollections(() => new Set<string>());
  // COLLECTION_NAMES lists parents before their children.
  for (const [index, name] of COLLECTION_NAMES.entries()) {
    const recordCount = collections[name].length;
    if (recordCount !== expectedCounts[name])
      throw new InvalidBackupError(
        'wrongCounts',
        `Count of ${name} must be ${expectedCounts[name]}, got ${recordCount}`,
      );

    task.reportProgress({ label: 'Projects and sessions', fraction: index / COLLECTION_NAMES.length });
    records[name] = await mapInSlices(collections[name], task.signal, (item) => parseRecord(name, item, parsedIds));
  }
  return records as BackupRecords;
}
