import { renderHook } from '@testing-library/react-native';

import { useBatchedItems } from './useBatchedItems';

const buildItems = (itemCount) => Array.from({ length: itemCount }, (_, index) => index);

async function renderBatchedItems(itemCount, batchSize) {
  const renderedCounts = new Set();
  const { rerender } = await renderHook((items) => renderedCounts.add(useBatchedItems(items, batchSize).length), {
    initialProps: buildItems(itemCount),
  });
  return { renderedCounts, rerender };
}

it('grows by batchSize, then returns all items of a long list', async () => {
  const { renderedCounts } = await renderBatchedItems(1000, 5);

  expect([...renderedCounts]).toEqual([0, 5, 10, 15, 1000]);
});

it('stops at the end of a short list', async () => {
  const { renderedCounts } = await renderBatchedItems(4, 2);

  expect([...renderedCounts]).toEqual([0, 2, 4]);
});

it('returns later items at once, so that a scrolled list keeps its offset', async () => {
  const { renderedCounts, rerender } = await renderBatchedItems(4, 2);
  renderedCounts.clear();

  await rerender(buildItems(50));

  expect([...renderedCounts]).toEqual([50]);
});

it('returns all items in the first render if they fit in one batch', async () => {
  const { renderedCounts } = await renderBatchedItems(1000, Infinity);

  expect([...renderedCounts]).toEqual([1000]);
});
