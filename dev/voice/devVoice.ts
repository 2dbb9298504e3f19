import type { DeviceServices } from '../../src/services/Services';
import type { VoiceServices } from '../../src/services/VoiceServices';

export async function createDevVoice(_deviceServices: DeviceServices) {
  const services: VoiceServices = {};
  return { services };
}
