import { createRandom, type Random } from '../../../dev/synthetic';
import type { Patch } from '../../../src/vision/patchSampler';

const noiseRandom = createRandom(0);
const NOISE = Float32Array.from({ length: 1 << 16 }, () =>
  noiseRandom.getGaussian(1),
);
const NOISE_INDEX_MASK = NOISE.length - 1;
const MAX_INTENSITY = 255;

/** Distances are in cells. */
interface Light {
  gradientX: number;
  gradientY: number;
  shadowDepth: number;
  /** The shadow covers the side of a line toward which this vector points. */
  shadowX: number;
  shadowY: number;
  shadowOffset: number;
  glareStrength: number;
  glareX: number;
  glareY: number;
  glareFalloffX: number;
  glareFalloffY: number;
}

function createLight(random: Random, radius: number): Light {
  const shadowAngle = random.getFloat(0, 2 * Math.PI);
  const shadowSharpness = 2 ** random.getFloat(-1, 2.5);
  const glareFalloff = 2 ** random.getFloat(-4, 0);
  return {
    gradientX: random.getGaussian(0.02),
    gradientY: random.getGaussian(0.02),
    shadowDepth: random.getBoolean(0.25) ? random.getFloat(0.15, 0.6) : 0,
    shadowX: Math.cos(shadowAngle) * shadowSharpness,
    shadowY: Math.sin(shadowAngle) * shadowSharpness,
    shadowOffset: random.getFloat(-radius, radius) * shadowSharpness,
    glareStrength: random.getBoolean(0.25) ? random.getFloat(0.15, 0.75) : 0,
    glareX: random.getFloat(-radius, radius),
    glareY: random.getFloat(-radius, radius),
    glareFalloffX: glareFalloff * random.getFloat(0.4, 1),
    glareFalloffY: glareFalloff * random.getFloat(0.4, 1),
  };
}

/** A row-major 3×3 matrix of exposure, white balance, saturation and hue. */
function createColorMatrix(random: Random): number[] {
  const exposure = random.getBoolean(0.2)
    ? random.getFloat(0.35, 0.8)
    : random.getFloat(0.8, 1.3);
  const saturation = random.getBoolean(0.15)
    ? random.getFloat(0, 0.6)
    : random.getFloat(0.6, 1.35);
  const hue = random.getBoolean(0.15)
    ? random.getFloat(-Math.PI, Math.PI)
    : random.getGaussian(0.15);
  const warmth = random.getGaussian(0.1);
  const gains = [warmth, random.getGaussian(0.03), -1.4 * warmth];
  const cosine = saturation * Math.cos(hue);
  const sine = (saturation * Math.sin(hue)) / Math.sqrt(3);
  const gray = (1 - cosine) / 3;
  const firstRow = [gray + cosine, gray - sine, gray + sine];
  return gains.flatMap((gain, row) =>
    firstRow.map(
      (_, column) =>
        exposure * Math.exp(gain) * firstRow[(column - row + 3) % 3],
    ),
  );
}

/** Averages each pixel with the one `step` indices later, then with the one as far before. */
function blurPixels(pixels: Int32Array, step: number): void {
  const averagePixels = (first: number, second: number): number =>
    (first & second) + (((first ^ second) & 0xfefefe) >> 1);
  for (let index = 0; index < pixels.length - step; index++) {
    pixels[index] = averagePixels(pixels[index], pixels[index + step]);
  }
  for (let index = pixels.length - 1; index >= step; index--) {
    pixels[index] = averagePixels(pixels[index], pixels[index - step]);
  }
}

function clampIntensity(value: number): number {
  return value < 0 ? 0 : value > MAX_INTENSITY ? MAX_INTENSITY : value | 0;
}

/** Changes the focus, color, light and noise of `patch` in place. */
export function augmentPatch(
  patch: Patch,
  pixelsPerCell: number,
  random: Random,
): void {
  const { width, height, pixels } = patch;
  for (const step of [1, width]) {
    if (random.getBoolean(0.12)) {
      blurPixels(pixels, step);
    }
  }
  const light = createLight(random, width / pixelsPerCell / 2);
  const matrix = createColorMatrix(random);
  const curvature = random.getGaussian(0.25) / MAX_INTENSITY;
  const haze = random.getBoolean(0.2) ? random.getFloat(0, 0.3) : 0;
  const noiseLevel = random.getFloat(0, 2) ** 2;
  let noiseIndex = random.getInteger(0, NOISE_INDEX_MASK);

  for (let row = 0, index = 0; row < height; row++) {
    const y = (row - height / 2) / pixelsPerCell;
    for (let column = 0; column < width; column++, index++) {
      const x = (column - width / 2) / pixelsPerCell;
      const side = light.shadowX * x + light.shadowY * y + light.shadowOffset;
      const shadow = 0.5 + (0.5 * side) / Math.sqrt(1 + side * side);
      const glareDivisor =
        1 +
        light.glareFalloffX * (x - light.glareX) ** 2 +
        light.glareFalloffY * (y - light.glareY) ** 2;
      const glare = light.glareStrength / (glareDivisor * glareDivisor);
      const transmission = (1 - glare) * (1 - haze);
      const gain =
        transmission *
        (1 + light.gradientX * x + light.gradientY * y) *
        (1 - light.shadowDepth * shadow);
      const offset = (1 - transmission) * MAX_INTENSITY;
      const red = pixels[index] & 0xff;
      const green = (pixels[index] >> 8) & 0xff;
      const blue = (pixels[index] >> 16) & 0xff;
      let pixel = 0;
      for (let channel = 0; channel < 3; channel++) {
        const mixed =
          matrix[3 * channel] * red +
          matrix[3 * channel + 1] * green +
          matrix[3 * channel + 2] * blue;
        const lit = gain * mixed + offset;
        const toned = lit + curvature * lit * (MAX_INTENSITY - lit);
        const noise = noiseLevel * NOISE[noiseIndex++ & NOISE_INDEX_MASK];
        pixel |= clampIntensity(toned + noise) << (8 * channel);
      }
      pixels[index] = pixel;
    }
  }
}
