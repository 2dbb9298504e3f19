import { createMemoryServer } from '../../dev/sync/memoryServer';
import { createMemorySyncServices } from '../../dev/sync/memorySyncServices';
import { SECOND_MS } from '../../src/domain/time';
import { TEST_NOW } from '../support/builders';
import { launchDevice } from '../support/syncDevice';

/** Small enough that most pulls take several pages. */
const PAGE_SIZE = 3;

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));
afterEach(() => jest.useRealTimers());

export const advanceTime = (durationMs = 2 * SECOND_MS) => jest.advanceTimersByTimeAsync(durationMs);

export const createServer = () => createMemoryServer(PAGE_SIZE);

export const getRemoteJournal = (device, uid = 'alex@example.com') => device.services.syncServer.getJournal(uid);

export async function signIn(device) {
  await device.stores.syncStore.signIn();
  await advanceTime();
}

export async function launchSignedInDevice(server = createServer(), records = {}) {
  const device = await launchDevice(createMemorySyncServices(server));
  device.saveEdits(records);
  await signIn(device);
  return device;
}

/** Returns two devices on one account that both hold `records`. */
export async function launchSyncedPair(records) {
  const server = createServer();
  return [await launchSignedInDevice(server, records), await launchSignedInDevice(server)];
}
