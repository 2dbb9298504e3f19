import type { DeviceServices } from '../../src/services/Services';
import type { SyncServices } from '../../src/services/SyncServices';

export async function createDevSync(_deviceServices: DeviceServices) {
  const services: SyncServices = {};
  return { services };
}
