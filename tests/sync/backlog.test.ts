import { advanceTime, createServer, getRemoteJournal, signIn } from './memoryDevices';
import { createMemorySyncServices } from '../../dev/sync/memorySyncServices';
import { getSharedRecord } from '../../src/domain/mergeRecord';
import { MINUTE_MS } from '../../src/domain/time';
import { buildPhoto, buildPhotos, buildProject, buildSession } from '../support/builders';
import { launchDevice } from '../support/syncDevice';

const project = buildProject();
const session = buildSession(project);
let device;
let remote;

beforeEach(async () => {
  device = await launchDevice(createMemorySyncServices(createServer()));
  remote = getRemoteJournal(device);
  await remote.writeRecord('projects', getSharedRecord(project));
  await writeRecords('photos', buildPhotos(session, 20));
});

async function writeRecords(name, records) {
  for (const record of records) await remote.writeRecord(name, getSharedRecord(record));
}

/** Commits `record` with a `syncedAt` that is lower than that of every other document. */
async function commitLateWrite(name, record) {
  await writeRecords(name, [record]);
  remote.documents.get(record.id).syncedAt = remote.documents.get(project.id).syncedAt - 1;
}

/** Returns the number of documents in the first snapshot of the latest listener on the collection `name`. */
function getFirstSnapshotSize(watchCollection, name) {
  const [, cursor] = watchCollection.mock.calls.findLast(([watchedName]) => watchedName === name);
  return [...remote.documents.values()].filter((document) => document.name === name && document.syncedAt > cursor)
    .length;
}

it('leaves no document of a long backlog to the listener', async () => {
  const watchCollection = jest.spyOn(remote, 'watchCollection');

  await signIn(device);
  await advanceTime(MINUTE_MS);

  expect(getFirstSnapshotSize(watchCollection, 'photos')).toBe(0);
  expect(device.getJournal().getPhotos(session.id)).toHaveLength(20);
});

it('pages a backlog that builds up while it reads another', async () => {
  const watchCollection = jest.spyOn(remote, 'watchCollection');

  await signIn(device);
  await writeRecords(
    'sessions',
    Array.from({ length: 20 }, () => buildSession(project)),
  );
  await advanceTime(MINUTE_MS);

  expect(getFirstSnapshotSize(watchCollection, 'sessions')).toBe(0);
  expect(device.getJournal().getSessions(project.id)).toHaveLength(20);
});

it('pulls a write that commits late into a long backlog', async () => {
  await signIn(device);
  await commitLateWrite('photos', buildPhoto(session));
  await advanceTime(MINUTE_MS);

  expect(device.getJournal().getPhotos(session.id)).toHaveLength(21);
});

it('pulls a write that commits late into a collection whose listener waits for a long backlog', async () => {
  await signIn(device);
  await commitLateWrite('projects', buildProject({ title: 'Tote' }));
  device.setControls({ readMode: 'delay' });
  await advanceTime(MINUTE_MS);

  expect(device.getProjectTitles()).toEqual(['Spitfire', 'Tote']);
});

it('does not time out while pages keep arriving', async () => {
  await writeRecords('photos', buildPhotos(session, 100));
  const connect = jest.spyOn(remote, 'connect');
  device.setControls({ readMode: 'delay' });

  await signIn(device);
  await advanceTime(5 * MINUTE_MS);

  expect(connect).toHaveBeenCalledTimes(1);
  expect(device.getPhase()).toBe('upToDate');
});

it('does not read a long backlog repeatedly while the disk is full', async () => {
  jest.spyOn(device.services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('ENOSPC'));
  const readNewestSyncedAt = jest.spyOn(remote, 'readNewestSyncedAt');

  await signIn(device);
  await advanceTime(5 * MINUTE_MS);

  expect(readNewestSyncedAt).toHaveBeenCalledTimes(1);
});
