import { mapCollections, type BackupRecords, type RecordCounts } from './backupFormat';
import type { Backup, BackupPhotoFile } from './readBackup';
import { sumCounts } from './recordCounts';
import { isRecordVisible, type Journal } from '../../domain/journal';
import { mergeRecord } from '../../domain/mergeRecord';
import { COLLECTION_NAMES, type CollectionName, type RecordSet, type SharedRecord } from '../../domain/records';
import { SECOND_MS } from '../../domain/time';
import { createRecordSet, type RecordEntry } from '../storage/recordBatches';
import { mapInSlices } from '../tasks/taskContext';

type BackupRecord = SharedRecord<CollectionName>;

export interface BackupEntry {
  name: CollectionName;
  record: BackupRecord;
}

/** The device that a backup is restored to. */
export interface RestoreTarget {
  journal: Journal;
  isRecording(sessionId: string): boolean;
  hasPhotoFile(photoId: string): boolean;
}

/** `deleted`: the record was deleted after the backup was made. `unchanged`: the local record stays. */
type Outcome = 'added' | 'updated' | 'deleted' | 'unchanged';

export interface RestorePlan {
  /** What the preview lists. An item that comes back or is added as a detail of its parent is not counted. */
  counts: Record<Exclude<Outcome, 'unchanged'>, RecordCounts>;
  photoFiles: {
    added: BackupPhotoFile[];
    deleted: BackupPhotoFile[];
    /** The journal has these photos, but this device lacks their files. */
    missing: BackupPhotoFile[];
  };
}

function isParentHidden(journal: Journal, record: BackupRecord): boolean {
  if ('projectId' in record) return !isRecordVisible(journal, 'projects', record.projectId);
  return 'sessionId' in record && !isRecordVisible(journal, 'sessions', record.sessionId);
}

function getOutcome({ journal, isRecording }: RestoreTarget, name: CollectionName, record: BackupRecord): Outcome {
  if (isRecording('sessionId' in record ? record.sessionId : record.id)) return 'unchanged';

  const localRecord = journal.getRecord(name, record.id);
  if (localRecord === undefined) return 'added';
  const isLocalKept = mergeRecord(name, localRecord, record, 'backup') === localRecord;
  if (isRecordVisible(journal, name, record.id)) return isLocalKept ? 'unchanged' : 'updated';
  return isLocalKept ? 'deleted' : 'added';
}

async function countOutcomes(target: RestoreTarget, records: BackupRecords, signal: AbortSignal) {
  const createCounts = () => mapCollections(() => 0);
  const counts = { added: createCounts(), updated: createCounts(), deleted: createCounts() };
  for (const name of COLLECTION_NAMES) {
    const isMainCollection = name === 'projects' || name === 'sessions' || name === 'photos';
    await mapInSlices(records[name], signal, (record: BackupRecord) => {
      const outcome = getOutcome(target, name, record);
      if (outcome === 'unchanged') return;
      const isAlwaysCounted = outcome === 'updated' || (outcome === 'added' && isMainCollection);
      if (isAlwaysCounted || !isParentHidden(target.journal, record)) counts[outcome][name]++;
    });
  }
  return counts;
}

async function groupPhotoFiles(target: RestoreTarget, backup: Backup, signal: AbortSignal) {
  const groups: RestorePlan['photoFiles'] = { added: [], deleted: [], missing: [] };
  const filesByPhotoId = new Map(backup.photoFiles.map((file) => [file.photoId, file]));

  function addPhotoFile(photo: SharedRecord<'photos'>): void {
    const file = filesByPhotoId.get(photo.id);
    if (file === undefined) return;
    const outcome = getOutcome(target, 'photos', photo);
    // The file of a deleted photo is extracted even if it still exists, because its removal may fall due meanwhile.
    if (outcome === 'added' || outcome === 'deleted') groups[outcome].push(file);
    else if (isRecordVisible(target.journal, 'photos', photo.id) && !target.hasPhotoFile(photo.id))
      groups.missing.push(file);
  }

  await mapInSlices(backup.records.photos, signal, addPhotoFile);
  return groups;
}

/** Determines what restoring `backup` would change, yielding to the event loop between time slices. */
export async function planRestore(target: RestoreTarget, backup: Backup, signal: AbortSignal): Promise<RestorePlan> {
  return {
    counts: await countOutcomes(target, backup.records, signal),
    photoFiles: await groupPhotoFiles(target, backup, signal),
  };
}

export function hasRestoreChanges({ counts, photoFiles }: RestorePlan, includesDeleted: boolean): boolean {
  const deletedItemCount = includesDeleted ? sumCounts(counts.deleted) : 0;
  return sumCounts(counts.added) + sumCounts(counts.updated) + deletedItemCount + photoFiles.missing.length > 0;
}

/** Returns a copy of `record` that is newer than its tombstone, so that sync does not delete it again. */
function undeleteRecord(record: BackupRecord, tombstone: BackupRecord, nowMs: number): BackupRecord {
  const updatedAt = Math.max(nowMs, tombstone.updatedAt + 1);
  if (!('state' in record) || record.state === 'saved') return { ...record, updatedAt };
  // Deleting a draft ended its recording, so no device could finish it.
  return { ...record, updatedAt, state: 'saved', endedAt: record.startedAt + record.durationSec * SECOND_MS };
}

/** Returns the records to write. Synchronous, so that no edit or sync comes between the merge and the write. */
export function getRestoreChanges(
  target: RestoreTarget,
  entries: readonly BackupEntry[],
  { includesDeleted, nowMs }: { includesDeleted: boolean; nowMs: number },
): RecordSet {
  function getChanges({ name, record }: BackupEntry): RecordEntry[] {
    const outcome = getOutcome(target, name, record);
    if (outcome === 'unchanged' || (outcome === 'deleted' && !includesDeleted)) return [];

    const localRecord = target.journal.getRecord(name, record.id);
    const incomingRecord = localRecord && outcome === 'deleted' ? undeleteRecord(record, localRecord, nowMs) : record;
    return [{ name, record: mergeRecord(name, localRecord, incomingRecord, 'backup') }];
  }

  return createRecordSet(entries.flatMap(getChanges));
}
