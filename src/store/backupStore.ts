import type { CoreStores } from './coreStores';
import type { Unsubscribe } from '../services/System';

export function createBackupStore(_stores: CoreStores) {
  return { startCleanup: (): Unsubscribe => () => undefined };
}
