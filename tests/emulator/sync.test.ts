import { FieldValue } from 'firebase-admin/firestore';

import { adminFirestore, listDocumentIds } from './admin';
import { launchEmulatorPair, waitForPhase, waitUntil } from './emulatorDevices';
import { purgeTombstones } from '../../functions/src/purgeTombstones';
import { getSharedRecord } from '../../src/domain/mergeRecord';
import { getProjectRecords } from '../../src/domain/recordTrees';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import {
  buildIssue,
  buildMaterialUse,
  buildNextStep,
  buildPhoto,
  buildPhotos,
  buildProject,
  buildSession,
} from '../support/builders';

const project = buildProject();
const session = buildSession(project, { notes: 'Primed' });
const photo = buildPhoto(session);
let deviceA;
let deviceB;

beforeEach(async () => {
  [deviceA, deviceB] = await launchEmulatorPair({
    projects: [project],
    sessions: [session],
    photos: [photo],
    materialUses: [buildMaterialUse(session, 'Primer', { quantity: 1.5, unit: 'ml' })],
    issues: [buildIssue(session, 'Gap')],
    nextSteps: [buildNextStep(project, 'Mask')],
  });
});

const getIds = (records) => records.map(({ id }) => id);

it('copies all six collections to a second device', () => {
  const [recordsA, recordsB] = [deviceA, deviceB].map((device) =>
    getProjectRecords(device.getJournal(), device.getJournal().getProjects()),
  );

  expect(Object.values(recordsB).map((records) => records.length)).toEqual([1, 1, 1, 1, 1, 1]);
  expect(recordsB).toEqual(recordsA);
});

it('acceptance 6: a note added on device A is on device B within a minute', async () => {
  const sessionId = deviceA.stores.recordingActions.startWork(project.id);
  deviceA.stores.sessionActions.updateNotes(sessionId, () => 'Masked the canopy');

  await waitUntil(() => expect(deviceB.getNotes({ id: sessionId })).toBe('Masked the canopy'));
});

it('acceptance 7: a session added offline syncs on reconnect with no duplicate', async () => {
  deviceA.disconnect();
  await waitForPhase(deviceA, 'offline');
  const sessionId = deviceA.stores.recordingActions.startWork(project.id);
  deviceA.stores.recordingActions.finishRecording(sessionId);
  deviceA.reconnect();

  await waitUntil(() => expect(deviceB.getJournal().getSession(sessionId)?.state).toBe('saved'));
  expect(await listDocumentIds(deviceA.uid, 'sessions')).toEqual([session.id, sessionId].sort());
});

it('lets the later edit win on a device whose clock is an hour slow', async () => {
  deviceB.clockOffsetMs = -HOUR_MS;
  deviceA.editSession(session, { notes: 'From A' });
  await waitUntil(() => expect(deviceB.getNotes(session)).toBe('From A'));
  deviceB.editSession(session, { notes: 'From B' });

  await waitUntil(() => expect(deviceA.getNotes(session)).toBe('From B'));
});

it('keeps the newer text when an older offline write arrives late, and offers the older text', async () => {
  deviceB.disconnect();
  deviceB.editSession(session, { notes: 'From B' });
  await waitForPhase(deviceB, 'offline');
  deviceA.clockOffsetMs = 5 * MINUTE_MS;
  deviceA.editSession(session, { notes: 'From A' });
  await waitForPhase(deviceA, 'upToDate');
  deviceB.reconnect();
  await waitForPhase(deviceB, 'upToDate');

  expect([deviceA.getNotes(session), deviceB.getNotes(session)]).toEqual(['From A', 'From A']);
  expect(deviceB.getReplacedLines(session)).toEqual(['From B']);
});

it('uploads one session after Finish with an unsettled write, a kill and a relaunch', async () => {
  deviceA.disconnect();
  const sessionId = deviceA.stores.recordingActions.startWork(project.id);
  expect(deviceA.stores.recordingActions.finishRecording(sessionId).status).toBe('finished');
  await waitForPhase(deviceA, 'offline');
  await deviceA.killProcess();
  deviceA.reconnect();
  await deviceA.launchApp();

  await waitUntil(() => expect(deviceB.getJournal().getSession(sessionId)?.state).toBe('saved'));
  expect(await listDocumentIds(deviceA.uid, 'sessions')).toEqual([session.id, sessionId].sort());
});

