import {
  castRay,
  createPlane,
  getPixelsPerCell,
  projectWorldPoint,
  type Vector3,
} from '../camera';
import { blendPixel, clampToUnit, getPixelBounds } from '../raster/canvas';
import { BLACK_RGB, type Rgb } from '../raster/color';
import { drawDisc } from '../raster/shapes';
import type { RenderContext } from './renderContext';
import type { StoneStyle } from './style';

const { max, sqrt } = Math;

/** A flattened sphere that rests on `base`. */
export interface Ellipsoid extends Omit<StoneStyle, 'colors' | 'scatter'> {
  base: Vector3;
  color: Rgb;
}

/** Perspective stretches a sphere near the image's border by up to this factor. */
const MAX_STRETCH = 1.25;
const CONTACT_SHADOW_OPACITY = 0.16;

function drawShadow(
  context: RenderContext,
  { base, radius, flatness }: Ellipsoid,
): void {
  const { direction, directness, shadowSoftness } = context.lighting;
  const plane = createPlane(context.canvas, context.camera, base.z);
  const length = (radius * flatness * 1.2) / direction.z;
  drawDisc(plane, {
    center: {
      x: base.x - direction.x * length,
      y: base.y - direction.y * length,
    },
    radius,
    softness: shadowSoftness * radius * 2,
    color: BLACK_RGB,
    opacity: CONTACT_SHADOW_OPACITY + directness * 0.7,
  });
}

function normalizeVector({ x, y, z }: Vector3): Vector3 {
  const length = Math.hypot(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}

/** Intersects rays with the ellipsoid in a space where it is the unit sphere. */
function drawEllipsoid(context: RenderContext, ellipsoid: Ellipsoid): void {
  const { canvas, camera, lighting } = context;
  const { base, radius, flatness, color, gloss, shininess, sheen } = ellipsoid;
  const { direction: light, directness } = lighting;
  const center = { ...base, z: base.z + radius * flatness };
  const eyeX = (camera.position.x - center.x) / radius;
  const eyeY = (camera.position.y - center.y) / radius;
  const eyeZ = (camera.position.z - center.z) / radius / flatness;
  const view = normalizeVector({ x: eyeX, y: eyeY, z: eyeZ * flatness });
  const halfway = normalizeVector({
    x: view.x + light.x,
    y: view.y + light.y,
    z: view.z + light.z,
  });
  const pixelRadius = radius * getPixelsPerCell(camera, center);
  const extent = pixelRadius * MAX_STRETCH;
  const { left, right, top, bottom } = getPixelBounds(
    canvas,
    projectWorldPoint(camera, center),
    { x: extent, y: extent },
  );
  const ray = { x: 0.5, y: 0.5, z: 0.5 };
  const shaded: [number, number, number] = [0.5, 0.5, 0.5];
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      castRay(camera, x + 0.5, y + 0.5, ray);
      const rayZ = ray.z / flatness;
      const squaredLength = ray.x * ray.x + ray.y * ray.y + rayZ * rayZ;
      const closestRayLength =
        -(eyeX * ray.x + eyeY * ray.y + eyeZ * rayZ) / squaredLength;
      const closestX = eyeX + ray.x * closestRayLength;
      const closestY = eyeY + ray.y * closestRayLength;
      const closestZ = eyeZ + rayZ * closestRayLength;
      const squaredDistance =
        closestX * closestX + closestY * closestY + closestZ * closestZ;
      const coverage = clampToUnit(
        ((1 - squaredDistance) * pixelRadius) / 2 + 0.5,
      );
      if (coverage === 0) {
        continue;
      }
      const depth = sqrt(max(0, 1 - squaredDistance) / squaredLength);
      const normalX = closestX - ray.x * depth;
      const normalY = closestY - ray.y * depth;
      const normalZ = (closestZ - rayZ * depth) / flatness;
      const scale =
        1 / sqrt(normalX * normalX + normalY * normalY + normalZ * normalZ);
      const incidence =
        (normalX * light.x + normalY * light.y + normalZ * light.z) * scale;
      const brightness =
        (1 - directness) * (0.74 + 0.26 * normalZ * scale) +
        (directness * max(0, incidence)) / (0.5 + light.z / 2);
      const alignment = max(
        0,
        (normalX * halfway.x + normalY * halfway.y + normalZ * halfway.z) *
          scale,
      );
      // Schlick's approximation of alignment ** shininess, squared for a shorter tail.
      const lobe = alignment / (shininess - shininess * alignment + alignment);
      const reflection =
        gloss * lobe * lobe + sheen * squaredDistance * normalZ * scale;
      shaded[0] = color[0] * brightness + reflection * (1 - color[0] / 320);
      shaded[1] = color[1] * brightness + reflection * (1 - color[1] / 320);
      shaded[2] = color[2] * brightness + reflection * (1 - color[2] / 340);
      blendPixel(canvas, y * canvas.width + x, shaded, coverage);
    }
  }
}

/** Draws every shadow, then the ellipsoids from the farthest to the nearest. */
export function drawEllipsoids(
  context: RenderContext,
  ellipsoids: Ellipsoid[],
): void {
  const getScale = ({ base }: Ellipsoid): number =>
    getPixelsPerCell(context.camera, base);
  ellipsoids.forEach(ellipsoid => drawShadow(context, ellipsoid));
  [...ellipsoids]
    .sort((first, second) => getScale(first) - getScale(second))
    .forEach(ellipsoid => drawEllipsoid(context, ellipsoid));
}
