import {
  addVectors,
  clampValue,
  getCrossProduct,
  type Curve,
  getCyclicItem,
  lerpVectors,
  multiplyVector,
  normalizeVector,
  subtractVectors,
  TAU,
  type Vector,
} from './math';
import { createSurface, type Model, type Texture } from './surface';

/** Revolves a profile of [radius, 0, z] points about the z axis. The outer wall runs from bottom to top. */
export function revolveCurve(profile: Curve, texture: Texture): Model {
  return createSurface((u, v) => {
    const [radius, , z] = profile(v);
    return [radius * Math.cos(u * TAU), radius * Math.sin(u * TAU), z];
  }, texture);
}

/** Revolves straight segments between [radius, z] points about the z axis. */
export function revolvePolyline(profile: [number, number][], texture: Texture): Model {
  const points = profile.map<Vector>(([radius, z]) => [radius, 0, z]);
  return points
    .slice(1)
    .flatMap((end, index) => revolveCurve((t) => lerpVectors(getCyclicItem(points, index), end, t), texture));
}

export function createCylinder(radius: number, bottomZ: number, topZ: number, texture: Texture): Model {
  const bevel = Math.min(radius, topZ - bottomZ) * 0.1;
  return revolvePolyline(
    [
      [0, bottomZ],
      [radius, bottomZ],
      [radius, topZ - bevel],
      [radius - bevel, topZ],
      [0, topZ],
    ],
    texture,
  );
}

export function createEllipsoid(center: Vector, [radiusX, radiusY, radiusZ]: Vector, texture: Texture): Model {
  return createSurface((u, v) => {
    const ringScale = Math.sin(v * Math.PI);
    return addVectors(center, [
      radiusX * ringScale * Math.cos(u * TAU),
      radiusY * ringScale * Math.sin(u * TAU),
      -radiusZ * Math.cos(v * Math.PI),
    ]);
  }, texture);
}

export function createTorus(majorRadius: number, minorRadius: number, texture: Texture): Model {
  return revolveCurve(
    (t) => [majorRadius + minorRadius * Math.cos(t * TAU), 0, minorRadius * Math.sin(t * TAU)],
    texture,
  );
}

/** `base` is the center of the bottom face. */
export function createBox(base: Vector, [sizeX, sizeY, sizeZ]: Vector, texture: Texture): Model {
  const faces: ((u: number, v: number) => Vector)[] = [
    (u, v) => [u, v, 1],
    (u, v) => [v, u, 0],
    (u, v) => [u, 0, v],
    (u, v) => [v, 1, u],
    (u, v) => [1, u, v],
    (u, v) => [0, v, u],
  ];
  const scalePoint = ([x, y, z]: Vector) => addVectors(base, [(x - 0.5) * sizeX, (y - 0.5) * sizeY, z * sizeZ]);
  return faces.flatMap((getFacePoint) => createSurface((u, v) => scalePoint(getFacePoint(u, v)), texture));
}

// Oblique, so that it is not parallel to the tangent of any axis-aligned or planar tube.
const TUBE_REFERENCE_AXIS: Vector = [0.21, 0.57, 0.79];

export function createTube(path: Curve, radius: number, texture: Texture): Model {
  return createSurface((u, v) => {
    const tangent = normalizeVector(subtractVectors(path(clampValue(v + 0.001)), path(clampValue(v - 0.001))));
    const normal = normalizeVector(getCrossProduct(tangent, TUBE_REFERENCE_AXIS));
    const offset = addVectors(
      multiplyVector(normal, Math.cos(u * TAU)),
      multiplyVector(getCrossProduct(tangent, normal), Math.sin(u * TAU)),
    );
    return addVectors(path(v), multiplyVector(offset, radius));
  }, texture);
}

export function createCapsule(start: Vector, end: Vector, radius: number, texture: Texture): Model {
  const caps = [start, end].flatMap((center) => createEllipsoid(center, [radius, radius, radius], texture));
  return [...createTube((t) => lerpVectors(start, end, t), radius, texture), ...caps];
}
