import {
  createCanopyTexture,
  createFuselageTexture,
  createTailTexture,
  createWingTexture,
  PAINT,
  STAGE,
} from './spitfireTextures';
import { STEEL } from './tools';
import { createRange, createSpline, TAU, type Vector } from '../rendering/math';
import { createCapsule, createEllipsoid, createTorus, revolveCurve } from '../rendering/primitives';
import {
  addMirrorImage,
  createSurface,
  type Model,
  setGloss,
  type Texture,
  transformModel,
} from '../rendering/surface';

/** Parts are in meters of the full-size aircraft, nose toward +x. This factor gives millimeters at 1/72. */
export const KIT_SCALE = 1000 / 72;

type Section = [x: number, halfWidth: number, topZ: number, bottomZ: number];

const FUSELAGE_SECTIONS: Section[] = [
  [3.25, 0.3, 0.3, -0.31],
  [2.85, 0.38, 0.39, -0.5],
  [2.2, 0.42, 0.44, -0.68],
  [1.4, 0.44, 0.47, -0.8],
  [0.5, 0.45, 0.52, -0.86],
  [-0.4, 0.44, 0.54, -0.85],
  [-1.3, 0.4, 0.6, -0.77],
  [-2.3, 0.33, 0.56, -0.62],
  [-3.4, 0.24, 0.45, -0.43],
  [-4.4, 0.14, 0.38, -0.26],
  [-5.1, 0.01, 0.3, -0.14],
];

const CANOPY_SECTIONS: Section[] = [
  [0.45, 0.12, 0.5, 0.2],
  [0, 0.29, 0.83, 0.1],
  [-0.4, 0.32, 0.9, 0.1],
  [-0.85, 0.29, 0.83, 0.1],
  [-1.5, 0.23, 0.72, 0.1],
  [-2.3, 0.15, 0.59, 0.1],
  [-3.1, 0.05, 0.45, 0.1],
];

function loftSections(sections: Section[], texture: Texture): Model {
  const upperCurve = createSpline(sections.map(([x, halfWidth, topZ]) => [x, halfWidth, topZ]));
  const lowerCurve = createSpline(sections.map(([x, halfWidth, , bottomZ]) => [x, halfWidth, bottomZ]));
  return createSurface((u, v) => {
    const [x, halfWidth, topZ] = upperCurve(u);
    const bottomZ = lowerCurve(u)[2];
    return [x, -halfWidth * Math.sin(v * TAU), bottomZ + ((topZ - bottomZ) * (1 + Math.cos(v * TAU))) / 2];
  }, texture);
}

/** An elliptical wing pair. `root` is the point at 32% of the root chord. */
function createEllipticalWing(
  root: Vector,
  halfSpan: number,
  rootChord: number,
  dihedralSlope: number,
  texture: Texture,
): Model {
  return createSurface((u, v) => {
    const y = halfSpan * Math.cos(u * Math.PI);
    const chord = rootChord * Math.sin(u * Math.PI);
    const chordRatio = (1 - Math.cos(v * TAU)) / 2;
    const filletLength = dihedralSlope > 0 ? 1.5 * Math.exp(-5 * y * y) * chordRatio ** 3 : 0;
    const thickness = -0.075 * chord * Math.sin(v * TAU) * (1 - 0.7 * chordRatio);
    return [root[0] + chord * (0.32 - chordRatio) - filletLength, y, root[2] + Math.abs(y) * dihedralSlope + thickness];
  }, texture);
}

export const createWing = (stage: number): Model =>
  createEllipticalWing([0.85, 0, -0.66], 5.61, 2.6, 0.105, createWingTexture(stage));

export const createTailplane = (stage: number): Model =>
  createEllipticalWing([-4.65, 0, 0.24], 1.62, 1.2, 0, createTailTexture(stage));

