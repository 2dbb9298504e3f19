import { useDeferredValue, useEffect, useMemo, useState } from 'react';

/** Fills a phone's viewport and the list's draw distance, so the remaining items mount no cells. */
const MAX_BATCHED_COUNT = 20;

/** Returns a prefix of `items` that grows by `batchSize` per task after the caller mounts, and then all of them. */
export function useBatchedItems<Item>(items: readonly Item[], batchSize: number): readonly Item[] {
  const [itemCount, setItemCount] = useState(0);
  // The deferred value only paces the batches. FlashList mutates its layout while rendering, so its data must not
  // change in a render that React can interrupt.
  const isBatchRendered = useDeferredValue<number | null>(itemCount, null) === itemCount;
  const nextCount =
    itemCount + batchSize < Math.min(items.length, MAX_BATCHED_COUNT) ? itemCount + batchSize : Infinity;

  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- One render per batch is intended.
    if (isBatchRendered && itemCount < nextCount) setItemCount(nextCount);
  }, [isBatchRendered, itemCount, nextCount]);

  const isComplete = Math.max(itemCount, batchSize) >= items.length;
  return useMemo(() => (isComplete ? items : items.slice(0, itemCount)), [items, itemCount, isComplete]);
}
