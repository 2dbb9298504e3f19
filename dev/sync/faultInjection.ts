import { simulateFault, type FaultMode, type SyncControls } from './syncControls';
import type { CollectionName } from '../../src/domain/records';
import { createSerialQueue } from '../../src/lib/tasks/serialQueue';
import type { DocumentPage, RemoteJournal } from '../../src/services/RemoteJournal';
import type { SyncBackend } from '../../src/services/SyncBackend';
import { SyncError } from '../../src/services/SyncError';

function waitForControls(controls: SyncControls, isReady: () => boolean): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = controls.subscribe(resolveIfReady);
    function resolveIfReady(): void {
      if (!isReady()) return;
      unsubscribe();
      resolve();
    }
    resolveIfReady();
  });
}

const simulateRequest = (controls: SyncControls, mode: FaultMode) =>
  simulateFault(controls.getState().isOffline ? 'fail' : mode);

function injectJournalFaults(remote: RemoteJournal, controls: SyncControls): RemoteJournal {
  const { getState } = controls;
  const simulateRead = () => simulateRequest(controls, getState().readMode);
  const waitForCollection = (name: CollectionName) =>
    waitForControls(controls, () => !getState().pausedCollections.includes(name));

  async function readPage(name: CollectionName, requestPage: () => Promise<DocumentPage>): Promise<DocumentPage> {
    const { documents, readNextPage } = await simulateRead().then(requestPage);
    await waitForCollection(name);
    return { documents, readNextPage: readNextPage && (() => readPage(name, readNextPage)) };
  }

  return {
    connect: () => simulateRead().then(remote.connect),
    readFirstPage: (name, cursor) => readPage(name, () => remote.readFirstPage(name, cursor)),
    readNewestSyncedAt: (name) => simulateRead().then(() => remote.readNewestSyncedAt(name)),
    watchCollection(name, cursor, observer) {
      const runSerially = createSerialQueue();
      const stopFunctions = [
        controls.subscribe(({ isOffline }) => isOffline && observer.onError(new SyncError('unavailable'))),
        remote.watchCollection(name, cursor, {
          onDocuments: (documents) =>
            void runSerially(() => waitForCollection(name).then(() => observer.onDocuments(documents))),
          onError: observer.onError,
        }),
      ];
      return () => stopFunctions.forEach((stopListener) => stopListener());
    },
    async waitForObservers() {
      if (getState().pausedCollections.length > 0) throw new SyncError('unavailable');
      await simulateRead().then(remote.waitForObservers);
    },
    readDocument: (name, id) => simulateRead().then(() => remote.readDocument(name, id)),
    async writeRecord(name, record) {
      const { writeMode } = getState();
      await (writeMode === 'stall' ? new Promise(() => undefined) : simulateFault(writeMode));
      await waitForControls(controls, () => !getState().isOffline);
      await remote.writeRecord(name, record);
    },
    deletePage: (name) => simulateRead().then(() => remote.deletePage(name)),
  };
}

/** Returns a backend that goes offline, delays, fails or refuses as `controls` says, and otherwise calls `backend`. */
export function injectFaults(backend: SyncBackend, controls: SyncControls): SyncBackend {
  const simulateAuth = () => simulateRequest(controls, controls.getState().authMode);
  return {
    ...backend,
    signIn: () => simulateAuth().then(backend.signIn),
    deleteAccount: (deleteData) => simulateAuth().then(() => backend.deleteAccount(deleteData)),
    openJournal: (uid) => injectJournalFaults(backend.openJournal(uid), controls),
  };
}
