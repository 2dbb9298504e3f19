import { drawCuttingMat, drawDust, drawNoteCard, drawPlanks } from './grounds';
import {
  createCircuitBoard,
  createDrilledEnclosure,
  createGuitarCable,
  createPedal,
  createPopulatedBoard,
  createResistor,
  createTallComponents,
} from '../models/pedal';
import { createPencil, createRuler, createSideCutters } from '../models/tools';
import type { Scene } from '../rendering/drawScene';
import { createRange } from '../rendering/math';
import { transformModel } from '../rendering/surface';

const mat = drawCuttingMat('#2F62A3');
const partList = drawNoteCard('translate(-84 -62) rotate(-5) scale(0.7)', [
  'Q1 gain 74',
  'Q2 gain 118',
  '33k, 8k2, 100k, 470R',
  'Bias to 4.5 V',
]);

export const PEDAL_SCENES: Record<string, Scene> = {
  'pedal-parts': {
    view: { target: [0, 8, 0], fieldWidth: 185, elevation: 60, azimuth: -4 },
    ground: mat + partList,
    models: [
      transformModel(createCircuitBoard(), [-38, -22, 0], { yaw: 6 }),
      transformModel(createTallComponents(), [34, 28, 0]),
      ...createRange(6).map((index) =>
        transformModel(createResistor(index, 24), [36, 2 - index * 8, 0], { yaw: 5 * Math.sin(index * 2) }),
      ),
    ],
  },
  'pedal-board': {
    view: { target: [0, -4, 3], fieldWidth: 92, elevation: 42, azimuth: 22 },
    ground: mat,
    models: [createPopulatedBoard()],
  },
  'pedal-enclosure': {
    view: { target: [14, 0, 12], fieldWidth: 235, elevation: 48, azimuth: 32 },
    ground: mat + drawDust('#E6EAEE', 130),
    models: [
      createDrilledEnclosure(),
      transformModel(createPopulatedBoard(), [78, 30, 0], { yaw: 10 }),
      transformModel(createPencil(), [-54, -10, 0], { yaw: -84 }),
      transformModel(createRuler(), [-92, -150, 0], { yaw: 88 }),
      transformModel(createSideCutters(), [30, 86, 0], { yaw: 200 }),
    ],
  },
  'pedal-finished': {
    view: { target: [0, 0, 22], fieldWidth: 195, elevation: 44, azimuth: 28 },
    ground: drawPlanks('#4F7F88', '#1F3A42', 90),
    models: [createPedal(), createGuitarCable(), transformModel(createGuitarCable(), [0, 0, 0], { yaw: 180 })],
  },
};
