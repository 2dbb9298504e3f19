import { buildPhotoRows } from './photoRows';
import { buildPhoto } from '../../../tests/support/builders';

const ROW_WIDTH_PT = 499;
const SHAPES = { landscape: { width: 2048, height: 1536 }, portrait: { width: 1536, height: 2048 } };

const buildShapedPhotos = (count, overrides) => Array.from({ length: count }, () => buildPhoto({ id: 'a' }, overrides));
const getRowLengths = (photos, photoSize) =>
  buildPhotoRows(photos, photoSize, ROW_WIDTH_PT).map((row) => row.frames.length);

it.each([
  ['small', 'landscape', [3, 3]],
  ['medium', 'landscape', [2, 2, 2]],
  ['large', 'landscape', [1, 1, 1, 1, 1, 1]],
  ['small', 'portrait', [4, 2]],
  ['medium', 'portrait', [3, 3]],
  ['large', 'portrait', [2, 2, 2]],
])('arranges six %s %s photos in rows of %j', (photoSize, shape, expectedLengths) => {
  expect(getRowLengths(buildShapedPhotos(6, SHAPES[shape]), photoSize)).toEqual(expectedLengths);
});

it('keeps the aspect ratio of each photo in a mixed row', () => {
  const photos = [...buildShapedPhotos(1, SHAPES.landscape), ...buildShapedPhotos(1, SHAPES.portrait)];

  const [{ frames }] = buildPhotoRows(photos, 'medium', ROW_WIDTH_PT);

  expect(frames.map(({ widthPt, heightPt }) => (widthPt / heightPt).toFixed(3))).toEqual(['1.333', '0.750']);
});

it('gives a narrow photo with a long caption its own row', () => {
  const photos = buildShapedPhotos(2, { ...SHAPES.portrait, caption: 'Seam line '.repeat(30) });

  expect(getRowLengths(photos, 'small')).toEqual([1, 1]);
});
