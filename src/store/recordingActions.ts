import type { CoreStores } from './coreStores';
import type { Undo } from './journalStore';
import type { RecordingStore } from './recordingStore';
import { canAddSession } from '../domain/gates';
import { createSession } from '../domain/recordFactories';
import { createRecording, getFinishEdits, getInvalidInputs, type RecordingInputName } from '../domain/recording';
import { getDeviceUtcOffsetMin } from '../domain/time';
import { getElapsedSec, isTimerRunning, pauseTimer, resumeTimer, setElapsedSec } from '../domain/timer';

type FinishResult =
  | { status: 'finished'; undo: Undo }
  | { status: 'invalidInput'; inputName: RecordingInputName }
  | { status: 'notRecording' };

export function createRecordingActions(stores: CoreStores, recordingStore: RecordingStore) {
  const { services, journalStore, entitlementStore, toastStore } = stores;
  const { saveDraft } = recordingStore;

  function pauseRecording(sessionId: string): void {
    saveDraft(sessionId, ({ timer }, nowMs) => ({ timer: pauseTimer(timer, nowMs) }));
  }

  /** Runs the timer of `sessionId` and pauses any other, since one timer runs at a time. */
  function continueRecording(sessionId: string): void {
    for (const recording of recordingStore.getRecordings()) {
      if (recording.sessionId !== sessionId && isTimerRunning(recording.timer)) pauseRecording(recording.sessionId);
    }
    saveDraft(sessionId, ({ timer }, nowMs) => ({ timer: resumeTimer(timer, nowMs) }));
  }

  function toggleTimer(sessionId: string): void {
    const recording = recordingStore.getRecording(sessionId);
    if (recording !== undefined && isTimerRunning(recording.timer)) pauseRecording(sessionId);
    else continueRecording(sessionId);
    services.system.playHaptic('impact');
  }

  function createDraft(projectId: string): string | null {
    if (!canAddSession(journalStore.getJournal(), projectId, entitlementStore.isPro())) return null;

    // A pending Undo of Finish would reopen a second draft beside this one.
    toastStore.dismissUndo();
    const id = services.createId();
    const startedAt = services.getCurrentTime();
    const utcOffsetMin = getDeviceUtcOffsetMin(startedAt);
    journalStore.saveEdits({ sessions: [createSession({ id, projectId, startedAt, utcOffsetMin, state: 'draft' })] });
    recordingStore.putRecording(createRecording(id, startedAt));
    return id;
  }

  /**
   * Runs the timer of the project's draft, creating the draft if this device has none. Returns the session id, or
   * `null` if there is no draft and the project accepts no new session.
   */
  function startWork(projectId: string): string | null {
    const sessionId = recordingStore.getProjectRecording(projectId)?.sessionId ?? createDraft(projectId);
    if (sessionId === null) return null;
    continueRecording(sessionId);
    services.system.playHaptic('impact');
    return sessionId;
  }

  function getRecordedSec(sessionId: string): number {
    const recording = recordingStore.getRecording(sessionId);
    return recording === undefined ? 0 : getElapsedSec(recording.timer, services.getCurrentTime());
  }

  function correctElapsedTime(sessionId: string, elapsedSec: number): void {
    saveDraft(sessionId, ({ timer }, nowMs) => ({
      timer: setElapsedSec(timer, elapsedSec, nowMs),
      elapsedSecBeforeIdle: null,
    }));
  }

  function finishRecording(sessionId: string): FinishResult {
    const journal = journalStore.getJournal();
    const recording = recordingStore.getRecording(sessionId);
    const session = journal.getSession(sessionId);
    if (recording === undefined || session === undefined) return { status: 'notRecording' };

    const [inputName] = getInvalidInputs(recording, session);
    if (inputName !== undefined) return { status: 'invalidInput', inputName };

    const context = { journal, nowMs: services.getCurrentTime(), createId: services.createId };
    recordingStore.removeRecording(sessionId);
    const undoEdits = journalStore.saveEdits(getFinishEdits(recording, session, context));
    services.system.playHaptic('success');

    const undo = () => {
      undoEdits();
      recordingStore.putRecording(recording);
      if (isTimerRunning(recording.timer)) continueRecording(sessionId);
    };
    return { status: 'finished', undo };
  }

  return {
    startWork,
    pauseRecording,
    toggleTimer,
    correctElapsedTime,
    keepIdleTime: (sessionId: string) => saveDraft(sessionId, () => ({ elapsedSecBeforeIdle: null })),
    getRecordedSec,
    finishRecording,
  };
}
