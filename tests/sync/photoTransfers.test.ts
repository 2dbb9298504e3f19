import { advanceTime, createServer, getRemoteJournal, signIn } from './memoryDevices';
import { createFakeMediaStore } from '../../dev/sync/fakeMediaStore';
import { createMemorySyncServices } from '../../dev/sync/memorySyncServices';
import { FAULT_DELAY_MS } from '../../dev/sync/syncControls';
import { createDeviceMediaStore } from '../../src/platform/sync/deviceMediaStore';
import { buildPhoto, buildProject, buildSession } from '../support/builders';
import { launchDevice } from '../support/syncDevice';

const project = buildProject();
const session = buildSession(project);
const photo = buildPhoto(session);
const photoBytes = Uint8Array.of(1, 2, 3);
let server;
let mediaFiles;

beforeEach(() => {
  server = createServer();
  mediaFiles = new Map();
});

const getPhoto = (device) => device.getJournal().getRecord('photos', photo.id);

async function launchMediaDevice(mediaMode) {
  const syncServices = createMemorySyncServices(server);
  const device = await launchDevice({
    ...syncServices,
    mediaStore: createFakeMediaStore(syncServices.syncControls, mediaFiles),
  });
  device.setControls({ mediaMode });
  await signIn(device);
  return device;
}

async function addPhoto(device) {
  await device.services.documentFiles.writeBytes(photo.localUri, photoBytes);
  device.saveEdits({ projects: [project], sessions: [session], photos: [photo] });
  await advanceTime();
  return device;
}

it('keeps syncState pending, and uploads only the record, with the store build’s MediaStore', async () => {
  const device = await launchMediaDevice('device');
  device.services.mediaStore = createDeviceMediaStore(device.services.documentFiles);
  await device.restartApp();
  await addPhoto(device);

  expect(getPhoto(device)).toMatchObject({ syncState: 'pending', uploadState: 'synced' });
  expect(await device.services.mediaStore.get(photo.id)).toEqual(photoBytes);
  expect(getRemoteJournal(device).documents.get(photo.id).fields).not.toHaveProperty('localUri');
});

it.each([
  ['succeed', 'synced'],
  ['delay', 'pending'],
  ['fail', 'pending'],
  ['refuse', 'failed'],
])('sets syncState after a put that is set to %s to %s', async (mediaMode, expectedState) => {
  const device = await addPhoto(await launchMediaDevice(mediaMode));

  expect(getPhoto(device).syncState).toBe(expectedState);
});

it('completes a delayed put', async () => {
  const device = await addPhoto(await launchMediaDevice('delay'));
  await advanceTime(FAULT_DELAY_MS);

  expect(getPhoto(device).syncState).toBe('synced');
});

it('names a refused photo in the status', async () => {
  const device = await addPhoto(await launchMediaDevice('refuse'));

  expect(device.getStatus().refusedRecords).toEqual([{ name: 'photos', id: photo.id }]);
});

it.each(['fail', 'refuse'])('repeats a put that was set to %s on Retry', async (mediaMode) => {
  const device = await addPhoto(await launchMediaDevice(mediaMode));
  device.setControls({ mediaMode: 'succeed' });
  device.stores.syncStore.retrySync();
  await advanceTime();

  expect(mediaFiles.get(photo.id)).toEqual(photoBytes);
  expect(device.getPhase()).toBe('upToDate');
});

it('downloads the file on a second device', async () => {
  await addPhoto(await launchMediaDevice('succeed'));
  const deviceB = await launchMediaDevice('succeed');

  expect(await deviceB.services.documentFiles.readBytes(photo.localUri)).toEqual(photoBytes);
});

it('removes the remote file of a deleted photo', async () => {
  const device = await addPhoto(await launchMediaDevice('succeed'));
  device.stores.sessionActions.removePhoto(getPhoto(device));
  await advanceTime();

  expect(mediaFiles.size).toBe(0);
});

it('uploads the file again when the deletion is undone', async () => {
  const device = await addPhoto(await launchMediaDevice('succeed'));
  const undoRemoval = device.stores.sessionActions.removePhoto(getPhoto(device));
  await advanceTime();
  undoRemoval();
  await advanceTime();

  expect(mediaFiles.get(photo.id)).toEqual(photoBytes);
});
