import { BLACK_PLASTIC, STEEL } from './tools';
import { createRange, createSpline, getCyclicItem, getNoise, multiplyVector, type Vector } from '../rendering/math';
import { createBox, createCapsule, createCylinder, createEllipsoid, createTube } from '../rendering/primitives';
import { type Model, setGloss, type Texture, toRgb, transformModel } from '../rendering/surface';

const BAND_COLORS = ['#7A3E1D', '#1F1F22', '#D8432E', '#E88A22', '#6C48B8'];
const WIRE_COLORS = ['#D8432E', '#26272C', '#EFC23A', '#3E86D6'];
const ENCLOSURE_HEIGHT = 31;
const KNOB_POSITIONS: Vector[] = [
  [-15, 36, ENCLOSURE_HEIGHT],
  [15, 36, ENCLOSURE_HEIGHT],
];
const SWITCH_POSITION: Vector = [0, -32, ENCLOSURE_HEIGHT];
const LED_POSITION: Vector = [0, 14, ENCLOSURE_HEIGHT];

export function createResistor(seed: number, leadLength: number): Model {
  const bandTexture: Texture = ([x]) =>
    Math.abs(x) < 2.4 && (x + 2.4) % 1.3 < 0.65
      ? getCyclicItem(BAND_COLORS, seed + Math.floor((x + 2.4) / 1.3))
      : '#E2C592';
  return [
    ...createCapsule([-2.4, 0, 1.4], [2.4, 0, 1.4], 1.4, bandTexture),
    ...createCapsule([-leadLength, 0, 1], [leadLength, 0, 1], 0.35, STEEL),
  ];
}

/** The capacitors and transistors, in their positions on the circuit board. */
export function createTallComponents(): Model {
  const sleeveTexture: Texture = ([x, y, z]) => {
    if (z > 10.9 && Math.hypot(x, y) < 2.6) return STEEL;
    return x > 2.9 ? '#DDE3EA' : '#2850A8';
  };
  return setGloss(
    [
      ...[-18, 18].flatMap((x) => transformModel(createCylinder(3.4, 0, 11, sleeveTexture), [x, 10, 0])),
      ...[-6, 6].flatMap((x) =>
        transformModel([...createCylinder(4.3, 0, 1.4, STEEL), ...createCylinder(3.7, 1.4, 7, STEEL)], [x, 9, 0]),
      ),
      ...createBox([17, -3, 0], [8, 3.4, 6.5], '#D8432E'),
      ...createBox([17, -10, 0], [8, 3.4, 6.5], '#EFC23A'),
    ],
    0.5,
  );
}

export function createCircuitBoard(): Model {
  return setGloss(
    createBox([0, 0, 0], [52, 38, 1.6], ([x, y]) => {
      const [column, row] = [Math.round(x / 5.5), Math.round(y / 5)];
      const padRadius = Math.hypot(x - column * 5.5, y - row * 5);
      if (Math.abs(x) > 24 || Math.abs(y) > 17) return '#17703F';
      if (padRadius < 1.2) return padRadius < 0.45 ? BLACK_PLASTIC : '#E2C067';
      const isTrace = Math.abs(y - row * 5) < 0.5 && (Math.floor(x / 5.5) + row) % 3 !== 0;
      return isTrace ? '#3BA566' : '#17703F';
    }),
    0.3,
  );
}

export function createPopulatedBoard(): Model {
  const resistors = createRange(6).flatMap((index) =>
    transformModel(createResistor(index, 5.5), [index < 3 ? -16.5 : 0, (index % 3) * -5, 1.6]),
  );
  const wires = WIRE_COLORS.flatMap((color, index) => {
    const x = index * 11 - 16.5;
    return createTube(
      createSpline([
        [x, -15, 1],
        [x * 1.1, -20, 6],
        [x * 1.6, -32, 1],
        [x * 2.4 + 10, -48, 1],
      ]),
      0.8,
      color,
    );
  });
  return [...createCircuitBoard(), ...resistors, ...wires, ...transformModel(createTallComponents(), [0, 0, 1.6])];
}

