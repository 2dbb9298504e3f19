import { createStore } from 'zustand/vanilla';

import type { AppStores } from './appStores';
import type { Undo } from './journalStore';
import { createSessionFormStore } from './sessionFormStore';
import { insertAt, removeById, upsertById } from '../domain/collections';
import { getFieldError } from '../domain/fieldSchemas';
import { getKnownMaterials } from '../domain/materials';
import { joinNotes } from '../domain/notes';
import type { RecordSet, Session } from '../domain/records';
import { createFormSession } from '../domain/sessionForm';
import { collapseWhitespace, formatCount } from '../domain/text';
import { getDeviceUtcOffsetMin, SECOND_MS } from '../domain/time';
import { isTimerIdle } from '../domain/timer';
import {
  createDraftEntries,
  EMPTY_VOICE_DRAFT,
  getAppendEdits,
  getAppendedText,
  getDraftDurationSec,
  getDraftStepEdits,
} from '../domain/voiceDraft';
import {
  createTextItem,
  findItemsError,
  getListItems,
  getWorkNotes,
  type VoiceItem,
  type VoiceItemFields,
  type VoiceListName,
} from '../domain/voiceItems';
import { MAX_VOICE_PHOTO_COUNT } from '../domain/voiceLimits';
import { parseTranscript } from '../lib/speech/parseTranscript';
import { startTimeSlice } from '../lib/tasks/timeSlice';

const PHOTO_LIMIT_MESSAGE = `A voice capture can have up to ${MAX_VOICE_PHOTO_COUNT} photos.`;
const NOTES_FULL_MESSAGE = 'The session in progress has no room for these notes. Untick it to save them on their own.';

export type VoiceReviewStore = ReturnType<typeof createVoiceReviewStore>;

