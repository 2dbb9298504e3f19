import { createFuselage, createPropeller, createTailplane, createWing, KIT_SCALE } from './spitfire';
import { PAINT, STAGE } from './spitfireTextures';
import { createRange } from '../rendering/math';
import { createBox, createCapsule, createCylinder, createEllipsoid, createTorus } from '../rendering/primitives';
import { addMirrorImage, mapPoints, type Model, setGloss, type Texture, transformModel } from '../rendering/surface';

/** One fuselage half, lying on its joint face. */
export function createFuselageHalf(side: 'left' | 'right'): Model {
  const fuselage = transformModel(createFuselage(STAGE.plastic), [14, 0, 1.5], {
    scale: KIT_SCALE,
    roll: side === 'left' ? 90 : -90,
  });
  return mapPoints(fuselage, ([x, y, z]) => [x, y, Math.max(1, z)]);
}

export function createSprue(): Model {
  const createRunner = (startX: number, startY: number, endX: number, endY: number, radius = 1.6) =>
    createCapsule([startX, startY, 1.6], [endX, endY, 1.6], radius, PAINT.plastic);
  return setGloss(
    [
      ...[-62, -4, 62].flatMap((y) => createRunner(-92, y, 92, y)),
      ...[-92, 92].flatMap((x) => createRunner(x, -62, x, 62)),
      ...createRunner(42, -4, 42, 62),
      ...[-50, -10, 20].flatMap((x) => createRunner(x, -62, x, 62, 0.8)),
      ...createRunner(67, -4, 67, 62, 0.8),
      ...transformModel(createWing(STAGE.plastic), [0, -32, 12], { scale: KIT_SCALE, yaw: -90 }),
      ...transformModel(createFuselageHalf('right'), [-22, 42, 0]),
      ...transformModel(createFuselageHalf('left'), [-26, 13, 0], { yaw: 180 }),
      ...transformModel(createPropeller(false), [67, 40, 1], { scale: KIT_SCALE }),
      ...transformModel(createTailplane(STAGE.plastic), [67, 77, 0], { scale: KIT_SCALE, yaw: 90 }),
    ],
    0.3,
  );
}

/** The cockpit subassembly in millimeters, instrument panel toward +x. */
export function createCockpit(isPainted: boolean): Model {
  const selectTexture = (texture: Texture) => (isPainted ? texture : PAINT.plastic);
  const green = isPainted ? PAINT.cockpit : PAINT.plastic;
  const brown = selectTexture('#8A4630');
  const black = selectTexture(PAINT.black);
  const dialTexture: Texture = ([x, y]) => {
    const dialRadius = Math.hypot(x - 2 * Math.round(x / 2), y - 2 * Math.round(y / 2));
    return x > -1 && Math.hypot(Math.round(x / 2), Math.round(y / 2)) < 2.1 && Math.abs(dialRadius - 0.65) < 0.1
      ? PAINT.white
      : PAINT.black;
  };
  const frameTexture: Texture = ([x, y], u) => {
    const isHole = Math.hypot(Math.hypot(x, y) - 5, (((u * 18) % 1) - 0.5) * 1.75) < 0.36;
    return isHole ? '#39443F' : green;
  };
  const frame = mapPoints(createTorus(5, 0.9, frameTexture), ([x, y, z]) => [x * 1.45, y, z * 0.5]);

  return [
    ...createBox([0, 0, 0], [23, 7, 1], green),
    ...[-11, -6, 8].flatMap((x) => transformModel(frame, [x, 0, 8.4], { pitch: 90 })),
    ...transformModel(createCylinder(4.9, 0, 0.7, selectTexture(dialTexture)), [7.6, 0, 10.6], { pitch: 90 }),
    ...createBox([-2, 0, 2.4], [5.6, 5.6, 0.8], brown),
    ...createEllipsoid([-4.8, 0, 7], [0.7, 3.1, 4.8], brown),
    ...createEllipsoid([-5.2, 0, 13.4], [0.7, 1.3, 1.3], black),
    ...createCapsule([3, 0, 1], [3.4, 0, 7], 0.32, green),
    ...transformModel(createTorus(0.9, 0.26, black), [3.4, 0, 8], { pitch: 90 }),
    ...addMirrorImage([
      ...createEllipsoid([-2.2, 2.8, 3.6], [3, 0.3, 1.3], brown),
      ...createBox([-4, 1.1, 3.3], [0.3, 0.8, 7.6], selectTexture('#E0D2A6')),
      ...createBox([6.5, 1.6, 1], [0.5, 1.5, 2.4], black),
      ...createRange(2).flatMap((index) =>
        createCapsule([-11, 3 + index * 1.3, 2.4 + index * 2], [8, 3 + index * 1.3, 2.4 + index * 2], 0.28, green),
      ),
    ]),
  ];
}
