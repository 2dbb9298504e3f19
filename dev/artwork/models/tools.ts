import { createSpline } from '../rendering/math';
import {
  createBox,
  createCapsule,
  createCylinder,
  createTube,
  revolveCurve,
  revolvePolyline,
} from '../rendering/primitives';
import {
  addMirrorImage,
  createSurface,
  type Model,
  setGloss,
  type Texture,
  transformModel,
} from '../rendering/surface';

export const STEEL = '#B4BAC2';
export const BLACK_PLASTIC = '#26272C';

export function createBrush(paintColor: string): Model {
  const parts = [
    ...revolveCurve(
      createSpline([
        [0.8, 0, -80],
        [2.2, 0, -30],
        [2.8, 0, 15],
        [2, 0, 42],
      ]),
      '#B8322A',
    ),
    ...revolvePolyline(
      [
        [2.1, 42],
        [1.4, 58],
      ],
      STEEL,
    ),
    ...revolveCurve(
      createSpline([
        [1.3, 0, 58],
        [1.7, 0, 62],
        [0, 0, 71],
      ]),
      paintColor,
    ),
  ];
  return transformModel(setGloss(parts, 0.6), [0, 0, 2.8], { pitch: -90 });
}

export function createKnife(): Model {
  const handleTexture: Texture = ([, , z]) => (z > 22 && z % 1.4 < 0.6 ? '#5E646C' : STEEL);
  return setGloss(
    [
      ...transformModel(createCylinder(3.6, -70, 42, handleTexture), [0, 0, 3.6], { pitch: -90 }),
      ...createSurface(
        (u, v) => [42 + u * 26, 3 - (1 - v) * 6.5 * (1 - u), 3.6],
        (_point, _u, v) => (v < 0.25 ? '#F4F6F8' : '#AAB1BA'),
      ),
    ],
    0.7,
  );
}

export function createSideCutters(): Model {
  return setGloss(
    [
      ...addMirrorImage([
        ...createTube(
          createSpline([
            [-12, 5, 4],
            [-35, 15, 4],
            [-60, 19, 4],
            [-82, 16, 4],
          ]),
          4,
          '#E2582B',
        ),
        ...createCapsule([-80, 16.4, 4], [-83, 15.8, 4], 4, '#E2582B'),
        ...createCapsule([-13, 5.3, 4], [0, 1, 4], 2.6, '#636973'),
        ...transformModel(
          revolvePolyline(
            [
              [3.6, 0],
              [3, 9],
              [0, 20],
            ],
            '#8A919B',
          ),
          [2, 3, 4],
          { pitch: -90 },
        ),
      ]),
      ...createCylinder(6, 1, 7.8, '#636973'),
      ...createCylinder(2.4, 7.8, 8.6, STEEL),
    ],
    0.5,
  );
}

export function createTapeRoll(): Model {
  const texture: Texture = ([x, y]) => (Math.hypot(x, y) < 14.5 ? '#EFE6D2' : '#F0C445');
  return revolvePolyline(
    [
      [20, 0],
      [20, 10],
      [13, 10],
      [13, 0],
    ],
    texture,
  );
}

export function createSandingStick(): Model {
  return createBox([0, 0, 0], [90, 13, 4], ([x, , z]) => {
    if (z < 3.4) return '#F4F1EC';
    return x > 0 ? '#E58AA2' : '#4E5561';
  });
}

export function createPencil(): Model {
  const tip = revolvePolyline(
    [
      [4, 60],
      [0, 80],
    ],
    ([, , z]) => (z > 74 ? BLACK_PLASTIC : '#E8C99A'),
  );
  return transformModel([...createCylinder(4, -80, 60.4, '#E8B020'), ...tip], [0, 0, 4], { pitch: -90 });
}

export function createRuler(): Model {
  return createBox([150, 0, 0], [300, 28, 1.5], ([x, y]) =>
    x % 10 < 1.2 && y > (x % 50 < 2 ? -2 : 6) ? BLACK_PLASTIC : '#C9CED4',
  );
}

export function createDish(liquidColor: string): Model {
  const bowl = revolveCurve(
    createSpline([
      [16, 0, 0],
      [23, 0, 4],
      [26, 0, 10],
      [24.5, 0, 10],
      [22, 0, 6],
    ]),
    '#F5F3EE',
  );
  const liquid = revolvePolyline(
    [
      [22.2, 6.1],
      [0, 6.1],
    ],
    liquidColor,
  );
  return setGloss([...bowl, ...liquid], 0.6);
}