it('keeps a purged project deleted when a device returns with it on day 40', async () => {
  await deviceB.killProcess();
  deviceA.stores.projectActions.deleteProject(project.id);
  await waitForPhase(deviceA, 'upToDate');
  await purgeTombstones(adminFirestore, Date.now() + 31 * DAY_MS);
  expect(await listDocumentIds(deviceA.uid, 'projects')).toEqual([]);

  deviceB.clockOffsetMs = 40 * DAY_MS;
  await deviceB.launchApp();
  deviceB.saveEdits({ projects: [buildProject({ title: 'Tote' })] });

  await waitUntil(() => expect([deviceA.getProjectTitles(), deviceB.getProjectTitles()]).toEqual([['Tote'], ['Tote']]));
});

it('shows a deleted project on both devices if one logged a session in it offline', async () => {
  const offlineSession = buildSession(project);
  deviceB.disconnect();
  deviceA.stores.projectActions.deleteProject(project.id);
  deviceB.saveEdits({ sessions: [offlineSession] });
  await waitForPhase(deviceA, 'upToDate');
  deviceB.reconnect();

  for (const device of [deviceA, deviceB]) {
    await waitUntil(() => expect(getIds(device.getJournal().getSessions(project.id))).toEqual([offlineSession.id]));
    expect(device.getProjectTitles()).toEqual(['Spitfire']);
  }
});

it('keeps a moved session and its photos when the deletion of its old project arrives first', async () => {
  const newProject = buildProject({ title: 'Tote' });
  deviceB.setControls({ pausedCollections: ['sessions', 'photos'] });
  deviceA.saveEdits({ projects: [newProject] });
  deviceA.editSession(session, { projectId: newProject.id });
  deviceA.stores.projectActions.deleteProject(project.id);
  await waitUntil(() => expect(deviceB.getJournal().getRecord('projects', project.id).deletedAt).not.toBeNull());
  deviceB.setControls({ pausedCollections: [] });

  await waitUntil(() => expect(deviceB.getProjectTitles()).toEqual(['Tote']));
  expect(getIds(deviceB.getJournal().getSessions(newProject.id))).toEqual([session.id]);
  expect(getIds(deviceB.getJournal().getPhotos(session.id))).toEqual([photo.id]);
});

it('loses nothing when the server is emptied, and uploads the journal again at the next sign-in', async () => {
  await adminFirestore.recursiveDelete(adminFirestore.doc(`users/${deviceA.uid}`));
  await deviceA.stores.syncStore.signOut();
  await deviceA.stores.syncStore.signIn();
  await waitForPhase(deviceA, 'upToDate');

  expect([deviceA.getNotes(session), deviceB.getNotes(session)]).toEqual(['Primed', 'Primed']);
  expect(await listDocumentIds(deviceA.uid, 'sessions')).toEqual([session.id]);
});

it('pulls a backlog of several pages', async () => {
  await deviceB.killProcess();
  deviceA.saveEdits({ photos: buildPhotos(session, 35) });
  await waitForPhase(deviceA, 'upToDate');
  await deviceB.launchApp();
  await waitForPhase(deviceB, 'upToDate');

  expect(deviceB.getJournal().getPhotos(session.id)).toHaveLength(36);
});

it('pulls several pages of documents that have the same syncedAt', async () => {
  await deviceB.killProcess();
  const batch = adminFirestore.batch();
  for (const record of buildPhotos(session, 35)) {
    const reference = adminFirestore.doc(`users/${deviceA.uid}/photos/${record.id}`);
    batch.set(reference, { ...getSharedRecord(record), syncedAt: FieldValue.serverTimestamp() });
  }
  await batch.commit();
  await deviceB.launchApp();
  await waitForPhase(deviceB, 'upToDate');

  expect(deviceB.getJournal().getPhotos(session.id)).toHaveLength(36);
});

it('reports a malformed document and keeps syncing the others', async () => {
  await adminFirestore
    .doc(`users/${deviceA.uid}/sessions/malformed`)
    .set({ notes: 7, syncedAt: FieldValue.serverTimestamp() });
  deviceA.editSession(session, { notes: 'Sanded' });

  await waitUntil(() => expect(deviceB.getNotes(session)).toBe('Sanded'));
  expect(deviceB.getStatus().malformedDocuments).toEqual([{ name: 'sessions', id: 'malformed' }]);
});

it('marks a record that the rules refuse as failed, and uploads the others', async () => {
  const invalidProject = buildProject({ title: 'x'.repeat(81) });
  deviceA.saveEdits({ projects: [invalidProject, buildProject({ title: 'Tote' })] });
  await waitForPhase(deviceA, 'failed');

  expect(deviceA.getStatus().refusedRecords).toEqual([{ name: 'projects', id: invalidProject.id }]);
  await waitUntil(() => expect(deviceB.getProjectTitles()).toEqual(['Spitfire', 'Tote']));
});
