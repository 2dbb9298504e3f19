import { createFakeSpeechRecognizer } from './fakeSpeechRecognizer';
import type { VoiceServices } from '../../src/services/VoiceServices';

export function createMemoryVoiceServices() {
  return { speechRecognizer: createFakeSpeechRecognizer() } satisfies VoiceServices;
}
