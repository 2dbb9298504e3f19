import type { CoreStores } from './coreStores';
import type { RecordingStore } from './recordingStore';
import { getFieldError } from '../domain/fieldSchemas';
import { EMPTY_MATERIAL_INPUT } from '../domain/materialInput';
import type { MaterialFields } from '../domain/materials';
import { joinNotes } from '../domain/notes';
import { createIssue, createMaterialUse } from '../domain/recordFactories';
import type { Recording } from '../domain/recording';
import { collapseWhitespace } from '../domain/text';

type RecordingInputs = Pick<Recording, 'noteText' | 'issueText' | 'materialInput' | 'nextStepText' | 'completedStep'>;

/** Keeps the text typed in Session (live), and turns it into the draft's records. Adding clears the typed text. */
export function createEntryActions({ services, journalStore }: CoreStores, recordingStore: RecordingStore) {
  function setInputs(sessionId: string, inputs: Partial<RecordingInputs>): void {
    recordingStore.updateRecording(sessionId, () => inputs);
  }

  /** Does nothing if the typed note is blank or does not fit in the session's notes. */
  function addTypedNote(sessionId: string): void {
    const session = journalStore.getJournal().getSession(sessionId);
    const noteText = recordingStore.getRecording(sessionId)?.noteText.trim();
    if (session === undefined || !noteText) return;

    const notes = joinNotes([session.notes, noteText]);
    if (getFieldError('notes', notes) !== null) return;
    journalStore.saveEdits({ sessions: [{ ...session, notes }] });
    recordingStore.saveDraft(sessionId, () => ({ noteText: '' }));
  }

  function addTypedIssue(sessionId: string): void {
    const text = collapseWhitespace(recordingStore.getRecording(sessionId)?.issueText ?? '');
    if (getFieldError('issue', text) !== null) return;
    journalStore.saveEdits({ issues: [createIssue({ id: services.createId(), sessionId, text })] });
    recordingStore.saveDraft(sessionId, () => ({ issueText: '' }));
  }

  function addMaterial(sessionId: string, material: MaterialFields): void {
    journalStore.saveEdits({ materialUses: [createMaterialUse({ id: services.createId(), sessionId, ...material })] });
    recordingStore.saveDraft(sessionId, () => ({ materialInput: EMPTY_MATERIAL_INPUT }));
  }

  return { setInputs, addTypedNote, addTypedIssue, addMaterial };
}
