import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

/** Android's AsyncStorage cannot read back a larger value. */
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

export function createMemoryStorage(initialValues: Iterable<[string, string]> = []) {
  const values = new Map(initialValues);

  const storage: KeyValueStorage = {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      const oversizedKey = entries.find(([, value]) => value.length > MAX_VALUE_LENGTH)?.[0];
      if (oversizedKey !== undefined) {
        throw new RangeError(`Value of "${oversizedKey}" exceeds ${MAX_VALUE_LENGTH} characters`);
      }
      for (const [key, value] of entries) values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
  return { ...storage, values };
}
