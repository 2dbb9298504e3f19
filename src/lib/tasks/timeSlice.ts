import { waitForTimeout } from './chunking';
import { SLICE_DURATION_MS } from './runInSlices';

/** Paces an async function whose steps vary in cost. Awaiting a settled promise does not yield to the event loop. */
export function startTimeSlice(durationMs = SLICE_DURATION_MS) {
  let deadlineMs = performance.now() + durationMs;
  const isExpired = () => performance.now() >= deadlineMs;

  /** Once the slice has expired, yields to the event loop and starts the next slice. */
  async function yieldIfExpired(): Promise<void> {
    if (!isExpired()) return;
    await waitForTimeout(0);
    deadlineMs = performance.now() + durationMs;
  }

  return { isExpired, yieldIfExpired };
}
