import { createEntitlementStore } from './entitlementStore';
import { createJournalStore } from './journalStore';
import { createPhotoFileStore } from './photoFileStore';
import { createStorageStore } from './storageStore';
import { createToastStore } from './toastStore';
import type { StoredData } from '../lib/storage/loadStoredData';
import type { Services } from '../services/Services';

/** The stores that every feature store builds on. */
export type CoreStores = ReturnType<typeof createCoreStores>;

export function createCoreStores(services: Services, storedData: StoredData) {
  const storageStore = createStorageStore(services.keyValueStorage, storedData);
  const journalStore = createJournalStore(storageStore, storedData.shards, services.getCurrentTime);
  return {
    services,
    storageStore,
    journalStore,
    photoFileStore: createPhotoFileStore(services, storageStore, journalStore),
    entitlementStore: createEntitlementStore(services, storageStore),
    toastStore: createToastStore(),
  };
}
