import { type Camera, getDirection } from './camera';
import {
  addVectors,
  clampValue,
  createRange,
  getCrossProduct,
  getDotProduct,
  multiplyVector,
  normalizeVector,
  subtractVectors,
  type Vector,
} from './math';
import type { Model, Rgb, Surface } from './surface';
import { sampleSurface } from './tessellation';

interface Light {
  direction: Vector;
  intensity: number;
  isKey: boolean;
}

const SHADOW_MAP_SIZE = 900;
const SHADOW_TEXEL_PX = 5;
const GOLDEN_ANGLE = 2.4;

/** Returns a cluster of key lights left of the camera, and a ring of fill lights. */
export function getLights({ view }: Camera): Light[] {
  const keyLights = createRange(7).map((index) => {
    const spread = 4.5 * Math.sqrt(index);
    const azimuth = view.azimuth - 70 + 1.4 * spread * Math.cos(index * GOLDEN_ANGLE);
    return {
      direction: getDirection(azimuth, 50 + spread * Math.sin(index * GOLDEN_ANGLE)),
      intensity: 0.093,
      isKey: true,
    };
  });
  const fillLights = createRange(10).map((index) => ({
    direction: getDirection(view.azimuth + index * 36, index % 2 === 0 ? 30 : 60),
    intensity: index === 0 ? 0.26 : 0.052,
    isKey: false,
  }));
  return [...keyLights, ...fillLights];
}

/** Builds a shadow map and returns a function that gives the light's visibility at a point, in [0, 1]. */
function createShadowMap(points: Vector[], { direction }: Light, texelSize: number) {
  const columnAxis = multiplyVector(normalizeVector(getCrossProduct(direction, [0.3, 0.2, 1])), 1 / texelSize);
  const rowAxis = getCrossProduct(direction, columnAxis);
  const heights = new Float32Array(SHADOW_MAP_SIZE ** 2).fill(-Infinity);
  const getIndex = (column: number, row: number) =>
    (row + SHADOW_MAP_SIZE / 2) * SHADOW_MAP_SIZE + column + SHADOW_MAP_SIZE / 2;

  for (const point of points) {
    const index = getIndex(Math.round(getDotProduct(point, columnAxis)), Math.round(getDotProduct(point, rowAxis)));
    heights[index] = Math.max(heights[index] ?? -Infinity, getDotProduct(point, direction));
  }

  const sampleTexel = (index: number, height: number) => Number(height >= (heights[index] ?? -Infinity));
  const sampleRow = (index: number, ratio: number, height: number) =>
    sampleTexel(index, height) * (1 - ratio) + sampleTexel(index + 1, height) * ratio;

  return (point: Vector): number => {
    const column = getDotProduct(point, columnAxis);
    const row = getDotProduct(point, rowAxis);
    const height = getDotProduct(point, direction) + texelSize;
    const index = getIndex(Math.floor(column), Math.floor(row));
    const columnRatio = column - Math.floor(column);
    const rowRatio = row - Math.floor(row);
    return (
      sampleRow(index, columnRatio, height) * (1 - rowRatio) +
      sampleRow(index + SHADOW_MAP_SIZE, columnRatio, height) * rowRatio
    );
  };
}

function getNormal({ getPoint }: Surface, u: number, v: number): Vector {
  // Tangents vanish at poles, so sample just inside the parameter range.
  const innerU = clampValue(u, 0.001, 0.998);
  const innerV = clampValue(v, 0.001, 0.998);
  const point = getPoint(innerU, innerV);
  return normalizeVector(
    getCrossProduct(
      subtractVectors(getPoint(innerU + 0.001, innerV), point),
      subtractVectors(getPoint(innerU, innerV + 0.001), point),
    ),
  );
}

export type Shader = (surface: Surface, u: number, v: number) => Rgb;

/** Returns a Blinn-Phong shader that includes the shadows that `model` casts on itself. */
export function createShader(model: Model, camera: Camera): Shader {
  const texelSize = SHADOW_TEXEL_PX * camera.mmPerPixel;
  const points = model.flatMap((surface) =>
    sampleSurface(surface, texelSize * 0.55)
      .flat()
      .map(({ point }) => point),
  );
  const viewDirection = normalizeVector(subtractVectors(camera.position, camera.view.target));
  const lights = getLights(camera).map((light) => ({
    ...light,
    halfVector: normalizeVector(addVectors(light.direction, viewDirection)),
    getVisibility: createShadowMap(points, light, texelSize),
  }));

  return (surface, u, v) => {
    const normal = getNormal(surface, u, v);
    const biasedPoint = addVectors(surface.getPoint(u, v), multiplyVector(normal, texelSize * 1.4));
    let diffuse = 0.17;
    let specular = 0;
    for (const light of lights) {
      const incidence = getDotProduct(normal, light.direction);
      if (incidence <= 0) continue;
      const intensity = light.intensity * light.getVisibility(biasedPoint);
      diffuse += intensity * incidence;
      specular += intensity * clampValue(getDotProduct(normal, light.halfVector)) ** (14 + 50 * surface.gloss);
    }
    const highlight = 420 * specular * surface.gloss;
    const [red, green, blue] = surface.getColor(u, v);
    // The exponents differ per channel, which makes shadows cooler than lit areas.
    return [red * diffuse ** 0.66 + highlight, green * diffuse ** 0.64 + highlight, blue * diffuse ** 0.6 + highlight];
  };
}
