import type { z } from 'zod/v3';

import type { RECORD_SCHEMAS } from './recordSchemas';

export const COLLECTION_NAMES = ['projects', 'sessions', 'photos', 'materialUses', 'issues', 'nextSteps'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export type TransferState = 'pending' | 'synced' | 'failed';

/** A record as it appears in Firestore and in a backup: without device-only fields. */
export type SharedRecord<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;

type LocalRecord<Name extends CollectionName> = SharedRecord<Name> & {
  /** The upload flag. The outbound queue is the set of records in the `pending` state. */
  uploadState: TransferState;
};

export type Project = LocalRecord<'projects'>;
export type Session = LocalRecord<'sessions'>;
export type Photo = LocalRecord<'photos'> & {
  /** Path of the file, relative to the documents directory. The file may exist only on another device. */
  localUri: string;
  /** State of the file in the `MediaStore`. */
  syncState: TransferState;
};
export type MaterialUse = LocalRecord<'materialUses'>;
export type Issue = LocalRecord<'issues'>;
export type NextStep = LocalRecord<'nextSteps'>;

export interface RecordTypes {
  projects: Project;
  sessions: Session;
  photos: Photo;
  materialUses: MaterialUse;
  issues: Issue;
  nextSteps: NextStep;
}

export type JournalRecord = RecordTypes[CollectionName];

/** Records by collection: the shape of a change and of a storage shard. */
export type RecordSet = { [Name in CollectionName]?: readonly RecordTypes[Name][] };

export function forEachRecord(
  recordSet: RecordSet,
  visitRecord: <Name extends CollectionName>(name: Name, record: RecordTypes[Name]) => void,
): void {
  for (const name of COLLECTION_NAMES) {
    for (const record of recordSet[name] ?? []) visitRecord(name, record);
  }
}

export function mapRecords(
  recordSet: RecordSet,
  mapRecord: <Name extends CollectionName>(name: Name, record: RecordTypes[Name]) => RecordTypes[Name],
): RecordSet {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, recordSet[name]?.map((record) => mapRecord(name, record))]),
  );
}

/** Returns the fields of `after` whose values differ from those of `before`. */
export function getChangedFields<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in after) {
    if (after[key] !== before[key]) changedFields[key] = after[key];
  }
  return changedFields;
}

export function hasChangedFields<Fields extends object>(before: Fields, after: Fields): boolean {
  return Object.keys(getChangedFields(before, after)).length > 0;
}

export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}
