import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { adminAuth, adminFirestore, listDocumentIds } from './admin';
import { fieldOverrides } from '../../firestore.indexes.json';
import { purgeDeletedData } from '../../functions/src';
import { COLLECTION_NAMES } from '../../src/domain/records';
import { DAY_MS } from '../../src/domain/time';

let uid;

beforeEach(async () => {
  uid = (await adminAuth.createUser({})).uid;
});

const buildLiveDocument = (ageDays) => ({
  deletedAt: null,
  syncedAt: Timestamp.fromMillis(Date.now() - ageDays * DAY_MS),
});
const buildTombstone = (ageDays) => ({ ...buildLiveDocument(ageDays), deletedAt: Date.now() - ageDays * DAY_MS });

/** Stores `documentsByPath` under the test's user, then runs the scheduled function. */
async function runPurge(documentsByPath) {
  const batch = adminFirestore.batch();
  for (const [path, fields] of Object.entries(documentsByPath))
    batch.set(adminFirestore.doc(`users/${uid}/${path}`), fields);
  await batch.commit();
  await purgeDeletedData.run({});
}

it.each(COLLECTION_NAMES)('removes day-31 tombstones from %s, and keeps day-29 ones and live records', async (name) => {
  await runPurge({
    [`${name}/day-31`]: buildTombstone(31),
    [`${name}/day-29`]: buildTombstone(29),
    [`${name}/live`]: buildLiveDocument(400),
  });

  expect(await listDocumentIds(uid, name)).toEqual(['day-29', 'live']);
});

it('keeps an old deletion that reached the server recently', async () => {
  await runPurge({ 'issues/late': { ...buildTombstone(60), syncedAt: Timestamp.now() } });

  expect(await listDocumentIds(uid, 'issues')).toEqual(['late']);
});

it.each([
  ['projects', 'sessions', 'projectId'],
  ['projects', 'nextSteps', 'projectId'],
  ['sessions', 'photos', 'sessionId'],
  ['sessions', 'materialUses', 'sessionId'],
  ['sessions', 'issues', 'sessionId'],
])('keeps a tombstone in %s that a document in %s refers to', async (parentName, childName, field) => {
  await runPurge({
    [`${parentName}/parent`]: buildTombstone(31),
    [`${childName}/child`]: { ...buildLiveDocument(31), [field]: 'parent' },
  });

  expect(await listDocumentIds(uid, parentName)).toEqual(['parent']);
});

it('removes a deleted project with its descendants in one run', async () => {
  await runPurge({
    'projects/project': buildTombstone(31),
    'sessions/session': { ...buildTombstone(31), projectId: 'project' },
    'photos/photo': { ...buildTombstone(31), sessionId: 'session' },
  });

  expect(await listDocumentIds(uid, 'projects')).toEqual([]);
});

it('continues past a full page of tombstones that it must keep', async () => {
  const keptTombstone = { ...buildTombstone(60), syncedAt: Timestamp.now() };
  const keptEntries = Array.from({ length: 110 }, (_, index) => [`photos/kept-${index}`, keptTombstone]);
  await runPurge({ ...Object.fromEntries(keptEntries), 'photos/expired': buildTombstone(31) });

  const remainingIds = await listDocumentIds(uid, 'photos');
  expect(remainingIds).toHaveLength(110);
  expect(remainingIds).not.toContain('expired');
});

it.each(COLLECTION_NAMES)('removes the live records in %s of a user that no longer exists', async (name) => {
  await adminAuth.deleteUser(uid);

  await runPurge({ [`${name}/live`]: buildLiveDocument(0) });

  expect(await listDocumentIds(uid, name)).toEqual([]);
});

it('continues past the first 100 users', async () => {
  const deletedUids = Array.from({ length: 101 }, () => randomUUID()).sort();
  for (const deletedUid of deletedUids) await adminFirestore.doc(`users/${deletedUid}/issues/live`).set({});

  await purgeDeletedData.run({});

  expect(await listDocumentIds(deletedUids.at(-1), 'issues')).toEqual([]);
});

it('keeps the records of a disabled user', async () => {
  await adminAuth.updateUser(uid, { disabled: true });

  await runPurge({ 'issues/live': buildLiveDocument(0) });

  expect(await listDocumentIds(uid, 'issues')).toEqual(['live']);
});

it('removes only the expired tombstones if the user lookup fails', async () => {
  jest.spyOn(getAuth(), 'getUsers').mockRejectedValueOnce(new Error('Auth is unavailable'));

  const purge = runPurge({ 'issues/day-31': buildTombstone(31), 'issues/live': buildLiveDocument(0) });

  await expect(purge).rejects.toThrow('Auth is unavailable');
  expect(await listDocumentIds(uid, 'issues')).toEqual(['live']);
});

// The emulator does not enforce indexes.
it.each(COLLECTION_NAMES)('ships the collection-group index that the query on %s needs', (collectionGroup) => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath: 'deletedAt',
    indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
  });
});
