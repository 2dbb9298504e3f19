import { setImmediate as flushPromises } from 'node:timers/promises';

import { loadAppStores } from './appStores';
import { buildProject, buildSession } from '../../tests/support/builders';
import { createTestStores } from '../../tests/support/testDevice';

const spitfire = buildProject({ nextStep: 'Matt coat', createdAt: 2 });
const tote = buildProject({ title: 'Tote', createdAt: 1 });

async function createPublishingStores() {
  const stores = await createTestStores({ projects: [spitfire, tote] });
  stores.widgetStore.startPublishing();
  await flushPromises();
  return stores;
}

async function getPublishedSnapshots({ services }) {
  await flushPromises();
  return services.widgetPublisher.publishedJsons.map((json) => JSON.parse(json));
}

const getPublishedProject = async (stores) => (await getPublishedSnapshots(stores)).at(-1).lastProject;

it('publishes on the first launch', async () => {
  const stores = await createPublishingStores();

  expect(await getPublishedProject(stores)).toMatchObject({ title: 'Spitfire', nextStep: 'Matt coat' });
});

it('publishes an edited title', async () => {
  const stores = await createPublishingStores();

  stores.projectActions.updateProject(spitfire.id, { title: 'Hurricane' });

  expect(await getPublishedProject(stores)).toMatchObject({ title: 'Hurricane' });
});

it('publishes the next step of a finished session', async () => {
  const stores = await createPublishingStores();
  const sessionId = stores.recordingActions.startWork(tote.id);
  stores.entryActions.setInputs(sessionId, { nextStepText: 'Sew the straps' });
  await flushPromises();

  stores.recordingActions.finishRecording(sessionId);

  expect(await getPublishedProject(stores)).toMatchObject({ title: 'Tote', nextStep: 'Sew the straps' });
});

it.each(['archiveProject', 'deleteProject'])('publishes the remaining project after %s', async (actionName) => {
  const stores = await createPublishingStores();

  stores.projectActions[actionName](spitfire.id);

  expect(await getPublishedProject(stores)).toMatchObject({ title: 'Tote' });
});

it('publishes records that sync or a restore applies', async () => {
  const stores = await createPublishingStores();

  stores.journalStore.applyChanges({ sessions: [buildSession(tote)] });

  expect(await getPublishedProject(stores)).toMatchObject({ title: 'Tote' });
});

it('does not publish a change that leaves the snapshot equal', async () => {
  const stores = await createPublishingStores();

  stores.journalStore.saveEdits({ sessions: [buildSession(spitfire, { notes: 'Masked the canopy' })] });

  expect(await getPublishedSnapshots(stores)).toHaveLength(1);
});

it('does not build a snapshot for an autosave', async () => {
  const stores = await createPublishingStores();
  const draft = buildSession(spitfire, { state: 'draft' });
  stores.journalStore.saveEdits({ sessions: [draft] });
  await flushPromises();

  stores.journalStore.saveEdits({ sessions: [{ ...draft, durationSec: 10 }] });
  const getProjects = jest.spyOn(stores.journalStore.getJournal(), 'getProjects');
  await flushPromises();

  expect(getProjects).not.toHaveBeenCalled();
});

it('publishes the project to which a session is moved', async () => {
  const stores = await createPublishingStores();
  const session = buildSession(spitfire);
  stores.journalStore.saveEdits({ sessions: [session] });
  await flushPromises();

  stores.journalStore.saveEdits({ sessions: [{ ...session, projectId: tote.id }] });

  expect(await getPublishedProject(stores)).toMatchObject({ title: 'Tote' });
});

it('does not publish an equal snapshot on the next launch', async () => {
  const { services } = await createPublishingStores();
  const relaunchedStores = await loadAppStores(services);

  relaunchedStores.widgetStore.startPublishing();

  expect(await getPublishedSnapshots(relaunchedStores)).toHaveLength(1);
});

it('publishes consecutive changes once', async () => {
  const stores = await createPublishingStores();

  for (const title of ['A', 'B', 'C']) stores.projectActions.updateProject(spitfire.id, { title });

  const snapshots = await getPublishedSnapshots(stores);
  expect(snapshots.map(({ lastProject }) => lastProject.title)).toEqual(['Spitfire', 'C']);
});

it('retries a failed publish when the app goes to the background', async () => {
  const stores = await createPublishingStores();
  jest.spyOn(stores.services.widgetPublisher, 'publishSnapshot').mockRejectedValueOnce(new Error('ENOSPC'));
  stores.projectActions.updateProject(spitfire.id, { title: 'Hurricane' });
  await flushPromises();

  stores.services.system.setAppState('background');

  expect(await getPublishedProject(stores)).toMatchObject({ title: 'Hurricane' });
});
