/** Scene coordinates are in millimeters, with z up and the work surface at z = 0. */
export type Vector = readonly [number, number, number];

export const TAU = 2 * Math.PI;

export const addVectors = (a: Vector, b: Vector): Vector => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const subtractVectors = (a: Vector, b: Vector): Vector => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const multiplyVector = (a: Vector, factor: number): Vector => [a[0] * factor, a[1] * factor, a[2] * factor];
export const getDotProduct = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const getCrossProduct = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
export const getLength = (a: Vector): number => Math.sqrt(getDotProduct(a, a));
export const normalizeVector = (a: Vector): Vector => multiplyVector(a, 1 / (getLength(a) || 1));
export const lerpVectors = (a: Vector, b: Vector, ratio: number): Vector =>
  addVectors(a, multiplyVector(subtractVectors(b, a), ratio));
export const clampValue = (value: number, min = 0, max = 1): number => Math.min(max, Math.max(min, value));
export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const createRange = (length: number): number[] => Array.from({ length }, (_, index) => index);

/** Returns the item at `index`, wrapping around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length} items`);
  return item;
}

/** Returns a deterministic pseudorandom value in [0, 1). */
export function getRandom(seed: number): number {
  const value = Math.sin(seed * 12.9898) * 43758.5453;
  return value - Math.floor(value);
}

const interpolateSmoothly = (a: number, b: number, t: number): number => a + (b - a) * t * t * (3 - 2 * t);

const NOISE_ROW_STRIDE = 157;

/** Returns smooth two-dimensional value noise in [0, 1). */
export function getNoise(x: number, y: number): number {
  const seed = Math.floor(x) + Math.floor(y) * NOISE_ROW_STRIDE;
  const nextRowSeed = seed + NOISE_ROW_STRIDE;
  const lowerValue = interpolateSmoothly(getRandom(seed), getRandom(seed + 1), x - Math.floor(x));
  const upperValue = interpolateSmoothly(getRandom(nextRowSeed), getRandom(nextRowSeed + 1), x - Math.floor(x));
  return interpolateSmoothly(lowerValue, upperValue, y - Math.floor(y));
}

/** Maps t in [0, 1] to a point. */
export type Curve = (t: number) => Vector;

/** Returns a Catmull-Rom spline through `points`, which are evenly spaced in t. */
export function createSpline(points: Vector[]): Curve {
  const getControlPoint = (index: number) => getCyclicItem(points, clampValue(index, 0, points.length - 1));
  return (t) => {
    const position = clampValue(t) * (points.length - 1);
    const index = Math.floor(position);
    const s = position - index;
    const weights = [-s * (1 - s) ** 2, 2 + s * s * (3 * s - 5), s * (1 + s * (4 - 3 * s)), s * s * (s - 1)];
    return weights.reduce<Vector>(
      (sum, weight, offset) => addVectors(sum, multiplyVector(getControlPoint(index + offset - 1), weight / 2)),
      [0, 0, 0],
    );
  };
}
