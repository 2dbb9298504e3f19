import fc from 'fast-check';

import { advanceTime, createServer, getRemoteJournal, launchSignedInDevice } from './memoryDevices';
import { getSharedRecord } from '../../src/domain/mergeRecord';
import { COLLECTION_NAMES } from '../../src/domain/records';
import { getProjectRecords, getSessionRecords } from '../../src/domain/recordTrees';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { deleteRecords } from '../../src/store/deleteRecords';
import { buildPhoto, buildProject, buildSession, TEST_NOW } from '../support/builders';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 100);
const TIMEOUT_MS = MINUTE_MS + SEED_COUNT * 1000;

const getVisibleRecords = (device) => getProjectRecords(device.getJournal(), device.getJournal().getProjects());
const getSessionAndPhotoIds = ({ sessions = [], photos = [] }) => [...sessions, ...photos].map(({ id }) => id);
const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, getSharedRecord(record)]));

/** Each action receives a device, and one of its visible projects, sessions and photos if it has any. */
const ACTIONS = {
  addProject: ({ id, addRecords }) => addRecords({ projects: [buildProject({ id })] }),
  addSession: ({ id, project, addRecords }) => project && addRecords({ sessions: [buildSession(project, { id })] }),
  addPhoto: ({ id, session, addRecords }) => session && addRecords({ photos: [buildPhoto(session, { id })] }),
  renameProject: ({ device, id, project }) => project && device.saveEdits({ projects: [{ ...project, title: id }] }),
  editNotes: ({ device, id, session }) => session && device.editSession(session, { notes: id, deletedAt: null }),
  moveSession: ({ device, session, project }) => session && device.editSession(session, { projectId: project.id }),
  deletePhoto: ({ photo, removeRecords }) => photo && removeRecords({ photos: [photo] }),
  deleteSession: ({ device, session, removeRecords }) =>
    session && removeRecords(getSessionRecords(device.getJournal(), [session])),
  deleteProject: ({ device, project, removeRecords }) =>
    project && removeRecords(getProjectRecords(device.getJournal(), [project])),
  disconnect: ({ device }) => device.setControls({ isOffline: true }),
  reconnect: ({ device }) => device.setControls({ isOffline: false, pausedCollections: [], writeMode: 'succeed' }),
  delayWrites: ({ device }) => device.setControls({ writeMode: 'delay' }),
  pauseCollections: ({ device, collectionNames }) => device.setControls({ pausedCollections: collectionNames }),
  restart: ({ device }) => device.restartApp(),
};

const scenarioArbitrary = fc.record({
  clockOffsetsMs: fc.array(fc.integer({ min: -2 * HOUR_MS, max: 2 * HOUR_MS }), { minLength: 3, maxLength: 3 }),
  steps: fc.array(
    fc.record({
      deviceIndex: fc.nat(2),
      actionName: fc.constantFrom(...Object.keys(ACTIONS)),
      recordIndex: fc.nat(59),
      collectionNames: fc.subarray(['projects', 'sessions', 'photos']),
      delayMs: fc.constantFrom(0, 10, 50, 130, 600, 1500, 12_000),
    }),
    { maxLength: 50, size: 'max' },
  ),
});

/** Returns the devices once they are idle, and the ids of the stored sessions and photos that no device deleted. */
async function runScenario({ clockOffsetsMs, steps }) {
  jest.setSystemTime(TEST_NOW);
  let idCount = 0;
  const createId = () => `${(idCount++).toString(16).padStart(2, '0')}000000-0000-4000-8000-000000000000`;
  const projects = [buildProject({ id: createId() }), buildProject({ id: createId() })];
  const sessions = projects.map((project) => buildSession(project, { id: createId() }));
  const photos = sessions.map((session) => buildPhoto(session, { id: createId() }));
  const storedIds = getSessionAndPhotoIds({ sessions, photos });
  const deletedIds = [];

  const server = createServer();
  const devices = [await launchSignedInDevice(server, { projects, sessions, photos })];
  devices.push(await launchSignedInDevice(server), await launchSignedInDevice(server));
  devices.forEach((device, index) =>
    Object.assign(device, { clockOffsetMs: clockOffsetsMs[index], writeLatencyMs: 20 }),
  );

  for (const { deviceIndex, actionName, recordIndex, collectionNames, delayMs } of steps) {
    const device = devices[deviceIndex];
    const visibleRecords = getVisibleRecords(device);
    const pickRecord = (name) => visibleRecords[name][recordIndex % visibleRecords[name].length];
    await ACTIONS[actionName]({
      device,
      collectionNames,
      id: createId(),
      project: pickRecord('projects'),
      session: pickRecord('sessions'),
      photo: pickRecord('photos'),
      addRecords(records) {
        device.saveEdits(records);
        const recordIds = getSessionAndPhotoIds(records);
        device.stores.storageStore.flushWrites().then((isStored) => isStored && storedIds.push(...recordIds));
      },
      removeRecords(records) {
        deleteRecords(device.stores, records);
        deletedIds.push(...getSessionAndPhotoIds(records));
      },
    });
    await advanceTime(delayMs);
  }

  for (const device of devices) ACTIONS.reconnect({ device });
  await advanceTime(MINUTE_MS);
  return { devices, expectedIds: storedIds.filter((id) => !deletedIds.includes(id)) };
}

async function checkScenario(scenario) {
  const { devices, expectedIds } = await runScenario(scenario);
  const phases = devices.map((device) => device.getPhase());
  devices.forEach((device) => device.killApp());
  jest.clearAllTimers();

  expect(phases).toEqual(['upToDate', 'upToDate', 'upToDate']);
  for (const device of devices) {
    const serverRecords = [...getRemoteJournal(device).documents.values()].map(({ fields }) => fields);
    const deviceRecords = COLLECTION_NAMES.flatMap((name) => [...device.getJournal().getRecords(name)]);
    expect(indexById(deviceRecords)).toEqual(indexById(serverRecords));
    expect(getSessionAndPhotoIds(getVisibleRecords(device))).toEqual(expect.arrayContaining(expectedIds));
  }
}

it(
  `three devices converge and keep every session and photo that nobody deleted, for ${SEED_COUNT} seeds`,
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, checkScenario);
    for (let seed = 1; seed <= SEED_COUNT; seed++) await fc.assert(property, { seed, numRuns: 1, unbiased: true });
  },
  TIMEOUT_MS,
);
