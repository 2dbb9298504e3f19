import type { CoreStores } from './coreStores';
import { deleteRecords } from './deleteRecords';
import type { Undo } from './journalStore';
import { insertAt } from '../domain/collections';
import { getFieldError } from '../domain/fieldSchemas';
import { joinNotes, replaceNote, splitNotes } from '../domain/notes';
import type { Issue, MaterialUse, Photo } from '../domain/records';
import { getSessionRecords } from '../domain/recordTrees';

/** Immediate edits to a session and its children. */
export function createSessionActions(stores: CoreStores) {
  const { getJournal, saveEdits } = stores.journalStore;

  /** Returns the user-facing error, and changes nothing, if the new notes exceed the limit. */
  function updateNotes(sessionId: string, getNotes: (notes: string) => string): string | null {
    const session = getJournal().getSession(sessionId);
    if (session === undefined) return null;
    const notes = getNotes(session.notes);
    const error = getFieldError('notes', notes);
    if (error === null && notes !== session.notes) saveEdits({ sessions: [{ ...session, notes }] });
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
    if (photo !== undefined) saveEdits({ photos: [{ ...photo, caption }] });
  }

  function deleteSession(sessionId: string): void {
    const session = getJournal().getSession(sessionId);
    if (session !== undefined) deleteRecords(stores, getSessionRecords(getJournal(), [session]));
  }

  return {
    updateNotes,
    removeNote,
    setPhotoCaption,
    removePhoto: (photo: Photo) => deleteRecords(stores, { photos: [photo] }),
    saveMaterialUse: (materialUse: MaterialUse) => saveEdits({ materialUses: [materialUse] }),
    removeMaterialUse: (materialUse: MaterialUse) => deleteRecords(stores, { materialUses: [materialUse] }),
    saveIssue: (issue: Issue) => saveEdits({ issues: [issue] }),
    removeIssue: (issue: Issue) => deleteRecords(stores, { issues: [issue] }),
    deleteSession,
  };
}
