import {
  getPhotoPath,
  type CollectionName,
  type JournalRecord,
  type RecordTypes,
  type SharedRecord,
  type TransferState,
} from './records';

interface DeviceOnlyFields {
  uploadState?: TransferState;
  localUri?: string;
  syncState?: TransferState;
}

/** Returns the fields of `record` that may leave the device. */
export function getSharedRecord<Name extends CollectionName>(
  record: RecordTypes[Name] & DeviceOnlyFields,
): SharedRecord<Name> {
  const { uploadState, localUri, syncState, ...sharedFields }: JournalRecord & DeviceOnlyFields = record;
  return sharedFields;
}

/**
 * Returns the record to store when `incomingRecord` arrives by sync or restore: the one with the higher `updatedAt`,
 * keeping the device-only fields. On a tie the server's copy wins and a backup's copy loses. If `localRecord` wins,
 * it is returned as the same object.
 */
export function mergeRecord<Name extends CollectionName>(
  name: Name,
  localRecord: RecordTypes[Name] | undefined,
  incomingRecord: SharedRecord<Name>,
  source: 'server' | 'backup',
): RecordTypes[Name] {
  const winsTie = source === 'server' && incomingRecord.updatedAt === localRecord?.updatedAt;
  if (localRecord !== undefined && incomingRecord.updatedAt <= localRecord.updatedAt && !winsTie) return localRecord;

  const photoFields = name === 'photos' ? { localUri: getPhotoPath(incomingRecord.id), syncState: 'pending' } : {};
  const uploadState = source === 'server' ? 'synced' : 'pending';
  return { ...photoFields, ...localRecord, ...incomingRecord, uploadState } as RecordTypes[Name];
}
