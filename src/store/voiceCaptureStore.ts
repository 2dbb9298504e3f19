import { createStore } from 'zustand/vanilla';

import type { AppStores } from './appStores';
import { createVoiceRecorderStore, type RecorderEndReason } from './voiceRecorderStore';
import { createVoiceReviewStore } from './voiceReviewStore';
import { getKnownMaterials } from '../domain/materials';
import { getAppendedText } from '../domain/voiceDraft';

/** Apple's documented limit for `contextualStrings`. */
const MAX_CONTEXTUAL_STRING_COUNT = 100;

interface VoiceCaptureState {
  step: 'input' | 'classifying' | 'review';
  inputMode: 'record' | 'type';
}

export type VoiceCaptureStore = ReturnType<typeof createVoiceCaptureStore>;

/** The steps of one Voice capture screen. Nothing reaches the journal before `review.saveReview`. */
export function createVoiceCaptureStore(stores: AppStores, projectId: string) {
  const { services, journalStore, entitlementStore, toastStore, voiceTranscripts } = stores;
  const state = createStore<VoiceCaptureState>(() => ({ step: 'input', inputMode: 'record' }));
  const recorder = createVoiceRecorderStore(services, handleRecorderEnd);
  const review = createVoiceReviewStore(stores, projectId);

  const getStoredText = () => voiceTranscripts.getState()[projectId] ?? '';

  function storeText(text: string): void {
    if (text !== getStoredText()) voiceTranscripts.setState({ [projectId]: text || undefined });
  }

  recorder.state.subscribe(({ transcript }) => storeText(transcript.finalText));

  /** True if `openReview` would replace items that the user edited. */
  function hasConflictingEdits(): boolean {
    const draft = review.state.getState();
    return draft.hasEditedItems && getAppendedText(draft, recorder.getText()) === null;
  }

  function handleRecorderEnd(endReason: RecorderEndReason): void {
    if (endReason === 'unavailable' || endReason === 'languageMissing') state.setState({ inputMode: 'type' });
    if ((endReason === 'stopped' || endReason === 'timeLimit') && !hasConflictingEdits()) void openReview();
    if (endReason === 'timeLimit') toastStore.showInfo('That’s three minutes. Everything you said is here.');
  }

  function startRecording(): void {
    if (!entitlementStore.isPro() || state.getState().step !== 'input') return;
    const materials = getKnownMaterials(journalStore.getJournal(), projectId, MAX_CONTEXTUAL_STRING_COUNT);
    state.setState({ inputMode: 'record' });
    recorder.startRecording(materials.map((use) => use.materialName));
  }

  function startTyping(): void {
    recorder.interruptRecording();
    state.setState({ inputMode: 'type' });
  }

  async function openReview(): Promise<void> {
    if (state.getState().step !== 'input') return;
    state.setState({ step: 'classifying' });
    try {
      await review.setTranscript(recorder.getText());
      state.setState({ step: 'review' });
    } catch {
      toastStore.showError('That couldn’t be sorted. Your words are kept, so try again.');
      state.setState({ step: 'input' });
    }
  }

  function closeReview(): void {
    // A pending Undo refers to items that the next classification may replace.
    toastStore.dismissToast();
    state.setState({ step: 'input' });
  }

  /** Starts recording, unless the app was killed during a capture for this project, whose text is then shown. */
  function openCapture(): void {
    if (getStoredText() === '') return startRecording();
    recorder.setText(getStoredText());
    startTyping();
    toastStore.showInfo('Here’s what you said last time. It wasn’t saved yet.');
  }

  function closeCapture(): void {
    recorder.interruptRecording();
    storeText('');
    void review.form.releaseForm();
  }

  return {
    state,
    recorder,
    review,
    openCapture,
    closeCapture,
    startRecording,
    startTyping,
    hasConflictingEdits,
    openReview,
    closeReview,
  };
}
