import type { CoreStores } from './coreStores';
import { deleteRecords } from './deleteRecords';
import type { Undo } from './journalStore';
import type { RecordingStore } from './recordingStore';
import { insertAt } from '../domain/collections';
import { getFieldError } from '../domain/fieldSchemas';
import { joinNotes, replaceNote, splitNotes } from '../domain/notes';
import type { Issue, MaterialUse, Photo, RecordSet } from '../domain/records';
import { getSessionRecords } from '../domain/recordTrees';

/** Immediate edits to a session and its children. */
export function createSessionActions(stores: CoreStores, recordingStore: RecordingStore) {
  const { getJournal } = stores.journalStore;

  // Both count as activity if the session is in progress on this device.
  function saveSessionEdits(sessionId: string, edits: RecordSet): Undo {
    const undo = stores.journalStore.saveEdits(edits);
    recordingStore.saveDraft(sessionId);
    return undo;
  }

  function deleteSessionChildren(sessionId: string, records: RecordSet): Undo {
    recordingStore.saveDraft(sessionId);
    return deleteRecords(stores, records);
  }

  /** Returns the user-facing error, and changes nothing, if the new notes exceed the limit. */
  function updateNotes(sessionId: string, getNotes: (notes: string) => string): string | null {
    const session = getJournal().getSession(sessionId);
    if (session === undefined) return null;
    const notes = getNotes(session.notes);
    const error = getFieldError('notes', notes);
    if (error === null && notes !== session.notes) saveSessionEdits(sessionId, { sessions: [{ ...session, notes }] });
    return error;
  }

  function removeNote(sessionId: string, lineIndex: number): Undo {
    const text = splitNotes(getJournal().getSession(sessionId)?.notes ?? '')[lineIndex] ?? '';
    updateNotes(sessionId, (notes) => replaceNote(notes, lineIndex, ''));
    // Inserts the line rather than restoring the field, which would drop a note added in the meantime.
    return () => {
      const error = updateNotes(sessionId, (notes) => joinNotes(insertAt(splitNotes(notes), lineIndex, text)));
      if (error !== null) stores.toastStore.showError(error);
    };
  }

  function setPhotoCaption(photoId: string, caption: string | null): void {
    const photo = getJournal().getRecord('photos', photoId);
    if (photo !== undefined) saveSessionEdits(photo.sessionId, { photos: [{ ...photo, caption }] });
  }

  function deleteSession(sessionId: string): void {
    const session = getJournal().getSession(sessionId);
    if (session !== undefined) deleteRecords(stores, getSessionRecords(getJournal(), [session]));
  }

  return {
    updateNotes,
    removeNote,
    setPhotoCaption,
    removePhoto: (photo: Photo) => deleteSessionChildren(photo.sessionId, { photos: [photo] }),
    saveMaterialUse: (materialUse: MaterialUse) =>
      saveSessionEdits(materialUse.sessionId, { materialUses: [materialUse] }),
    removeMaterialUse: (materialUse: MaterialUse) =>
      deleteSessionChildren(materialUse.sessionId, { materialUses: [materialUse] }),
    saveIssue: (issue: Issue) => saveSessionEdits(issue.sessionId, { issues: [issue] }),
    removeIssue: (issue: Issue) => deleteSessionChildren(issue.sessionId, { issues: [issue] }),
    deleteSession,
  };
}
