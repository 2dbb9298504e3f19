import { createBackupStore } from './backupStore';
import { createCoreStores } from './coreStores';
import { createDateStore } from './dateStore';
import { createEntryActions } from './entryActions';
import { createPhotoImportStore } from './photoImportStore';
import { createProjectActions } from './projectActions';
import { createRecordingActions } from './recordingActions';
import { createRecordingStore } from './recordingStore';
import { removeReportFiles } from './reportStore';
import { createSessionActions } from './sessionActions';
import { createSyncStore } from './syncStore';
import { createUnsavedFormStore } from './unsavedFormStore';
import { createWidgetStore } from './widgetStore';
import { loadStoredData } from '../lib/storage/loadStoredData';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/System';

export type AppStores = Awaited<ReturnType<typeof loadAppStores>>;

/** Reads local storage and creates the stores of one app instance. */
export async function loadAppStores(services: Services) {
  const storedData = await loadStoredData(services.keyValueStorage, services.getCurrentTime());
  const coreStores = createCoreStores(services, storedData);
  const recordingStore = createRecordingStore(coreStores);
  const photoImportStore = createPhotoImportStore(coreStores, recordingStore);

  return {
    ...coreStores,
    recordingStore,
    dateStore: createDateStore(services),
    photoImportStore,
    syncStore: createSyncStore(coreStores, recordingStore),
    backupStore: createBackupStore(coreStores),
    widgetStore: createWidgetStore(coreStores),
    unsavedFormStore: createUnsavedFormStore(coreStores.storageStore, photoImportStore.state.getState()),
    projectActions: createProjectActions(coreStores),
    sessionActions: createSessionActions(coreStores, recordingStore),
    entryActions: createEntryActions(coreStores, recordingStore),
    recordingActions: createRecordingActions(coreStores, recordingStore),
  };
}

/** Starts the timers and listeners of all stores. Returns the function that stops them. */
export function startBackgroundTasks(stores: AppStores): Unsubscribe {
  stores.photoImportStore.resumeImports();
  void removeReportFiles(stores.services.cacheFiles);
  const stopFunctions = [
    stores.storageStore.startWriteRetries(),
    stores.photoFileStore.startCleanup(),
    stores.recordingStore.startAutosave(),
    stores.dateStore.startDayTracking(),
    stores.entitlementStore.startEntitlementChecks(),
    stores.syncStore.startSync(),
    stores.backupStore.startCleanup(),
    stores.widgetStore.startPublishing(),
    stores.toastStore.dismissToast,
  ];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
