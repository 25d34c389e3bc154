import type { Point } from '../../../src/types/board';
import {
  getPixelsPerCell,
  projectWorldPoint,
  rotateVector,
  type Vector3,
} from '../camera';
import { createRandom } from '../random';
import {
  blendPixel,
  clampToUnit,
  getSegmentBounds,
  type Canvas,
  type Vector2,
} from '../raster/canvas';
import {
  BLACK_RGB,
  createRandomColor,
  jitterColor,
  mixColors,
  type Rgb,
} from '../raster/color';
import type { RenderContext } from './renderContext';

const { hypot, sqrt } = Math;

export interface Hand {
  /** Where the fingertips are, in grid coordinates; fractions are allowed. */
  point: Point;
  /** The side of the board that the arm comes from. Defaults to 'bottom'. */
  side?: keyof typeof SIDE_ANGLES;
  /** Chooses skin, sleeve and pose. Defaults to 0. */
  seed?: number;
}

/** A line segment with round ends, in pixels. */
interface Capsule {
  from: Vector2;
  to: Vector2;
  radius: number;
  color: Rgb;
}

const SIDE_ANGLES = {
  bottom: 0,
  left: Math.PI / 2,
  top: Math.PI,
  right: -Math.PI / 2,
};
const LIGHT_SKIN: Rgb = [244, 206, 184];
const DARK_SKIN: Rgb = [92, 58, 42];

/** Fingers, thumb and palm in cells, as [fromX, fromY, toX, toY, radius]. */
const HAND_PARTS = [
  [-1.2, 2, -2, 4.4, 0.46],
  [1.9, 1.9, 1.5, 4, 0.35],
  [1.2, 1, 0.9, 3.8, 0.39],
  [0.3, 0, 0.2, 3.6, 0.41],
  [-0.3, 0.2, -0.6, 3.6, 0.41],
  [0.2, 4.6, 0.1, 5.8, 1.75],
];
const WRIST_Y = 6.5;
const ARM_LENGTH = 24;
/** The arm rises by this many cells for each cell away from the fingertips. */
const ARM_SLOPE = 0.16;
const FINGERTIP_HEIGHT = 0.5;

function createCapsules(
  { camera }: RenderContext,
  { point, side = 'bottom', seed = 0 }: Hand,
  transformJoint: (joint: Vector3) => Vector3,
): Capsule[] {
  const random = createRandom(seed);
  const skin = mixColors(LIGHT_SKIN, DARK_SKIN, random.getFloat() ** 1.6);
  const skinColor = jitterColor(random, skin, 0.03);
  const angle = SIDE_ANGLES[side] + random.getFloat(-0.5, 0.5);
  const scale = random.getFloat(0.85, 1.1);
  const mirror = random.getBoolean(0.8) ? 1 : -1;
  const cuffY = random.getFloat(8, 16);
  const locateJoint = (x: number, y: number): Vector3 => {
    const offset = rotateVector({ x: x * scale * mirror, y: y * scale }, angle);
    const z = FINGERTIP_HEIGHT + y * ARM_SLOPE;
    return transformJoint({ x: point.x + offset.x, y: point.y + offset.y, z });
  };
  const createCapsule = (part: number[], color: Rgb): Capsule => {
    const [fromX, fromY, toX, toY, radius] = part;
    const from = locateJoint(fromX, fromY);
    let to = locateJoint(toX, toY);
    // An arm that passes the camera is shortened until it is in front of it.
    for (let y = toY; y > fromY && !isInFrontOfCamera(to, from); y--) {
      to = locateJoint(toX, y);
    }
    return {
      from: projectWorldPoint(camera, from),
      to: projectWorldPoint(camera, to),
      radius: radius * scale * getPixelsPerCell(camera, from),
      color,
    };
  };
  const isInFrontOfCamera = (joint: Vector3, reference: Vector3): boolean =>
    getPixelsPerCell(camera, reference) / getPixelsPerCell(camera, joint) > 0.3;
  return [
    ...HAND_PARTS.map(part => createCapsule(part, skinColor)),
    createCapsule([0.1, WRIST_Y, 0.1, cuffY, 1.35], skinColor),
    createCapsule(
      [0.1, cuffY + 1, 0.1, cuffY + ARM_LENGTH, 1.9],
      createRandomColor(random),
    ),
  ];
}

function getCapsuleDistance(
  { from, to }: Capsule,
  x: number,
  y: number,
): number {
  const axisX = to.x - from.x;
  const axisY = to.y - from.y;
  const fraction = clampToUnit(
    ((x - from.x) * axisX + (y - from.y) * axisY) /
      (axisX * axisX + axisY * axisY + 1e-9),
  );
  const deltaX = x - from.x - axisX * fraction;
  const deltaY = y - from.y - axisY * fraction;
  return sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Draws the union of `capsules`, each pixel from the one that it is deepest in. */
function drawCapsules(
  canvas: Canvas,
  capsules: Capsule[],
  { softness, opacity }: { softness: number; opacity: number },
): void {
  const depths = new Float32Array(canvas.width * canvas.height);
  const capsuleIndices = new Uint8Array(depths.length);
  capsules.forEach((capsule, capsuleIndex) => {
    const radius = capsule.radius + softness / 2;
    const { left, right, top, bottom } = getSegmentBounds(
      canvas,
      capsule,
      radius,
    );
    for (let y = top; y <= bottom; y++) {
      for (let x = left; x <= right; x++) {
        const depth = radius - getCapsuleDistance(capsule, x + 0.5, y + 0.5);
        const index = y * canvas.width + x;
        if (depth > depths[index]) {
          depths[index] = depth;
          capsuleIndices[index] = capsuleIndex;
        }
      }
    }
  });
  const shaded: [number, number, number] = [0.5, 0.5, 0.5];
  for (let index = 0; index < depths.length; index++) {
    const depth = depths[index];
    if (depth > 0) {
      const { color } = capsules[capsuleIndices[index]];
      const brightness = 1.05 - 0.45 / (1 + (3 * depth) / capsules[0].radius);
      shaded[0] = color[0] * brightness;
      shaded[1] = color[1] * brightness * brightness;
      shaded[2] = color[2] * brightness * brightness;
      blendPixel(
        canvas,
        index,
        shaded,
        clampToUnit(depth / softness) * opacity,
      );
    }
  }
}

/** Draws a hand, its arm and their shadow; returns the shapes that hide the board. */
export function drawHand(context: RenderContext, hand: Hand): Capsule[] {
  const { direction, directness } = context.lighting;
  const shadow = createCapsules(context, hand, ({ x, y, z }) => ({
    x: x - (direction.x * z) / direction.z,
    y: y - (direction.y * z) / direction.z,
    z: 0,
  })).map(capsule => ({ ...capsule, color: BLACK_RGB }));
  drawCapsules(context.canvas, shadow, {
    softness: shadow[0].radius * 2.5,
    opacity: 0.1 + directness * 0.7,
  });
  const capsules = createCapsules(context, hand, joint => joint);
  drawCapsules(context.canvas, capsules, { softness: 1.5, opacity: 1 });
  return capsules;
}

/** Whether any capsule reaches into the circle through `rim` around `center`. */
export function isCovered(
  capsules: Capsule[],
  center: Vector2,
  rim: Vector2,
): boolean {
  const radius = hypot(rim.x - center.x, rim.y - center.y);
  return capsules.some(
    capsule =>
      getCapsuleDistance(capsule, center.x, center.y) < capsule.radius + radius,
  );
}
