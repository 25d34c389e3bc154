import type { RgbaImage } from '../../../src/types/image';
import { hashIntegers, type Random } from '../random';
import { clampToUnit, type Canvas, type Vector2 } from './canvas';
import { jitterColor, type Rgb } from './color';
import { sampleNoise } from './noise';

/** A soft spot of reflected light; lengths are fractions of the image size. */
interface Glare {
  center: Vector2;
  radius: Vector2;
  strength: number;
}

/** How the room's light and the camera change a scene. */
export interface PhotoStyle {
  exposure: number;
  /** Gain of each channel. */
  whiteBalance: Rgb;
  /** Change in brightness from one side of the image to the other. */
  gradient: Vector2;
  vignette: number;
  shadow: { strength: number; sharpness: number; offset: number };
  glare: Glare | null;
  /** Each pass is a three-pixel blur along both axes; fractions are allowed. */
  blurPassCount: number;
  /** Amplitude of the sensor noise, in 8-bit levels. */
  noiseLevel: number;
  noiseSeed: number;
}

export const CLEAN_PHOTO_STYLE: PhotoStyle = {
  exposure: 1,
  whiteBalance: [1, 1, 1],
  gradient: { x: -0.06, y: -0.06 },
  vignette: 0.25,
  shadow: { strength: 0, sharpness: 1, offset: 0 },
  glare: null,
  blurPassCount: 0.25,
  noiseLevel: 2,
  noiseSeed: 0,
};

/** Light changes slowly, so it is computed once for this many pixels of a row. */
const LIGHT_STEP = 2;
const SHADOW_FREQUENCY = 2.6;
const GLARE_LEVEL = 255;

export function createPhotoStyle(random: Random): PhotoStyle {
  const warmth = random.getGaussian(0.07);
  const glareRadius = random.getFloat(0.04, 0.35);
  const glare = {
    center: { x: random.getFloat(0.1, 0.9), y: random.getFloat(0.1, 0.9) },
    radius: { x: glareRadius, y: glareRadius * random.getFloat(0.5, 1.8) },
    strength: random.getFloat(0.15, 0.75),
  };
  return {
    exposure: random.getBoolean(0.2)
      ? random.getFloat(0.45, 0.85)
      : random.getFloat(0.85, 1.2),
    whiteBalance: jitterColor(random, [1 + warmth, 1, 1 - warmth * 1.4], 0.03),
    gradient: { x: random.getGaussian(0.2), y: random.getGaussian(0.2) },
    vignette: random.getFloat(0, 0.6),
    shadow: {
      strength: random.getBoolean(0.35) ? random.getFloat(0.15, 0.55) : 0,
      sharpness: random.getFloat(3, 25),
      offset: random.getFloat(0, 200),
    },
    glare: random.getBoolean(0.3) ? glare : null,
    blurPassCount: random.getBoolean(0.2)
      ? random.getFloat(1, 3)
      : random.getFloat(0, 1),
    noiseLevel: random.getFloat(1, 4) ** 2,
    noiseSeed: random.getInteger(0, 2 ** 20),
  };
}

function blurAlongAxis(
  data: Float32Array,
  stride: number,
  weight: number,
): void {
  const source = data.slice();
  for (let offset = stride; offset < data.length - stride; offset++) {
    data[offset] +=
      weight *
      (source[offset - stride] + source[offset + stride] - 2 * source[offset]);
  }
}

export function blurCanvas({ data, width }: Canvas, passCount: number): void {
  for (let remaining = passCount; remaining > 0; remaining--) {
    const weight = clampToUnit(remaining) / 3;
    blurAlongAxis(data, 3, weight);
    blurAlongAxis(data, width * 3, weight);
  }
}

function getBrightness(style: PhotoStyle, x: number, y: number): number {
  const { exposure, gradient, vignette, shadow } = style;
  const deltaX = x - 0.5;
  const deltaY = y - 0.5;
  const brightness =
    exposure *
    (1 + gradient.x * deltaX + gradient.y * deltaY) *
    (1 - vignette * (deltaX * deltaX + deltaY * deltaY));
  if (shadow.strength === 0) {
    return brightness;
  }
  const field = sampleNoise(
    x * SHADOW_FREQUENCY + shadow.offset,
    y * SHADOW_FREQUENCY + shadow.offset,
  );
  const depth = clampToUnit((field - 0.55) * shadow.sharpness);
  return brightness * (1 - shadow.strength * depth);
}

function getGlareOpacity(glare: Glare, x: number, y: number): number {
  const deltaX = (x - glare.center.x) / glare.radius.x;
  const deltaY = (y - glare.center.y) / glare.radius.y;
  const falloff = 1 + deltaX * deltaX + deltaY * deltaY;
  return glare.strength / (falloff * falloff);
}

/** Applies blur, light and noise; `canvas` is overwritten. */
export function photographCanvas(canvas: Canvas, style: PhotoStyle): RgbaImage {
  blurCanvas(canvas, style.blurPassCount);
  const { width, height, data: source } = canvas;
  const { glare, noiseLevel } = style;
  const [redGain, greenGain, blueGain] = style.whiteBalance;
  const data = new Uint8ClampedArray(width * height * 4);
  let noiseState = hashIntegers(style.noiseSeed, 0) | 1;
  let gain = 1;
  let glareLevel = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (x % LIGHT_STEP === 0) {
        const opacity = glare
          ? getGlareOpacity(glare, x / width, y / height)
          : 0;
        gain = getBrightness(style, x / width, y / height) * (1 - opacity);
        glareLevel = GLARE_LEVEL * opacity;
      }
      noiseState ^= noiseState << 13;
      noiseState ^= noiseState >>> 17;
      noiseState ^= noiseState << 5;
      const level = glareLevel + (noiseState / 2 ** 31) * noiseLevel;
      const index = y * width + x;
      data[index * 4] = source[index * 3] * gain * redGain + level;
      data[index * 4 + 1] = source[index * 3 + 1] * gain * greenGain + level;
      data[index * 4 + 2] = source[index * 3 + 2] * gain * blueGain + level;
      data[index * 4 + 3] = 255;
    }
  }
  return { width, height, data };
}
