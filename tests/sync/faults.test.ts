import { advanceTime, createServer, getRemoteJournal, launchSignedInDevice, launchSyncedPair } from './memoryDevices';
import { createMemorySyncServices } from '../../dev/sync/memorySyncServices';
import { getSharedRecord } from '../../src/domain/mergeRecord';
import { MINUTE_MS } from '../../src/domain/time';
import { buildPhotos, buildProject, buildSession } from '../support/builders';
import { launchDevice } from '../support/syncDevice';

const project = buildProject();
const session = buildSession(project);

describe('a refused write', () => {
  let device;

  beforeEach(async () => {
    device = await launchSignedInDevice();
    device.setControls({ writeMode: 'refuse' });
    device.saveEdits({ projects: [project] });
    await advanceTime();
  });

  it('marks the record failed and names it in the status', () => {
    expect(device.getJournal().getProject(project.id).uploadState).toBe('failed');
    expect(device.getStatus().refusedRecords).toEqual([{ name: 'projects', id: project.id }]);
  });

  it.each([
    ['Retry', () => device.stores.syncStore.retrySync()],
    ['launch', () => device.restartApp()],
    ['foreground', () => device.services.system.setAppState('foreground')],
    ['reconnect', () => [true, false].forEach((isOffline) => device.setControls({ isOffline }))],
  ])('is sent again on %s', async (_eventName, raiseEvent) => {
    device.setControls({ writeMode: 'succeed' });
    await raiseEvent();
    await advanceTime();

    expect(device.getPhase()).toBe('upToDate');
    expect([...getRemoteJournal(device).documents.keys()]).toEqual([project.id]);
  });
});

describe('a malformed document', () => {
  const malformedProject = { ...getSharedRecord(buildProject()), title: 42 };
  let device;

  beforeEach(async () => {
    device = await launchSignedInDevice();
    await getRemoteJournal(device).writeRecord('projects', malformedProject);
    await getRemoteJournal(device).writeRecord('projects', getSharedRecord(project));
    await advanceTime(MINUTE_MS);
  });

  it('is skipped without stopping the other documents', () => {
    expect(device.getProjectTitles()).toEqual(['Spitfire']);
  });

  it('is still reported after a restart', async () => {
    await device.restartApp();
    await advanceTime();

    expect(device.getPhase()).toBe('failed');
    expect(device.getStatus().malformedDocuments).toEqual([{ name: 'projects', id: malformedProject.id }]);
  });

  it('is no longer reported once a valid version arrives', async () => {
    await getRemoteJournal(device).writeRecord('projects', {
      ...malformedProject,
      title: 'Tote',
      updatedAt: Date.now(),
    });
    await advanceTime();

    expect(device.getPhase()).toBe('upToDate');
  });

  it('is no longer reported after Retry if it was removed from the server', async () => {
    getRemoteJournal(device).documents.delete(malformedProject.id);
    device.stores.syncStore.retrySync();
    await advanceTime();

    expect(device.getPhase()).toBe('upToDate');
  });
});

it.each([
  ['fail', 'offline'],
  ['refuse', 'failed'],
])('shows reads that %s as %s, and recovers without user action', async (readMode, expectedPhase) => {
  const device = await launchSignedInDevice();
  device.setControls({ readMode });
  await device.restartApp();
  await advanceTime(10 * MINUTE_MS);
  expect(device.getPhase()).toBe(expectedPhase);

  device.setControls({ readMode: 'succeed' });
  await advanceTime(MINUTE_MS / 2);
  expect(device.getPhase()).toBe('upToDate');
});

it('pulls a change again if the disk was full when it arrived', async () => {
  const [deviceA, deviceB] = await launchSyncedPair();
  const multiSet = jest.spyOn(deviceB.services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('ENOSPC'));
  deviceA.saveEdits({ projects: [project] });
  await advanceTime(MINUTE_MS);
  deviceB.killApp();
  multiSet.mockRestore();
  await deviceB.launchApp();
  await advanceTime();

  expect(deviceB.getProjectTitles()).toEqual(['Spitfire']);
});

it.each(Array.from({ length: 12 }, (_, index) => index * 70))(
  'completes the first sync after a kill at %i ms',
  async (uptimeMs) => {
    const server = createServer();
    const remoteRecords = { projects: [project], sessions: [session], photos: buildPhotos(session, 8) };
    const deviceA = await launchSignedInDevice(server, remoteRecords);
    const deviceB = await launchDevice(createMemorySyncServices(server));
    deviceB.saveEdits({ projects: [buildProject({ title: 'Tote' })] });
    await deviceB.stores.syncStore.signIn();
    await deviceB.stores.storageStore.flushWrites();
    deviceB.writeLatencyMs = 30;

    await advanceTime(uptimeMs);
    await deviceB.restartApp();
    await advanceTime(MINUTE_MS);

    expect(deviceA.getProjectTitles()).toEqual(['Spitfire', 'Tote']);
    expect(deviceB.getJournal().getPhotos(session.id)).toHaveLength(8);
    expect(getRemoteJournal(deviceB).documents.size).toBe(11);
  },
);

it.each([
  ['readFirstPage', () => new Promise(() => {})],
  ['watchCollection', () => () => {}],
])('retries a pull whose %s never answers', async (methodName, stallRequest) => {
  const device = await launchSignedInDevice();
  jest.spyOn(getRemoteJournal(device), methodName).mockImplementationOnce(stallRequest);
  await device.restartApp();
  device.saveEdits({ projects: [project] });
  await advanceTime();
  expect(getRemoteJournal(device).documents.size).toBe(0);

  await advanceTime(MINUTE_MS);

  expect([...getRemoteJournal(device).documents.keys()]).toEqual([project.id]);
});
