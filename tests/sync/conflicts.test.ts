import { advanceTime, launchSyncedPair } from './memoryDevices';
import { DAY_MS } from '../../src/domain/time';
import { createSessionFormStore } from '../../src/store/sessionFormStore';
import { buildPhoto, buildProject, buildSession } from '../support/builders';

const project = buildProject();
const session = buildSession(project, { notes: 'Primed' });
const photo = buildPhoto(session);
let deviceA;
let deviceB;

beforeEach(async () => {
  [deviceA, deviceB] = await launchSyncedPair({ projects: [project], sessions: [session], photos: [photo] });
});

/** Applies `edits` in order while B is offline, then reconnects B. */
async function editConcurrently(...edits) {
  deviceB.setControls({ isOffline: true });
  for (const [device, fields] of edits) {
    device.editSession(session, fields);
    await advanceTime();
  }
  await deviceB.restartApp();
  deviceB.setControls({ isOffline: false });
  await advanceTime();
}

it('offers the local lines that a newer remote edit replaced', async () => {
  await editConcurrently([deviceB, { notes: 'Primed\nMasked' }], [deviceA, { notes: 'Primed\nSanded' }]);

  expect(deviceB.getNotes(session)).toBe('Primed\nSanded');
  expect(deviceB.getReplacedLines(session)).toEqual(['Masked']);
});

it('offers the remote lines that a newer offline edit replaced', async () => {
  await editConcurrently([deviceA, { notes: 'Primed\nSanded' }], [deviceB, { notes: 'Primed\nMasked' }]);

  expect(deviceA.getNotes(session)).toBe('Primed\nMasked');
  expect(deviceB.getReplacedLines(session)).toEqual(['Sanded']);
});

it('offers nothing if the older edit did not change the notes', async () => {
  await editConcurrently([deviceB, { durationSec: 60 }], [deviceA, { notes: 'Sanded' }]);

  expect(deviceB.getReplacedLines(session)).toEqual([]);
});

it('does not treat its own earlier upload as a conflict', async () => {
  deviceA.setControls({ writeMode: 'delay' });
  deviceA.editSession(session, { notes: 'Snaded' });
  await advanceTime(1000);
  deviceA.editSession(session, { notes: 'Sanded' });
  await advanceTime(10_000);

  expect(deviceB.getNotes(session)).toBe('Sanded');
  expect(deviceA.getReplacedLines(session)).toEqual([]);
});

it('offers the lines that arrived while Session edit was open and that saving replaced', async () => {
  const form = createSessionFormStore(deviceB.stores, deviceB.getJournal().getSession(session.id));
  deviceA.editSession(session, { notes: 'Primed\nSanded' });
  await advanceTime();
  form.updateSession({ notes: 'Primed\nMasked' });
  await form.saveForm();

  expect(deviceB.getReplacedLines(session)).toEqual(['Sanded']);
});

it('resolves equal updatedAt values in favor of the version that reached the server first', async () => {
  deviceA.editSession(session, { notes: 'From A' });
  deviceB.editSession(session, { notes: 'From B' });
  await advanceTime();

  expect([deviceA.getNotes(session), deviceB.getNotes(session)]).toEqual(['From A', 'From A']);
  expect(deviceB.getPhase()).toBe('upToDate');
});

it.each([
  [29, true],
  [31, false],
])('%i days after a photo tombstone arrived, the file exists: %s', async (dayCount, isFileExpected) => {
  await deviceA.services.documentFiles.writeBytes(photo.localUri, Uint8Array.of(1));
  deviceB.stores.sessionActions.deleteSession(session.id);
  await advanceTime();
  deviceA.clockOffsetMs = dayCount * DAY_MS;
  await advanceTime(10_000);

  expect(deviceA.services.documentFiles.hasFile(photo.localUri)).toBe(isFileExpected);
});
