/** A computation that yields wherever it can be paused. */
export type Task<Result> = Generator<void, Result, void>;

/** Leaves most of a 16 ms frame for input and rendering. */
export const SLICE_DURATION_MS = 6;

/** Runs `task` in timer callbacks of about `SLICE_DURATION_MS`. Returns the function that cancels it. */
export function runInSlices<Result>(task: Task<Result>, onComplete: (result: Result) => void): () => void {
  let timeoutId = setTimeout(runSlice, 0);

  function runSlice(): void {
    const deadlineMs = performance.now() + SLICE_DURATION_MS;
    let step = task.next();
    while (!step.done && performance.now() < deadlineMs) step = task.next();

    if (step.done) onComplete(step.value);
    else timeoutId = setTimeout(runSlice, 0);
  }

  return () => clearTimeout(timeoutId);
}
