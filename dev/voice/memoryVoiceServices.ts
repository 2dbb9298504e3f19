import type { VoiceServices } from '../../src/services/VoiceServices';

export function createMemoryVoiceServices(): VoiceServices {
  return {};
}
