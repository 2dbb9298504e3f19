import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

const database = createStore('benchnote-storage', 'values');

/** Uses IndexedDB, because AsyncStorage's browser version is limited to the 5 MB of localStorage. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(database),
  async multiGet(requestedKeys) {
    const values = await getMany<string>([...requestedKeys], database);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries, database),
  multiRemove: (removedKeys) => delMany([...removedKeys], database),
};
