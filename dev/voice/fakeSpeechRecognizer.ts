import { createStore } from 'zustand/vanilla';

import type {
  RecognitionListener,
  RecognitionOptions,
  RecognitionResult,
  RecognitionTask,
  SpeechRecognizer,
} from '../../src/services/SpeechRecognizer';

/** `interrupted` ends before the first segment is final, as a phone call would. The last four fail to start. */
export const FAKE_SPEECH_MODES = [
  'speech',
  'silence',
  'interrupted',
  'denied',
  'unavailable',
  'languageMissing',
  'failed',
] as const;

interface FakeSpeechState {
  mode: (typeof FAKE_SPEECH_MODES)[number];
  /** What the speaker says. The last segment stays interim until `stop`. */
  segments: string[];
}

const SAMPLE_SEGMENTS = [
  'Spent 25 minutes spraying the matt coat. Used three ml of matt varnish.',
  'There’s a dust speck on the right wing.',
  'Next time I need to unmask the canopy. I also need to rig the aerial wire.',
];
const TICK_INTERVAL_MS = 100;
const TICKS_PER_RESULT = 2;

function getSegmentResults(segment: string): RecognitionResult[] {
  const words = segment.split(' ');
  const interimResults = words.map((_, index) => ({ text: words.slice(0, index + 1).join(' '), isFinal: false }));
  return [...interimResults, { text: segment, isFinal: true }];
}

const getSpeechLevel = (tickCount: number) => 0.1 + 0.9 * Math.abs(Math.sin(tickCount * 1.9) * Math.cos(tickCount / 3));

function playSegments({ mode, segments }: FakeSpeechState, listener: RecognitionListener): RecognitionTask {
  const pendingResults = mode === 'silence' ? [] : segments.flatMap(getSegmentResults).slice(0, -1);
  let interimText = '';
  let tickCount = 0;
  let isStopRequested = false;

  function playTick(): void {
    if (tickCount === 0) listener.onStart();
    tickCount++;
    listener.onLevel(mode === 'silence' ? 0 : getSpeechLevel(tickCount));
    if (isStopRequested) listener.onResult({ text: interimText, isFinal: true });
    const isSegmentEnd = pendingResults[0]?.isFinal ?? true;
    if (isStopRequested || (mode === 'interrupted' && isSegmentEnd)) {
      clearInterval(intervalId);
      return listener.onEnd(null);
    }

    const result = tickCount % TICKS_PER_RESULT === 0 ? pendingResults.shift() : undefined;
    if (result === undefined) return;
    interimText = result.isFinal ? '' : result.text;
    listener.onResult(result);
  }

  const intervalId = setInterval(playTick, TICK_INTERVAL_MS);
  return {
    stop() {
      isStopRequested = true;
    },
    abort: () => clearInterval(intervalId),
  };
}

/** Plays a transcript word by word. It never opens a microphone. */
export function createFakeSpeechRecognizer() {
  const state = createStore<FakeSpeechState>(() => ({ mode: 'speech', segments: SAMPLE_SEGMENTS }));

  function startRecognition(_options: RecognitionOptions, listener: RecognitionListener): RecognitionTask {
    const { mode } = state.getState();
    if (mode === 'speech' || mode === 'silence' || mode === 'interrupted') {
      return playSegments(state.getState(), listener);
    }
    const timeoutId = setTimeout(() => listener.onEnd(mode), TICK_INTERVAL_MS);
    return { stop: () => undefined, abort: () => clearTimeout(timeoutId) };
  }

  const recognizer: SpeechRecognizer = {
    startRecognition,
    downloadLanguage: async () => state.setState({ mode: 'speech' }),
  };
  return { ...recognizer, state };
}
