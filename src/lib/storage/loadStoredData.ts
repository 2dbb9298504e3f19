import { CORRUPT_KEY_PREFIX, DEVICE_KEY_PREFIX, FORMAT_KEY, SHARD_KEY_PREFIX, STORAGE_FORMAT } from './storageFormat';
import type { RecordSet } from '../../domain/records';
import type { KeyValueStorage } from '../../services/KeyValueStorage';

export interface StoredData {
  /** By storage key. */
  shards: Map<string, RecordSet>;
  /** By storage key. */
  deviceValues: Map<string, object>;
  /** The number of values that this load moved to `corrupt:` keys. */
  corruptValueCount: number;
}

export class UnsupportedFormatError extends Error {
  constructor(format: string) {
    super(`Storage format must be at most ${STORAGE_FORMAT}, got ${format}`);
  }
}

function parseObject(json: string): object | null {
  try {
    const value: unknown = JSON.parse(json);
    return typeof value === 'object' && !Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

/** Reads all stored values. Rejects, without writing, if a read fails or the format is newer than this release. */
export async function loadStoredData(storage: KeyValueStorage, nowMs: number): Promise<StoredData> {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(SHARD_KEY_PREFIX) || key.startsWith(DEVICE_KEY_PREFIX),
  );
  const storedValues = new Map(await storage.multiGet([FORMAT_KEY, ...keys]));

  const format = storedValues.get(FORMAT_KEY);
  if (format && Number(format) > STORAGE_FORMAT) throw new UnsupportedFormatError(format);

  const shards: StoredData['shards'] = new Map();
  const deviceValues: StoredData['deviceValues'] = new Map();
  const corruptEntries: [string, string][] = [];
  for (const key of keys) {
    const json = storedValues.get(key);
    // Treating an unread value as empty would let the next write replace it.
    if (typeof json !== 'string') throw new Error(`Storage returned no value for the listed key "${key}"`);

    const value = parseObject(json);
    if (value !== null && key.startsWith(DEVICE_KEY_PREFIX)) deviceValues.set(key, value);
    else if (value !== null && Object.values(value).every(Array.isArray)) shards.set(key, value);
    else corruptEntries.push([key, json]);
  }

  if (corruptEntries.length > 0) {
    await storage.multiSet(corruptEntries.map(([key, json]) => [`${CORRUPT_KEY_PREFIX}${key}:${nowMs}`, json]));
    await storage.multiRemove(corruptEntries.map(([key]) => key));
  }
  return { shards, deviceValues, corruptValueCount: corruptEntries.length };
}
