import { createStore } from 'zustand/vanilla';

import type { AppStores } from './appStores';
import { getPhotoPath } from '../domain/records';
import { getBackupErrorMessage, InvalidBackupError } from '../lib/backup/backupErrors';
import type { Backup } from '../lib/backup/readBackup';
import { createRestoreFiles } from '../lib/backup/restoreFiles';
import { getRestoreChanges, planRestore, type RestorePlan, type RestoreTarget } from '../lib/backup/restorePlan';
import { writeBackupRecords } from '../lib/backup/restoreRecords';
import type { TaskContext, Progress } from '../lib/tasks/taskContext';
import { createTaskRunner } from '../lib/tasks/taskRunner';

export interface RestorePreview {
  backup: Backup;
  plan: RestorePlan;
  /** The state of "Bring back deleted items". */
  includesDeleted: boolean;
}

type RestoreStep =
  | { name: 'idle' | 'picking' }
  | { name: 'checking' | 'restoring'; progress: Progress }
  | { name: 'invalid' | 'unreadable'; message: string }
  | { name: 'previewing' | 'restored'; preview: RestorePreview }
  /** The records are entering the journal, so the restore can no longer be cancelled. */
  | { name: 'saving' }
  | { name: 'failed'; preview: RestorePreview; message: string };

export type BackupRestoreStore = ReturnType<typeof createBackupRestoreStore>;

/** The state of one visit to Restore backup. Call `cancelRestore` on leaving. */
export function createBackupRestoreStore(stores: AppStores) {
  const { services, journalStore, recordingStore } = stores;
  const { runTask, cancelTasks } = createTaskRunner(services.system);
  const files = createRestoreFiles(services, stores.backupStore.createWorkPath());
  const state = createStore<{ step: RestoreStep }>(() => ({ step: { name: 'idle' } }));

  const setStep = (step: RestoreStep) => state.setState({ step });
  const target: RestoreTarget = {
    journal: journalStore.getJournal(),
    isRecording: (sessionId) => recordingStore.getRecording(sessionId) !== undefined,
    hasPhotoFile: (photoId) => services.documentFiles.hasFile(getPhotoPath(photoId)),
  };

  /** Returns the step that follows. */
  async function pickAndCheckFile(task: TaskContext): Promise<RestoreStep> {
    const pickedFile = await services.filePicker.pickFile();
    if (pickedFile === null) return { name: 'idle' };

    task.reportProgress({ label: 'Opening the file', fraction: 0 });
    try {
      const backup = await files.openBackup(pickedFile, task);
      const plan = await planRestore(target, backup, task.signal);
      return { name: 'previewing', preview: { backup, plan, includesDeleted: false } };
    } catch (error) {
      await files.removeFiles();
      throw error;
    }
  }

  /** Opens the file picker, checks the chosen file and shows its preview. Changes no data. */
  async function chooseBackup(): Promise<void> {
    if (state.getState().step.name === 'picking') return;
    setStep({ name: 'picking' });
    const nextStep = await runTask(pickAndCheckFile, {
      onProgress: (progress) => setStep({ name: 'checking', progress }),
      onError(error) {
        const name = error instanceof InvalidBackupError ? 'invalid' : 'unreadable';
        setStep({ name, message: getBackupErrorMessage(error) });
      },
    });
    if (nextStep !== undefined) setStep(nextStep);
  }

  async function applyBackup({ backup, includesDeleted }: RestorePreview, task: TaskContext): Promise<void> {
    // Planned again, because sync may have changed the journal since the preview.
    const plan = await planRestore(target, backup, task.signal);
    const { added, missing, deleted } = plan.photoFiles;
    await files.extractPhotos([...added, ...missing, ...(includesDeleted ? deleted : [])], task);

    setStep({ name: 'saving' });
    const nowMs = services.getCurrentTime();
    await writeBackupRecords(backup.records, (entries) => {
      journalStore.applyChanges(getRestoreChanges(target, entries, { includesDeleted, nowMs }));
      // If this write fails, the storage store reports it and retries.
      return stores.storageStore.flushWrites();
    });
    stores.backupStore.recordRestore(backup.photoFiles.map(({ photoId }) => ({ id: photoId })));
    stores.photoFileStore.notifyFilesChanged();
    await files.removeFiles();
    setStep({ name: 'restored', preview: { backup, plan, includesDeleted } });
  }

  async function restoreBackup(preview: RestorePreview): Promise<void> {
    if (state.getState().step.name === 'restoring') return;
    const onProgress = (progress: Progress) => setStep({ name: 'restoring', progress });
    const onError = (error: unknown) => setStep({ name: 'failed', preview, message: getBackupErrorMessage(error) });
    onProgress({ label: 'Projects and sessions', fraction: 0 });
    await runTask((task) => applyBackup(preview, task), { onProgress, onError });
  }

  /** Stops the work in progress, and resolves once the temporary files are removed. */
  async function cancelRestore(): Promise<void> {
    cancelTasks();
    setStep({ name: 'idle' });
    await runTask(files.removeFiles);
  }

  const toggleDeletedItems = (preview: RestorePreview) =>
    setStep({ name: 'previewing', preview: { ...preview, includesDeleted: !preview.includesDeleted } });

  return { state, chooseBackup, toggleDeletedItems, restoreBackup, cancelRestore };
}
