import { Platform } from 'react-native';

import { createMemoryVoiceServices } from './memoryVoiceServices';

/** A phone uses its real recognizer. A browser uses the fake, because the Web Speech API may upload audio. */
export async function createDevVoice() {
  if (Platform.OS === 'web') {
    const services = createMemoryVoiceServices();
    return { services, state: services.speechRecognizer.state };
  }
  const { createPhoneVoiceServices } = await import('../../src/platform/voice/phoneVoiceServices');
  return { services: createPhoneVoiceServices(), state: null };
}
