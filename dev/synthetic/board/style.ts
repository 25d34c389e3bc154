import type { ByColor } from '../../../src/types/board';
import { rotateVector, type Vector3, type Viewpoint } from '../camera';
import type { Random } from '../random';
import { jitterColor, scaleColor, type Rgb } from '../raster/color';
import {
  CLEAN_PHOTO_STYLE,
  createPhotoStyle,
  type PhotoStyle,
} from '../raster/photograph';
import type { Pen } from '../raster/shapes';
import { createRandomText } from '../raster/text';
import {
  CLEAN_BOARD_MATERIAL,
  CLEAN_TABLE_MATERIAL,
  createBoardMaterial,
  createTableMaterial,
  type Material,
} from './materials';

/** Lengths in this file are in cell widths. */
export interface StoneStyle {
  colors: ByColor<Rgb>;
  radius: number;
  /** Height divided by diameter. */
  flatness: number;
  /** Brightness of the highlight, in 8-bit levels. */
  gloss: number;
  /** A larger exponent gives a smaller highlight. */
  shininess: number;
  /** Brightness of the room's reflection near the rim, in 8-bit levels. */
  sheen: number;
  /** Standard deviation of the distance from the intersection, on each axis. */
  scatter: number;
}

export interface Lighting {
  /** Unit vector toward the lamp. */
  direction: Vector3;
  /** Fraction of the light that comes from the lamp and not the whole room. */
  directness: number;
  shadowSoftness: number;
}

export interface BoardStyle {
  material: Material;
  table: Material;
  cellHeight: number;
  margin: number;
  thickness: number;
  line: Pen;
  edgeLineWidth: number;
  starRadius: number;
  hasCoordinates: boolean;
  /** Distance from the grid to a second, decorative line around it. */
  frameDistance: number | null;
  /** Defaults to the width of the grid lines. */
  frameWidth?: number;
  /** Text in the margin. */
  logo: string;
  seam: { axis: 'x' | 'y'; offset: number; width: number } | null;
  stones: StoneStyle;
  lighting: Lighting;
  bowlCount: number;
  prisonerCount: number;
  clutterCount: number;
  viewpoint: Viewpoint;
  photo: PhotoStyle;
}

/** A board with less green than this is dark enough for light lines. */
const MAX_DARK_BOARD_GREEN = 112;

const WHITE_STONE_COLORS: Rgb[] = [
  [244, 243, 238],
  [244, 243, 238],
  [226, 228, 240],
  [222, 234, 212],
  [238, 228, 192],
  [208, 206, 204],
];
const BLACK_STONE_COLORS: Rgb[] = [
  [22, 22, 24],
  [22, 22, 24],
  [42, 42, 46],
  [24, 38, 32],
  [38, 40, 62],
  [58, 56, 54],
];

function getLightDirection(zenith: number, bearing: number): Vector3 {
  return rotateVector(
    { x: Math.sin(zenith), y: 0, z: Math.cos(zenith) },
    bearing,
  );
}

export function createCleanBoardStyle(random: Random): BoardStyle {
  return {
    material: { ...CLEAN_BOARD_MATERIAL, offset: random.getFloat(0, 200) },
    table: CLEAN_TABLE_MATERIAL,
    cellHeight: 1.05,
    margin: 0.85,
    thickness: 1,
    line: { color: [44, 30, 18], width: 0.05, opacity: 0.9 },
    edgeLineWidth: 0.065,
    starRadius: 0.11,
    hasCoordinates: false,
    frameDistance: null,
    logo: '',
    seam: null,
    stones: {
      colors: { B: [26, 26, 30], W: [250, 248, 242] },
      radius: 0.48,
      flatness: 0.45,
      gloss: 70,
      shininess: 14,
      sheen: 14,
      scatter: 0.025,
    },
    lighting: {
      direction: getLightDirection(0.65, -2.2),
      directness: 0.42,
      shadowSoftness: 0.25,
    },
    bowlCount: 2,
    prisonerCount: 0,
    clutterCount: 0,
    viewpoint: {
      tilt: random.getFloat(0.25, 0.4),
      azimuth: random.getFloat(-0.05, 0.05),
      roll: 0,
      distance: 2,
      fill: 0.86,
      offset: { x: 0, y: -0.1 },
    },
    photo: CLEAN_PHOTO_STYLE,
  };
}

