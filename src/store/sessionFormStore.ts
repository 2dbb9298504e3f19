import type { AppStores } from './appStores';
import type { Undo } from './journalStore';
import type { ImportTarget } from './photoImportQueue';
import { createReplacedNotesOffer } from './replacedNotesOffer';
import { createSessionFormPhotos } from './sessionFormPhotos';
import { createSessionFormState } from './sessionFormState';
import type { UnsavedVoiceCapture } from './unsavedFormStore';
import { insertAt, removeById, upsertById } from '../domain/collections';
import type { MaterialFields } from '../domain/materials';
import { splitNotes } from '../domain/notes';
import { createIssue, createMaterialUse } from '../domain/recordFactories';
import type { RecordSet, RecordTypes, Session } from '../domain/records';
import { findSessionFormError, getSessionFormEdits, type SessionFormValues } from '../domain/sessionForm';

type ListName = 'photos' | 'materialUses' | 'issues';

interface SessionFormOptions {
  limitPhotoUris?: ImportTarget['limitUris'];
  /** Replaces the journal's `saveEdits` as the function that writes the form. */
  saveEdits?: (edits: RecordSet) => void;
  /** Returns a message that replaces "Session saved". */
  getSavedMessage?: () => string | undefined;
}

export type SessionFormStore = ReturnType<typeof createSessionFormStore>;

/** The form of one Session edit or voice review. `session` may be new. Nothing reaches the journal before `saveForm`. */
export function createSessionFormStore(stores: AppStores, session: Session, options: SessionFormOptions = {}) {
  const { services, journalStore, photoFileStore, projectActions, toastStore } = stores;
  const { limitPhotoUris, saveEdits = journalStore.saveEdits } = options;
  const state = createSessionFormState(stores, session);
  const { initialValues, isEdited: isRestored } = state.getState();
  const isNewSession = journalStore.getJournal().getRecord('sessions', session.id) === undefined;
  const photos = createSessionFormPhotos(stores, state, limitPhotoUris);
  const replacedNotesOffer = createReplacedNotesOffer(stores, initialValues.session);
  let lastUndo: Undo | undefined;

  const getStatus = () => state.getState().status;
  const getValues = () => state.getState().values;
  const getItems = (name: ListName): readonly RecordTypes[ListName][] => getValues()[name];

  // The notes of a restored form hold the offered lines if the user added them back before the kill.
  const noteLines = splitNotes(getValues().session.notes);
  if (replacedNotesOffer.state.getState().lines.every((line) => noteLines.includes(line)))
    replacedNotesOffer.state.setState({ lines: [] });

  function setValues(values: Partial<SessionFormValues>): void {
    state.setState({ values: { ...getValues(), ...values }, isEdited: true });
  }

  function putItem<Name extends ListName>(name: Name, item: RecordTypes[Name]): void {
    setValues({ [name]: upsertById(getItems(name), item) });
  }

  function moveItem<Name extends ListName>(name: Name, item: RecordTypes[Name], index: number): void {
    setValues({ [name]: insertAt(removeById(getItems(name), item.id), index, item) });
  }

  function removeItem<Name extends ListName>(name: Name, item: RecordTypes[Name]): Undo {
    const index = getItems(name).findIndex(({ id }) => id === item.id);
    setValues({ [name]: removeById(getItems(name), item.id) });
    lastUndo = () => moveItem(name, item, index);
    return lastUndo;
  }

  /** False if saving would add the session to an archived or read-only project. Saving restores a deleted project. */
  function isProjectAllowed(): boolean {
    const { projectId } = getValues().session;
    if (!isNewSession && projectId === initialValues.session.projectId) return true;
    return journalStore.getJournal().getProject(projectId) === undefined || projectActions.isWritable(projectId);
  }

  function findSaveError(): string | null {
    return findSessionFormError(getValues()) ?? (isProjectAllowed() ? null : 'That project can’t take new sessions.');
  }

  /** Drops all that is not saved: the stored copy, imports, photo files and a pending Undo. */
  function closeForm(): void {
    if (getStatus() === 'closed') return;
    state.setState({ status: 'closed' });
    photos.discardUnsavedPhotos();
    if (lastUndo !== undefined && toastStore.state.getState().toast?.undo === lastUndo) toastStore.dismissToast();
  }

  function writeEdits(): void {
    const edits = getSessionFormEdits(journalStore.getJournal(), initialValues, getValues(), services.getCurrentTime());
    const removedPhotoIds = (edits.photos ?? []).flatMap((photo) => (photo.deletedAt === null ? [] : [photo.id]));
    replacedNotesOffer.prepareSave(edits.sessions?.[0]);
    saveEdits(edits);
    photoFileStore.scheduleRemoval(removedPhotoIds, 0);
  }

  /** On success `status` becomes `closed`. On failure the user is told why, and the form keeps its values. */
  async function saveForm(): Promise<void> {
    if (getStatus() !== 'editing') return;
    state.setState({ status: 'saving' });
    const hasAllPhotos = await photos.waitForImports();
    if (getStatus() === 'closed') return;

    const error = findSaveError();
    if (error !== null) toastStore.showError(error);
    if (error !== null || !hasAllPhotos) return state.setState({ status: 'editing' });

    writeEdits();
    closeForm();
    toastStore.showSuccess(options.getSavedMessage?.() ?? 'Session saved');
  }

  return {
    state,
    photos,
    isNewSession,
    /** True if the form continues one that a kill interrupted. */
    isRestored,
    replacedNotesOffer,
    setValues,
    updateSession: (fields: Partial<Session>) => setValues({ session: { ...getValues().session, ...fields } }),
    setVoiceCapture: (voiceCapture: UnsavedVoiceCapture) => state.setState({ voiceCapture, isEdited: true }),
    putItem,
    moveItem,
    removeItem,
    addMaterial: (material: MaterialFields) =>
      putItem('materialUses', createMaterialUse({ id: services.createId(), sessionId: session.id, ...material })),
    addIssue: (text: string) =>
      putItem('issues', createIssue({ id: services.createId(), sessionId: session.id, text })),
    isProjectAllowed,
    saveForm,
    closeForm,
  };
}