function createEnclosure(texture: Texture): Model {
  const cornerRadius = 4;
  const corners = [-27, 27].flatMap((x) =>
    [-52, 52].flatMap((y) => createCapsule([x, y, 3], [x, y, 27], cornerRadius, texture)),
  );
  const topEdges = [-1, 1].flatMap((side) => [
    ...createCapsule([27 * side, -52, 27], [27 * side, 52, 27], cornerRadius, texture),
    ...createCapsule([-27, 52 * side, 27], [27, 52 * side, 27], cornerRadius, texture),
  ]);
  const panelSizes: Vector[] = [
    [62, 104, 27],
    [54, 112, 27],
    [54, 104, ENCLOSURE_HEIGHT],
  ];
  return setGloss([...corners, ...topEdges, ...panelSizes.flatMap((size) => createBox([0, 0, 0], size, texture))], 0.3);
}

export function createDrilledEnclosure(): Model {
  const holePositions = [...KNOB_POSITIONS, SWITCH_POSITION, LED_POSITION];
  return createEnclosure(([x, y, z]) => {
    const isHole =
      holePositions.some(([holeX, holeY]) => Math.hypot(x - holeX, y - holeY) < 4) || Math.hypot(y, z - 15) < 4.6;
    return isHole ? '#1D1F24' : multiplyVector(toRgb(STEEL), 0.95 + 0.1 * getNoise((x + z) * 1.5, y / 14));
  });
}

export function createPedal(): Model {
  const sunburstTexture: Texture = ([x, y, z]) => {
    if (z < ENCLOSURE_HEIGHT - 0.1 || Math.abs(x) > 25 || y < -50 || y > 20) return '#E8642C';
    if (Math.hypot(x, y + 32) < 14) return '#F6C445';
    return Math.sin(Math.atan2(x, y + 32) * 14) > 0 ? '#F8EBCB' : '#E8642C';
  };
  const knobCapTexture: Texture = ([x, y]) => (Math.abs(x) < 0.7 && y > 1 ? '#FFFFFF' : BLACK_PLASTIC);
  const knob = [...createCylinder(10.5, 0, 4, BLACK_PLASTIC), ...createCylinder(8, 4, 15, knobCapTexture)];
  const footswitch = [
    ...createCylinder(8.5, 0, 2.5, STEEL),
    ...createCylinder(5.5, 2.5, 9, '#8A919B'),
    ...createCylinder(5, 9, 15, '#D5DAE0'),
  ];
  const jack = createCylinder(6.5, 0, 4, ([x, y]) => (Math.hypot(x, y) < 3.3 ? BLACK_PLASTIC : STEEL));
  const hardware = [
    ...KNOB_POSITIONS.flatMap((position, index) => transformModel(knob, position, { yaw: 30 - index * 130 })),
    ...transformModel(footswitch, SWITCH_POSITION),
    ...createEllipsoid(LED_POSITION, [2.8, 2.8, 4], '#FF2E2E'),
    ...[-1, 1].flatMap((side) => transformModel(jack, [31 * side, 0, 15], { pitch: -90 * side })),
  ];
  return [...createEnclosure(sunburstTexture), ...setGloss(hardware, 0.6)];
}

/** A plug in the pedal's right-hand jack, with its cable. */
export function createGuitarCable(): Model {
  return setGloss(
    [
      ...createCapsule([39, 0, 15], [64, 0, 15], 5.5, STEEL),
      ...createTube(
        createSpline([
          [64, 0, 15],
          [90, 6, 9],
          [108, 46, 3],
          [72, 104, 3],
          [120, 220, 3],
        ]),
        3,
        BLACK_PLASTIC,
      ),
    ],
    0.5,
  );
}
