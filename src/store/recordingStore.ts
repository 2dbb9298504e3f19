import type { CoreStores } from './coreStores';
import { startPeriodicTask } from './periodicTask';
import type { Recording } from '../domain/recording';
import { SECOND_MS } from '../domain/time';
import { getElapsedSec, getElapsedSecBeforeIdle } from '../domain/timer';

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

  function detectIdleTime(recording: Recording, nowMs: number): Recording {
    const elapsedSecBeforeIdle = recording.elapsedSecBeforeIdle ?? getElapsedSecBeforeIdle(recording.timer, nowMs);
    return elapsedSecBeforeIdle === recording.elapsedSecBeforeIdle ? recording : { ...recording, elapsedSecBeforeIdle };
  }

  function putRecording(recording: Recording): void {
    const otherRecordings = getRecordings().filter(({ sessionId }) => sessionId !== recording.sessionId);
    state.setState({ recordings: [...otherRecordings, recording] });
  }

  /** Applies a user action. An idle period that the action ends is recorded first, so the user is still asked about it. */
  function updateRecording(sessionId: string, getFields: GetRecordingFields): void {
    const storedRecording = getRecording(sessionId);
    if (storedRecording === undefined) return;

    const nowMs = services.getCurrentTime();
    const recording = detectIdleTime(storedRecording, nowMs);
    putRecording({
      ...recording,
      timer: { ...recording.timer, lastActivityAt: nowMs },
      ...getFields(recording, nowMs),
    });
  }

  /** Applies a user action, as `updateRecording` does, and also writes the elapsed time to the draft session. */
  function saveDraft(sessionId: string, getFields: GetRecordingFields = () => ({})): void {
    updateRecording(sessionId, getFields);
    getRecordings().forEach(saveDuration);
  }

  function autosaveDrafts(): void {
    const storedRecordings = getRecordings();
    const recordings = storedRecordings.map((recording) => detectIdleTime(recording, services.getCurrentTime()));
    if (recordings.some((recording, index) => recording !== storedRecordings[index])) state.setState({ recordings });
    recordings.forEach(saveDuration);
  }

  /** A draft ends when it is finished or deleted, on this device or another. */
  function removeEndedRecordings(): void {
    const recordings = getRecordings().filter((recording) => getDraft(recording)?.state === 'draft');
    if (recordings.length !== getRecordings().length) state.setState({ recordings });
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
    updateRecording,
    saveDraft,
    setKeepsScreenOn: (keepsScreenOn: boolean) => state.setState({ keepsScreenOn }),
    startAutosave: () => startPeriodicTask(services.system, AUTOSAVE_INTERVAL_MS, autosaveDrafts),
  };
}
