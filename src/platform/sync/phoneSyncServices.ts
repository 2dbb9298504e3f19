import type { SyncServices } from '../../services/SyncServices';

export function createPhoneSyncServices(): SyncServices {
  return {};
}
