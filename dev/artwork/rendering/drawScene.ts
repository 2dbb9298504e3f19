import { type Camera, createCamera, type View } from './camera';
import { drawGroundShadows, drawModel } from './drawModel';
import { multiplyVector, type Vector } from './math';
import type { Model } from './surface';

export interface Scene {
  view: View;
  /** SVG markup of the plane z = 0, in millimeters. Its y axis is the scene's -y. */
  ground: string;
  models: Model[];
}

const GROUND_SIZE_PX = 2200;

/** SVG has no perspective transform, so the ground is a separate element with a CSS `matrix3d`. */
function drawGround(markup: string, camera: Camera): string {
  const corners = [-20, camera.width + 20].flatMap((x) =>
    [-20, camera.height + 20].map((y) => camera.getGroundPoint(x, y)),
  );
  const left = Math.min(...corners.map(([x]) => x));
  const top = Math.max(...corners.map(([, y]) => y));
  const size = Math.max(...corners.flatMap(([x, y]) => [x - left, top - y]));
  const mmPerPixel = size / GROUND_SIZE_PX;
  const getColumn = (offset: Vector) => {
    const [x, y, depth] = multiplyVector(camera.toHomogeneous(offset), 1 / size);
    return [x, y, 0, depth];
  };
  const [cameraX, cameraY, cameraZ] = camera.position;
  const matrix = [
    getColumn([mmPerPixel, 0, 0]),
    getColumn([0, -mmPerPixel, 0]),
    [0, 0, 1, 0],
    getColumn([left - cameraX, top - cameraY, -cameraZ]),
  ];

  return `<svg width="${GROUND_SIZE_PX}" height="${GROUND_SIZE_PX}" viewBox="${left} ${-top} ${size} ${size}"
    style="transform-origin: 0 0; transform: matrix3d(${matrix.join()})" font-family="sans-serif">${markup}</svg>`;
}

const LIGHT_FALLOFF = `
  <radialGradient id="falloff" cx="0.4" cy="0.42" r="0.85">
    <stop offset="0" stop-color="#FFF1D6" stop-opacity="0.07"/>
    <stop offset="0.45" stop-color="#40301F" stop-opacity="0"/>
    <stop offset="1" stop-color="#0C0814" stop-opacity="0.32"/>
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#falloff)"/>`;

const DEPTH_OF_FIELD = `<div style="position: fixed; inset: 0; backdrop-filter: blur(4px);
  mask-image: linear-gradient(#000 12%, transparent 30%, transparent 86%, #000)"></div>`;

/** Returns an HTML page with the SVG layers of the scene, and its size in pixels. */
export function drawScene(scene: Scene): { html: string; width: number; height: number } {
  const camera = createCamera(scene.view);
  const { width, height } = camera;
  const model = scene.models.flat();
  const html = `<style>body { margin: 0; overflow: hidden } body > svg { position: absolute }</style>
    ${drawGround(scene.ground, camera)}
    <svg width="${width}" height="${height}">${drawGroundShadows(model, camera)}${drawModel(model, camera)}${LIGHT_FALLOFF}</svg>
    ${DEPTH_OF_FIELD}`;
  return { html, width, height };
}
