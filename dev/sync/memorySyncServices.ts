import { createControlledSyncServices } from './controlledSyncServices';
import { createMemoryBackend } from './memoryBackend';
import { createMemoryServer } from './memoryServer';
import { createSyncControls } from './syncControls';

/** Devices that are given the same `syncServer` sync with each other. */
export function createMemorySyncServices(syncServer = createMemoryServer()) {
  const syncControls = createSyncControls();
  const backend = createMemoryBackend(syncServer, syncControls);
  return { ...createControlledSyncServices(syncControls, async () => backend), syncControls, syncServer };
}
