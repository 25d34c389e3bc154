import { castRay, type PinholeCamera } from '../camera';
import type { Random } from '../random';
import {
  createRandomColor,
  jitterColor,
  mixColors,
  scaleColor,
  type Rgb,
} from '../raster/color';
import { sampleNoise } from '../raster/noise';

const { floor } = Math;

type Pattern = 'grain' | 'bamboo' | 'speckle' | 'planks' | 'tiles' | 'blotches';

/** A two-color texture. */
export interface Material {
  pattern: Pattern;
  color: Rgb;
  accentColor: Rgb;
  /** Pattern features per cell. */
  frequency: number;
  angle: number;
  offset: number;
}

/** Each returns the weight of the accent color. */
const PATTERNS: Record<Pattern, (x: number, y: number) => number> = {
  grain: (x, y) => {
    const drift = sampleNoise(x * 0.22, y * 0.05);
    return 0.6 * sampleNoise(x * 3 + drift * 5, y * 0.08) + 0.4 * drift;
  },
  bamboo: (x, y) =>
    0.65 * sampleNoise(floor(x), y * 0.15) + 0.35 * sampleNoise(x * 7, y * 0.3),
  speckle: (x, y) =>
    0.5 * sampleNoise(x * 5, y * 5) + 0.5 * sampleNoise(x * 0.3, y * 0.3),
  planks: (x, y) => {
    const plank = floor(x * 0.3);
    const isJoint = x * 0.3 - plank < 0.025;
    return isJoint
      ? 1
      : 0.5 * sampleNoise(plank, floor(y * 0.05 + plank * 0.37)) +
          0.5 * sampleNoise(x * 3, y * 0.15 + plank * 9);
  },
  tiles: (x, y) =>
    (x * 0.4 - floor(x * 0.4) < 0.2 ? 0.5 : 0) +
    (y * 0.4 - floor(y * 0.4) < 0.2 ? 0.5 : 0),
  blotches: (x, y) =>
    (sampleNoise(x * 0.5, y * 0.5) > 0.55 ? 0.7 : 0) +
    0.3 * sampleNoise(x * 3, y * 3),
};

const WOOD_COLORS: Rgb[] = [
  [226, 184, 116],
  [232, 204, 156],
  [214, 178, 84],
  [218, 150, 72],
  [204, 168, 130],
  [176, 126, 62],
  [190, 148, 122],
  [140, 92, 52],
  [156, 78, 48],
];
const SHEET_COLORS: Rgb[] = [
  [232, 230, 222],
  [208, 198, 178],
  [180, 150, 110],
  [222, 190, 40],
  [226, 200, 130],
  [170, 180, 150],
];

const PAINTED_COLORS: Rgb[] = [
  [60, 110, 80],
  [70, 100, 150],
  [130, 52, 44],
  [84, 60, 44],
  [150, 180, 205],
];

export const CLEAN_BOARD_MATERIAL: Material = {
  pattern: 'grain',
  color: [236, 196, 128],
  accentColor: [208, 160, 92],
  frequency: 1.3,
  angle: 0,
  offset: 0,
};

export const CLEAN_TABLE_MATERIAL: Material = {
  pattern: 'grain',
  color: [104, 76, 58],
  accentColor: [62, 43, 34],
  frequency: 0.9,
  angle: Math.PI / 2,
  offset: 40,
};

export function pickWoodColor(random: Random): Rgb {
  return jitterColor(random, random.pickItem(WOOD_COLORS), 0.05);
}

/** Wood, bamboo, or a sheet of paper, cardboard or vinyl. */
export function createBoardMaterial(random: Random): Material {
  const pattern = random.pickItem<Pattern>([
    'grain',
    'grain',
    'grain',
    'bamboo',
    'speckle',
  ]);
  const isSheet = pattern === 'speckle';
  const palette = random.getBoolean(0.3) ? PAINTED_COLORS : SHEET_COLORS;
  const color = isSheet
    ? jitterColor(random, random.pickItem(palette), 0.04)
    : pickWoodColor(random);
  const contrast = random.getFloat(0.15, isSheet ? 0.3 : 0.65) ** 2;
  return {
    pattern,
    color,
    accentColor: mixColors(color, [70, 30, 0], contrast),
    frequency: random.getFloat(0.6, 2),
    angle: random.pickItem([0, Math.PI / 2]) + random.getGaussian(0.02),
    offset: random.getFloat(0, 200),
  };
}

export function createTableMaterial(random: Random): Material {
  const pattern = random.pickItem(Object.keys(PATTERNS) as Pattern[]);
  const isWood = ['grain', 'bamboo', 'planks'].includes(pattern);
  const color = isWood
    ? scaleColor(pickWoodColor(random), random.getFloat(0.4, 1.05))
    : createRandomColor(random);
  return {
    pattern,
    color,
    accentColor:
      isWood || random.getBoolean()
        ? scaleColor(color, random.getFloat(0.5, 0.9))
        : createRandomColor(random),
    frequency: random.getFloat(0.4, 1.8),
    angle: random.getBoolean(0.4)
      ? random.getGaussian(0.05)
      : random.getFloat(0, Math.PI),
    offset: random.getFloat(0, 200),
  };
}

/** Rays at or above the horizon are treated as this slope. */
const MIN_RAY_SLOPE = 1e-3;

/** Colors the pixels of the plane at height `z`; the returned array is reused. */
export function createShader(
  material: Material,
  camera: PinholeCamera,
  z: number,
): (x: number, y: number) => Rgb {
  const { color, accentColor, frequency, angle, offset } = material;
  const samplePattern = PATTERNS[material.pattern];
  const cosine = Math.cos(angle) * frequency;
  const sine = Math.sin(angle) * frequency;
  const { position } = camera;
  const maxRayZ = -MIN_RAY_SLOPE * camera.focalLength;
  const ray = { x: 0.5, y: 0.5, z: 0.5 };
  const result: [number, number, number] = [0.5, 0.5, 0.5];
  return (pixelX, pixelY) => {
    castRay(camera, pixelX, pixelY, ray);
    const depth = (z - position.z) / (ray.z < maxRayZ ? ray.z : maxRayZ);
    const x = position.x + ray.x * depth;
    const y = position.y + ray.y * depth;
    const weight = samplePattern(
      x * cosine - y * sine + offset,
      x * sine + y * cosine + offset,
    );
    result[0] = color[0] + (accentColor[0] - color[0]) * weight;
    result[1] = color[1] + (accentColor[1] - color[1]) * weight;
    result[2] = color[2] + (accentColor[2] - color[2]) * weight;
    return result;
  };
}
