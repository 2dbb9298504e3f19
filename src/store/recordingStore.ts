import type { CoreStores } from './coreStores';
import { startPeriodicTask } from './periodicTask';
import { findRunningSessionId, getPendingInputEdits, type Recording } from '../domain/recording';
import { SECOND_MS } from '../domain/time';
import { checkpointTimer, getElapsedSec, getElapsedSecBeforeIdle } from '../domain/timer';

const AUTOSAVE_INTERVAL_MS = 10 * SECOND_MS;

interface RecordingState {
  /** The sessions in progress on this device, most recently active last. */
  recordings: Recording[];
  keepsScreenOn: boolean;
}

type GetRecordingFields = (recording: Recording, nowMs: number) => Partial<Recording>;

export type RecordingStore = ReturnType<typeof createRecordingStore>;

/** Keeps the recordings of this device stored and consistent with their draft sessions. */
export function createRecordingStore({ services, storageStore, journalStore }: CoreStores) {
  const state = storageStore.createDeviceState<RecordingState>('recordings', { recordings: [], keepsScreenOn: false });

  const getRecordings = () => state.getState().recordings;
  const getRecording = (sessionId: string) => getRecordings().find((recording) => recording.sessionId === sessionId);
  const getDraft = ({ sessionId }: Recording) => journalStore.getJournal().getSession(sessionId);

  function saveDuration(recording: Recording): void {
    const session = getDraft(recording);
    const durationSec = getElapsedSec(recording.timer, services.getCurrentTime());
    if (session && session.durationSec !== durationSec)
      journalStore.saveEdits({ sessions: [{ ...session, durationSec }] });
  }

  function checkpointRecording(recording: Recording, nowMs: number): Recording {
    const timer = checkpointTimer(recording.timer, nowMs);
    const elapsedSecBeforeIdle = recording.elapsedSecBeforeIdle ?? getElapsedSecBeforeIdle(timer, nowMs);
    return { ...recording, timer, elapsedSecBeforeIdle };
  }

  const getOtherRecordings = (sessionId: string) => getRecordings().filter((other) => other.sessionId !== sessionId);
  const removeRecording = (sessionId: string) => state.setState({ recordings: getOtherRecordings(sessionId) });

  function putRecording(recording: Recording): void {
    state.setState({ recordings: [...getOtherRecordings(recording.sessionId), recording] });
  }

  /** Applies a user action. An idle period that the action ends is recorded first, so the user is still asked about it. */
  function updateRecording(sessionId: string, getFields: GetRecordingFields): void {
    const storedRecording = getRecording(sessionId);
    if (storedRecording === undefined) return;

    const nowMs = services.getCurrentTime();
    const recording = checkpointRecording(storedRecording, nowMs);
    putRecording({
      ...recording,
      timer: { ...recording.timer, lastActivityAt: nowMs },
      ...getFields(recording, nowMs),
    });
  }

  /** Applies a user action, as `updateRecording` does, and also writes the elapsed time to the draft session. */
  function saveDraft(sessionId: string, getFields: GetRecordingFields = () => ({})): void {
    updateRecording(sessionId, getFields);
    const recording = getRecording(sessionId);
    if (recording !== undefined) saveDuration(recording);
  }

  function autosaveDrafts(): void {
    const recordings = getRecordings().map((recording) => checkpointRecording(recording, services.getCurrentTime()));
    if (findRunningSessionId(recordings) !== undefined) state.setState({ recordings });
    recordings.forEach(saveDuration);
  }

  function savePendingInputs(recording: Recording): void {
    const session = getDraft(recording);
    const context = {
      journal: journalStore.getJournal(),
      nowMs: services.getCurrentTime(),
      createId: services.createId,
    };
    if (session !== undefined) journalStore.saveEdits(getPendingInputEdits(recording, session, context));
  }

  /** Handles a draft that was deleted, or that another device saved without this device's typed text and next step. */
  function removeEndedRecordings(): void {
    for (const recording of getRecordings()) {
      if (getDraft(recording)?.state === 'draft') continue;
      removeRecording(recording.sessionId);
      // A write during this notification would replace lastChanges before the journal's other subscribers read it.
      queueMicrotask(() => savePendingInputs(recording));
    }
  }

  removeEndedRecordings();
  journalStore.state.subscribe(removeEndedRecordings);

  return {
    state,
    getRecordings,
    getRecording,
    getProjectRecording: (projectId: string) =>
      getRecordings().find((recording) => getDraft(recording)?.projectId === projectId),
    putRecording,
    removeRecording,
    updateRecording,
    saveDraft,
    setKeepsScreenOn: (keepsScreenOn: boolean) => state.setState({ keepsScreenOn }),
    startAutosave: () => startPeriodicTask(services.system, AUTOSAVE_INTERVAL_MS, autosaveDrafts),
  };
}
