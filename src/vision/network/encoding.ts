import { ImagePyramid } from '../imagePyramid';
import type { LocalFrame } from '../localFrame';
import { sampleAffinePatch, type Patch } from '../patchSampler';
import {
  ACTIVATION_SCALE,
  getInputSize,
  type LayerShape,
  type Tensor,
} from './types';

/** Added to the standard deviation, so that noise on a flat patch is not amplified. */
const CONTRAST_FLOOR = 12;

/** Added before the logarithm, so that noise in dark pixels is not amplified. */
const BLACK_LEVEL = 32;
const LOG_INTENSITIES = Int16Array.from({ length: 256 }, (_, intensity) =>
  Math.round(2 * ACTIVATION_SCALE * Math.log(intensity + BLACK_LEVEL)),
);

/** The share of the mean that luminance and the two color ratios lose. The remaining tint tells wood from white. */
const MEAN_REMOVAL_STRENGTHS = [1, 0.5, 0.5];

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

/** The input that gives a gray model one output position, at the origin of `frame`. */
export function encodeFrame(
  pyramid: ImagePyramid,
  frame: LocalFrame,
  {
    layers,
    pixelsPerCell,
  }: { layers: readonly LayerShape[]; pixelsPerCell: number },
): Tensor {
  const size = getInputSize(layers, 1);
  const layout = { width: size, height: size, pixelsPerCell };
  return encodeGrayPatch(sampleAffinePatch(pyramid, frame, layout));
}

/** `encodeColorPatch` turns each square of this many pixels a side into one position. */
export const COLOR_BLOCK_SIZE = 2;
export const COLOR_CHANNEL_COUNT = 6;

/** Differences saturate toward `MAX_DETAIL`, so that a faint outline counts beside a black stone. */
const MAX_DETAIL = 300;
const DETAIL_SATURATION = 40;
const DETAIL_RANGE = 2048;
const COMPRESSED_DETAILS = Int16Array.from(
  { length: 2 * DETAIL_RANGE },
  (_, index) => {
    const detail = index - DETAIL_RANGE;
    return (MAX_DETAIL * detail) / (DETAIL_SATURATION + Math.abs(detail));
  },
);

function subtractMean(
  data: Int16Array,
  channel: number,
  strength: number,
): void {
  let sum = 0;
  for (let index = channel; index < data.length; index += COLOR_CHANNEL_COUNT) {
    sum += data[index];
  }
  const mean = Math.round((strength * sum * COLOR_CHANNEL_COUNT) / data.length);
  for (let index = channel; index < data.length; index += COLOR_CHANNEL_COUNT) {
    data[index] -= mean;
  }
}

/**
 * For each block of 2×2 pixels: luminance and two color ratios relative to the
 * mean of the patch, then the three Haar differences of luminance. All are
 * logarithmic, so a shadow is an offset and leaves contrast alone.
 */
export function encodeColorPatch(patch: Patch): Tensor {
  const { pixels } = patch;
  const width = patch.width / COLOR_BLOCK_SIZE;
  const height = patch.height / COLOR_BLOCK_SIZE;
  const data = new Int16Array(width * height * COLOR_CHANNEL_COUNT);
  const logIntensities = LOG_INTENSITIES;
  let redness = 0;
  let blueness = 0;
  const readLuminance = (pixel: number): number => {
    const red = logIntensities[pixel & 0xff];
    const green = logIntensities[(pixel >> 8) & 0xff];
    const blue = logIntensities[(pixel >> 16) & 0xff];
    redness += red - green;
    blueness += blue - green;
    return (red + 2 * green + blue) >> 2;
  };
  for (let y = 0, offset = 0; y < height; y++) {
    let upper = y * COLOR_BLOCK_SIZE * patch.width;
    for (let x = 0; x < width; x++, upper += COLOR_BLOCK_SIZE) {
      redness = 0;
      blueness = 0;
      const topLeft = readLuminance(pixels[upper]);
      const topRight = readLuminance(pixels[upper + 1]);
      const bottomLeft = readLuminance(pixels[upper + patch.width]);
      const bottomRight = readLuminance(pixels[upper + patch.width + 1]);
      data[offset++] = (topLeft + topRight + bottomLeft + bottomRight) >> 2;
      data[offset++] = redness >> 1;
      data[offset++] = blueness >> 1;
      data[offset++] =
        COMPRESSED_DETAILS[
          DETAIL_RANGE + topLeft - topRight + bottomLeft - bottomRight
        ];
      data[offset++] =
        COMPRESSED_DETAILS[
          DETAIL_RANGE + topLeft + topRight - bottomLeft - bottomRight
        ];
      data[offset++] =
        COMPRESSED_DETAILS[
          DETAIL_RANGE + topLeft - topRight - bottomLeft + bottomRight
        ];
    }
  }
  MEAN_REMOVAL_STRENGTHS.forEach((strength, channel) =>
    subtractMean(data, channel, strength),
  );
  return { width, height, channelCount: COLOR_CHANNEL_COUNT, data };
}

/** Natural logarithms: of luminance, of red over green and of blue over green. */
export interface LogColor {
  luminance: number;
  redness: number;
  blueness: number;
}

export function getMeanLogColor({ pixels }: Patch): LogColor {
  const [red, green, blue] = [0, 8, 16].map(shift => {
    let sum = 0;
    for (let index = 0; index < pixels.length; index++) {
      sum += (pixels[index] >> shift) & 0xff;
    }
    return Math.log(sum / pixels.length + BLACK_LEVEL);
  });
  return {
    luminance: (red + 2 * green + blue) / 4,
    redness: red - green,
    blueness: blue - green,
  };
}
