import { add, cross, dot, multiply, normalize, subtract, toRadians, type Vector } from './math';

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
  const position = add(view.target, multiply(backward, FOCAL_LENGTH_PX * mmPerPixel));
  const right = normalize(cross([0, 0, 1], backward));
  const down = cross(right, backward);

  /** Returns the homogeneous pixel coordinates of a vector relative to the camera position. */
  function toHomogeneous(offset: Vector): Vector {
    const depth = -dot(offset, backward);
    return [
      FOCAL_LENGTH_PX * dot(offset, right) + (depth * width) / 2,
      FOCAL_LENGTH_PX * dot(offset, down) + (depth * height) / 2,
      depth,
    ];
  }

  /** Returns [pixel x, pixel y, depth]. */
  function projectPoint(point: Vector): Vector {
    const [x, y, depth] = toHomogeneous(subtract(point, position));
    return [x / depth, y / depth, depth];
  }

  /** Returns the point of the plane z = 0 that appears at the pixel (x, y). */
  function getGroundPoint(x: number, y: number): Vector {
    const offset = add(multiply(right, x - width / 2), multiply(down, y - height / 2));
    const ray = subtract(offset, multiply(backward, FOCAL_LENGTH_PX));
    return subtract(position, multiply(ray, position[2] / ray[2]));
  }

  return { view, width, height, mmPerPixel, position, toHomogeneous, projectPoint, getGroundPoint };
}
