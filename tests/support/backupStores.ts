import { listFiles } from './testDevice';
import { PICKED_FILE_URI } from '../../dev/backup/memoryBackupServices';
import { createBackupExportStore } from '../../src/store/backupExportStore';
import { createBackupRestoreStore } from '../../src/store/backupRestoreStore';

export const getStep = (store) => store.state.getState().step;

export const getSharedBytes = (device) => device.files.get(device.system.sharedFiles.at(-1).uri);

export const listCacheFiles = (device) => listFiles(device).filter((uri) => uri.startsWith('file:///cache/'));

/** Returns a copy of the user's data on `device`: its journal shards and its documents directory. */
export const readUserData = (device) => ({
  shards: new Map([...device.keyValueStorage.values].filter(([key]) => key.startsWith('shard:'))),
  files: new Map([...device.files].filter(([uri]) => uri.startsWith('file:///documents/'))),
});

export async function openExport(stores) {
  const exportStore = createBackupExportStore(stores);
  await exportStore.loadChoices();
  return exportStore;
}

/** Returns the bytes that reach the share sheet. */
export async function exportBackup(stores) {
  await (await openExport(stores)).exportBackup();
  return getSharedBytes(stores.services);
}

/** Picks a file that holds `bytes`, and stops at the preview or the error. */
export async function checkBackup(stores, bytes) {
  stores.services.files.set(PICKED_FILE_URI, bytes);
  const restoreStore = createBackupRestoreStore(stores);
  await restoreStore.chooseBackup();
  return restoreStore;
}

export async function restoreBackup(stores, bytes, { includesDeleted = false } = {}) {
  const restoreStore = await checkBackup(stores, bytes);
  expect(getStep(restoreStore).name).toBe('previewing');
  await restoreStore.restoreBackup({ ...getStep(restoreStore).preview, includesDeleted });
  return restoreStore;
}

/** Makes call number `callNumber` of `fileStore[methodName]` fail as it does on a full disk. */
export function failCall(fileStore, methodName, callNumber) {
  const callMethod = fileStore[methodName];
  let callCount = 0;
  fileStore[methodName] = async (...args) => {
    if (++callCount === callNumber) throw new Error('ENOSPC: no space left on device');
    return callMethod(...args);
  };
}

/** Calls `listener` when the progress of `store` shows `label`. Resolves to its result. */
export const onProgressLabel = (store, label, listener) =>
  new Promise((resolve) => store.state.subscribe(({ step }) => step.progress?.label === label && resolve(listener())));
