import { buildNextStep, buildProject, TEST_NOW } from '../../tests/support/builders';
import { createTestStores } from '../../tests/support/testDevice';
import { HOUR_MS, MINUTE_MS } from '../domain/time';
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

it('keeps the recorded time when the clock is set back during the session', () => {
  const sessionId = stores.recordingActions.startWork(project.id);
  const stopAutosave = stores.recordingStore.startAutosave();
  jest.advanceTimersByTime(40 * MINUTE_MS);
  jest.setSystemTime(Date.now() - HOUR_MS);
  jest.advanceTimersByTime(10 * MINUTE_MS);
  stopAutosave();

  stores.recordingActions.finishRecording(sessionId);

  // The 10 s between the clock change and the next autosave are not counted.
  expect(getSessions()).toMatchObject([{ durationSec: 2990 }]);
});

it('counts the edit of a note as the last activity before an idle period', () => {
  const sessionId = stores.recordingActions.startWork(project.id);
  jest.setSystemTime(TEST_NOW + 70 * MINUTE_MS);
  stores.sessionActions.updateNotes(sessionId, () => 'Primed');
  jest.setSystemTime(TEST_NOW + 13 * HOUR_MS);

  stores.recordingStore.saveDraft(sessionId);

  expect(stores.recordingStore.getRecording(sessionId).elapsedSecBeforeIdle).toBe(4200);
});

it('adds the typed note and next step to a draft that another device saved', async () => {
  const sessionId = stores.recordingActions.startWork(project.id);
  stores.entryActions.setInputs(sessionId, { noteText: 'Primed', nextStepText: 'Glue base' });

  stores.journalStore.applyChanges({ sessions: [{ ...getSessions()[0], state: 'saved', durationSec: 900 }] });
  await jest.advanceTimersByTimeAsync(0);

  expect(getSessions()).toMatchObject([{ notes: 'Primed', durationSec: 900 }]);
  expect(stores.journalStore.getJournal().getNextSteps(project.id)).toMatchObject([{ text: 'Glue base' }]);
});

it('completes the checked step at Finish although its text was edited meanwhile', () => {
  const nextStep = buildNextStep(project, 'Mat coat');
  const completedStep = { nextStepId: nextStep.id, text: 'Mat coat' };
  stores.journalStore.applyChanges({ nextSteps: [nextStep] });
  const sessionId = stores.recordingActions.startWork(project.id);
  stores.entryActions.setInputs(sessionId, { completedStep });
  stores.projectActions.setStepText(project.id, completedStep, 'Matt coat');

  stores.recordingActions.finishRecording(sessionId);

  expect(stores.journalStore.getJournal().getNextSteps(project.id)).toMatchObject([{ text: 'Matt coat', done: true }]);
});
