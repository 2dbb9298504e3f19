import { getFieldError } from './fieldSchemas';
import type { Journal } from './journal';
import { EMPTY_MATERIAL_INPUT, parseMaterialInput, type MaterialInput } from './materialInput';
import { getCompleteStepEdits, getNewStepCreatedAt, type OpenStep } from './nextSteps';
import { joinNotes } from './notes';
import { createIssue, createMaterialUse, createNextStep } from './recordFactories';
import type { RecordSet, Session } from './records';
import { collapseWhitespace } from './text';
import { DAY_MS } from './time';
import { getElapsedSec, isTimerRunning, startTimer, type Timer } from './timer';

/** The state of a session in progress that stays on this device until Finish. */
export interface Recording {
  sessionId: string;
  timer: Timer;
  /** Set while the user has not answered the prompt about a timer that ran without activity. */
  elapsedSecBeforeIdle: number | null;
  noteText: string;
  issueText: string;
  materialInput: MaterialInput;
  nextStepText: string;
  /** The step that Finish marks done. */
  completedStep: OpenStep | null;
}

export type RecordingInputName = 'note' | 'material' | 'issue' | 'nextStep';

export function createRecording(sessionId: string, nowMs: number): Recording {
  return {
    sessionId,
    timer: startTimer(nowMs),
    elapsedSecBeforeIdle: null,
    noteText: '',
    issueText: '',
    materialInput: EMPTY_MATERIAL_INPUT,
    nextStepText: '',
    completedStep: null,
  };
}

export function findRunningSessionId(recordings: readonly Recording[]): string | undefined {
  return recordings.find(({ timer }) => isTimerRunning(timer))?.sessionId;
}

/** True if a draft recorded on another device has had no update for 24 hours, so this device may save it. */
export function isDraftAbandoned(session: Session, nowMs: number): boolean {
  return nowMs - session.updatedAt >= DAY_MS;
}

/** Returns the inputs whose typed text cannot be saved unchanged. */
export function getInvalidInputs(recording: Recording, session: Session): RecordingInputName[] {
  const { noteText, materialInput, issueText, nextStepText } = recording;
  const inputNames: RecordingInputName[] = [];
  if (getFieldError('notes', joinNotes([session.notes, noteText])) !== null) inputNames.push('note');
  if (materialInput.name.trim() !== '' && parseMaterialInput(materialInput) === null) inputNames.push('material');
  if (issueText.trim() !== '' && getFieldError('issue', collapseWhitespace(issueText)) !== null)
    inputNames.push('issue');
  if (getFieldError('nextStep', collapseWhitespace(nextStepText)) !== null) inputNames.push('nextStep');
  return inputNames;
}

interface FinishContext {
  journal: Journal;
  nowMs: number;
  createId: () => string;
}

function getNextStepEdits(
  recording: Recording,
  projectId: string,
  { journal, nowMs, createId }: FinishContext,
): RecordSet {
  const project = journal.getProject(projectId);
  const edits =
    project && recording.completedStep ? getCompleteStepEdits(journal, project, recording.completedStep) : {};
  const text = collapseWhitespace(recording.nextStepText);
  if (text === '') return edits;

  const createdAt = getNewStepCreatedAt(journal, projectId, nowMs);
  const nextStep = createNextStep({ id: createId(), projectId, text, createdAt });
  return { ...edits, nextSteps: [...(edits.nextSteps ?? []), nextStep] };
}

/** Returns the edits that add to `session` the valid text typed but not yet added, and the change to the next step. */
export function getPendingInputEdits(recording: Recording, session: Session, context: FinishContext): RecordSet {
  const { createId } = context;
  const invalidInputs = getInvalidInputs(recording, session);
  const material = parseMaterialInput(recording.materialInput);
  const issueText = collapseWhitespace(recording.issueText);
  const hasNote = recording.noteText.trim() !== '' && !invalidInputs.includes('note');
  const hasIssue = issueText !== '' && !invalidInputs.includes('issue');

  return {
    ...(invalidInputs.includes('nextStep') ? {} : getNextStepEdits(recording, session.projectId, context)),
    sessions: hasNote ? [{ ...session, notes: joinNotes([session.notes, recording.noteText]) }] : [],
    materialUses: material === null ? [] : [createMaterialUse({ id: createId(), sessionId: session.id, ...material })],
    issues: hasIssue ? [createIssue({ id: createId(), sessionId: session.id, text: issueText })] : [],
  };
}

/** Returns the edits that save a draft with its pending inputs. Check `getInvalidInputs` first: those are omitted. */
export function getFinishEdits(recording: Recording, session: Session, context: FinishContext): RecordSet {
  const inputEdits = getPendingInputEdits(recording, session, context);
  const savedSession: Session = {
    ...(inputEdits.sessions?.[0] ?? session),
    state: 'saved',
    endedAt: Math.max(context.nowMs, session.startedAt),
    durationSec: getElapsedSec(recording.timer, context.nowMs),
    // Another device may have deleted the project, and so this draft, during the session.
    deletedAt: null,
  };
  return { ...inputEdits, sessions: [savedSession] };
}
