import { createSerialQueue } from './serialQueue';
import type { TaskContext, Progress } from './taskContext';
import type { System } from '../../services/System';

interface TaskListeners {
  onProgress: (progress: Progress) => void;
  onError: (error: unknown) => void;
}

/** Runs the cancellable work of one screen, with the display kept on. A cancelled task calls no listener. */
export function createTaskRunner(system: System) {
  // A task waits until the cancelled one before it has cleaned up, since both use the same files.
  const runSerially = createSerialQueue();
  let controller = new AbortController();

  /** Cancels the running task and those that are waiting. */
  function cancelTasks(): void {
    controller.abort();
    controller = new AbortController();
  }

  /** Resolves to the result of `performWork`, or to `undefined` if it failed or was cancelled. */
  function runTask<Result>(performWork: (task: TaskContext) => Promise<Result>, listeners?: TaskListeners) {
    const { signal } = controller;
    function reportProgress(progress: Progress): void {
      if (!signal.aborted) listeners?.onProgress(progress);
    }

    return runSerially(async () => {
      const releaseScreen = system.keepScreenOn();
      try {
        const result = await performWork({ signal, reportProgress });
        return signal.aborted ? undefined : result;
      } catch (error) {
        if (!signal.aborted) listeners?.onError(error);
        return undefined;
      } finally {
        releaseScreen();
      }
    });
  }

  return { runTask, cancelTasks };
}
