import {
  advanceTime,
  createServer,
  getRemoteJournal,
  launchSignedInDevice,
  launchSyncedPair,
  signIn,
} from './memoryDevices';
import { createMemoryServer } from '../../dev/sync/memoryServer';
import { getSharedRecord } from '../../src/domain/mergeRecord';
import { MINUTE_MS } from '../../src/domain/time';
import { buildPhotos, buildProject, buildSession } from '../support/builders';
import { launchDevice } from '../support/syncDevice';

const project = buildProject();
const session = buildSession(project);

describe('a running draft', () => {
  let deviceA;
  let deviceB;
  let sessionId;

  beforeEach(async () => {
    [deviceA, deviceB] = await launchSyncedPair({ projects: [project] });
    sessionId = deviceA.stores.recordingActions.startWork(project.id);
    await advanceTime(MINUTE_MS);
  });

  it('uploads its duration once every five minutes', async () => {
    const writeRecord = jest.spyOn(getRemoteJournal(deviceA), 'writeRecord');
    await advanceTime(30 * MINUTE_MS);

    expect(writeRecord).toHaveBeenCalledTimes(6);
  });

  it('counts as up to date between those uploads', () => {
    expect(deviceA.getPhase()).toBe('upToDate');
  });

  it('uploads a note at once', async () => {
    deviceA.stores.sessionActions.updateNotes(sessionId, () => 'Masked');
    await advanceTime(1000);

    expect(deviceB.getJournal().getSession(sessionId).notes).toBe('Masked');
  });

  it('uploads its duration when it is paused', async () => {
    deviceA.stores.recordingActions.pauseRecording(sessionId);
    await advanceTime(1000);

    expect(deviceB.getJournal().getSession(sessionId).durationSec).toBe(60);
  });
});

it('does not load the backend while signed out', async () => {
  const device = await launchDevice();
  const loadBackend = jest.spyOn(device.services.syncProvider, 'loadBackend');
  device.saveEdits({ projects: [project] });
  device.services.system.setAppState('foreground');
  await advanceTime(MINUTE_MS);

  expect(loadBackend).not.toHaveBeenCalled();
});

it('pushes stored changes in updatedAt order', async () => {
  const device = await launchDevice();
  device.stores.journalStore.applyChanges({
    projects: [buildProject({ updatedAt: 300 }), buildProject({ updatedAt: 9 })],
    sessions: [buildSession(project, { updatedAt: 20 })],
  });
  await signIn(device);

  expect([...getRemoteJournal(device).documents.values()].map(({ fields }) => fields.updatedAt)).toEqual([9, 20, 300]);
});

it('pushes nothing until every collection has been pulled', async () => {
  const device = await launchDevice();
  device.saveEdits({ projects: [project] });
  device.setControls({ pausedCollections: ['issues'] });
  await signIn(device);

  expect(getRemoteJournal(device).documents.size).toBe(0);
});

it('keeps at most 100 writes in flight, and does not resend them', async () => {
  const device = await launchSignedInDevice();
  const writeRecord = jest.spyOn(getRemoteJournal(device), 'writeRecord').mockReturnValue(new Promise(() => undefined));
  device.saveEdits({ photos: buildPhotos(session, 250) });
  await advanceTime(10 * MINUTE_MS);

  expect(writeRecord).toHaveBeenCalledTimes(100);
});

it('reads no document when it relaunches without changes', async () => {
  const device = await launchSignedInDevice(createServer(), { projects: [project], sessions: [session] });
  await advanceTime(MINUTE_MS);
  await device.restartApp();
  await advanceTime();

  expect(device.getStatus()).toMatchObject({ connection: 'online', pulledCount: 0 });
});

it('pulls a write that committed after one with a higher syncedAt', async () => {
  const [deviceA, deviceB] = await launchSyncedPair({ projects: [project] });
  const lateProject = buildProject({ title: 'Tote' });
  deviceB.killApp();
  deviceA.saveEdits({ projects: [lateProject] });
  await advanceTime();
  const { documents } = getRemoteJournal(deviceA);
  documents.get(lateProject.id).syncedAt = documents.get(project.id).syncedAt - 1000;
  await deviceB.launchApp();
  await advanceTime();

  expect(deviceB.getProjectTitles()).toEqual(['Spitfire', 'Tote']);
});

it('closes its listeners during a large push, and catches up afterward', async () => {
  const [deviceA, deviceB] = await launchSyncedPair();
  deviceA.setControls({ writeMode: 'delay' });
  deviceA.saveEdits({ photos: buildPhotos(session, 501) });
  deviceB.saveEdits({ projects: [project] });
  await advanceTime();
  expect(deviceA.getProjectTitles()).toEqual([]);

  await advanceTime(2 * MINUTE_MS);
  expect(deviceA.getProjectTitles()).toEqual(['Spitfire']);
  expect(deviceA.getPhase()).toBe('upToDate');
});

it.each([51, 5001])('replaces its listeners once they hold %i documents', async (documentCount) => {
  const device = await launchSignedInDevice(createMemoryServer());
  const remote = getRemoteJournal(device);
  const watchCollection = jest.spyOn(remote, 'watchCollection');
  for (const photo of buildPhotos(session, documentCount)) await remote.writeRecord('photos', getSharedRecord(photo));
  await advanceTime(MINUTE_MS);

  expect(watchCollection).toHaveBeenCalledTimes(6);
  expect(device.getPhase()).toBe('upToDate');
});

it('connects once after a sign-in that directly follows the launch', async () => {
  const device = await launchDevice();
  const connect = jest.spyOn(getRemoteJournal(device), 'connect');
  await signIn(device);

  expect(connect).toHaveBeenCalledTimes(1);
});
