import { drawLinen, drawNoteCard, drawPlanks } from './grounds';
import { createNeedle, createScarf, createWorkingYarn, createYarnBall, YARN } from '../models/scarf';
import type { Scene } from '../rendering/drawScene';
import { transformModel } from '../rendering/surface';

const linen = drawLinen('#DDD6CA', '#9C917F');
const tabletop = drawPlanks('#9A6B47', '#4E2F1A', 130);
const spareNeedle = transformModel(createNeedle(), [-40, 32, 0], { yaw: -4 });

export const SCARF_SCENES: Record<string, Scene> = {
  'scarf-yarn': {
    view: { target: [0, 0, 24], fieldWidth: 370, elevation: 42, azimuth: 0 },
    ground:
      linen +
      drawNoteCard('translate(46 24) rotate(-8)', [
        '8 rust, 4 oatmeal',
        '8 teal, 4 oatmeal',
        '4 mustard, 4 oatmeal',
        'Repeat!',
      ]),
    models: [
      createYarnBall(YARN.rust, -98, 14, 46),
      createYarnBall(YARN.teal, -10, -24, 46),
      createYarnBall(YARN.oatmeal, -14, 84, 46),
      createYarnBall(YARN.mustard, 84, 50, 44),
      transformModel(createNeedle(), [-96, -88, 0], { yaw: -12 }),
      transformModel(createNeedle(), [-100, -102, 0], { yaw: -9 }),
    ],
  },
  'scarf-first-stripes': {
    view: { target: [14, -10, 10], fieldWidth: 390, elevation: 56, azimuth: 12 },
    ground: tabletop,
    models: [
      createScarf(15),
      spareNeedle,
      createYarnBall(YARN.teal, 100, 84, 45),
      createYarnBall(YARN.rust, -50, 104, 42),
      createWorkingYarn(YARN.teal, 100, 84),
    ],
  },
  'scarf-first-repeat': {
    view: { target: [22, -66, 10], fieldWidth: 340, elevation: 68, azimuth: -8, isPortrait: true },
    ground: linen,
    models: [
      createScarf(36),
      spareNeedle,
      createYarnBall(YARN.rust, 106, 80, 41),
      createYarnBall(YARN.mustard, 6, 92, 42),
      createWorkingYarn(YARN.rust, 106, 80),
    ],
  },
  'scarf-stitches': {
    view: { target: [10, -52, 10], fieldWidth: 200, elevation: 42, azimuth: 26 },
    ground: linen,
    models: [createScarf(28), createYarnBall(YARN.mustard, -10, 60, 42)],
  },
  'scarf-halfway': {
    view: { target: [-16, -150, 10], fieldWidth: 520, elevation: 48, azimuth: 66 },
    ground: linen,
    models: [
      createScarf(82),
      spareNeedle,
      createYarnBall(YARN.teal, -150, -50, 38),
      createYarnBall(YARN.rust, -136, -140, 36),
      createYarnBall(YARN.mustard, -140, -228, 39),
    ],
  },
};
