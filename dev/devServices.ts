import { Platform } from 'react-native';

import { createDeviceFaults } from './fakes/deviceFaults';
import type { Services } from '../src/services/Services';

/** The controls of the fakes, which the dev menu operates. */
export type DevFakes = Awaited<ReturnType<typeof createDevServices>>['fakes'];

/** Each side is imported on demand, because its modules cannot load on the other. */
async function createDeviceServices() {
  if (Platform.OS === 'web') return (await import('./browser/browserServices')).createBrowserServices();
  return (await import('../src/platform/phoneServices')).createPhoneServices();
}

export async function createDevServices() {
  const deviceServices = await createDeviceServices();
  const fakes = {
    deviceFaults: createDeviceFaults(deviceServices),
  };
  const services: Services = {
    ...deviceServices,
    ...fakes.deviceFaults.services,
  };
  return { services, fakes };
}
