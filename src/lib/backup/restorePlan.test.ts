import { describeCounts } from './recordCounts';
import { buildBackup, buildProjectRecords } from '../../../tests/support/backupFiles';
import { checkBackup, exportBackup, getStep, readUserData, restoreBackup } from '../../../tests/support/backupStores';
import { createTestStores, readStoredJournal } from '../../../tests/support/testDevice';
import { createRecording } from '../../domain/recording';
import { COLLECTION_NAMES, mapRecords } from '../../domain/records';

const MONDAY = Date.UTC(2026, 0, 5);
const TUESDAY = Date.UTC(2026, 0, 6);
const WEDNESDAY = Date.UTC(2026, 0, 7);

const setFields = (recordSet, fields) => mapRecords(recordSet, (_name, record) => ({ ...record, ...fields }));
const records = setFields(buildProjectRecords({ photoCount: 1 }), { updatedAt: MONDAY, uploadState: 'synced' });
const [session] = records.sessions;
const [photo] = records.photos;
const replaceSession = (fields) => ({ ...records, sessions: [{ ...session, ...fields }] });

async function readAllRecords(stores) {
  const journal = await readStoredJournal(stores.services);
  return COLLECTION_NAMES.flatMap((name) => [...journal.getRecords(name)]);
}

const getPlan = async (stores, backupRecords) =>
  getStep(await checkBackup(stores, await buildBackup(backupRecords))).preview.plan;

it('flags restored records for upload and keeps their updatedAt', async () => {
  const stores = await createTestStores();

  await restoreBackup(stores, await buildBackup(records));

  expect(await readAllRecords(stores)).toMatchObject(Array(6).fill({ uploadState: 'pending', updatedAt: MONDAY }));
});

it.each([
  ['newer', MONDAY + 1, 'From the backup'],
  ['as old', MONDAY, 'Decals on'],
  ['older', MONDAY - 1, 'Decals on'],
])('merges a backup record that is %s', async (_name, updatedAt, expectedNotes) => {
  const stores = await createTestStores(records);

  await restoreBackup(stores, await buildBackup(replaceSession({ notes: 'From the backup', updatedAt })));

  expect(stores.journalStore.getJournal().getSession(session.id).notes).toBe(expectedNotes);
});

it('keeps records that the backup lacks', async () => {
  const stores = await createTestStores(buildProjectRecords({ photoCount: 1 }));

  await restoreBackup(stores, await buildBackup(records));

  expect(await readAllRecords(stores)).toMatchObject(Array(12).fill({ deletedAt: null }));
});

it('supplies a missing photo file although the local record is newer', async () => {
  const stores = await createTestStores(setFields(records, { updatedAt: TUESDAY }), { hasPhotoFiles: false });
  const notifiedUris = [];
  stores.photoFileStore.state.subscribe(({ getPhotoUri }) => notifiedUris.push(getPhotoUri(photo.id)));

  await restoreBackup(stores, await buildBackup(records));

  expect(notifiedUris).toEqual([`file:///documents/photos/${photo.id}.jpg`]);
});

it('leaves a session that this device is recording, and its children, as they are', async () => {
  const removedIssues = [{ ...records.issues[0], deletedAt: MONDAY }];
  const stores = await createTestStores({ ...replaceSession({ state: 'draft' }), issues: removedIssues });
  stores.recordingStore.putRecording(createRecording(session.id, MONDAY));

  await restoreBackup(stores, await buildBackup(setFields(records, { updatedAt: TUESDAY })), { includesDeleted: true });

  const journal = stores.journalStore.getJournal();
  expect(journal.getSession(session.id)).toEqual({ ...session, state: 'draft' });
  expect(journal.getIssues(session.id)).toEqual([]);
  expect(stores.recordingStore.getRecordings()).toHaveLength(1);
});

it('keeps an edit that sync delivers after the preview', async () => {
  const stores = await createTestStores();
  const restoreStore = await checkBackup(stores, await buildBackup(records));
  stores.journalStore.applyChanges({ sessions: [{ ...session, notes: 'From sync', updatedAt: TUESDAY }] });

  await restoreStore.restoreBackup(getStep(restoreStore).preview);

  expect(stores.journalStore.getJournal().getSession(session.id).notes).toBe('From sync');
});

it('counts the projects, sessions and photos of a new project, but not their details', async () => {
  const plan = await getPlan(await createTestStores(), records);

  expect(describeCounts(plan.counts.added)).toBe('1 project, 1 session and 1 photo');
});

it('counts a detail that is added to an existing session', async () => {
  const plan = await getPlan(await createTestStores({ ...records, issues: [] }), records);

  expect(describeCounts(plan.counts.added)).toBe('1 issue');
});

describe('a project exported on Monday and deleted on Tuesday', () => {
  let stores;
  let backupBytes;
  beforeEach(async () => {
    backupBytes = await exportBackup(await createTestStores(records));
    const tombstones = setFields(records, { updatedAt: TUESDAY, deletedAt: TUESDAY });
    stores = await createTestStores(tombstones, { hasPhotoFiles: false });
    stores.services.getCurrentTime = () => WEDNESDAY;
  });

  it('is counted as one deleted item', async () => {
    expect(describeCounts((await getPlan(stores, records)).counts.deleted)).toBe('1 project');
  });

  it('stays deleted by default', async () => {
    const initialData = readUserData(stores.services);

    await restoreBackup(stores, backupBytes);

    expect(readUserData(stores.services)).toEqual(initialData);
  });

  it.each([
    ['on Wednesday', WEDNESDAY, WEDNESDAY],
    ['on a phone whose clock is slow', MONDAY, TUESDAY + 1],
  ])('is brought back %s, flagged for upload and newer than its tombstones', async (_name, nowMs, updatedAt) => {
    stores.services.getCurrentTime = () => nowMs;

    await restoreBackup(stores, backupBytes, { includesDeleted: true });

    expect(await readAllRecords(stores)).toMatchObject(
      Array(6).fill({ deletedAt: null, uploadState: 'pending', updatedAt }),
    );
  });

  it('is brought back with its photo files', async () => {
    await restoreBackup(stores, backupBytes, { includesDeleted: true });

    expect(stores.services.documentFiles.hasFile(photo.localUri)).toBe(true);
  });

  it('is brought back with its draft as a saved session', async () => {
    const draftBytes = await buildBackup(replaceSession({ state: 'draft', endedAt: null }));

    await restoreBackup(stores, draftBytes, { includesDeleted: true });

    expect(stores.journalStore.getJournal().getSession(session.id)).toMatchObject({
      state: 'saved',
      endedAt: session.startedAt + 3_600_000,
    });
  });

  it('is not changed by a second restore', async () => {
    await restoreBackup(stores, backupBytes, { includesDeleted: true });
    const restoredData = readUserData(stores.services);

    await restoreBackup(stores, backupBytes, { includesDeleted: true });

    expect(readUserData(stores.services)).toEqual(restoredData);
  });
});
