import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  multiplyVector,
  normalizeVector,
  subtractVectors,
  toRadians,
  type Vector,
} from './math';

export interface View {
  target: Vector;
  /** Visible width at the target, in millimeters. */
  fieldWidth: number;
  /** Degrees above the work surface. */
  elevation: number;
  /** Degrees about the z axis; 0 looks along +y. */
  azimuth: number;
  isPortrait?: boolean;
}

export type Camera = ReturnType<typeof createCamera>;

const FOCAL_LENGTH_PX = 2300;

export function getDirection(azimuth: number, elevation: number): Vector {
  const radius = Math.cos(toRadians(elevation));
  return [
    radius * Math.sin(toRadians(azimuth)),
    -radius * Math.cos(toRadians(azimuth)),
    Math.sin(toRadians(elevation)),
  ];
}

export function createCamera(view: View) {
  const [width, height] = view.isPortrait ? [900, 1200] : [1200, 900];
  const mmPerPixel = view.fieldWidth / width;
  const backward = getDirection(view.azimuth, view.elevation);
  const position = addVectors(view.target, multiplyVector(backward, FOCAL_LENGTH_PX * mmPerPixel));
  const right = normalizeVector(getCrossProduct([0, 0, 1], backward));
  const down = getCrossProduct(right, backward);

  /** Returns the homogeneous pixel coordinates of a vector relative to the camera position. */
  function toHomogeneous(offset: Vector): Vector {
    const depth = -getDotProduct(offset, backward);
    return [
      FOCAL_LENGTH_PX * getDotProduct(offset, right) + (depth * width) / 2,
      FOCAL_LENGTH_PX * getDotProduct(offset, down) + (depth * height) / 2,
      depth,
    ];
  }

  /** Returns [pixel x, pixel y, depth]. */
  function projectPoint(point: Vector): Vector {
    const [x, y, depth] = toHomogeneous(subtractVectors(point, position));
    return [x / depth, y / depth, depth];
  }

  /** Returns the point of the plane z = 0 that appears at the pixel (x, y). */
  function getGroundPoint(x: number, y: number): Vector {
    const offset = addVectors(multiplyVector(right, x - width / 2), multiplyVector(down, y - height / 2));
    const ray = subtractVectors(offset, multiplyVector(backward, FOCAL_LENGTH_PX));
    return subtractVectors(position, multiplyVector(ray, position[2] / ray[2]));
  }

  return { view, width, height, mmPerPixel, position, toHomogeneous, projectPoint, getGroundPoint };
}
