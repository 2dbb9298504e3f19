import { randomUUID } from 'node:crypto';

import { adminAuth, listDocumentIds } from './admin';
import { launchEmulatorDevice, launchEmulatorPair, waitForPhase, waitUntil } from './emulatorDevices';
import { purgeDeletedData } from '../../functions/src';
import { buildPhotos, buildProject, buildSession } from '../support/builders';

const project = buildProject();
const session = buildSession(project);

it('deletes several pages of documents and the user, and keeps the local journal', async () => {
  const records = { projects: [project], sessions: [session], photos: buildPhotos(session, 210) };
  const device = await launchEmulatorDevice(randomUUID(), records);
  await device.stores.syncStore.deleteAccount();

  for (const name of Object.keys(records)) expect(await listDocumentIds(device.uid, name)).toEqual([]);
  await expect(adminAuth.getUser(device.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(device.getJournal().getPhotos(session.id)).toHaveLength(210);
});

it('purges what a second device uploads after the account was deleted', async () => {
  const [deviceA, deviceB] = await launchEmulatorPair();
  await deviceA.stores.syncStore.deleteAccount();
  deviceB.saveEdits({ projects: [project] });
  await waitUntil(async () => expect(await listDocumentIds(deviceB.uid, 'projects')).toEqual([project.id]));

  await purgeDeletedData.run({});

  expect(await listDocumentIds(deviceB.uid, 'projects')).toEqual([]);
});

it('deletes nothing if the user confirms with another account', async () => {
  const device = await launchEmulatorDevice(randomUUID(), { projects: [project] });
  device.setControls({ loginName: randomUUID() });
  await device.stores.syncStore.deleteAccount();

  expect(device.stores.toastStore.state.getState().toast.message).toMatch('That’s a different account.');
  expect(await listDocumentIds(device.uid, 'projects')).toEqual([project.id]);
});

it('uploads the journal to a different account only after confirmation', async () => {
  const device = await launchEmulatorDevice(randomUUID(), { projects: [project] });
  await device.stores.syncStore.signOut();
  device.setControls({ loginName: randomUUID() });
  await device.stores.syncStore.signIn();
  const { uid } = device.getStatus().account;
  expect(device.getPhase()).toBe('confirmingAccount');

  device.stores.syncStore.confirmAccount();
  await waitForPhase(device, 'upToDate');
  expect(await listDocumentIds(uid, 'projects')).toEqual([project.id]);
});

it('stays off when Auth refuses the sign-in', async () => {
  const device = await launchEmulatorDevice();
  await device.stores.syncStore.signOut();
  await adminAuth.updateUser(device.uid, { disabled: true });
  await device.stores.syncStore.signIn();

  expect(device.getPhase()).toBe('off');
});
