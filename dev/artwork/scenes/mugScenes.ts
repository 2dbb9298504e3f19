import { drawDust, drawLinen, drawPlanks } from './grounds';
import {
  CLAY,
  createClayTexture,
  createGlazeTexture,
  createMug,
  createMugBody,
  createNeedleTool,
  createPotteryWheel,
  createSponge,
  GLAZE,
  WHEEL_HEIGHT,
} from '../models/mug';
import { createBrush, createDish } from '../models/tools';
import type { Scene } from '../rendering/drawScene';
import { getCyclicItem, type Vector } from '../rendering/math';
import { revolvePolyline } from '../rendering/primitives';
import { type Model, setGloss, type Texture, transformModel } from '../rendering/surface';

const MUG_POSITIONS: Vector[] = [
  [-64, -40, 0],
  [62, -48, 0],
  [-112, 84, 0],
  [34, 86, 0],
];

function createMugSet(textures: Texture[]): Model {
  return MUG_POSITIONS.flatMap((position, index) =>
    transformModel(createMug(getCyclicItem(textures, index)), position, { yaw: index % 2 === 0 ? 196 : -8 }),
  );
}

const canvas = drawLinen('#E2DAC8', '#A2967E') + drawDust(CLAY.wet, 260);
const shelf = drawPlanks('#5F7480', '#2C3A44', 140) + drawDust('#EDE6DA', 300);
const tabletop = drawPlanks('#D2A570', '#84552C', 130);
const firedGlazes = [GLAZE.blue, GLAZE.honey, GLAZE.green, GLAZE.blue].map((color) =>
  createGlazeTexture(color, CLAY.fired),
);

export const MUG_SCENES: Record<string, Scene> = {
  'mugs-wheel': {
    view: { target: [0, 0, 56], fieldWidth: 320, elevation: 34, azimuth: 0 },
    ground: canvas,
    models: [
      createPotteryWheel(),
      transformModel(setGloss(createMugBody(createClayTexture(CLAY.wet)), 0.4), [0, 0, WHEEL_HEIGHT]),
      transformModel(createSponge(), [84, -36, WHEEL_HEIGHT]),
    ],
  },
  'mugs-handles': {
    view: { target: [-14, 0, 40], fieldWidth: 410, elevation: 36, azimuth: 8 },
    ground: canvas,
    models: [
      createMugSet([createClayTexture(CLAY.leatherHard)]),
      transformModel(createNeedleTool(), [-10, -122, 0], { yaw: 6 }),
      transformModel(createSponge(), [152, 40, 0]),
    ],
  },
  'mugs-bisque': {
    view: { target: [-16, 16, 40], fieldWidth: 420, elevation: 56, azimuth: -14 },
    ground: shelf,
    models: [createMugSet([createClayTexture(CLAY.bisque)])],
  },
  'mugs-glazing': {
    view: { target: [-10, -20, 40], fieldWidth: 390, elevation: 32, azimuth: 20 },
    ground: shelf,
    models: [
      createMugSet([createGlazeTexture(GLAZE.unfired, CLAY.bisque)]),
      transformModel(createDish(GLAZE.unfired), [-56, -136, 0], { scale: 1.4 }),
      transformModel(createBrush(GLAZE.unfired), [70, -124, 0], { yaw: 192 }),
    ],
  },
  'mugs-fired': {
    view: { target: [-16, 6, 46], fieldWidth: 370, elevation: 27, azimuth: 4 },
    ground: tabletop,
    models: [setGloss(createMugSet(firedGlazes), 0.9)],
  },
  'mugs-first-coffee': {
    view: { target: [12, 14, 50], fieldWidth: 175, elevation: 36, azimuth: 0, isPortrait: true },
    ground: tabletop,
    models: [
      transformModel(setGloss(createMug(getCyclicItem(firedGlazes, 0)), 0.9), [0, 0, 0], { yaw: -16 }),
      revolvePolyline(
        [
          [37.4, 80],
          [0, 80],
        ],
        ([x, y]) => (Math.hypot(x, y) > 34.5 ? '#B98550' : '#4A2814'),
      ),
      transformModel(setGloss(createMug(getCyclicItem(firedGlazes, 1)), 0.9), [-52, 150, 0], { yaw: 10 }),
    ],
  },
};
