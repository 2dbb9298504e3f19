import { createStore } from 'zustand/vanilla';

import type { AppStores } from './appStores';
import type { Undo } from './journalStore';
import { createReplacedNotesOffer } from './replacedNotesOffer';
import { insertAt, removeById, upsertById } from '../domain/collections';
import { canAddSession } from '../domain/gates';
import type { MaterialFields } from '../domain/materials';
import { createIssue, createMaterialUse, createPhoto } from '../domain/recordFactories';
import type { RecordTypes, Session } from '../domain/records';
import {
  getSessionFormEdits,
  getSessionFormErrors,
  getSessionFormValues,
  type SessionFormValues,
} from '../domain/sessionForm';
import { getPhotoErrorMessage } from '../lib/photos/getPhotoErrorMessage';
import type { PendingPhoto } from '../lib/photos/photoFiles';

type ListName = 'photos' | 'materialUses' | 'issues';

interface SessionFormState {
  values: SessionFormValues;
  pendingPhotos: PendingPhoto[];
  status: 'editing' | 'saving' | 'closed';
}

export type SessionFormStore = ReturnType<typeof createSessionFormStore>;

/** The state of one Session edit screen. `session` may be new. Nothing reaches the journal before `saveForm`. */
export function createSessionFormStore(stores: AppStores, session: Session) {
  const { services, journalStore, photoFileStore, entitlementStore, toastStore } = stores;
  const isNewSession = journalStore.getJournal().getRecord('sessions', session.id) === undefined;
  const initialValues = getSessionFormValues(journalStore.getJournal(), session);
  const state = createStore<SessionFormState>(() => ({ values: initialValues, pendingPhotos: [], status: 'editing' }));
  const replacedNotesOffer = createReplacedNotesOffer(stores, session);
  const stagingTasksByPhotoId = new Map<string, Promise<void>>();
  let lastUndo: Undo | undefined;

  const getValues = () => state.getState().values;
  const setValues = (values: Partial<SessionFormValues>) => state.setState({ values: { ...getValues(), ...values } });
  const getItems = (name: ListName): readonly RecordTypes[ListName][] => getValues()[name];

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

  async function stagePhoto(pendingPhoto: PendingPhoto): Promise<void> {
    try {
      const stagedPhoto = await photoFileStore.stagePhoto(pendingPhoto);
      putItem('photos', createPhoto({ ...stagedPhoto, sessionId: session.id, order: 0 }));
    } catch (error) {
      toastStore.showError(getPhotoErrorMessage(error));
    }
    state.setState(({ pendingPhotos }) => ({ pendingPhotos: removeById(pendingPhotos, pendingPhoto.id) }));
  }

  function addPhotos(sourceUris: readonly string[]): void {
    const newPhotos = sourceUris.map((sourceUri) => ({ id: services.createId(), sourceUri }));
    state.setState(({ pendingPhotos }) => ({ pendingPhotos: [...pendingPhotos, ...newPhotos] }));
    for (const photo of newPhotos) stagingTasksByPhotoId.set(photo.id, stagePhoto(photo));
  }

  /** True unless saving would add the session to a project that accepts no new sessions. */
  function isProjectAllowed(): boolean {
    const { projectId } = getValues().session;
    if (!isNewSession && projectId === session.projectId) return true;
    return canAddSession(journalStore.getJournal(), projectId, entitlementStore.isPro());
  }

  function findSaveError(): string | null {
    const errors = getSessionFormErrors(getValues());
    return (
      errors.duration ??
      errors.notes ??
      (isProjectAllowed() ? null : 'That project can’t take new sessions. Choose another.')
    );
  }

  /** On success `status` becomes `closed`. On failure the user is told why, and the form keeps its values. */
  async function saveForm(): Promise<void> {
    if (state.getState().status !== 'editing') return;
    state.setState({ status: 'saving' });
    await Promise.all(stagingTasksByPhotoId.values());

    const photoIds = getValues().photos.map(({ id }) => id);
    const error = await photoFileStore.commitPhotos(photoIds).then(findSaveError, getPhotoErrorMessage);
    if (error !== null) {
      toastStore.showError(error);
      state.setState({ status: 'editing' });
      return;
    }

    const edits = getSessionFormEdits(journalStore.getJournal(), initialValues, getValues(), services.getCurrentTime());
    const removedPhotoIds = (edits.photos ?? []).flatMap((photo) => (photo.deletedAt === null ? [] : [photo.id]));
    replacedNotesOffer.prepareSave(edits.sessions?.[0]);
    journalStore.saveEdits(edits);
    photoFileStore.scheduleRemoval(removedPhotoIds, 0);
    toastStore.showSuccess('Session saved');
    state.setState({ status: 'closed' });
  }

  /** Withdraws any Undo that refers to this form, and removes the files of photos that were added but not saved. */
  async function releaseForm(): Promise<void> {
    if (lastUndo !== undefined && toastStore.state.getState().toast?.undo === lastUndo) toastStore.dismissToast();
    await Promise.all(stagingTasksByPhotoId.values());
    const journal = journalStore.getJournal();
    const addedIds = [...stagingTasksByPhotoId.keys()];
    await photoFileStore.removePhotos(addedIds.filter((id) => journal.getRecord('photos', id) === undefined));
  }

  function hasUnsavedChanges({ values, pendingPhotos, status }: SessionFormState): boolean {
    return (
      status !== 'closed' && (pendingPhotos.length > 0 || JSON.stringify(values) !== JSON.stringify(initialValues))
    );
  }

  return {
    state,
    isNewSession,
    replacedNotesOffer,
    hasUnsavedChanges,
    setValues,
    updateSession: (fields: Partial<Session>) => setValues({ session: { ...getValues().session, ...fields } }),
    putItem,
    moveItem,
    removeItem,
    addPhotos,
    addMaterial: (material: MaterialFields) =>
      putItem('materialUses', createMaterialUse({ id: services.createId(), sessionId: session.id, ...material })),
    addIssue: (text: string) =>
      putItem('issues', createIssue({ id: services.createId(), sessionId: session.id, text })),
    saveForm,
    closeForm: () => state.setState({ status: 'closed' }),
    releaseForm,
  };
}
