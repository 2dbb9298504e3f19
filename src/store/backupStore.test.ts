import { loadAppStores } from './appStores';
import { deleteRecords } from './deleteRecords';
import { buildProjectRecords } from '../../tests/support/backupFiles';
import { exportBackup, listCacheFiles } from '../../tests/support/backupStores';
import { buildPhotos, TEST_NOW } from '../../tests/support/builders';
import { createTestStores } from '../../tests/support/testDevice';
import { HOUR_MS } from '../domain/time';

const records = buildProjectRecords({ photoCount: 3 });
let stores;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW, doNotFake: ['setImmediate'] });
  stores = await createTestStores(records);
});
afterEach(() => jest.useRealTimers());

async function relaunchStores() {
  await stores.storageStore.flushWrites();
  stores = await loadAppStores(stores.services);
  stores.backupStore.startCleanup();
  await jest.advanceTimersByTimeAsync(0);
}

describe('countUnexportedPhotos', () => {
  it('counts the photos added since the last export, across launches', async () => {
    await exportBackup(stores);
    await relaunchStores();
    expect(stores.backupStore.countUnexportedPhotos()).toBe(0);

    stores.journalStore.saveEdits({ photos: buildPhotos(records.sessions[0], 2) });

    expect(stores.backupStore.countUnexportedPhotos()).toBe(2);
  });

  it('does not count an exported photo whose caption changed', async () => {
    await exportBackup(stores);

    stores.sessionActions.setPhotoCaption(records.photos[0].id, 'Left wing');

    expect(stores.backupStore.countUnexportedPhotos()).toBe(0);
  });

  it('follows a deletion and its Undo', () => {
    const counts = [stores.backupStore.countUnexportedPhotos()];

    const undo = deleteRecords(stores, { photos: records.photos });
    counts.push(stores.backupStore.countUnexportedPhotos());
    undo();
    counts.push(stores.backupStore.countUnexportedPhotos());

    expect(counts).toEqual([3, 0, 3]);
  });

  it('combines the parts of an export', () => {
    stores.backupStore.recordExport([records.photos[0]]);
    stores.backupStore.recordExport([records.photos[1]]);

    expect(stores.backupStore.countUnexportedPhotos()).toBe(1);
  });
});

describe('cleanup', () => {
  it('removes the files of interrupted work at launch', async () => {
    await stores.services.cacheFiles.writeBytes(stores.backupStore.createWorkPath(), new Uint8Array(1));

    await relaunchStores();

    expect(listCacheFiles(stores.services)).toEqual([]);
  });

  it.each([
    [23, 1],
    [24, 0],
  ])('%i hours after a share, leaves %i file', async (elapsedHours, expectedFileCount) => {
    await exportBackup(stores);
    await relaunchStores();

    await jest.advanceTimersByTimeAsync(elapsedHours * HOUR_MS);

    expect(listCacheFiles(stores.services)).toHaveLength(expectedFileCount);
  });

  it('keeps the previous shared file when another is exported', async () => {
    await exportBackup(stores);
    jest.advanceTimersByTime(2 * HOUR_MS);

    await exportBackup(stores);

    expect(listCacheFiles(stores.services)).toHaveLength(2);
  });

  it('removes a file shared over an hour ago if a new export needs its space', async () => {
    const device = stores.services;
    device.cacheFiles.getFreeByteCount = async () => (listCacheFiles(device).length === 0 ? 1e9 : 0);
    await exportBackup(stores);
    jest.advanceTimersByTime(2 * HOUR_MS);

    await exportBackup(stores);

    expect(listCacheFiles(device)).toEqual(['file:///cache/backup-shared/Benchnote-2027-01-08-140000.zip']);
  });
});
