import { waitForTimeout } from './chunking';

/** Most of a frame, because the user waits for a backup and a timer can take a whole frame to fire. */
const SLICE_DURATION_MS = 10;

/** Paces an async function whose steps vary in cost. Awaiting a settled promise does not yield to the event loop. */
export function startTimeSlice() {
  let deadlineMs = performance.now() + SLICE_DURATION_MS;
  const isExpired = () => performance.now() >= deadlineMs;

  /** Once the slice has expired, yields to the event loop and starts the next slice. */
  async function yieldIfExpired(): Promise<void> {
    if (!isExpired()) return;
    await waitForTimeout(0);
    deadlineMs = performance.now() + SLICE_DURATION_MS;
  }

  return { isExpired, yieldIfExpired };
}
