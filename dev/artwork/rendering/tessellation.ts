import { createRange, getCyclicItem, getLength, subtractVectors, type Curve, type Vector } from './math';
import type { Surface } from './surface';

export interface Vertex {
  u: number;
  v: number;
  point: Vector;
}

type Quad<Corner> = [Corner, Corner, Corner, Corner];

const LENGTH_SAMPLE_COUNT = 24;
const MIN_SEGMENT_COUNT = 4;

function getCurveLength(curve: Curve): number {
  return createRange(LENGTH_SAMPLE_COUNT)
    .map((index) =>
      getLength(subtractVectors(curve((index + 1) / LENGTH_SAMPLE_COUNT), curve(index / LENGTH_SAMPLE_COUNT))),
    )
    .reduce((sum, length) => sum + length);
}

/** Returns rows of vertices that are about `spacing` millimeters apart. */
export function sampleSurface({ getPoint }: Surface, spacing: number): Vertex[][] {
  const getSegmentCount = (curves: Curve[]) =>
    Math.max(MIN_SEGMENT_COUNT, ...curves.map((curve) => Math.ceil(getCurveLength(curve) / spacing)));
  const columnCount = getSegmentCount([0, 0.3, 0.5, 1].map((v) => (u) => getPoint(u, v)));
  const rowCount = getSegmentCount([0, 0.3, 0.5, 1].map((u) => (v) => getPoint(u, v)));

  return createRange(rowCount + 1).map((row) =>
    createRange(columnCount + 1).map((column) => {
      const u = column / columnCount;
      const v = row / rowCount;
      return { u, v, point: getPoint(u, v) };
    }),
  );
}

export function getQuads<Corner>(rows: Corner[][]): Quad<Corner>[] {
  return rows.slice(1).flatMap((nextRow, rowIndex) => {
    const row = getCyclicItem(rows, rowIndex);
    return createRange(row.length - 1).map<Quad<Corner>>((index) => [
      getCyclicItem(row, index),
      getCyclicItem(row, index + 1),
      getCyclicItem(nextRow, index + 1),
      getCyclicItem(nextRow, index),
    ]);
  });
}

/** Tests the winding of a polygon in pixel coordinates, where y points down. */
export function isFrontFacing(pixels: Vector[]): boolean {
  const signedArea = pixels.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = getCyclicItem(pixels, index + 1);
    return sum + x * nextY - nextX * y;
  }, 0);
  return signedArea < 0;
}

export function formatPolygon(pixels: Vector[]): string {
  return `M${pixels.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ')}Z`;
}
