import { getRandom, type Vector } from '../rendering/math';
import { revolvePolyline } from '../rendering/primitives';
import { type Model, setGloss, type Texture, transformModel } from '../rendering/surface';

function createPaintJar(color: string): Model {
  const labelTexture: Texture = ([x, y, z]) => {
    if (z < 4 || z > 17) return color;
    if (z > 14) return '#22252E';
    if (y < 0 && Math.hypot(x + 5, z - 9) < 2.8) return color;
    const isText = y < 0 && x > 0 && ((Math.abs(z - 10.6) < 0.8 && x < 8) || (Math.abs(z - 7.6) < 0.4 && x < 6));
    return isText ? '#3A3D46' : '#FAF7EE';
  };
  const lidTexture: Texture = ([, , z], u) => (z < 31 && (u * 40) % 1 < 0.3 ? '#111216' : '#33353C');
  return setGloss(
    [
      ...revolvePolyline(
        [
          [11, 0],
          [12, 1],
          [12, 20],
          [9.5, 23],
        ],
        labelTexture,
      ),
      ...revolvePolyline(
        [
          [11.5, 23],
          [11.5, 31],
          [10.5, 32],
          [8, 32],
        ],
        lidTexture,
      ),
      ...revolvePolyline(
        [
          [8, 32],
          [0, 32.2],
        ],
        color,
      ),
    ],
    0.4,
  );
}

/** A loose row of jars along x, centered on `[x, y]`. */
export function createJarRow(colors: string[], x: number, y: number): Model {
  return colors.flatMap((color, index) => {
    const position: Vector = [x + (index - (colors.length - 1) / 2) * 28, y + getRandom(index + 3) * 12, 0];
    return transformModel(createPaintJar(color), position, { yaw: getRandom(index + 9) * 70 - 35 });
  });
}