export function createFuselage(stage: number): Model {
  // Each point is [leading edge x, trailing edge x, z].
  const finOutline = createSpline([
    [-5, -5.15, -0.17],
    [-4.5, -5.55, 0.05],
    [-4, -5.7, 0.38],
    [-4.38, -5.68, 0.72],
    [-4.56, -5.54, 1.1],
    [-4.76, -5.32, 1.38],
    [-5.02, -5.04, 1.47],
  ]);
  const fin = createSurface((u, v) => {
    const [leadingX, trailingX, z] = finOutline(v);
    const chord = leadingX - trailingX;
    return [trailingX + (chord * (1 + Math.cos(u * TAU))) / 2, 0.05 * chord * Math.sin(u * TAU), z];
  }, createTailTexture(stage));
  const noseCap = createEllipsoid([3.25, 0, 0], [0.03, 0.3, 0.305], ([, y, z]) =>
    Math.hypot(y, z) < 0.08 ? PAINT.black : PAINT.plastic,
  );
  return [...loftSections(FUSELAGE_SECTIONS, createFuselageTexture(stage)), ...fin, ...noseCap];
}

/** The propeller axis is z. */
export function createPropeller(isPainted: boolean): Model {
  const bladeTexture: Texture = ([x]) => (x > 1.46 ? PAINT.yellow : PAINT.black);
  const blade = createEllipsoid([0.88, 0, 0], [0.76, 0.135, 0.035], isPainted ? bladeTexture : PAINT.plastic);
  return [
    ...createRange(4).flatMap((index) => transformModel(blade, [0, 0, 0.18], { roll: 25, yaw: 35 + index * 90 })),
    ...revolveCurve(
      (t) => [0.31 * (1 - t ** 2.6), 0, 0.66 * Math.sin((t * Math.PI) / 2)],
      isPainted ? PAINT.sky : PAINT.plastic,
    ),
  ];
}

function createUndercarriage(): Model {
  const wheel = [...createTorus(0.22, 0.1, PAINT.black), ...createEllipsoid([0, 0, 0], [0.17, 0.17, 0.08], STEEL)];
  return [
    ...addMirrorImage([
      ...transformModel(wheel, [1.5, 0.98, -1.7], { roll: 90 }),
      ...createCapsule([1.2, 0.72, -0.72], [1.5, 0.85, -1.7], 0.05, STEEL),
      ...createEllipsoid([1.33, 0.92, -1.12], [0.2, 0.025, 0.44], PAINT.primer),
    ]),
    ...createCapsule([-4.55, 0, -0.2], [-4.8, 0, -0.5], 0.04, STEEL),
    ...createEllipsoid([-4.8, 0, -0.5], [0.14, 0.06, 0.14], PAINT.black),
  ];
}

/** The assembled kit at `stage`, in millimeters, resting on the work surface. */
export function createSpitfire(stage: number, yaw: number): Model {
  const isComplete = stage >= STAGE.decals;
  const detailColor = stage >= STAGE.gray ? PAINT.gray : PAINT.plastic;
  const exhausts = createRange(6).flatMap((index) =>
    createCapsule(
      [2.8 - index * 0.19, 0.34, 0.13],
      [2.7 - index * 0.19, 0.47, 0.11],
      0.052,
      isComplete ? '#7A4A32' : detailColor,
    ),
  );
  const cannon = [
    ...createCapsule([1.6, 2.05, -0.44], [2, 2.05, -0.44], 0.062, detailColor),
    ...createCapsule([2, 2.05, -0.44], [2.45, 2.05, -0.44], 0.035, detailColor),
  ];
  const airframe = [
    ...setGloss([...createFuselage(stage), ...createWing(stage), ...createTailplane(stage)], isComplete ? 0.22 : 0.1),
    ...setGloss(loftSections(CANOPY_SECTIONS, createCanopyTexture(stage)), isComplete ? 0.45 : 0.1),
    ...addMirrorImage([...exhausts, ...cannon]),
  ];
  if (!isComplete) return transformModel(airframe, [0, 0, 12], { scale: KIT_SCALE, pitch: 6, yaw });

  const propeller = transformModel(createPropeller(true), [3.25, 0, 0], { pitch: -90 });
  return transformModel([...airframe, ...propeller, ...createUndercarriage()], [0, 0, 23], {
    scale: KIT_SCALE,
    pitch: 12.3,
    yaw,
  });
}
