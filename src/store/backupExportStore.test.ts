import JSZip from 'jszip';

import {
  buildProjectRecords,
  computeChecksum,
  computeHexDigest,
  getSharedRecords,
  joinRecords,
} from '../../tests/support/backupFiles';
import {
  exportBackup,
  getSharedBytes,
  getStep,
  listCacheFiles,
  onProgressLabel,
  openExport,
  readUserData,
  restoreBackup,
} from '../../tests/support/backupStores';
import { TEST_NOW } from '../../tests/support/builders';
import { createTestStores } from '../../tests/support/testDevice';
import { createTombstones } from '../domain/recordTrees';

const records = buildProjectRecords({ photoCount: 3 });

async function readJsonEntry(bytes, name) {
  return JSON.parse(await (await JSZip.loadAsync(bytes)).file(name).async('string'));
}

describe('the exported file', () => {
  let bytes;
  let zip;
  let device;
  beforeAll(async () => {
    const stores = await createTestStores(records);
    device = Object.assign(stores.services, { getCurrentTime: () => TEST_NOW });
    bytes = await exportBackup(stores);
    zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  });

  it('is shared as a zip named after the local time', () => {
    expect(device.system.sharedFiles).toMatchObject([
      { fileName: 'Benchnote-2027-01-08-120000.zip', mimeType: 'application/zip' },
    ]);
  });

  it('holds the records without their device-only fields', async () => {
    expect(await readJsonEntry(bytes, 'data.json')).toEqual(getSharedRecords(records));
  });

  it('holds each photo under its id', async () => {
    const { id } = records.photos[1];

    expect(await zip.file(`photos/${id}.jpg`).async('string')).toBe(`JPEG of ${id}`);
  });

  it('has a manifest with counts and digests', async () => {
    expect(await readJsonEntry(bytes, 'manifest.json')).toEqual({
      format: 1,
      createdAt: TEST_NOW,
      counts: { projects: 1, sessions: 1, photos: 3, materialUses: 1, issues: 1, nextSteps: 1 },
      sha256: computeHexDigest(await zip.file('data.json').async('uint8array')),
      photoSha256: Object.fromEntries(records.photos.map(({ id }) => [id, computeHexDigest(`JPEG of ${id}`)])),
    });
  });

  it('has its checksum as the zip comment', () => {
    expect(zip.comment).toBe(computeChecksum(bytes));
  });
});

it('leaves out deleted records', async () => {
  const stores = await createTestStores(joinRecords(records, createTombstones(buildProjectRecords(), 1)));

  expect(await readJsonEntry(await exportBackup(stores), 'data.json')).toEqual(getSharedRecords(records));
});

it('exports a deleted project and session as live while a descendant is live', async () => {
  const { projects, sessions } = createTombstones(records, 1);
  const stores = await createTestStores({ ...records, projects, sessions });

  expect(await readJsonEntry(await exportBackup(stores), 'data.json')).toEqual(getSharedRecords(records));
});

it('exports the record, but no file, of a photo that is on another device', async () => {
  const stores = await createTestStores(records, { hasPhotoFiles: false });

  const manifest = await readJsonEntry(await exportBackup(stores), 'manifest.json');

  expect([manifest.counts.photos, manifest.photoSha256]).toEqual([3, {}]);
});

it('exports only the selected projects of a journal above 4 GB', async () => {
  const stores = await createTestStores(joinRecords(records, buildProjectRecords({ title: 'Tote' })));
  stores.services.documentFiles.getByteCount = () => 1e9;
  const exportStore = await openExport(stores);

  exportStore.toggleProject(records.projects[0].id);
  await exportStore.exportBackup();

  expect(await readJsonEntry(getSharedBytes(stores.services), 'data.json')).toEqual(getSharedRecords(records));
});

