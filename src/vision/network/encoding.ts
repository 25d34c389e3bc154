import type { Patch } from '../patchSampler';
import { ACTIVATION_SCALE, type Tensor } from './types';

/** Added to the standard deviation, so that noise on a flat patch is not amplified. */
const CONTRAST_FLOOR = 12;

/** Added before the logarithm, so that noise in dark pixels is not amplified. */
const BLACK_LEVEL = 32;
const LOG_INTENSITIES = Int16Array.from({ length: 256 }, (_, intensity) =>
  Math.round(2 * ACTIVATION_SCALE * Math.log(intensity + BLACK_LEVEL)),
);

/** The share of the mean tint that is removed; the rest tells wood from white. */
const WHITE_BALANCE_STRENGTH = 0.5;

/** Red + 2 × green + blue of each pixel. */
export function getLuminances({ pixels }: Patch): Int16Array {
  const luminances = new Int16Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    luminances[index] =
      (pixel & 0xff) + ((pixel >> 7) & 0x1fe) + ((pixel >> 16) & 0xff);
  }
  return luminances;
}

/** One channel: luminance with a mean of 0 and a standard deviation near 1. */
export function encodeGrayPatch(patch: Patch): Tensor {
  const data = getLuminances(patch);
  const { length } = data;
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < length; index++) {
    const luminance = data[index];
    sum += luminance;
    squareSum += luminance * luminance;
  }
  const mean = Math.round(sum / length);
  const variance = Math.max(0, squareSum / length - (sum / length) ** 2);
  const gain = ACTIVATION_SCALE / (Math.sqrt(variance) + CONTRAST_FLOOR);
  for (let index = 0; index < length; index++) {
    data[index] = (data[index] - mean) * gain;
  }
  return { width: patch.width, height: patch.height, channelCount: 1, data };
}

/**
 * Three channels: log luminance and two log color ratios, relative to the mean
 * of the patch. In logarithms a shadow is an offset and leaves contrast alone.
 */
export function encodeColorPatch({ width, height, pixels }: Patch): Tensor {
  const { length } = pixels;
  const data = new Int16Array(length * 3);
  let luminanceSum = 0;
  let rednessSum = 0;
  let bluenessSum = 0;
  for (let index = 0, offset = 0; index < length; index++) {
    const pixel = pixels[index];
    const red = LOG_INTENSITIES[pixel & 0xff];
    const green = LOG_INTENSITIES[(pixel >> 8) & 0xff];
    const blue = LOG_INTENSITIES[(pixel >> 16) & 0xff];
    luminanceSum += data[offset++] = (red + 2 * green + blue) >> 2;
    rednessSum += data[offset++] = red - green;
    bluenessSum += data[offset++] = blue - green;
  }
  const luminance = Math.round(luminanceSum / length);
  const redness = Math.round((WHITE_BALANCE_STRENGTH * rednessSum) / length);
  const blueness = Math.round((WHITE_BALANCE_STRENGTH * bluenessSum) / length);
  for (let offset = 0; offset < data.length; offset += 3) {
    data[offset] -= luminance;
    data[offset + 1] -= redness;
    data[offset + 2] -= blueness;
  }
  return { width, height, channelCount: 3, data };
}
