import type { PhotoImportState } from './photoImportQueue';
import type { StorageStore } from './storageStore';
import { removeById, upsertById } from '../domain/collections';
import { hasSessionFormChanges, type SessionFormValues } from '../domain/sessionForm';
import type { VoiceDraft } from '../domain/voiceDraft';

export interface UnsavedVoiceCapture {
  /** Everything spoken or typed. It is ahead of `draft.transcript` until the next classification. */
  text: string;
  isReviewOpen: boolean;
  draft: VoiceDraft;
}

export interface UnsavedForm {
  /** The id of the form's session. */
  id: string;
  /** The values with which the form first opened. Save writes only what differs from them. */
  initialValues: SessionFormValues;
  changedValues: Partial<SessionFormValues>;
  /** The photos whose files the form owns, including those removed from it again. */
  addedPhotoIds: readonly string[];
  /** `null` for Session edit. */
  voiceCapture: UnsavedVoiceCapture | null;
}

function hasUnsavedWork(form: UnsavedForm, { imports, pickerTarget }: PhotoImportState): boolean {
  const { initialValues, changedValues } = form;
  return (
    form.voiceCapture !== null ||
    form.addedPhotoIds.length > 0 ||
    hasSessionFormChanges(initialValues, { ...initialValues, ...changedValues }) ||
    [...imports, pickerTarget].some((target) => target?.sessionId === form.id)
  );
}

/** Keeps each open form on this device from its first edit until Save or Discard, so that it survives a kill. */
export function createUnsavedFormStore(storageStore: StorageStore, interruptedImports: PhotoImportState) {
  const state = storageStore.createDeviceState<{ forms: UnsavedForm[] }>('unsavedForms', { forms: [] });

  const getForms = () => state.getState().forms;
  const getForm = (sessionId: string) => getForms().find(({ id }) => id === sessionId);

  function getVoiceForm(projectId: string): UnsavedForm | undefined {
    return getForms().find((form) => form.voiceCapture !== null && form.initialValues.session.projectId === projectId);
  }

  function removeForm(sessionId: string): void {
    if (getForm(sessionId) !== undefined) state.setState({ forms: removeById(getForms(), sessionId) });
  }

  for (const form of getForms()) if (!hasUnsavedWork(form, interruptedImports)) removeForm(form.id);

  return {
    getForms,
    getForm,
    getVoiceForm,
    putForm: (form: UnsavedForm) => state.setState({ forms: upsertById(getForms(), form) }),
    removeForm,
  };
}
