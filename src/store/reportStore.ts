import { createStore } from 'zustand/vanilla';

import type { CoreStores } from './coreStores';
import type { ReportFile, ReportOutput } from '../lib/report/createReportFiles';
import type { PhotoSize } from '../lib/report/photoRows';
import type { Report } from '../lib/report/report';
import { isDiskFullError } from '../lib/storage/isDiskFullError';
import type { TaskContext, Progress } from '../lib/tasks/taskContext';
import { createTaskRunner } from '../lib/tasks/taskRunner';
import type { FileStore } from '../services/FileStore';

const REPORTS_DIRECTORY = 'reports';

type ReportStep =
  | { name: 'options' }
  | { name: 'printing'; progress: Progress }
  | { name: 'ready'; output: ReportOutput }
  | { name: 'failed'; isDiskFull: boolean };

interface ReportState {
  photoSize: PhotoSize;
  /** Exclusions are stored, so that a session that arrives by sync is included. */
  excludedSessionIds: ReadonlySet<string>;
  step: ReportStep;
}

/**
 * Runs at launch and before each report, not after sharing: on Android the receiving app reads the file after the
 * share sheet has closed. A failed removal loses nothing and is repeated, so it is not reported.
 */
export async function removeReportFiles(cacheFiles: FileStore): Promise<void> {
  await Promise.allSettled([cacheFiles.removeDirectory(REPORTS_DIRECTORY)]);
}

export type ReportStore = ReturnType<typeof createReportStore>;

/** The state of one Report screen. */
export function createReportStore({ services, entitlementStore, toastStore }: CoreStores) {
  const { system } = services;
  const state = createStore<ReportState>(() => ({
    photoSize: 'medium',
    excludedSessionIds: new Set(),
    step: { name: 'options' },
  }));
  const { runTask, cancelTasks } = createTaskRunner(system);
  const setStep = (step: ReportStep) => state.setState({ step });

  function toggleSession(sessionId: string): void {
    const excludedSessionIds = new Set(state.getState().excludedSessionIds);
    if (!excludedSessionIds.delete(sessionId)) excludedSessionIds.add(sessionId);
    state.setState({ excludedSessionIds });
  }

  async function shareFile({ uri, fileName }: ReportFile): Promise<void> {
    try {
      await system.shareFile({ uri, fileName, mimeType: 'application/pdf' });
    } catch {
      toastStore.showError('Couldn’t open the share sheet. Try again.');
    }
  }

  async function writeFiles(report: Report, task: TaskContext): Promise<ReportOutput> {
    const { createReportFiles } = await import('../lib/report/createReportFiles');
    await removeReportFiles(services.cacheFiles);
    return createReportFiles({ ...task, report, services, directory: `${REPORTS_DIRECTORY}/${services.createId()}` });
  }

  /** Opens the share sheet if the report is one file. Several files are shared one by one from the screen. */
  async function createPdf(report: Report): Promise<void> {
    if (!entitlementStore.isPro() || state.getState().step.name === 'printing') return;
    setStep({ name: 'printing', progress: { label: 'Preparing the cover', fraction: 0 } });
    const output = await runTask((task) => writeFiles(report, task), {
      onProgress: (progress) => setStep({ name: 'printing', progress }),
      onError: (error) => setStep({ name: 'failed', isDiskFull: isDiskFullError(error) }),
    });
    if (output === undefined) return;

    setStep({ name: 'ready', output });
    system.playHaptic('success');
    const [firstFile, ...otherFiles] = output.files;
    if (firstFile !== undefined && otherFiles.length === 0) await shareFile(firstFile);
  }

  /** Cancels the job in progress, if there is one. */
  function returnToOptions(): void {
    cancelTasks();
    setStep({ name: 'options' });
  }

  return {
    state,
    setPhotoSize: (photoSize: PhotoSize) => state.setState({ photoSize }),
    setExcludedSessions: (sessionIds: string[]) => state.setState({ excludedSessionIds: new Set(sessionIds) }),
    toggleSession,
    createPdf,
    shareFile,
    returnToOptions,
  };
}
