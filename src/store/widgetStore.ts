import type { CoreStores } from './coreStores';
import type { Unsubscribe } from '../services/System';

export function createWidgetStore(_stores: CoreStores) {
  return { startPublishing: (): Unsubscribe => () => undefined };
}
