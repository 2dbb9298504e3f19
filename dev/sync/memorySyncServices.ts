import type { SyncServices } from '../../src/services/SyncServices';

export function createMemorySyncServices(): SyncServices {
  return {};
}
