import { startTimeSlice } from './timeSlice';
import { formatInteger } from '../../domain/text';

export interface Progress {
  /** User-facing text. */
  label: string;
  /** In [0, 1]. */
  fraction: number;
}

/** Passed to long-running work, which rejects soon after `signal` is aborted. */
export interface TaskContext {
  signal: AbortSignal;
  reportProgress(progress: Progress): void;
}

/** Maps `items`, yielding to the event loop between time slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  signal: AbortSignal,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const slice = startTimeSlice();
  const results: Result[] = [];
  for (const item of items) {
    signal.throwIfAborted();
    results.push(mapItem(item));
    if (slice.isExpired()) await slice.yieldIfExpired();
  }
  return results;
}

/** Returns a task whose progress covers [`startFraction`, `endFraction`] of `task`. */
export function createSubtask(task: TaskContext, startFraction: number, endFraction: number): TaskContext {
  return {
    signal: task.signal,
    reportProgress: ({ label, fraction }) =>
      task.reportProgress({ label, fraction: startFraction + fraction * (endFraction - startFraction) }),
  };
}

/** Visits one photo at a time, reporting "Photo 41 of 300". */
export async function forEachPhoto<Item>(
  photos: readonly Item[],
  task: TaskContext,
  visitPhoto: (photo: Item) => Promise<unknown>,
): Promise<void> {
  for (const [index, photo] of photos.entries()) {
    const label = `Photo ${formatInteger(index + 1)} of ${formatInteger(photos.length)}`;
    task.reportProgress({ label, fraction: index / photos.length });
    await visitPhoto(photo);
    task.signal.throwIfAborted();
  }
}
