import { COLLECTION_NAMES, type CollectionName, type SharedRecord } from '../../domain/records';

export const BACKUP_FORMAT = 1;

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const DATA_ENTRY_NAME = 'data.json';
export const getPhotoEntryName = (photoId: string) => `photos/${photoId}.jpg`;

/** Restore refuses a file beyond these limits before it inflates anything. */
export const RESTORE_LIMITS = {
  /** The largest offset of a zip without ZIP64. Applies to the file and to the sum of its entries. */
  archiveByteCount: 0xffff_ffff,
  /** macOS adds one metadata entry per file when it zips a directory. */
  entryCount: 65_000,
  directoryByteCount: 20e6,
  manifestByteCount: 10e6,
  dataByteCount: 100e6,
  photoByteCount: 30e6,
};

/** A larger journal is exported in several files: see `ProjectPart`. */
export const EXPORT_LIMITS = { byteCount: 4e9, photoCount: 30_000 };

/** The contents of `data.json`. */
export type BackupRecords = { [Name in CollectionName]: readonly SharedRecord<Name>[] };

export type RecordCounts = Record<CollectionName, number>;

/** Returns an object with one value for each collection. */
export function mapCollections<Value>(getValue: (name: CollectionName) => Value): Record<CollectionName, Value> {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)])) as Record<CollectionName, Value>;
}
