import { drawDust, drawNoteCard, drawPlanks } from './grounds';
import {
  createBarClamp,
  createBoard,
  createChisel,
  createHandPlane,
  createLeg,
  createOilTin,
  createShavings,
  createTable,
  createTableTop,
} from '../models/table';
import { createPencil, createRuler } from '../models/tools';
import type { Scene } from '../rendering/drawScene';
import { transformModel } from '../rendering/surface';

const bench = drawPlanks('#E6C79A', '#A47444', 150) + drawDust('#6B4A33', 520);
const floor = drawPlanks('#E4DDD0', '#A39580', 170);
const cutList = drawNoteCard('translate(270 -40) rotate(10) scale(1.3)', [
  'Top: 410 round',
  'Legs: 3 × 450',
  'Splay 12°',
  'Tenons 22 mm',
]);

export const TABLE_SCENES: Record<string, Scene> = {
  'table-boards': {
    view: { target: [60, 0, 10], fieldWidth: 800, elevation: 52, azimuth: -12 },
    ground: bench + cutList,
    models: [
      ...[-1, 0, 1].map((index) =>
        transformModel(createBoard(index + 2), [index * -22, index * 158, 0], { yaw: index * 2 }),
      ),
      transformModel(createRuler(), [-170, -40, 26], { yaw: 12 }),
      transformModel(createPencil(), [80, -150, 26], { yaw: 160 }),
    ],
  },
  'table-glue-up': {
    view: { target: [0, -20, 10], fieldWidth: 820, elevation: 42, azimuth: 28 },
    ground: bench,
    models: [
      ...[-1, 0, 1].map((index) => transformModel(createBoard(index + 2), [index * 6, index * 140, 0])),
      ...[-170, 0, 170].map((x) => transformModel(createBarClamp(), [x, 0, 0])),
    ],
  },
  'table-top': {
    view: { target: [0, 0, 30], fieldWidth: 640, elevation: 40, azimuth: -16 },
    ground: bench,
    models: [
      createTableTop('bare'),
      transformModel(createHandPlane(), [40, 50, 24], { yaw: 192 }),
      transformModel(createShavings(4, 130), [-100, -40, 24]),
      transformModel(createShavings(8, 160), [270, -120, 0]),
      transformModel(createPencil(), [-250, -40, 0], { yaw: 100 }),
    ],
  },
  'table-legs': {
    view: { target: [0, 0, 10], fieldWidth: 620, elevation: 46, azimuth: 20 },
    ground: bench,
    models: [
      ...[-1, 0, 1].map((index) =>
        transformModel(createLeg('bare', index + 1), [-220 + index * 14, index * 56, 19], { yaw: index * 2 }),
      ),
      transformModel(createChisel(), [30, -140, 0], { yaw: 172 }),
      transformModel(createShavings(14, 190), [-130, 200, 0]),
      transformModel(createRuler(), [10, 140, 0], { yaw: 8 }),
    ],
  },
  'table-dry-fit': {
    view: { target: [0, 0, 255], fieldWidth: 580, elevation: 28, azimuth: 40, isPortrait: true },
    ground: floor + drawDust('#6B4A33', 520),
    models: [createTable('bare'), createShavings(9, 520)],
  },
  'table-oiled': {
    view: { target: [0, 0, 262], fieldWidth: 900, elevation: 30, azimuth: 0 },
    ground: floor,
    models: [
      createTable('oiled'),
      transformModel(createOilTin(), [320, 130, 0]),
      transformModel(createHandPlane(), [-360, 260, 0], { yaw: 24 }),
      transformModel(createShavings(5, 170), [-340, 90, 0]),
    ],
  },
  'table-grain': {
    view: { target: [0, 0, 460], fieldWidth: 490, elevation: 42, azimuth: -8 },
    ground: floor,
    models: [createTable('oiled'), transformModel(createOilTin(), [105, 60, 464], { scale: 0.85 })],
  },
};
