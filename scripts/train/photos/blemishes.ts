import type { Random } from '../../../dev/synthetic';
import { clampToUnit } from '../../../dev/synthetic/raster/canvas';
import { sampleNoise } from '../../../dev/synthetic/raster/noise';
import type { Patch } from '../../../src/vision/patchSampler';

const MAX_INTENSITY = 255;
const BLEMISH_PROBABILITY = 0.15;
const MAX_BLEMISH_COUNT = 3;

/**
 * Paints an irregular stain or reflection over `patch`. It is translucent and
 * rarely round, which teaches that brightness alone does not make a stone.
 */
function paintBlemish(
  { width, height, pixels }: Patch,
  pixelsPerCell: number,
  random: Random,
): void {
  const isReflection = random.getBoolean(0.6);
  const intensity = isReflection ? MAX_INTENSITY : 0;
  const maxOpacity = random.getFloat(0.3, isReflection ? 0.95 : 0.6);
  const center = {
    x: random.getFloat(0, width),
    y: random.getFloat(0, height),
  };
  const minorRadius = pixelsPerCell * 2 ** random.getFloat(-2.5, 0.7);
  const majorRadius = minorRadius * random.getFloat(1.6, 6);
  const angle = random.getFloat(0, Math.PI);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const sharpness = 2 ** random.getFloat(0, 3);
  const roughness = random.getFloat(0.2, 2);
  const frequency = 2 ** random.getFloat(0, 3) / pixelsPerCell;
  const noiseOffset = random.getFloat(0, 200);

  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      const along =
        (cosine * (x - center.x) + sine * (y - center.y)) / majorRadius;
      const across =
        (cosine * (y - center.y) - sine * (x - center.x)) / minorRadius;
      const depth = 1 - along * along - across * across;
      if (depth < -roughness) {
        continue;
      }
      const noise =
        sampleNoise(x * frequency + noiseOffset, y * frequency) - 0.5;
      const opacity =
        maxOpacity * clampToUnit(sharpness * (depth / 2 + roughness * noise));
      let pixel = 0;
      for (let shift = 0; shift < 24; shift += 8) {
        const value = (pixels[index] >> shift) & 0xff;
        pixel |= (value + opacity * (intensity - value)) << shift;
      }
      pixels[index] = pixel;
    }
  }
}

/** Paints a few blemishes on some patches, in place. */
export function addBlemishes(
  patch: Patch,
  pixelsPerCell: number,
  random: Random,
): void {
  if (random.getBoolean(BLEMISH_PROBABILITY)) {
    for (
      let count = random.getInteger(1, MAX_BLEMISH_COUNT);
      count > 0;
      count--
    ) {
      paintBlemish(patch, pixelsPerCell, random);
    }
  }
}
