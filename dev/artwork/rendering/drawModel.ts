import type { Camera } from './camera';
import { createShader, getLights, type Shader } from './lighting';
import { createRange, getLength, lerpVectors, multiplyVector, subtractVectors, type Vector } from './math';
import type { Model, Rgb, Surface } from './surface';
import { formatPolygon, getQuads, isFrontFacing, sampleSurface, type Vertex } from './tessellation';

const FACE_SIZE_PX = 3.2;
const SHADOW_FACE_SIZE_PX = 18;
const EDGE_SUBDIVISION_COUNT = 5;
const EDGE_COLOR_DISTANCE = 40;
const FRAME_MARGIN_PX = 12;

function drawPolygon(pixels: Vector[], color: Rgb): string {
  return `<path d="${formatPolygon(pixels)}" color="rgb(${color.map(Math.round).join()})"/>`;
}

/** Compares the texture colors along both diagonals of the face with the opposite corners `start` and `end`. */
function hasTextureEdge({ getColor }: Surface, start: Vertex, end: Vertex): boolean {
  const differences = [
    subtractVectors(getColor(start.u, start.v), getColor(end.u, end.v)),
    subtractVectors(getColor(start.u, end.v), getColor(end.u, start.v)),
  ];
  return differences.some((difference) => getLength(difference) > EDGE_COLOR_DISTANCE);
}

function drawSubdividedFace(surface: Surface, start: Vertex, end: Vertex, camera: Camera, shader: Shader): string {
  const ratios = createRange(EDGE_SUBDIVISION_COUNT + 1).map((index) => index / EDGE_SUBDIVISION_COUNT);
  const rows = ratios.map((rowRatio) =>
    ratios.map((columnRatio) => {
      const u = start.u + (end.u - start.u) * columnRatio;
      const v = start.v + (end.v - start.v) * rowRatio;
      return { u, v, pixel: camera.projectPoint(surface.getPoint(u, v)) };
    }),
  );
  return getQuads(rows)
    .map((quad) => {
      const color = shader(surface, (quad[0].u + quad[2].u) / 2, (quad[0].v + quad[2].v) / 2);
      return drawPolygon(
        quad.map(({ pixel }) => pixel),
        color,
      );
    })
    .join('');
}

function drawFaces(surface: Surface, camera: Camera, shader: Shader): { depth: number; markup: string }[] {
  const isInFrame = ([x, y]: Vector) => Math.min(x, y, camera.width - x, camera.height - y) > -FRAME_MARGIN_PX;
  const rows = sampleSurface(surface, FACE_SIZE_PX * camera.mmPerPixel).map((row) =>
    row.map((vertex) => {
      let color: Rgb | undefined;
      return {
        vertex,
        pixel: camera.projectPoint(vertex.point),
        getColor: () => (color ??= shader(surface, vertex.u, vertex.v)),
      };
    }),
  );

  return getQuads(rows).flatMap((quad) => {
    const pixels = quad.map(({ pixel }) => pixel);
    if (!pixels.some(isInFrame) || !isFrontFacing(pixels)) return [];
    const [start, , end] = quad;
    const color = lerpVectors(start.getColor(), end.getColor(), 0.5);
    const isOnEdge = hasTextureEdge(surface, start.vertex, end.vertex);
    const markup = isOnEdge
      ? drawSubdividedFace(surface, start.vertex, end.vertex, camera, shader)
      : drawPolygon(pixels, color);
    return { depth: start.pixel[2] + end.pixel[2], markup };
  });
}

/** Returns the model as small shaded SVG polygons, sorted back to front. */
export function drawModel(model: Model, camera: Camera): string {
  const shader = createShader(model, camera);
  const faces = model
    .flatMap((surface) => drawFaces(surface, camera, shader))
    .sort((left, right) => right.depth - left.depth);
  // The stroke closes the antialiasing gaps between adjacent polygons.
  return `<style>.model path { fill: currentColor; stroke: currentColor; stroke-width: 0.9; stroke-linejoin: bevel }</style>
    <g class="model">${faces.map(({ markup }) => markup).join('')}</g>`;
}

/** Returns one blurred silhouette of the model per light, projected onto the plane z = 0. */
export function drawGroundShadows(model: Model, camera: Camera): string {
  const meshes = model.map((surface) => getQuads(sampleSurface(surface, SHADOW_FACE_SIZE_PX * camera.mmPerPixel)));
  const shadows = getLights(camera).map(({ direction, isKey }) => {
    const projectVertex = ({ point }: Vertex) =>
      camera.projectPoint(subtractVectors(point, multiplyVector(direction, point[2] / direction[2])));
    // One path per surface: a single path with all edges takes minutes to rasterize.
    const paths = meshes.map((quads) => {
      const polygons = quads.map((quad) => quad.map(projectVertex)).filter(isFrontFacing);
      return `<path d="${polygons.map(formatPolygon).join('')}"/>`;
    });
    return `<g fill="#0E0C16" opacity="${isKey ? 0.085 : 0.06}" style="filter: blur(${isKey ? 6 : 16}px)">${paths.join('')}</g>`;
  });
  return shadows.join('');
}
