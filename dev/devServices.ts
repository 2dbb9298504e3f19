import { Platform } from 'react-native';

import { createDevBilling } from './billing/devBilling';
import { createDeviceFaults } from './fakes/deviceFaults';
import { createDevSync } from './sync/devSync';
import { createDevVoice } from './voice/devVoice';
import type { Services } from '../src/services/Services';

/** The controls of the fakes, which the dev menu operates. */
export type DevFakes = Awaited<ReturnType<typeof createDevServices>>['fakes'];

/** Each side is imported on demand, because its modules cannot load on the other. */
async function createDeviceServices() {
  if (Platform.OS === 'web') return (await import('./browser/browserServices')).createBrowserServices();
  return (await import('../src/platform/phoneServices')).createPhoneDeviceServices();
}

export async function createDevServices() {
  const deviceServices = await createDeviceServices();
  const fakes = {
    deviceFaults: createDeviceFaults(deviceServices),
    billing: await createDevBilling(deviceServices),
    sync: await createDevSync(deviceServices),
    voice: await createDevVoice(),
  };
  const services: Services = {
    ...deviceServices,
    ...fakes.deviceFaults.services,
    ...fakes.sync.services,
    ...fakes.voice.services,
    billing: fakes.billing,
  };
  return { services, fakes };
}
