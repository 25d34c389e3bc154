import type { ImageSize } from '../../src/vision/geometry';
import type { Canvas, Vector2 } from './raster/canvas';
import { listVertices, type Rectangle, type Surface } from './raster/shapes';

/** A location in grid cells: x to the right, y toward the viewer, z up. */
export interface Vector3 extends Vector2 {
  z: number;
}

/** A pinhole camera; `right`, `down` and `forward` are unit vectors. */
export interface PinholeCamera {
  position: Vector3;
  right: Vector3;
  down: Vector3;
  forward: Vector3;
  focalLength: number;
  principalPoint: Vector2;
}

/** Angles are in radians. */
export interface Viewpoint {
  /** 0 looks straight down. */
  tilt: number;
  /** The camera's bearing around the subject. */
  azimuth: number;
  /** Rotation about the optical axis. */
  roll: number;
  /** Distance from the subject, in multiples of its longer side. */
  distance: number;
  /** Fraction of the image that the subject spans along its tighter axis. */
  fill: number;
  /** Position within the spare room, from -1 to 1 on each axis. */
  offset: Vector2;
}

export function rotateVector<T extends Vector2>(vector: T, angle: number): T {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {
    ...vector,
    x: vector.x * cosine - vector.y * sine,
    y: vector.x * sine + vector.y * cosine,
  };
}

export function projectWorldPoint(
  {
    position,
    right,
    down,
    forward,
    focalLength,
    principalPoint,
  }: PinholeCamera,
  point: Vector3,
): Vector2 {
  const x = point.x - position.x;
  const y = point.y - position.y;
  const z = point.z - position.z;
  const scale = focalLength / (x * forward.x + y * forward.y + z * forward.z);
  return {
    x: principalPoint.x + (x * right.x + y * right.y + z * right.z) * scale,
    y: principalPoint.y + (x * down.x + y * down.y + z * down.z) * scale,
  };
}

/** Writes the direction of the ray through pixel (x, y) into `ray`. */
export function castRay(
  camera: PinholeCamera,
  x: number,
  y: number,
  ray: Vector3,
): void {
  const { right, down, forward, focalLength, principalPoint } = camera;
  const u = x - principalPoint.x;
  const v = y - principalPoint.y;
  ray.x = forward.x * focalLength + right.x * u + down.x * v;
  ray.y = forward.y * focalLength + right.y * u + down.y * v;
  ray.z = forward.z * focalLength + right.z * u + down.z * v;
}

/** The length in pixels of one cell at `point`. */
export function getPixelsPerCell(
  camera: PinholeCamera,
  point: Vector3,
): number {
  const { position, forward, focalLength } = camera;
  return (
    focalLength /
    ((point.x - position.x) * forward.x +
      (point.y - position.y) * forward.y +
      (point.z - position.z) * forward.z)
  );
}

/** The horizontal plane at height `z`. */
export function createPlane(
  canvas: Canvas,
  camera: PinholeCamera,
  z = 0,
): Surface {
  return { canvas, toPixel: (x, y) => projectWorldPoint(camera, { x, y, z }) };
}

function orientCamera(subject: Rectangle, viewpoint: Viewpoint): PinholeCamera {
  const { tilt, azimuth, roll } = viewpoint;
  const distance =
    viewpoint.distance *
    Math.max(subject.right - subject.left, subject.bottom - subject.top);
  const getAxis = (angle: number): Vector3 =>
    rotateVector(
      {
        x: Math.cos(angle),
        y: Math.sin(angle) * Math.cos(tilt),
        z: -Math.sin(angle) * Math.sin(tilt),
      },
      azimuth,
    );
  const forward = rotateVector(
    { x: 0, y: -Math.sin(tilt), z: -Math.cos(tilt) },
    azimuth,
  );
  return {
    position: {
      x: (subject.left + subject.right) / 2 - forward.x * distance,
      y: (subject.top + subject.bottom) / 2 - forward.y * distance,
      z: -forward.z * distance,
    },
    right: getAxis(roll),
    down: getAxis(roll + Math.PI / 2),
    forward,
    focalLength: 1,
    principalPoint: { x: 0, y: 0 },
  };
}

/** Points a camera at `subject`, which lies in the plane z = 0, and zooms to fit. */
export function createCamera(
  subject: Rectangle,
  viewpoint: Viewpoint,
  { width, height }: ImageSize,
): PinholeCamera {
  const camera = orientCamera(subject, viewpoint);
  const outline = listVertices(subject).map(vertex =>
    projectWorldPoint(camera, { ...vertex, z: 0 }),
  );
  const getRange = (axis: 'x' | 'y'): { min: number; span: number } => {
    const values = outline.map(vertex => vertex[axis]);
    const min = Math.min(...values);
    return { min, span: Math.max(...values) - min };
  };
  const focalLength =
    viewpoint.fill *
    Math.min(width / getRange('x').span, height / getRange('y').span);
  const getCenter = (axis: 'x' | 'y', length: number): number => {
    const { min, span } = getRange(axis);
    const spareLength = length - span * focalLength;
    return (spareLength * (1 + viewpoint.offset[axis])) / 2 - min * focalLength;
  };
  const principalPoint = {
    x: getCenter('x', width),
    y: getCenter('y', height),
  };
  return { ...camera, focalLength, principalPoint };
}

/** The same camera in the frame of an object that turned about `pivot` and moved. */
export function followObject(
  camera: PinholeCamera,
  motion: { pivot: Vector2; shift: Vector2; rotation: number },
): PinholeCamera {
  const { pivot, shift, rotation } = motion;
  const offset = rotateVector(
    {
      x: camera.position.x - pivot.x - shift.x,
      y: camera.position.y - pivot.y - shift.y,
    },
    -rotation,
  );
  return {
    ...camera,
    position: {
      x: pivot.x + offset.x,
      y: pivot.y + offset.y,
      z: camera.position.z,
    },
    right: rotateVector(camera.right, -rotation),
    down: rotateVector(camera.down, -rotation),
    forward: rotateVector(camera.forward, -rotation),
  };
}
