import { formatByteCount } from './formatByteCount';

it.each([
  [1, '1 KB'],
  [999_001, '1 MB'],
  [84_200_000, '84 MB'],
  [999_600_000, '1 GB'],
  [4_000_000_000, '4 GB'],
  [4_000_000_001, '4.1 GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
