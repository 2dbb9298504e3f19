import { createMemoryServices } from '../../dev/fakes/memoryServices';
import { getSyncPhase } from '../../src/lib/sync/syncStatus';
import { loadAppStores, startBackgroundTasks } from '../../src/store/appStores';

const runningDevices = new Set();

afterEach(() => runningDevices.forEach((device) => device.killApp()));

/** Launches an app without screens on a new in-memory device, whose services `overrides` extends. */
export async function launchDevice(overrides) {
  const services = {
    ...createMemoryServices(),
    getCurrentTime: () => Date.now() + device.clockOffsetMs,
    ...overrides,
  };
  let stopProcess;

  /** Storage that takes `device.writeLatencyMs`, and drops the writes that a killed process had not completed. */
  function createProcessStorage(signal) {
    async function multiSet(entries) {
      if (device.writeLatencyMs > 0) await new Promise((resolve) => setTimeout(resolve, device.writeLatencyMs));
      signal.throwIfAborted();
      await services.keyValueStorage.multiSet(entries);
    }
    return { ...services.keyValueStorage, multiSet };
  }

  const device = {
    services,
    stores: null,
    clockOffsetMs: 0,
    writeLatencyMs: 0,
    async launchApp() {
      const controller = new AbortController();
      device.stores = await loadAppStores({ ...services, keyValueStorage: createProcessStorage(controller.signal) });
      controller.signal.addEventListener('abort', startBackgroundTasks(device.stores));
      stopProcess = () => controller.abort();
      runningDevices.add(device);
    },
    killApp() {
      stopProcess();
      runningDevices.delete(device);
    },
    async restartApp() {
      device.killApp();
      await device.launchApp();
    },
    setControls: (fields) => services.syncControls.setState(fields),
    getJournal: () => device.stores.journalStore.getJournal(),
    getStatus: () => device.stores.syncStore.state.getState(),
    getPhase: () => getSyncPhase(device.getStatus()),
    getNotes: (session) => device.getJournal().getSession(session.id)?.notes,
    getProjectTitles: () =>
      device
        .getJournal()
        .getProjects()
        .map(({ title }) => title)
        .sort(),
    getReplacedLines: (session) =>
      device.stores.syncStore.replacedNotes.getMissingLines(device.getJournal().getSession(session.id)),
    saveEdits: (edits) => device.stores.journalStore.saveEdits(edits),
    editSession: (session, fields) =>
      device.saveEdits({ sessions: [{ ...device.getJournal().getSession(session.id), ...fields }] }),
  };

  await device.launchApp();
  return device;
}
