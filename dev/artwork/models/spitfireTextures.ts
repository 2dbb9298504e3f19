import { clampValue, getNoise, lerpVectors, multiplyVector, type Vector } from '../rendering/math';
import { type Rgb, type Texture, toRgb } from '../rendering/surface';

/** In build order: each stage includes the paint of the earlier ones. */
export const STAGE = {
  plastic: 0,
  filled: 1,
  primed: 2,
  preshaded: 3,
  gray: 4,
  camouflage: 5,
  masked: 6,
  striped: 7,
  decals: 8,
};

export const PAINT = {
  plastic: '#A3B1BF',
  primer: '#C9CBCB',
  gray: '#98A4B0',
  green: '#68744B',
  sky: '#CBD9B4',
  cockpit: '#8BA783',
  white: '#F4F2EA',
  black: '#222328',
  red: '#BC3A2E',
  blue: '#22376E',
  yellow: '#EFBB2E',
  tape: '#F0CB58',
};

type Segment = [startX: number, startY: number, endX: number, endY: number];

// Strokes of the squadron code "ZF" and the aircraft letter "K", in meters from the center of each group.
const SQUADRON_CODE: Segment[] = [
  [-0.36, 0.22, -0.08, 0.22],
  [-0.08, 0.22, -0.36, -0.22],
  [-0.36, -0.22, -0.08, -0.22],
  [0.1, -0.22, 0.1, 0.22],
  [0.1, 0.22, 0.36, 0.22],
  [0.1, 0, 0.3, 0],
];
const AIRCRAFT_LETTER: Segment[] = [
  [-0.13, -0.22, -0.13, 0.22],
  [-0.13, -0.04, 0.14, 0.22],
  [-0.04, 0.03, 0.15, -0.22],
];

function isOnStroke(segments: Segment[], x: number, y: number): boolean {
  return segments.some(([startX, startY, endX, endY]) => {
    const [deltaX, deltaY] = [endX - startX, endY - startY];
    const ratio = clampValue(((x - startX) * deltaX + (y - startY) * deltaY) / (deltaX ** 2 + deltaY ** 2));
    return Math.hypot(x - startX - ratio * deltaX, y - startY - ratio * deltaY) < 0.045;
  });
}

const getMinDistance = (value: number, positions: number[]) =>
  Math.min(...positions.map((position) => Math.abs(value - position)));

function getBaseColor(stage: number, [x, y, z]: Vector): string {
  if (stage < STAGE.primed) return PAINT.plastic;
  if (stage < STAGE.gray) return PAINT.primer;
  const pattern = Math.sin(x * 1.9 + y * 1.75 + z * 1.2 + 4.6 * getNoise(x * 0.75 + 20, y * 0.7 + z * 0.8 + 20));
  return stage >= STAGE.camouflage && pattern > 0 ? PAINT.green : PAINT.gray;
}

/** `position` is in stripe widths from the edge of the five invasion stripes. Returns null outside them. */
function getStripeColor(stage: number, position: number): string | null {
  if (stage < STAGE.masked) return null;
  const isInside = position >= 0 && position < 5;
  if (isInside && Math.floor(position) % 2 === 1) return PAINT.black;
  if (stage === STAGE.masked) return position > -0.6 && position < 5.6 ? PAINT.tape : null;
  return isInside ? PAINT.white : null;
}

function applyPanelLine(color: string, stage: number, lineDistance: number, [x, y, z]: Vector): Rgb {
  const mottling = 0.96 + 0.08 * getNoise(x * 4, (y + z) * 6);
  const baseColor = multiplyVector(toRgb(color), mottling * (0.64 + 0.36 * clampValue(lineDistance / 0.03)));
  if (stage < STAGE.preshaded) return baseColor;
  return lerpVectors(
    baseColor,
    toRgb(PAINT.black),
    clampValue(1 - lineDistance / 0.14) * (stage === STAGE.preshaded ? 0.75 : 0.13),
  );
}

