import type { CollectionName, SharedRecord } from '../../domain/records';

export const STORAGE_FORMAT = 1;

export const FORMAT_KEY = 'format';
export const SHARD_KEY_PREFIX = 'shard:';
export const DEVICE_KEY_PREFIX = 'device:';
export const CORRUPT_KEY_PREFIX = 'corrupt:';

/** A session and its children share a shard, so they are written atomically. */
export function getShardKey(record: SharedRecord<CollectionName>): string {
  const ownerId = 'sessionId' in record ? record.sessionId : record.id;
  return SHARD_KEY_PREFIX + ownerId.slice(0, 2).toLowerCase();
}
