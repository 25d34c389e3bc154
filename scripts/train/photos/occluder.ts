import type { Random } from '../../../dev/synthetic';
import { clampToUnit } from '../../../dev/synthetic/raster/canvas';
import type { Point } from '../../../src/types/board';
import {
  sampleAffinePatch,
  type Patch,
} from '../../../src/vision/patchSampler';
import type { Scene } from '../scenes';

/** The signed distance from a point to an occluder, in cells from the patch center. */
export type Occluder = (point: Point) => number;

const SKIN_COLORS = [
  [232, 190, 170],
  [214, 160, 130],
  [190, 130, 105],
  [140, 95, 70],
];
/** The border of an occluder and its shadow fade over these distances, in cells. */
const BORDER_WIDTH = 0.12;
const SHADOW_WIDTH = 0.8;
/** A texture is magnified until stones and lines no longer look like a board. */
const TEXTURE_PIXELS_PER_CELL = [2, 9] as const;

/** Parallel capsules that enter the patch: one wide arm, or a few fingers. */
function createShape(random: Random): {
  getDistance: Occluder;
  radius: number;
} {
  const angle = random.getFloat(0, 2 * Math.PI);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const tip = { x: random.getFloat(-2, 2), y: random.getFloat(-3, 1) };
  const isArm = random.getBoolean(0.4);
  const radius = isArm ? random.getFloat(1, 2.5) : random.getFloat(0.35, 0.6);
  const pitch = radius * random.getFloat(1.7, 2.6);
  const starts = Array.from(
    { length: isArm ? 1 : random.getInteger(1, 4) },
    () => tip.y + random.getFloat(0, 1.5),
  );
  const getDistance: Occluder = ({ x, y }) => {
    const across = cosine * x + sine * y - tip.x;
    const along = cosine * y - sine * x;
    const index = Math.max(
      0,
      Math.min(starts.length - 1, Math.round(across / pitch)),
    );
    const overshoot = Math.max(0, starts[index] - along);
    return Math.sqrt((across - index * pitch) ** 2 + overshoot ** 2) - radius;
  };
  return { getDistance, radius };
}

/** Paints a hand or sleeve over `patch`, textured with a magnified piece of `textureScene`. */
export function paintOccluder(
  patch: Patch,
  options: { pixelsPerCell: number; textureScene: Scene },
  random: Random,
): Occluder {
  const { pixelsPerCell, textureScene } = options;
  const { width, height, pixels } = patch;
  const { pyramid } = textureScene;
  const step = random.getFloat(...TEXTURE_PIXELS_PER_CELL);
  const frame = {
    origin: {
      x: random.getFloat(0.05, 0.95) * pyramid.width,
      y: random.pickItem([0.05, 0.95]) * pyramid.height,
    },
    xAxis: { x: step, y: 0 },
    yAxis: { x: 0, y: step },
  };
  const texture = sampleAffinePatch(pyramid, frame, {
    width,
    height,
    pixelsPerCell,
  }).pixels;
  const { getDistance, radius } = createShape(random);
  const skin = random.pickItem(SKIN_COLORS);
  const skinRatio =
    radius < 1 || random.getBoolean() ? random.getFloat(0.7, 0.95) : 0;
  const brightness = random.getFloat(0.6, 1.15);
  const rimDarkness = random.getFloat(0.1, 0.5);
  const shadowDepth = random.getFloat(0, 0.35);

  pixels.forEach((pixel, index) => {
    const distance = getDistance({
      x: ((index % width) - width / 2) / pixelsPerCell,
      y: (index / width - height / 2) / pixelsPerCell,
    });
    const opacity = clampToUnit(-distance / BORDER_WIDTH);
    const boardGain =
      (1 - opacity) *
      (1 - shadowDepth * Math.max(0, 1 - distance / SHADOW_WIDTH));
    const gain =
      opacity * brightness * (1 - rimDarkness * (1 + distance / radius) ** 2);
    pixels[index] = skin.reduce((result, skinValue, channel) => {
      const shift = 8 * channel;
      const color =
        skinRatio * skinValue +
        (1 - skinRatio) * ((texture[index] >> shift) & 0xff);
      return (
        result |
        (Math.min(0xff, gain * color + boardGain * ((pixel >> shift) & 0xff)) <<
          shift)
      );
    }, 0);
  });
  return getDistance;
}