describe('a single project above 4 GB', () => {
  let stores;
  let exportStore;
  beforeEach(async () => {
    stores = await createTestStores(records);
    stores.services.documentFiles.getByteCount = () => 1.5e9;
    exportStore = await openExport(stores);
  });

  async function exportPart(partNumber) {
    exportStore.toggleProject(records.projects[0].id, partNumber);
    await exportStore.exportBackup();
    exportStore.startNextPart();
    return getSharedBytes(stores.services);
  }

  it('is offered in parts that each fit one file', () => {
    expect(exportStore.state.getState().choices.map(({ size }) => size.photoFileCount)).toEqual([2, 1]);
  });

  it('still counts the photos of the other part as not exported', async () => {
    await exportPart(1);

    expect(stores.backupStore.countUnexportedPhotos()).toBe(1);
  });

  it('is complete after its parts are restored in reverse order', async () => {
    const targetStores = await createTestStores();

    for (const partNumber of [2, 1]) await restoreBackup(targetStores, await exportPart(partNumber));

    expect(await readJsonEntry(await exportBackup(targetStores), 'data.json')).toEqual(getSharedRecords(records));
    expect(readUserData(targetStores.services).files).toEqual(readUserData(stores.services).files);
  });
});

it('writes nothing if the free space is too small, and says how much is missing', async () => {
  const stores = await createTestStores(records);
  stores.services.cacheFiles.getFreeByteCount = async () => 20e6;
  const exportStore = await openExport(stores);

  await exportStore.exportBackup();

  expect(getStep(exportStore).message).toBe('Your phone needs 30 MB more free space. Free some up, then try again.');
  expect(listCacheFiles(stores.services)).toEqual([]);
});

it('removes the partial file if the disk fills up', async () => {
  const stores = await createTestStores(records);
  const { openAppender } = stores.services.cacheFiles;
  const appendBytes = () => Promise.reject(new Error('ENOSPC'));
  stores.services.cacheFiles.openAppender = async (path) => ({ ...(await openAppender(path)), appendBytes });
  const exportStore = await openExport(stores);

  await exportStore.exportBackup();

  expect(getStep(exportStore).message).toBe('Your phone ran out of space. Free some up, then try again.');
  expect(listCacheFiles(stores.services)).toEqual([]);
});

it.each(['cancelExport', 'releaseStore'])('stops at %s, sharing nothing and leaving no file', async (methodName) => {
  const stores = await createTestStores(records);
  const readBytes = jest.spyOn(stores.services.documentFiles, 'readBytes');
  const exportStore = await openExport(stores);

  await Promise.all([
    onProgressLabel(exportStore, 'Photo 2 of 3', exportStore[methodName]),
    exportStore.exportBackup(),
  ]);

  expect(readBytes).toHaveBeenCalledTimes(2);
  expect(stores.services.system.sharedFiles).toEqual([]);
  expect(listCacheFiles(stores.services)).toEqual([]);
});

it('keeps the screen on only while it works', async () => {
  const stores = await createTestStores(records);
  const { isScreenKeptOn } = stores.services.system;
  const exportStore = await openExport(stores);

  const wasScreenKeptOn = onProgressLabel(exportStore, 'Photo 2 of 3', isScreenKeptOn);
  await exportStore.exportBackup();

  expect([await wasScreenKeptOn, isScreenKeptOn()]).toEqual([true, false]);
});

it('does not record an export whose share sheet failed to open', async () => {
  const stores = await createTestStores(records);
  stores.services.system.shareFile = () => Promise.reject(new Error('No activity'));
  stores.toastStore.showError = jest.fn();

  await (await openExport(stores)).exportBackup();

  expect(stores.toastStore.showError).toHaveBeenCalledWith('The share sheet couldn’t open. Please try again.');
  expect(stores.backupStore.countUnexportedPhotos()).toBe(3);
});

it('writes the backup again if its file was purged before a second share', async () => {
  const stores = await createTestStores(records);
  const { files, system } = stores.services;
  const exportStore = await openExport(stores);
  await exportStore.exportBackup();
  files.delete(system.sharedFiles[0].uri);

  await exportStore.shareFile(getStep(exportStore).file);

  expect(files.has(system.sharedFiles[1].uri)).toBe(true);
});
