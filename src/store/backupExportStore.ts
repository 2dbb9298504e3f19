import { createStore } from 'zustand/vanilla';

import type { AppStores } from './appStores';
import type { Photo } from '../domain/records';
import { getDeviceLocalTime } from '../domain/time';
import { getBackupErrorMessage } from '../lib/backup/backupErrors';
import {
  getExportContents,
  isWithinExportLimits,
  measurePhotoFiles,
  type ExportContents,
  type ExportSize,
  type PhotoByteCounts,
} from '../lib/backup/exportContents';
import { assertFreeSpace, getMissingByteCount } from '../lib/backup/freeSpace';
import { getPartRecords, getProjectParts, sumPartSizes, type ProjectPart } from '../lib/backup/projectParts';
import type { TaskContext, Progress } from '../lib/tasks/taskContext';
import { createTaskRunner } from '../lib/tasks/taskRunner';
import { startTimeSlice } from '../lib/tasks/timeSlice';

export interface ProjectChoice extends ProjectPart {
  isSelected: boolean;
  /** True once it is in a file exported during this visit to the screen. */
  isExported: boolean;
}

export interface ExportedFile {
  fileName: string;
  byteCount: number;
  size: ExportSize;
  photos: readonly Photo[];
}

type ExportStep =
  | { name: 'measuring' | 'selecting' }
  | { name: 'exporting'; progress: Progress }
  | { name: 'exported'; file: ExportedFile }
  | { name: 'failed'; message: string };

interface ExportState {
  step: ExportStep;
  choices: readonly ProjectChoice[];
  /** True if the journal exceeds the limits of one backup, so that the user selects projects. */
  needsParts: boolean;
  isSharing: boolean;
}

/** Returns "Benchnote-2027-01-08-120000.zip". */
function getFileName(nowMs: number): string {
  const localTime = new Date(getDeviceLocalTime(nowMs)).toISOString();
  return `Benchnote-${localTime.slice(0, 10)}-${localTime.slice(11, 19).replaceAll(':', '')}.zip`;
}

export type BackupExportStore = ReturnType<typeof createBackupExportStore>;

/** The state of one visit to Export backup. */
export function createBackupExportStore({ services, journalStore, backupStore, toastStore }: AppStores) {
  const { cacheFiles, documentFiles, system } = services;
  const { getJournal } = journalStore;
  const { runTask, cancelTasks } = createTaskRunner(system);
  const state = createStore<ExportState>(() => ({
    step: { name: 'measuring' },
    choices: [],
    needsParts: false,
    isSharing: false,
  }));
  let photoByteCounts: PhotoByteCounts = new Map();

  const setStep = (step: ExportStep) => state.setState({ step });
  const listeners = {
    onProgress: (progress: Progress) => setStep({ name: 'exporting', progress }),
    onError: (error: unknown) => setStep({ name: 'failed', message: getBackupErrorMessage(error) }),
  };

  function updateChoices(getFields: (choice: ProjectChoice) => Partial<ProjectChoice>): void {
    state.setState(({ choices }) => ({ choices: choices.map((choice) => ({ ...choice, ...getFields(choice) })) }));
  }

  async function measureProjects({ signal }: TaskContext): Promise<void> {
    photoByteCounts = await measurePhotoFiles(documentFiles, getJournal(), signal, photoByteCounts);
    const parts = await getProjectParts(getJournal(), photoByteCounts);
    const needsParts = !isWithinExportLimits(sumPartSizes(parts));
    const choices = parts.map((part) => ({ ...part, isSelected: !needsParts, isExported: false }));
    state.setState({ step: { name: 'selecting' }, choices, needsParts });
  }

  async function getSelectedContents(signal: AbortSignal): Promise<ExportContents> {
    photoByteCounts = await measurePhotoFiles(documentFiles, getJournal(), signal, photoByteCounts);
    const { yieldIfExpired } = startTimeSlice();
    const getChoices = (isSelected: boolean) =>
      state.getState().choices.filter((choice) => choice.isSelected === isSelected);
    const records = getPartRecords(getJournal(), getChoices(true), getChoices(false));
    await yieldIfExpired();
    return getExportContents(records, photoByteCounts);
  }

  async function writeFile(contents: ExportContents, task: TaskContext): Promise<ExportedFile> {
    const { size, records } = contents;
    if ((await getMissingByteCount(cacheFiles, size.estimatedByteCount)) > 0) await backupStore.reclaimSharedFiles();
    await assertFreeSpace(cacheFiles, size.estimatedByteCount);

    const { writeBackup } = await import('../lib/backup/writeBackup');
    const workPath = backupStore.createWorkPath();
    try {
      const appender = await cacheFiles.openAppender(workPath);
      await writeBackup(services, contents, appender, task).finally(() => appender.closeFile());
      task.signal.throwIfAborted();

      const fileName = getFileName(services.getCurrentTime());
      const byteCount = cacheFiles.getByteCount(workPath);
      await cacheFiles.moveFile(cacheFiles.getUri(workPath), backupStore.retainSharedFile(fileName));
      return { fileName, byteCount, size, photos: records.photos };
    } finally {
      await cacheFiles.removeFile(workPath);
    }
  }

  async function shareFile({ fileName, photos }: ExportedFile): Promise<void> {
    const path = backupStore.retainSharedFile(fileName);
    // The retention period can end, or the system can purge the cache, while the screen stays open.
    if (!cacheFiles.hasFile(path)) return exportBackup();

    state.setState({ isSharing: true });
    try {
      await system.shareFile({ uri: cacheFiles.getUri(path), fileName, mimeType: 'application/zip' });
      backupStore.recordExport(photos);
    } catch {
      toastStore.showError('The share sheet couldn’t open. Please try again.');
    }
    state.setState({ isSharing: false });
  }

  /** Writes the selected projects to a file, then opens the share sheet. */
  async function exportBackup(): Promise<void> {
    cancelTasks();
    listeners.onProgress({ label: 'Projects and sessions', fraction: 0 });
    const file = await runTask(async (task) => writeFile(await getSelectedContents(task.signal), task), listeners);
    if (file === undefined) return;
    setStep({ name: 'exported', file });
    await shareFile(file);
  }

  function toggleProject(projectId: string, partNumber = 1): void {
    updateChoices((choice) =>
      choice.project.id === projectId && choice.partNumber === partNumber ? { isSelected: !choice.isSelected } : {},
    );
  }

  function cancelExport(): void {
    cancelTasks();
    setStep({ name: 'selecting' });
  }

  function startNextPart(): void {
    updateChoices(({ isSelected, isExported }) => ({ isSelected: false, isExported: isExported || isSelected }));
    setStep({ name: 'selecting' });
  }

  return {
    state,
    loadChoices: () => runTask(measureProjects, listeners),
    toggleProject,
    exportBackup,
    shareFile,
    cancelExport,
    startNextPart,
    releaseStore: cancelTasks,
  };
}
