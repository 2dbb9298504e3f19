import { drawCuttingMat, drawDust, drawSprayCard } from './grounds';
import { createJarRow } from '../models/paintJars';
import { createSpitfire, createWing, KIT_SCALE, createFuselage, createPropeller } from '../models/spitfire';
import { createCockpit, createFuselageHalf, createSprue } from '../models/spitfireParts';
import { PAINT, STAGE } from '../models/spitfireTextures';
import {
  createBrush,
  createDish,
  createKnife,
  createSandingStick,
  createSideCutters,
  createTapeRoll,
} from '../models/tools';
import type { Scene } from '../rendering/drawScene';
import { transformModel } from '../rendering/surface';

const mat = drawCuttingMat('#17806F');
const dustyMat = mat + drawDust('#E6EAEE', 90);
const primerCard = drawSprayCard([PAINT.black, PAINT.gray]);
const camouflageCard = drawSprayCard([PAINT.green, PAINT.gray]);

const jars = createJarRow(
  [PAINT.sky, PAINT.blue, PAINT.red, PAINT.gray, PAINT.green, PAINT.yellow, PAINT.white, '#D9742B'],
  0,
  104,
);
const brush = transformModel(createBrush(PAINT.green), [-96, -38, 0], { yaw: -22 });
const knife = transformModel(createKnife(), [92, -22, 0], { yaw: 222 });
const tape = transformModel(createTapeRoll(), [102, 52, 0]);
const sandingStick = transformModel(createSandingStick(), [-74, -58, 0], { yaw: -24 });
const waterDish = transformModel(createDish('#B5D6DC'), [-112, 62, 0]);
const fuselageHalves = [
  ...transformModel(createFuselageHalf('right'), [0, 30, 0], { yaw: 6 }),
  ...transformModel(createFuselageHalf('left'), [4, -30, 0], { yaw: 176 }),
];

export const SPITFIRE_SCENES: Record<string, Scene> = {
  'spitfire-sprue': {
    view: { target: [4, 0, 0], fieldWidth: 255, elevation: 64, azimuth: -9 },
    ground: mat,
    models: [
      createSprue(),
      jars,
      transformModel(createSideCutters(), [116, -8, 0], { yaw: 100 }),
      transformModel(createKnife(), [-30, -76, 0], { yaw: 3 }),
    ],
  },
  'spitfire-sprue-detail': {
    view: { target: [28, 18, 0], fieldWidth: 150, elevation: 42, azimuth: 24 },
    ground: mat,
    models: [createSprue(), jars],
  },
  'spitfire-cockpit-parts': {
    view: { target: [0, 4, 3], fieldWidth: 160, elevation: 48, azimuth: -14 },
    ground: dustyMat,
    models: [createCockpit(false), fuselageHalves, transformModel(createKnife(), [92, 4, 0], { yaw: 186 })],
  },
  'spitfire-cockpit-painted': {
    view: { target: [0, 0, 8], fieldWidth: 62, elevation: 27, azimuth: -36 },
    ground: mat,
    models: [
      createCockpit(true),
      createJarRow([PAINT.cockpit, '#8A4630'], 26, 32),
      transformModel(createBrush(PAINT.cockpit), [66, -19, 0], { yaw: 176 }),
    ],
  },
  'spitfire-fuselage': {
    view: { target: [-4, 14, 6], fieldWidth: 205, elevation: 40, azimuth: 12 },
    ground: mat,
    models: [
      transformModel(createFuselage(STAGE.plastic), [10, -20, 12], { scale: KIT_SCALE, pitch: 6, yaw: -6 }),
      transformModel(createWing(STAGE.plastic), [-10, 42, 12], { scale: KIT_SCALE, yaw: -84 }),
      tape,
      knife,
      jars,
    ],
  },
  'spitfire-wings-on': {
    view: { target: [-6, 8, 8], fieldWidth: 200, elevation: 46, azimuth: -6 },
    ground: mat,
    models: [createSpitfire(STAGE.plastic, -52), tape, knife, jars],
  },
  'spitfire-filler': {
    view: { target: [0, 0, 6], fieldWidth: 185, elevation: 72, azimuth: 8, isPortrait: true },
    ground: dustyMat,
    models: [createSpitfire(STAGE.filled, -72), sandingStick, knife, jars],
  },
  'spitfire-wing-root': {
    view: { target: [0, 2, 10], fieldWidth: 125, elevation: 40, azimuth: 10 },
    ground: dustyMat,
    models: [createSpitfire(STAGE.filled, 205), sandingStick],
  },
  'spitfire-primer': {
    view: { target: [6, 10, 8], fieldWidth: 185, elevation: 38, azimuth: 8 },
    ground: primerCard,
    models: [createSpitfire(STAGE.primed, 228), jars, tape],
  },
  'spitfire-preshade': {
    view: { target: [-4, 8, 8], fieldWidth: 200, elevation: 62, azimuth: -10 },
    ground: primerCard,
    models: [createSpitfire(STAGE.preshaded, -76), jars, tape],
  },
  'spitfire-gray': {
    view: { target: [-6, 10, 8], fieldWidth: 205, elevation: 35, azimuth: 4 },
    ground: primerCard,
    models: [createSpitfire(STAGE.gray, -42), jars, tape],
  },
  'spitfire-camouflage': {
    view: { target: [4, 8, 8], fieldWidth: 200, elevation: 52, azimuth: 6 },
    ground: camouflageCard,
    models: [createSpitfire(STAGE.camouflage, 242), jars, brush, tape],
  },
  'spitfire-camouflage-detail': {
    view: { target: [-6, 0, 10], fieldWidth: 145, elevation: 33, azimuth: -14 },
    ground: camouflageCard,
    models: [createSpitfire(STAGE.camouflage, 22), jars],
  },
  'spitfire-masking': {
    view: { target: [4, 8, 8], fieldWidth: 200, elevation: 50, azimuth: 14 },
    ground: mat,
    models: [createSpitfire(STAGE.masked, -48), tape, knife, jars],
  },
  'spitfire-stripes': {
    view: { target: [4, 8, 8], fieldWidth: 185, elevation: 42, azimuth: -10 },
    ground: mat,
    models: [createSpitfire(STAGE.striped, 222), tape, brush, jars],
  },
  'spitfire-propeller': {
    view: { target: [0, 8, 6], fieldWidth: 100, elevation: 38, azimuth: 10 },
    ground: mat,
    models: [
      transformModel(createPropeller(true), [0, 0, 0], { scale: KIT_SCALE }),
      createJarRow([PAINT.sky, PAINT.yellow, PAINT.black], -8, 40),
      transformModel(createBrush(PAINT.yellow), [78, -2, 0], { yaw: 200 }),
    ],
  },
  'spitfire-decals': {
    view: { target: [-4, -2, 19], fieldWidth: 168, elevation: 33, azimuth: -6 },
    ground: mat,
    models: [createSpitfire(STAGE.decals, -44), jars, brush, knife, tape, waterDish],
  },
  'spitfire-decals-top': {
    view: { target: [2, 8, 14], fieldWidth: 230, elevation: 68, azimuth: 8 },
    ground: mat,
    models: [createSpitfire(STAGE.decals, 252), jars, brush, knife, waterDish],
  },
  'spitfire-on-wheels': {
    view: { target: [2, 0, 20], fieldWidth: 170, elevation: 31, azimuth: 6 },
    ground: camouflageCard,
    models: [createSpitfire(STAGE.decals, 226), jars],
  },
};
