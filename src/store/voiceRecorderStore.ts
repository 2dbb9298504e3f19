import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '../domain/time';
import { getElapsedSec, startTimer } from '../domain/timer';
import { MAX_VOICE_DURATION_SEC } from '../domain/voiceLimits';
import {
  applyRecognitionResult,
  EMPTY_TRANSCRIPT,
  finalizeTranscript,
  getTranscriptText,
  type Transcript,
} from '../lib/speech/transcript';
import type { Services } from '../services/Services';
import type { RecognitionFailure, RecognitionTask } from '../services/SpeechRecognizer';
import type { Unsubscribe } from '../services/System';

export const MAX_LEVEL_COUNT = 30;
const TICK_INTERVAL_MS = 250;
/** Recording ends if no word at all has been recognized by then. */
const SILENCE_TIMEOUT_SEC = 15;
/** The longest wait for the last result after a stop. */
const STOP_TIMEOUT_MS = 2 * SECOND_MS;

export type RecorderEndReason = 'stopped' | 'timeLimit' | 'interrupted' | 'silence' | RecognitionFailure;

interface VoiceRecorderState {
  status: 'idle' | 'starting' | 'listening' | 'stopping';
  /** Why the recorder is `stopping` or `idle`. */
  endReason: RecorderEndReason | null;
  transcript: Transcript;
  /** The total over all recordings that contributed to `transcript`. */
  elapsedSec: number;
  /** The latest input levels, oldest first. */
  levels: readonly number[];
}

export type VoiceRecorderStore = ReturnType<typeof createVoiceRecorderStore>;

/** Builds one transcript from one or more recordings. However a recording ends, its text is kept. */
export function createVoiceRecorderStore(services: Services, onEnd: (endReason: RecorderEndReason) => void) {
  const { speechRecognizer, system, locale, getCurrentTime } = services;
  const state = createStore<VoiceRecorderState>(() => ({
    status: 'idle',
    endReason: null,
    transcript: EMPTY_TRANSCRIPT,
    elapsedSec: 0,
    levels: [],
  }));
  let task: RecognitionTask | undefined;
  let cleanupFunctions: Unsubscribe[] = [];
  let isInBackground = false;

  const getStatus = () => state.getState().status;
  const getText = () => getTranscriptText(state.getState().transcript);
  const hasTimeLeft = () => getText() === '' || state.getState().elapsedSec < MAX_VOICE_DURATION_SEC;

  function endRecording(reason: RecorderEndReason): void {
    if (getStatus() === 'idle') return;
    task?.abort();
    cleanupFunctions.forEach((runCleanup) => runCleanup());
    const endReason = reason === 'stopped' && getText() === '' ? 'silence' : reason;
    state.setState(({ transcript }) => ({ status: 'idle', endReason, transcript: finalizeTranscript(transcript) }));
    onEnd(endReason);
  }

  function requestStop(endReason: 'stopped' | 'timeLimit'): void {
    if (getStatus() !== 'listening') return;
    state.setState({ status: 'stopping', endReason });
    const timeoutId = setTimeout(() => endRecording(endReason), STOP_TIMEOUT_MS);
    cleanupFunctions.push(() => clearTimeout(timeoutId));
    task?.stop();
    system.playHaptic('impact');
  }

  function updateElapsedTime(elapsedSec: number): void {
    if (getStatus() !== 'listening') return;
    state.setState({ elapsedSec: Math.min(elapsedSec, MAX_VOICE_DURATION_SEC) });
    if (elapsedSec >= SILENCE_TIMEOUT_SEC && getText() === '') requestStop('stopped');
    else if (elapsedSec >= MAX_VOICE_DURATION_SEC) requestStop('timeLimit');
  }

  function handleStart(): void {
    if (getStatus() !== 'starting') return;
    if (isInBackground) return endRecording('interrupted');

    const previousSec = state.getState().elapsedSec;
    const timer = startTimer(getCurrentTime());
    const handleTick = () => updateElapsedTime(previousSec + getElapsedSec(timer, getCurrentTime()));
    const intervalId = setInterval(handleTick, TICK_INTERVAL_MS);
    cleanupFunctions.push(() => clearInterval(intervalId), system.keepScreenOn());
    state.setState({ status: 'listening' });
  }

  function handleEnd(failure: RecognitionFailure | null): void {
    // A requested stop takes precedence, because Android can answer it with an error.
    endRecording(state.getState().endReason ?? failure ?? (getText() === '' ? 'silence' : 'interrupted'));
  }

  function handleAppStateChange(appState: 'foreground' | 'background'): void {
    isInBackground = appState === 'background';
    // Android reports "background" while its permission prompt is open, which is during `starting`.
    if (isInBackground && getStatus() !== 'starting') endRecording(state.getState().endReason ?? 'interrupted');
  }

  function startRecording(contextualStrings: string[]): void {
    if (getStatus() !== 'idle' || !hasTimeLeft()) return;
    if (getText() === '') state.setState({ elapsedSec: 0 });
    state.setState({ status: 'starting', endReason: null, levels: [] });
    isInBackground = false;
    cleanupFunctions = [system.onAppStateChange(handleAppStateChange)];
    system.playHaptic('impact');
    task = speechRecognizer.startRecognition(
      { languageTag: locale.languageTag, contextualStrings },
      {
        onStart: handleStart,
        onResult: (result) =>
          state.setState(({ transcript }) => ({ transcript: applyRecognitionResult(transcript, result) })),
        onLevel: (level) => state.setState(({ levels }) => ({ levels: [...levels, level].slice(-MAX_LEVEL_COUNT) })),
        onEnd: handleEnd,
      },
    );
  }

  return {
    state,
    getText,
    hasTimeLeft,
    setText: (finalText: string) => state.setState({ transcript: { finalText, interimText: '' } }),
    startRecording,
    stopRecording: () => requestStop('stopped'),
    interruptRecording: () => endRecording('interrupted'),
  };
}
