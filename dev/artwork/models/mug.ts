import { STEEL } from './tools';
import { clampValue, createSpline, getNoise, lerpVectors, multiplyVector } from '../rendering/math';
import { createCapsule, createCylinder, createEllipsoid, createTube, revolveCurve } from '../rendering/primitives';
import { type Model, setGloss, type Texture, toRgb } from '../rendering/surface';

export const CLAY = { wet: '#9C8672', leatherHard: '#B09C86', bisque: '#EBC5A8', fired: '#CDAE86' };
export const GLAZE = { unfired: '#C9D3D8', blue: '#2B5F94', green: '#5E9C86', honey: '#CE8A2E', white: '#EFE9DC' };

const MUG_PROFILE = createSpline([
  [30, 0, 0],
  [40, 0, 10],
  [45, 0, 34],
  [42, 0, 66],
  [41, 0, 86],
  [41.5, 0, 93],
  [38, 0, 93],
  [37, 0, 84],
  [39, 0, 50],
  [36, 0, 16],
  [0, 0, 8],
]);

export function createClayTexture(color: string): Texture {
  return ([x, y, z]) => multiplyVector(toRgb(color), 0.92 + 0.14 * getNoise((x + y) / 40, z / 1.6));
}

export function createGlazeTexture(glazeColor: string, clayColor: string): Texture {
  return ([x, y, z]) => {
    const speckle = getNoise((x + y * 0.6) * 0.9, z * 0.9) > 0.92 ? 0.62 : 1;
    if (z < 15 + 11 * getNoise(x / 12, y / 12)) return multiplyVector(toRgb(clayColor), speckle);
    const rimRatio = clampValue((z - 84 + 30 * getNoise(x / 5, y / 5)) / 30);
    return multiplyVector(lerpVectors(toRgb(glazeColor), toRgb(GLAZE.white), rimRatio * 0.85), speckle);
  };
}

export function createMugBody(texture: Texture): Model {
  return revolveCurve((t) => {
    const [radius, , z] = MUG_PROFILE(t);
    return [radius + 0.2 * Math.sin(z * 0.7), 0, z];
  }, texture);
}

export function createMug(texture: Texture): Model {
  const handlePath = createSpline([
    [40, 0, 74],
    [58, 0, 80],
    [73, 0, 66],
    [71, 0, 44],
    [56, 0, 29],
    [41, 0, 24],
  ]);
  return [...createMugBody(texture), ...createTube(handlePath, 5.6, texture)];
}

export const WHEEL_HEIGHT = 22;

export function createPotteryWheel(): Model {
  const slipTexture: Texture = ([x, y]) =>
    lerpVectors(
      toRgb('#B9BEC4'),
      toRgb(CLAY.wet),
      clampValue(getNoise(Math.hypot(x, y) / 3, x / 90) + 0.9 - Math.hypot(x, y) / 100),
    );
  const splashPan = createSpline([
    [170, 0, 0],
    [182, 0, 36],
    [176, 0, 40],
    [164, 0, 10],
    [120, 0, 2],
  ]);
  return setGloss([...createCylinder(125, 0, WHEEL_HEIGHT, slipTexture), ...revolveCurve(splashPan, '#3F7391')], 0.3);
}

export function createSponge(): Model {
  return createEllipsoid([0, 0, 12], [28, 24, 12], ([x, y]) =>
    getNoise(x / 1.6, y / 1.6) > 0.74 ? '#B98A2C' : '#EAC257',
  );
}

export function createNeedleTool(): Model {
  return [...createCapsule([-60, 0, 4], [30, 0, 4], 4, '#C48B4C'), ...createCapsule([30, 0, 4], [76, 0, 4], 1, STEEL)];
}
