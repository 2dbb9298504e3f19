import type { CoreStores } from './coreStores';
import { startPeriodicTask } from './periodicTask';
import type { Photo } from '../domain/records';
import { DAY_MS, HOUR_MS } from '../domain/time';
import { createPhotoExportIndex, type PhotoExportIndex } from '../lib/backup/photoExportIndex';
import type { Unsubscribe } from '../services/System';

const WORK_DIRECTORY = 'backup-work';
const SHARED_DIRECTORY = 'backup-shared';

/** On Android the receiving app reads the file after the share sheet has closed, and may wait for Wi-Fi to do so. */
const SHARED_FILE_RETENTION_MS = DAY_MS;
/** Applies instead when a new export needs the space. */
const MIN_SHARED_FILE_RETENTION_MS = HOUR_MS;

interface BackupState {
  exportedAt: number | null;
  /** As returned by `PhotoExportIndex.markExported`. */
  exportedPhotoKeys: string;
  sharedFiles: { path: string; sharedAt: number }[];
}

/** Stores what was exported, and owns the backup files in the cache directory. */
export function createBackupStore({ services, storageStore, journalStore }: CoreStores) {
  const { cacheFiles, getCurrentTime } = services;
  const state = storageStore.createDeviceState<BackupState>('backup', {
    exportedAt: null,
    exportedPhotoKeys: '',
    sharedFiles: [],
  });

  // Built on first use and then kept current, because Settings stays mounted and asks after every journal change.
  let photoIndex: PhotoExportIndex | null = null;
  journalStore.state.subscribe(({ lastChanges }) => photoIndex?.trackPhotos(lastChanges.photos ?? []));

  const getPhotoIndex = () =>
    (photoIndex ??= createPhotoExportIndex(
      state.getState().exportedPhotoKeys,
      journalStore.getJournal().getRecords('photos'),
    ));

  /** Adds `photos` to those exported before, since a large journal is exported in parts. */
  function recordExport(photos: readonly Photo[]): void {
    state.setState({ exportedAt: getCurrentTime(), exportedPhotoKeys: getPhotoIndex().markExported(photos) });
  }

  /** Restored photos are in a backup already, so they do not count as unexported. */
  function recordRestore(photos: readonly Pick<Photo, 'id'>[]): void {
    state.setState({ exportedPhotoKeys: getPhotoIndex().markExported(photos) });
  }

  /** Starts or restarts the retention period of the shared file named `fileName`. Returns its path in `cacheFiles`. */
  function retainSharedFile(fileName: string): string {
    const path = `${SHARED_DIRECTORY}/${fileName}`;
    const otherFiles = state.getState().sharedFiles.filter((file) => file.path !== path);
    state.setState({ sharedFiles: [...otherFiles, { path, sharedAt: getCurrentTime() }] });
    return path;
  }

  async function removeSharedFiles(minAgeMs: number): Promise<void> {
    const expiredFiles = state.getState().sharedFiles.filter(({ sharedAt }) => getCurrentTime() - sharedAt >= minAgeMs);
    for (const expiredFile of expiredFiles) {
      await cacheFiles.removeFile(expiredFile.path);
      state.setState(({ sharedFiles }) => ({ sharedFiles: sharedFiles.filter((file) => file !== expiredFile) }));
    }
  }

  /** Removes the files of interrupted work, and expired shared files. A failed removal is repeated later. */
  function startCleanup(): Unsubscribe {
    void Promise.allSettled([cacheFiles.removeDirectory(WORK_DIRECTORY)]);
    const removeExpiredFiles = () => void Promise.allSettled([removeSharedFiles(SHARED_FILE_RETENTION_MS)]);
    return startPeriodicTask(services.system, HOUR_MS, removeExpiredFiles);
  }

  return {
    state,
    countUnexportedPhotos: () => getPhotoIndex().countUnexportedPhotos(),
    recordExport,
    recordRestore,
    createWorkPath: () => `${WORK_DIRECTORY}/${services.createId()}`,
    retainSharedFile,
    reclaimSharedFiles: () => removeSharedFiles(MIN_SHARED_FILE_RETENTION_MS),
    startCleanup,
  };
}
