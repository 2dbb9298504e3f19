import type { SpeechRecognizer } from './SpeechRecognizer';

export interface VoiceServices {
  speechRecognizer: SpeechRecognizer;
}
