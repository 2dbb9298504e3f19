import { createStore } from 'zustand/vanilla';

import type { AppStores } from './appStores';
import type { UnsavedForm } from './unsavedFormStore';
import { getChangedFields, type Session } from '../domain/records';
import { getSessionFormValues, type SessionFormValues } from '../domain/sessionForm';

export interface SessionFormState extends Pick<UnsavedForm, 'initialValues' | 'addedPhotoIds' | 'voiceCapture'> {
  values: SessionFormValues;
  status: 'editing' | 'saving' | 'closed';
  /** True once the user has changed a value or opened a picker, even if nothing differs from `initialValues`. */
  isEdited: boolean;
}

/** Creates the state of the form for `session`, from its stored copy if there is one, and keeps that copy current. */
export function createSessionFormState({ journalStore, unsavedFormStore }: AppStores, session: Session) {
  const storedForm = unsavedFormStore.getForm(session.id);
  const initialValues = storedForm?.initialValues ?? getSessionFormValues(journalStore.getJournal(), session);
  const state = createStore<SessionFormState>(() => ({
    initialValues,
    values: { ...initialValues, ...storedForm?.changedValues },
    addedPhotoIds: storedForm?.addedPhotoIds ?? [],
    voiceCapture: storedForm?.voiceCapture ?? null,
    status: 'editing',
    isEdited: storedForm !== undefined,
  }));

  state.subscribe(({ values, addedPhotoIds, voiceCapture, status, isEdited }) => {
    if (status === 'closed') return unsavedFormStore.removeForm(session.id);
    if (!isEdited) return;
    const changedValues = getChangedFields(initialValues, values);
    unsavedFormStore.putForm({ id: session.id, initialValues, changedValues, addedPhotoIds, voiceCapture });
  });

  return state;
}
