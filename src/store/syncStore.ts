import type { CoreStores } from './coreStores';
import type { RecordingStore } from './recordingStore';
import type { Unsubscribe } from '../services/System';

export function createSyncStore(_stores: CoreStores, _recordingStore: RecordingStore) {
  return { startSync: (): Unsubscribe => () => undefined };
}
