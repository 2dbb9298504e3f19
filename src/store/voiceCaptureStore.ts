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
  const { services, journalStore, entitlementStore, toastStore } = stores;
  const recorder = createVoiceRecorderStore(services, handleRecorderEnd);
  const review = createVoiceReviewStore(stores, projectId);
  const storedCapture = review.form.state.getState().voiceCapture;
  const state = createStore<VoiceCaptureState>(() => ({
    step: storedCapture?.isReviewOpen ? 'review' : 'input',
    inputMode: storedCapture === null ? 'record' : 'type',
  }));
  if (storedCapture !== null) recorder.setText(storedCapture.text);

  state.subscribe(storeCapture);
  review.state.subscribe(storeCapture);
  // The recorder's input levels change many times a second, and are not stored.
  recorder.state.subscribe(({ transcript }, previousState) => {
    if (transcript !== previousState.transcript) storeCapture();
  });

  function hasContent(): boolean {
    return recorder.getText() !== '' || review.state.getState().transcript !== '';
  }

  function storeCapture(): void {
    if (!hasContent() && !review.form.state.getState().isEdited) return;
    const isReviewOpen = state.getState().step === 'review';
    review.form.setVoiceCapture({ text: recorder.getText(), isReviewOpen, draft: review.state.getState() });
  }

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
    toastStore.dismissUndo();
    state.setState({ step: 'input' });
  }

  /** Starts recording, unless the capture is restored: the app must not open the microphone at launch. */
  function openCapture(): void {
    if (storedCapture === null) startRecording();
  }

  return {
    state,
    recorder,
    review,
    openCapture,
    hasContent,
    startRecording,
    startTyping,
    hasConflictingEdits,
    openReview,
    closeReview,
  };
}