export function createWingTexture(stage: number): Texture {
  return (point, _u, v) => {
    const [x, y] = point;
    const span = Math.abs(y);
    const chordRatio = (1 - Math.cos(v * 2 * Math.PI)) / 2;
    const roundelRadius = Math.hypot(x - 0.5, span - 4.05);
    if (stage >= STAGE.decals && roundelRadius < 0.62) return roundelRadius < 0.25 ? PAINT.red : PAINT.blue;
    if (stage >= STAGE.striped && span > 3.2 && span < 5.2 && chordRatio < 0.04) return PAINT.yellow;
    if (stage === STAGE.filled && span < 0.6 + 0.25 * getNoise(x * 4, y)) return PAINT.white;

    const ribDistance = getMinDistance(span, chordRatio > 0.78 ? [0.9, 3.1, 5] : [0.9, 1.9, 2.55, 3.5, 5]);
    const sparDistance = span < 5 ? getMinDistance(chordRatio, [0.24, 0.78]) * 2.2 : 1;
    const color = getStripeColor(stage, (span - 1.35) / 0.35) ?? getBaseColor(stage, point);
    return applyPanelLine(color, stage, Math.min(ribDistance, sparDistance), point);
  };
}

function getFuselageDecalColor([x, y, z]: Vector): string | null {
  const roundelRadius = Math.hypot(x + 2.05, z - 0.02);
  if (roundelRadius < 0.15) return PAINT.red;
  if (roundelRadius < 0.21) return PAINT.white;
  if (roundelRadius < 0.38) return PAINT.blue;
  if (roundelRadius < 0.44) return PAINT.yellow;
  const readingDirection = y < 0 ? 1 : -1;
  const isLetter =
    isOnStroke(SQUADRON_CODE, (x + 1.05) * readingDirection, z) ||
    isOnStroke(AIRCRAFT_LETTER, (x + 2.78) * readingDirection, z - 0.02);
  return isLetter ? PAINT.sky : null;
}

export function createFuselageTexture(stage: number): (point: Vector) => Rgb | string {
  return (point) => {
    const [x, y, z] = point;
    const decalColor = stage >= STAGE.decals ? getFuselageDecalColor(point) : null;
    if (decalColor) return decalColor;
    if (stage === STAGE.filled && Math.abs(y) < 0.16 * getNoise(x * 2.5, 3)) return PAINT.white;
    if (stage >= STAGE.striped && x < -3.6 && x > -3.98) return PAINT.sky;

    const lineDistance = Math.min(
      getMinDistance(x, [3, 1.5, 0.55, -1.5, -2.6, -4]),
      x > 1.5 ? getMinDistance(z, [0.24, -0.25]) : 1,
    );
    return applyPanelLine(
      getStripeColor(stage, (-x - 1.75) / 0.33) ?? getBaseColor(stage, point),
      stage,
      lineDistance,
      point,
    );
  };
}

export function createTailTexture(stage: number): Texture {
  return (point) => {
    const [x, , z] = point;
    const isFinFlash = stage >= STAGE.decals && z > 0.55 && z < 1.05 && Math.abs(x + 4.76) < 0.24;
    if (!isFinFlash) return applyPanelLine(getBaseColor(stage, point), stage, Math.abs(x + 5.03), point);
    if (Math.abs(x + 4.76) < 0.03) return PAINT.white;
    return x > -4.76 ? PAINT.red : PAINT.blue;
  };
}

export function createCanopyTexture(stage: number): Texture {
  const getFuselageColor = createFuselageTexture(stage);
  return (point) => {
    const [x, y, z] = point;
    if (x < -1.2) return getFuselageColor(point);
    const isFrame =
      z < 0.5 || getMinDistance(x, [-0.05, -0.82]) < 0.035 || (x > 0 && Math.abs(Math.abs(y) - 0.13) < 0.02);
    if (isFrame) return getBaseColor(stage, point);
    const isMasked = stage >= STAGE.primed && stage < STAGE.decals;
    return isMasked ? PAINT.tape : lerpVectors(toRgb('#1C2B33'), toRgb('#A9D0E6'), clampValue((z - 0.52) * 2.4));
  };
}
