/** A timer, because React Native runs promises and `setImmediate` as microtasks, ahead of touches and rendering. */
export function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Visits `items` in order, yielding to the event loop after every `chunkSize` of them. */
export async function forEachInChunks<Item>(
  items: Iterable<Item>,
  chunkSize: number,
  visitItem: (item: Item) => void,
): Promise<void> {
  let visitedCount = 0;
  for (const item of items) {
    visitItem(item);
    if (++visitedCount % chunkSize === 0) await waitForTimeout(0);
  }
}
