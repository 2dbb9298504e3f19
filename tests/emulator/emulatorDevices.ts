import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { startFirestoreProxy } from './firestoreProxy';
import { createControlledSyncServices } from '../../dev/sync/controlledSyncServices';
import { createEmulatorBackend } from '../../dev/sync/emulatorBackend';
import { createSyncControls } from '../../dev/sync/syncControls';
import { emulators } from '../../firebase.json';
import { launchDevice } from '../support/syncDevice';

/** The specification's limit for a change to reach another device. */
const SYNC_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 25;

const proxies = [];

// The SDK logs every refused write and lost connection, which these tests cause on purpose.
setLogLevel('silent');

afterEach(async () => {
  await Promise.all(getApps().map(deleteApp));
  proxies.splice(0).forEach((proxy) => proxy.closeProxy());
});

/** Repeats `checkExpectation` until it passes, or throws its error after `SYNC_TIMEOUT_MS`. */
export async function waitUntil(checkExpectation) {
  const deadline = Date.now() + SYNC_TIMEOUT_MS;
  for (;;) {
    try {
      return await checkExpectation();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}

export const waitForPhase = (device, phase) => waitUntil(() => expect(device.getPhase()).toBe(phase));

/** Launches a device with its own Firebase client, signs it in as `loginName`, and waits until it is up to date. */
export async function launchEmulatorDevice(loginName = randomUUID(), records = {}) {
  const proxy = await startFirestoreProxy();
  proxies.push(proxy);
  const syncControls = createSyncControls();
  syncControls.setState({ loginName });
  const connection = { host: emulators.firestore.host, firestorePort: proxy.port, persistence: inMemoryPersistence };
  const createClient = (appName = randomUUID()) => ({
    appName,
    backend: createEmulatorBackend(syncControls, { appName, ...connection }),
  });
  let client = createClient();

  const device = await launchDevice({
    ...createControlledSyncServices(syncControls, async () => client.backend),
    syncControls,
  });
  device.saveEdits(records);
  await device.stores.syncStore.signIn();
  await waitForPhase(device, 'upToDate');

  /** Also discards the SDK's unsent writes, as a kill does. Signing in again stands in for the stored login. */
  async function killProcess() {
    await device.stores.storageStore.flushWrites();
    device.killApp();
    await deleteApp(getApps().find(({ name }) => name === client.appName));
    client = createClient();
    await client.backend.signIn();
  }

  return Object.assign(device, {
    uid: device.getStatus().account.uid,
    killProcess,
    disconnect: () => proxy.setBlocked(true),
    reconnect: () => proxy.setBlocked(false),
  });
}

/** Returns two devices on a new account that both hold `records`. */
export async function launchEmulatorPair(records) {
  const loginName = randomUUID();
  return [await launchEmulatorDevice(loginName, records), await launchEmulatorDevice(loginName)];
}
