import { buildProject, TEST_NOW } from '../../tests/support/builders';
import { createTestStores } from '../../tests/support/testDevice';
import { HOUR_MS } from '../domain/time';
import { isTimerRunning } from '../domain/timer';

const [project, otherProject] = [buildProject(), buildProject()];
const archivedProject = buildProject({ status: 'archived' });
let stores;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  stores = await createTestStores({ projects: [project, otherProject, archivedProject] });
});
afterEach(() => jest.useRealTimers());

const getSessions = () => stores.journalStore.getJournal().getSessions(project.id);

it('keeps one draft when work is started twice', () => {
  stores.recordingActions.startWork(project.id);
  stores.recordingActions.startWork(project.id);

  expect(getSessions()).toHaveLength(1);
});

it('pauses the first timer when work starts on another project', () => {
  stores.recordingActions.startWork(project.id);
  stores.recordingActions.startWork(otherProject.id);

  expect(stores.recordingStore.getRecordings().map(({ timer }) => isTimerRunning(timer))).toEqual([false, true]);
});

it('refuses to start work on an archived project', () => {
  expect(stores.recordingActions.startWork(archivedProject.id)).toBeNull();
});

it('finishes a session whose project was archived meanwhile', () => {
  const sessionId = stores.recordingActions.startWork(project.id);
  stores.projectActions.archiveProject(project.id);

  expect(stores.recordingActions.finishRecording(sessionId).status).toBe('finished');
});

it('saves 300 s when the clock advanced 300 s without an interval callback', () => {
  const sessionId = stores.recordingActions.startWork(project.id);
  jest.setSystemTime(TEST_NOW + 300_000);

  stores.recordingActions.finishRecording(sessionId);

  expect(getSessions()).toMatchObject([{ state: 'saved', durationSec: 300 }]);
});

it('adds one next step when Finish is pressed twice', () => {
  const sessionId = stores.recordingActions.startWork(project.id);
  stores.entryActions.setInputs(sessionId, { nextStepText: 'Mask canopy' });

  stores.recordingActions.finishRecording(sessionId);
  stores.recordingActions.finishRecording(sessionId);

  expect(stores.journalStore.getJournal().getNextSteps(project.id)).toHaveLength(1);
});

it('adds one note when it is submitted twice', () => {
  const sessionId = stores.recordingActions.startWork(project.id);
  stores.entryActions.setInputs(sessionId, { noteText: 'Primed' });

  stores.entryActions.addTypedNote(sessionId);
  stores.entryActions.addTypedNote(sessionId);

  expect(getSessions()[0].notes).toBe('Primed');
});

it('remembers the idle time of a timer that is paused before the user is asked about it', () => {
  const sessionId = stores.recordingActions.startWork(project.id);
  jest.setSystemTime(TEST_NOW + HOUR_MS);
  stores.entryActions.setInputs(sessionId, { noteText: 'Primed' });
  jest.setSystemTime(TEST_NOW + 13 * HOUR_MS);

  stores.recordingActions.pauseRecording(sessionId);

  expect(stores.recordingStore.getRecording(sessionId).elapsedSecBeforeIdle).toBe(3600);
});
