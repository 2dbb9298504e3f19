import { createMemoryServices } from '../../dev/fakes/memoryServices';
import { loadAppStores } from '../../src/store/appStores';

/** Returns the services of a device whose storage holds `records`. Each photo has a file unless `hasPhotoFiles` is false. */
export async function createTestDevice(records = {}, { hasPhotoFiles = true } = {}) {
  const device = createMemoryServices();
  const stores = await loadAppStores(device);
  stores.journalStore.applyChanges(records);
  await stores.storageStore.flushWrites();
  for (const photo of hasPhotoFiles ? (records.photos ?? []) : []) {
    await device.documentFiles.writeBytes(photo.localUri, new TextEncoder().encode(`JPEG of ${photo.id}`));
  }
  return device;
}

/** Returns the stores of an app instance without its screens or background tasks. */
export const createTestStores = async (records, options) => loadAppStores(await createTestDevice(records, options));

/** Returns the journal that the next launch would load. */
export const readStoredJournal = async (device) => (await loadAppStores(device)).journalStore.getJournal();

export const listFiles = (device) => [...device.files.keys()];
