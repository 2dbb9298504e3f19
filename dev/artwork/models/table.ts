import { STEEL } from './tools';
import { createRange, createSpline, getNoise, getRandom, lerpVectors, TAU } from '../rendering/math';
import {
  createBox,
  createCapsule,
  createCylinder,
  createEllipsoid,
  revolveCurve,
  revolvePolyline,
} from '../rendering/primitives';
import { createSurface, type Model, setGloss, type Texture, toRgb, transformModel } from '../rendering/surface';

type Finish = 'bare' | 'oiled';

const LEG_LENGTH = 450;
const BRASS = '#D9B25A';

/** The grain runs along x. Each `seed` gives a different board. */
function createWalnutTexture(finish: Finish, seed: number): Texture {
  const [darkColor, lightColor] = finish === 'oiled' ? ['#41241A', '#935C36'] : ['#634838', '#A5866B'];
  return ([x, y, z]) => {
    const crossGrainOffset = y + z * 0.8 + seed * 300;
    const figure = getNoise(x / 330 + seed, crossGrainOffset / 70);
    const ring = (figure * 9 + crossGrainOffset / 26 + 1000) % 1;
    return lerpVectors(
      toRgb(darkColor),
      toRgb(lightColor),
      0.34 * ring + 0.36 * figure + 0.3 * getNoise(x / 45, crossGrainOffset / 2.2),
    );
  };
}

export const createBoard = (seed: number): Model =>
  createBox([0, 0, 0], [480, 139, 26], createWalnutTexture('bare', seed));

export function createTableTop(finish: Finish): Model {
  const top = revolvePolyline(
    [
      [0, 0],
      [186, 0],
      [205, 13],
      [205, 21],
      [202, 24],
      [0, 24],
    ],
    createWalnutTexture(finish, 2),
  );
  return setGloss(top, finish === 'oiled' ? 0.3 : 0.03);
}

/** A tapered leg along +x, with its tenon at the origin. */
export function createLeg(finish: Finish, seed: number): Model {
  const texture = createWalnutTexture(finish, seed);
  const profile = createSpline([
    [15, 0, 0],
    [19, 0, 110],
    [16, 0, 280],
    [10, 0, LEG_LENGTH],
  ]);
  const shaft = createSurface((u, v) => {
    const [radius, , x] = profile(v);
    return [x, radius * Math.cos(u * TAU), radius * Math.sin(u * TAU)];
  }, texture);
  const ends = [
    ...createCylinder(11, -16, 0, texture),
    ...createCylinder(15, 0, 1, texture),
    ...setGloss(createCylinder(11.6, LEG_LENGTH - 26, LEG_LENGTH + 1, BRASS), 0.6),
  ];
  return [...shaft, ...transformModel(ends, [0, 0, 0], { pitch: -90 })];
}

export function createTable(finish: Finish): Model {
  const legs = createRange(3).flatMap((index) => {
    const leg = transformModel(createLeg(finish, index), [115, 0, 442], { pitch: -78 });
    const stretcher = createCapsule([0, 0, 220], [160, 0, 220], 9, createWalnutTexture(finish, index));
    return transformModel([...leg, ...stretcher], [0, 0, 0], { yaw: index * 120 - 42 });
  });
  return [...legs, ...transformModel(createTableTop(finish), [0, 0, 440], { yaw: 20 })];
}

/** A bar clamp along y that spans a 420 mm panel. */
export function createBarClamp(): Model {
  return setGloss(
    [
      ...createCapsule([0, -300, 40], [0, 290, 40], 8, STEEL),
      ...[-227, 227].flatMap((y) => createBox([0, y, 0], [40, 32, 58], '#D2452F')),
      ...createCapsule([-38, -296, 34], [38, -296, 46], 5, '#4A4F58'),
    ],
    0.5,
  );
}

export function createHandPlane(): Model {
  const handleColor = '#A24E2A';
  return setGloss(
    [
      ...createBox([0, 0, 0], [230, 56, 9], '#24403A'),
      ...[-28, 28].flatMap((y) => [
        ...createBox([0, y, 0], [230, 4, 14], STEEL),
        ...createEllipsoid([10, y, 20], [58, 3, 20], STEEL),
      ]),
      ...transformModel(createBox([-48, 0, 0], [96, 46, 6], STEEL), [40, 0, 8], { pitch: -45 }),
      ...createEllipsoid([8, 0, 50], [8, 8, 8], BRASS),
      ...transformModel(
        revolveCurve(
          createSpline([
            [14, 0, 9],
            [9, 0, 22],
            [19, 0, 42],
            [13, 0, 56],
            [0, 0, 60],
          ]),
          handleColor,
        ),
        [86, 0, 0],
      ),
      ...createCapsule([-82, 0, 18], [-58, 0, 82], 13, handleColor),
      ...createEllipsoid([-68, 0, 90], [27, 13, 8], handleColor),
    ],
    0.45,
  );
}

export function createChisel(): Model {
  return setGloss(
    [
      ...createCapsule([-110, 0, 13], [-20, 0, 13], 13, '#D9A45C'),
      ...createCapsule([-14, 0, 12], [0, 0, 12], 9, BRASS),
      ...createBox([60, 0, 8], [120, 18, 4], STEEL),
    ],
    0.4,
  );
}

export function createOilTin(): Model {
  const labelTexture: Texture = ([x, y, z]) => {
    if (z < 8 || z > 82) return STEEL;
    return y < 0 && Math.hypot(x, (z - 45) * 1.3) < 28 ? '#F2E6C4' : '#1F5C4A';
  };
  return setGloss([...createCylinder(42, 0, 90, labelTexture), ...createCylinder(15, 90, 104, '#C9412F')], 0.5);
}

/** Curled shavings, scattered over a square of side `spread`. */
export function createShavings(count: number, spread: number): Model {
  const getPoint = (u: number, v: number) =>
    [(17 - 7 * u) * Math.cos(u * 14), u * 34 + v * 13, 17 + (17 - 7 * u) * Math.sin(u * 14)] as const;
  const curl = [...createSurface(getPoint, '#A98262'), ...createSurface((u, v) => getPoint(u, 1 - v), '#966F52')];
  return createRange(count).flatMap((index) =>
    transformModel(curl, [(getRandom(index + 1) - 0.5) * spread, (getRandom(index + 31) - 0.5) * spread, 0], {
      yaw: index * 77,
      scale: 0.6 + 0.5 * getRandom(index + 61),
    }),
  );
}
