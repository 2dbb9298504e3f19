import { addVectors, multiplyVector, toRadians, type Vector } from './math';

/** Red, green and blue in [0, 255]. */
export type Rgb = Vector;

/** A hex color, or a function of the untransformed point and the surface parameters. */
export type Texture = string | ((point: Vector, u: number, v: number) => Rgb | string);

/** A parametric surface over u, v in [0, 1]. Its front side faces the cross product of the u and v tangents. */
export interface Surface {
  getPoint: (u: number, v: number) => Vector;
  getColor: (u: number, v: number) => Rgb;
  gloss: number;
}

export type Model = Surface[];

export function toRgb(color: Rgb | string): Rgb {
  if (typeof color !== 'string') return color;
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

export function createSurface(getPoint: Surface['getPoint'], texture: Texture): Model {
  const getColor = (u: number, v: number) =>
    toRgb(typeof texture === 'string' ? texture : texture(getPoint(u, v), u, v));
  return [{ getPoint, getColor, gloss: 0.1 }];
}

export function setGloss(model: Model, gloss: number): Model {
  return model.map((surface) => ({ ...surface, gloss }));
}

export function mapPoints(model: Model, mapPoint: (point: Vector) => Vector): Model {
  return model.map((surface) => ({ ...surface, getPoint: (u, v) => mapPoint(surface.getPoint(u, v)) }));
}

/** Returns `model` together with its reflection in the plane y = 0. */
export function addMirrorImage(model: Model): Model {
  // Reversing u keeps the front side outward after the reflection.
  const reversedModel = model.map<Surface>(({ getPoint, getColor, gloss }) => ({
    getPoint: (u, v) => getPoint(1 - u, v),
    getColor: (u, v) => getColor(1 - u, v),
    gloss,
  }));
  return [...model, ...mapPoints(reversedModel, ([x, y, z]) => [x, -y, z])];
}

/** Applied in this order: scale, roll about x, pitch about y (raises +x), yaw about z. Angles are in degrees. */
interface TransformOptions {
  scale?: number;
  roll?: number;
  pitch?: number;
  yaw?: number;
}

export function transformModel(model: Model, translation: Vector, options: TransformOptions = {}): Model {
  const getSinCos = (degrees = 0) => [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))] as const;
  const [sinRoll, cosRoll] = getSinCos(options.roll);
  const [sinPitch, cosPitch] = getSinCos(options.pitch);
  const [sinYaw, cosYaw] = getSinCos(options.yaw);

  return mapPoints(model, ([x, y, z]) => {
    const rolledY = y * cosRoll - z * sinRoll;
    const rolledZ = y * sinRoll + z * cosRoll;
    const pitchedX = x * cosPitch - rolledZ * sinPitch;
    const pitchedZ = x * sinPitch + rolledZ * cosPitch;
    const rotatedPoint: Vector = [pitchedX * cosYaw - rolledY * sinYaw, pitchedX * sinYaw + rolledY * cosYaw, pitchedZ];
    return addVectors(translation, multiplyVector(rotatedPoint, options.scale ?? 1));
  });
}