function createStoneStyle(random: Random): StoneStyle {
  const pickColor = (colors: Rgb[]): Rgb =>
    jitterColor(random, random.pickItem(colors), 0.025);
  return {
    colors: {
      B: scaleColor(pickColor(BLACK_STONE_COLORS), random.getFloat(0.5, 1.2)),
      W: scaleColor(pickColor(WHITE_STONE_COLORS), random.getFloat(0.9, 1.1)),
    },
    radius: random.getBoolean(0.2)
      ? random.getFloat(0.35, 0.44)
      : random.getFloat(0.44, 0.51),
    flatness: random.getFloat(0.28, 0.52),
    gloss: random.getFloat(3, 18) ** 2,
    shininess: 2 ** random.getFloat(3, 7),
    sheen: random.getFloat(0, 9) ** 2,
    scatter: random.getFloat(0.02, 0.12),
  };
}

function createViewpoint(random: Random): Viewpoint {
  return {
    tilt: random.getBoolean(0.45)
      ? random.getFloat(0, 0.35)
      : random.getFloat(0.35, 1),
    azimuth: random.getBoolean(0.2)
      ? random.getFloat(-0.7, 0.7)
      : random.getGaussian(0.08),
    roll: random.getGaussian(0.03),
    distance: random.getFloat(1.2, 2.8),
    fill: random.getBoolean(0.6)
      ? random.getFloat(0.85, 1.02)
      : random.getFloat(0.6, 0.85),
    offset: { x: random.getFloat(-0.7, 0.7), y: random.getFloat(-0.7, 0.7) },
  };
}

export function createVariedBoardStyle(random: Random): BoardStyle {
  const lineWidth = random.getFloat(0.025, 0.075);
  const hasCoordinates = random.getBoolean(0.25);
  const seam = {
    axis: random.pickItem(['x', 'y'] as const),
    offset: random.pickItem([0, 0, 0.08, 0.5]),
    width: random.getFloat(0.03, 0.14),
  };
  const material = createBoardMaterial(random);
  const hasLightLines =
    material.color[1] < MAX_DARK_BOARD_GREEN && random.getBoolean();
  return {
    material,
    table: createTableMaterial(random),
    cellHeight: random.getFloat(1, 1.09),
    margin: random.getFloat(
      hasCoordinates ? 1 : 0.4,
      random.pickItem([1.1, 1.1, 1.5, 1.5, 3]),
    ),
    thickness: random.pickItem([0.05, 0.4, 0.8, 1.5, 3]),
    line: {
      color: hasLightLines
        ? [226, 220, 200]
        : scaleColor([40, 28, 18], random.getFloat(0.3, 2)),
      width: lineWidth,
      opacity: random.getFloat(0.5, 1),
    },
    edgeLineWidth: lineWidth * random.pickItem([1, 1, 1.5, 2.4]),
    starRadius: random.getFloat(0.06, 0.16),
    hasCoordinates,
    frameDistance: random.getBoolean(0.15) ? random.getFloat(0.08, 0.35) : null,
    logo: random.getBoolean(0.2) ? createRandomText(random, 6) : '',
    seam: random.getBoolean(0.3) ? seam : null,
    stones: createStoneStyle(random),
    lighting: {
      direction: getLightDirection(
        random.getFloat(0.1, 1.1),
        random.getFloat(0, 2 * Math.PI),
      ),
      directness: random.getFloat(0.12, 0.6),
      shadowSoftness: random.getFloat(0.08, 0.45),
    },
    bowlCount: random.pickItem([0, 1, 2, 2]),
    prisonerCount: random.getBoolean(0.4) ? random.getInteger(1, 16) : 0,
    clutterCount: random.getInteger(0, 5),
    viewpoint: createViewpoint(random),
    photo: createPhotoStyle(random),
  };
}