/** The state of the voice review. A session form holds its photos and saves the session. */
export function createVoiceReviewStore(stores: AppStores, projectId: string) {
  const { services, journalStore, recordingStore, toastStore, unsavedFormStore } = stores;
  const { createId, getCurrentTime } = services;
  const storedForm = unsavedFormStore.getVoiceForm(projectId);
  const session =
    storedForm?.initialValues.session ??
    createFormSession({ id: createId(), projectId, startedAt: getCurrentTime(), source: 'voice' });
  const capturedAt = session.startedAt;
  const form = createSessionFormStore(stores, session, {
    limitPhotoUris,
    saveEdits,
    getSavedMessage: () => (getTargetSession() ? 'Added to the session in progress' : undefined),
  });
  const timer = recordingStore.getProjectRecording(projectId)?.timer;
  const joinsRecording = timer !== undefined && !isTimerIdle(timer, capturedAt);
  const state = createStore(() => storedForm?.voiceCapture?.draft ?? { ...EMPTY_VOICE_DRAFT, joinsRecording });

  const getItems = () => state.getState().items;
  const editItems = (items: readonly VoiceItem[]) => state.setState({ items, hasEditedItems: true });

  /** Classifies `transcript`. Edited items are kept if it only appends words; otherwise all items are replaced. */
  async function setTranscript(transcript: string): Promise<void> {
    const { yieldIfExpired } = startTimeSlice();
    const draft = state.getState();
    const appendedText = draft.hasEditedItems ? getAppendedText(draft, transcript) : null;
    const baseDraft = appendedText === null ? EMPTY_VOICE_DRAFT : draft;
    const knownNames = getKnownMaterials(journalStore.getJournal(), projectId).map((use) => use.materialName);
    await yieldIfExpired();
    const parsed = await parseTranscript(appendedText ?? transcript, services.locale.languageTag, knownNames);
    await yieldIfExpired();
    state.setState({
      transcript,
      isEnglish: baseDraft.isEnglish && parsed.isEnglish,
      items: [...baseDraft.items, ...parsed.items.map((fields) => ({ ...fields, id: createId() }))],
      hasEditedItems: baseDraft.hasEditedItems,
      spokenDurationSec: parsed.durationSec ?? baseDraft.spokenDurationSec,
    });
  }

  /** Replaces the item that has `id`, or adds one. Empty text removes it. */
  function putItem(fields: VoiceItemFields, id = createId()): void {
    editItems(fields.text === '' ? removeById(getItems(), id) : upsertById(getItems(), { ...fields, id }));
  }

  function removeItem(item: VoiceItem): Undo {
    const index = getItems().findIndex(({ id }) => id === item.id);
    editItems(removeById(getItems(), item.id));
    return () => editItems(insertAt(getItems(), index, item));
  }

  function moveItem(item: VoiceItem, listName: VoiceListName): void {
    editItems([...removeById(getItems(), item.id), { ...item, listName }]);
  }

  function getRemainingPhotoCount(): number {
    return MAX_VOICE_PHOTO_COUNT - form.photos.getPhotoCount();
  }

  function addPhotos(pickUris: (maxCount: number) => Promise<string[]>): void {
    const maxCount = getRemainingPhotoCount();
    if (maxCount === 0) return toastStore.showError(PHOTO_LIMIT_MESSAGE);

    // A pending Undo of a removed photo would exceed the limit.
    toastStore.dismissUndo();
    form.photos.addPhotos(() => pickUris(maxCount));
  }

  /** Applies the limit again to the picked images, because some pickers ignore `maxCount`. */
  function limitPhotoUris(uris: string[]): string[] {
    const maxCount = getRemainingPhotoCount();
    if (uris.length > maxCount) {
      const refusedText = formatCount(uris.length - maxCount, 'photo wasn’t', 'photos weren’t');
      toastStore.showError(`${PHOTO_LIMIT_MESSAGE} ${refusedText} added.`);
    }
    return uris.slice(0, maxCount);
  }

  /** Returns the session in progress to which Save adds the capture, or `undefined` if Save creates a session. */
  function getTargetSession(): Session | undefined {
    const recording = state.getState().joinsRecording ? recordingStore.getProjectRecording(projectId) : undefined;
    return recording && journalStore.getJournal().getSession(recording.sessionId);
  }

  /** On success the form's `status` becomes `closed`. On failure the user is told why, and the draft is kept. */
  async function saveReview(): Promise<void> {
    if (form.state.getState().status !== 'editing') return;
    const draft = state.getState();
    const combinedNotes = joinNotes([getTargetSession()?.notes ?? '', getWorkNotes(draft.items)]);
    const error = findItemsError(draft.items);
    if (error !== null) return toastStore.showError(error);
    if (getFieldError('notes', combinedNotes) !== null) return toastStore.showError(NOTES_FULL_MESSAGE);

    // The capture describes work that has just ended.
    const durationSec = getDraftDurationSec(draft);
    const startedAt = capturedAt - durationSec * SECOND_MS;
    const utcOffsetMin = getDeviceUtcOffsetMin(startedAt);
    form.updateSession({ startedAt, utcOffsetMin, durationSec, notes: getWorkNotes(draft.items) });
    form.setValues(createDraftEntries(draft, session.id, createId));
    await form.saveForm();
  }

  function appendToRecording(targetSession: Session, formEdits: RecordSet): void {
    const appendEdits = getAppendEdits(journalStore.getJournal(), targetSession, form.state.getState().values);
    journalStore.saveEdits({ ...formEdits, ...appendEdits });

    // Finish would make a step that was typed earlier the newest, so it is saved now, after the spoken ones.
    const typedStep = collapseWhitespace(recordingStore.getRecording(targetSession.id)?.nextStepText ?? '');
    const movesStep = getListItems(getItems(), 'nextSteps').length > 0 && getFieldError('nextStep', typedStep) === null;
    if (movesStep) putItem(createTextItem('nextSteps', typedStep));
    recordingStore.saveDraft(targetSession.id, () => (movesStep ? { nextStepText: '' } : {}));
  }

  function saveEdits(formEdits: RecordSet): void {
    const targetSession = getTargetSession();
    if (targetSession === undefined) journalStore.saveEdits(formEdits);
    else appendToRecording(targetSession, formEdits);

    const journal = journalStore.getJournal();
    const project = journal.getProject(projectId);
    const context = { journal, nowMs: getCurrentTime(), createId };
    if (project !== undefined) journalStore.saveEdits(getDraftStepEdits(state.getState(), project, context));
    services.system.playHaptic('success');
  }

  return {
    state,
    projectId,
    form,
    setTranscript,
    putItem,
    removeItem,
    moveItem,
    setDuration: (typedDurationSec: number) => state.setState({ typedDurationSec }),
    setShownStepChecked: (isShownStepChecked: boolean) => state.setState({ isShownStepChecked }),
    setJoinsRecording: (joinsRecording: boolean) => state.setState({ joinsRecording }),
    addPhotos,
    saveReview,
  };
}
