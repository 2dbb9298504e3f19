import {
  createRange,
  createSpline,
  getCyclicItem,
  getRandom,
  multiplyVector,
  TAU,
  type Vector,
} from '../rendering/math';
import { createCapsule, createEllipsoid, createTorus, createTube } from '../rendering/primitives';
import { mapPoints, type Model, setGloss, type Texture, toRgb, transformModel } from '../rendering/surface';

export const YARN = { rust: '#CF6238', oatmeal: '#F0E4CC', teal: '#2A8088', mustard: '#E6AE3A' };

const STRIPE_COLORS = [
  YARN.rust,
  YARN.rust,
  YARN.oatmeal,
  YARN.teal,
  YARN.teal,
  YARN.oatmeal,
  YARN.mustard,
  YARN.oatmeal,
];
const ROWS_PER_STRIPE = 4;
const STITCH_COUNT = 18;
const STITCH_WIDTH = 10;
const ROW_HEIGHT = 7.5;

const getRowColor = (row: number) => getCyclicItem(STRIPE_COLORS, Math.floor(row / ROWS_PER_STRIPE));

function createStitch(row: number, column: number): Model {
  const color = multiplyVector(toRgb(getRowColor(row)), 0.94 + 0.12 * getRandom(row * 31 + column));
  const strand = createEllipsoid([0, 0, 0], [2.6, 6.8, 2.6], () => color);
  return [-1, 1].flatMap((side) => transformModel(strand, [side * 2.4, 0, 4], { roll: -10, yaw: side * -20 }));
}

export function createNeedle(): Model {
  return setGloss(
    [
      ...createCapsule([-135, 0, 6], [135, 0, 6], 3.8, '#D8B27A'),
      ...createEllipsoid([-138, 0, 7], [7, 7, 7], '#7A4A2A'),
    ],
    0.4,
  );
}

/** Stockinette that extends toward -y from a needle on the x axis. */
export function createScarf(rowCount: number): Model {
  const getStitchX = (column: number) => (column - (STITCH_COUNT - 1) / 2) * STITCH_WIDTH;
  const stitches = createRange(rowCount).flatMap((row) =>
    createRange(STITCH_COUNT).flatMap((column) =>
      transformModel(createStitch(row, column), [getStitchX(column), (row - rowCount) * ROW_HEIGHT, 0]),
    ),
  );
  const fabric = mapPoints(stitches, ([x, y, z]) => [
    x + 16 * (1 - Math.cos(y / 80)),
    y,
    z + 8 * Math.sin(y / 42) ** 2 * (1 + Math.sin(x / 50 + y / 70)),
  ]);
  const loops = createRange(STITCH_COUNT).flatMap((column) =>
    transformModel(createTorus(5.4, 2.4, getRowColor(rowCount - 1)), [getStitchX(column), -1, 7], {
      pitch: 90,
      yaw: 14,
    }),
  );
  return [...setGloss([...fabric, ...loops], 0), ...createNeedle()];
}

export function createYarnBall(color: string, x: number, y: number, radius: number): Model {
  const yarnTexture: Texture = (_point, u, v) =>
    multiplyVector(toRgb(color), 0.97 + 0.07 * Math.sin((u * 40 + v * 2) * TAU));
  const windings = createRange(4).flatMap((layer) => {
    const band = createRange(9).flatMap((index) => {
      const offset = (index - 4) * 4.3;
      const ringRadius = Math.sqrt((radius - 2 - layer * 1.8) ** 2 - offset ** 2);
      return transformModel(createTorus(ringRadius, 2.2, yarnTexture), [0, 0, offset]);
    });
    return transformModel(band, [x, y, radius], { roll: 62 + layer * 21, yaw: x + layer * 58 });
  });
  return setGloss([...createEllipsoid([x, y, radius], [radius - 8, radius - 8, radius - 8], color), ...windings], 0);
}

/** The working yarn from the last stitch to a ball at `[x, y]`. */
export function createWorkingYarn(color: string, x: number, y: number): Model {
  const points: Vector[] = [
    [86, 0, 8],
    [112, -26, 2],
    [146, -14, 2],
    [(146 + x) / 2 + 18, y / 2, 2],
    [x, y, 4],
  ];
  return createTube(createSpline(points), 2.1, color);
}
