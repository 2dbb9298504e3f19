import { speechRecognizer } from './speechRecognizer';
import type { VoiceServices } from '../../services/VoiceServices';

export function createPhoneVoiceServices(): VoiceServices {
  return { speechRecognizer };
}
