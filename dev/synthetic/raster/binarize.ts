import type { Canvas } from './canvas';
import { sampleNoise } from './noise';

/** Pixels darker than this 8-bit level always come out black. */
const SOLID_INK_LEVEL = 75;

/** Thresholds with uneven sensitivity, which breaks thin lines as a photocopier does. */
export function binarizeCanvas(
  { data, width, height }: Canvas,
  { threshold, grainSize }: { threshold: number; grainSize: number },
): void {
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = (y * width + x) * 3;
      const unevenness =
        sampleNoise(x / grainSize, y / grainSize) +
        sampleNoise(x / grainSize / 9, y / grainSize / 9);
      const darkness = (255 - data[offset + 1]) * (0.35 + 0.65 * unevenness);
      data[offset] =
        data[offset + 1] =
        data[offset + 2] =
          darkness > threshold || data[offset + 1] < SOLID_INK_LEVEL ? 0 : 255;
    }
  }
}
