import { loadAppStores } from './appStores';
import { PICKED_FILE_URI } from '../../dev/backup/memoryBackupServices';
import { generateJournal } from '../../dev/demo/generateJournal';
import { buildBackup, buildProjectRecords } from '../../tests/support/backupFiles';
import {
  checkBackup,
  failCall,
  getStep,
  listCacheFiles,
  onProgressLabel,
  readUserData,
  restoreBackup,
} from '../../tests/support/backupStores';
import { createTestStores, listFiles, readStoredJournal } from '../../tests/support/testDevice';

const records = buildProjectRecords({ photoCount: 600 });
let backupBytes;
let stores;
let device;
let initialData;

beforeAll(async () => {
  backupBytes = await buildBackup(records);
});

beforeEach(async () => {
  stores = await createTestStores(buildProjectRecords({ title: 'Tote' }));
  device = stores.services;
  initialData = readUserData(device);
});

const readRestoredPhotos = async () => (await readStoredJournal(device)).getPhotos(records.sessions[0].id);

it('changes nothing at the preview', async () => {
  const restoreStore = await checkBackup(stores, backupBytes);

  expect(getStep(restoreStore).name).toBe('previewing');
  expect(readUserData(device)).toEqual(initialData);
});

it('does not count the restored photos as unexported', async () => {
  const emptyStores = await createTestStores();

  await restoreBackup(emptyStores, backupBytes);

  expect(emptyStores.backupStore.countUnexportedPhotos()).toBe(0);
});

it('writes every photo file before any record', async () => {
  const fileCounts = [];
  stores.journalStore.state.subscribe(() => fileCounts.push(readUserData(device).files.size));

  await restoreBackup(stores, backupBytes);

  expect(fileCounts).toEqual([602]);
});

describe.each([
  ['writing', 'cacheFiles', 'writeBytes'],
  ['moving', 'documentFiles', 'moveFile'],
])('when %s photo 300 of 600 fails', (_name, fileStoreName, methodName) => {
  let restoreStore;
  beforeEach(async () => {
    failCall(device[fileStoreName], methodName, 300);
    restoreStore = await restoreBackup(stores, backupBytes);
  });

  it('names the cause', () => {
    expect(getStep(restoreStore).message).toBe('Your phone ran out of space. Free some up, then try again.');
  });

  it('leaves the data unchanged', () => {
    expect(readUserData(device)).toEqual(initialData);
  });

  it('succeeds on a retry', async () => {
    await restoreStore.restoreBackup(getStep(restoreStore).preview);

    expect(await readRestoredPhotos()).toHaveLength(600);
  });
});

it.each(['Photo 300 of 600', 'Adding to your journal'])('changes nothing when cancelled at "%s"', async (label) => {
  const restoreStore = await checkBackup(stores, backupBytes);

  const cancellation = onProgressLabel(restoreStore, label, restoreStore.cancelRestore);
  await restoreStore.restoreBackup(getStep(restoreStore).preview);
  await cancellation;

  expect(getStep(restoreStore).name).toBe('idle');
  expect(readUserData(device)).toEqual(initialData);
  expect(listCacheFiles(device)).toEqual([]);
});

it('can be run again after the app was killed while moving photos', async () => {
  const { moveFile } = device.documentFiles;
  await new Promise((resolve) => {
    device.documentFiles.moveFile = (sourceUri, path) =>
      path === records.photos[300].localUri ? new Promise(() => resolve()) : moveFile(sourceUri, path);
    void restoreBackup(stores, backupBytes);
  });
  device.documentFiles.moveFile = moveFile;

  await restoreBackup(await loadAppStores(device), backupBytes);

  expect(await readRestoredPhotos()).toHaveLength(600);
  expect(readUserData(device).files.size).toBe(602);
});

describe('records that take several storage writes', () => {
  const generatedRecords = { ...generateJournal({ seed: 1, sessionCounts: Array(20).fill(5) }), photos: [] };
  const readSessions = async () => [...(await readStoredJournal(device)).getRecords('sessions')];

  /** Resolves once the restore has started its sixth write, which never completes. */
  async function interruptRestore() {
    const { multiSet } = device.keyValueStorage;
    const bytes = await buildBackup(generatedRecords);
    let writeCount = 0;
    await new Promise((resolve) => {
      device.keyValueStorage.multiSet = (entries) =>
        ++writeCount < 6 ? multiSet(entries) : new Promise(() => resolve());
      void restoreBackup(stores, bytes);
    });
    device.keyValueStorage.multiSet = multiSet;
  }

  it('leave no session without its project when the app is killed', async () => {
    await interruptRestore();

    const journal = await readStoredJournal(device);
    const sessions = await readSessions();
    expect(sessions.length).toBeGreaterThan(1);
    expect(sessions.filter(({ projectId }) => journal.getProject(projectId) === undefined)).toEqual([]);
  });

  it('are completed by a second restore after a kill', async () => {
    await interruptRestore();

    await restoreBackup(await loadAppStores(device), await buildBackup(generatedRecords));

    expect(await readSessions()).toHaveLength(101);
  });

  it('are all stored if the user leaves the screen after the first write', async () => {
    const restoreStore = await checkBackup(stores, await buildBackup(generatedRecords));
    stores.journalStore.state.subscribe(restoreStore.cancelRestore);

    await restoreStore.restoreBackup(getStep(restoreStore).preview);

    expect(await readSessions()).toHaveLength(101);
  });
});

it('does not copy a file for which there is no space', async () => {
  device.cacheFiles.getFreeByteCount = async () => 0;

  const restoreStore = await checkBackup(stores, backupBytes);

  expect(getStep(restoreStore)).toEqual({
    name: 'unreadable',
    message: 'Your phone needs 50 MB more free space. Free some up, then try again.',
  });
});

it('refuses a file above 4 GiB without copying it', async () => {
  device.filePicker.pickFile = async () => ({ uri: PICKED_FILE_URI, byteCount: 2 ** 32, isTemporaryCopy: false });
  const copyFile = jest.spyOn(device.cacheFiles, 'copyFile');

  expect(getStep(await checkBackup(stores, backupBytes)).name).toBe('invalid');
  expect(copyFile).not.toHaveBeenCalled();
});

describe('temporary files', () => {
  it('are removed after a restore, while the user’s file stays', async () => {
    await restoreBackup(stores, backupBytes);

    expect(listFiles(device).filter((uri) => !uri.includes('/documents/'))).toEqual([PICKED_FILE_URI]);
  });

  it('are removed after a refusal', async () => {
    await checkBackup(stores, backupBytes.slice(0, 1000));

    expect(listCacheFiles(device)).toEqual([]);
  });

  it('include the copy that the iOS picker made', async () => {
    device.filePicker.pickFile = async () => ({ uri: PICKED_FILE_URI, byteCount: 1, isTemporaryCopy: true });

    await (await checkBackup(stores, backupBytes)).cancelRestore();

    expect(listFiles(device)).toEqual([...initialData.files.keys()]);
  });
});
