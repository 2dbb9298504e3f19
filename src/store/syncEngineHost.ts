import type { CoreStores } from './coreStores';
import type { RecordingStore } from './recordingStore';
import { createReplacedNotesStore } from './replacedNotesStore';
import { findRunningSessionId } from '../domain/recording';
import { createSessionVersions, type StoredSessionVersions } from '../lib/sync/sessionVersions';
import { EMPTY_CHECKPOINT, type LocalJournal } from '../lib/sync/syncContext';
import { startSyncEngine, type SyncEngine } from '../lib/sync/syncEngine';
import type { EngineStatus } from '../lib/sync/syncStatus';
import type { RemoteJournal } from '../services/RemoteJournal';
import type { Unsubscribe } from '../services/System';

export type SyncEngineHost = ReturnType<typeof createSyncEngineHost>;

/** Connects the sync engine to the stores, and owns the device state that outlives one engine. */
export function createSyncEngineHost(stores: CoreStores, recordingStore: RecordingStore) {
  const { services, storageStore, journalStore, photoFileStore } = stores;
  const checkpoint = storageStore.createDeviceState('syncCheckpoint', EMPTY_CHECKPOINT);
  const replacedNotes = createReplacedNotesStore(storageStore);
  const sessionVersions = createSessionVersions(
    storageStore.createDeviceState<StoredSessionVersions>('sessionVersions', { entries: [] }),
  );

  const local: LocalJournal = {
    getJournal: journalStore.getJournal,
    applyChanges: journalStore.applyChanges,
    onChange: (listener) => journalStore.state.subscribe(({ lastChanges }) => listener(lastChanges)),
    flushWrites: storageStore.flushWrites,
    getRunningSessionId: () => findRunningSessionId(recordingStore.getRecordings()),
    addReplacedNotes: replacedNotes.addLines,
    schedulePhotoRemoval: photoFileStore.scheduleRemoval,
    notifyFilesChanged: photoFileStore.notifyFilesChanged,
  };

  /** Runs without an engine too, since an edit made while signed out can conflict after the next sign-in. */
  function startVersionTracking(): Unsubscribe {
    return journalStore.state.subscribe(({ replacedSessions, lastChanges }) => {
      replacedSessions.forEach(sessionVersions.trackSession);
      lastChanges.sessions?.forEach(sessionVersions.trackSession);
    });
  }

  function startEngine(
    remote: RemoteJournal,
    stopSignal: AbortSignal,
    onStatusChange: (status: EngineStatus) => void,
  ): SyncEngine {
    const engine = startSyncEngine(
      { services, remote, local, checkpoint, sessionVersions, stopSignal },
      onStatusChange,
    );
    // Pausing the timer releases the draft's deferred duration.
    const unsubscribe = recordingStore.state.subscribe((state, previousState) => {
      if (findRunningSessionId(state.recordings) !== findRunningSessionId(previousState.recordings))
        engine.pushChanges();
    });
    stopSignal.addEventListener('abort', unsubscribe);
    return engine;
  }

  return { checkpoint, replacedNotes, startVersionTracking, startEngine };
}
