import type { Patch } from '../patchSampler';
import { MARGIN_CELLS, PIXELS_PER_CELL } from './boardPatch';
import { listSurroundingIndices } from './pointStates';

/** A cell's rim belongs to neighboring stones as much as to its own point. */
const RIM_PIXELS = 1;
const CORE_SIDE = PIXELS_PER_CELL - 2 * RIM_PIXELS;
const CORE_AREA = CORE_SIDE ** 2;
const CHANNEL_SHIFTS = [0, 8, 16];
/** Added to each channel, so that noise in the dark is no large ratio. */
const DARK_LEVEL = 16;

/** The index in `patch` of the top-left pixel of the cell of the point at `pointIndex`. */
function getCellOffset(patch: Patch, pointIndex: number, size: number): number {
  const column = (pointIndex % size) + MARGIN_CELLS;
  const row = Math.floor(pointIndex / size) + MARGIN_CELLS;
  return (row * patch.width + column) * PIXELS_PER_CELL;
}

/** Lists the indices of the core pixels of every point, point by point. */
function listCoreIndices(patch: Patch, size: number): Int32Array {
  const indices = new Int32Array(size * size * CORE_AREA);
  for (let pointIndex = 0, cursor = 0; pointIndex < size * size; pointIndex++) {
    const offset = getCellOffset(patch, pointIndex, size);
    for (let row = RIM_PIXELS; row < RIM_PIXELS + CORE_SIDE; row++) {
      const start = offset + row * patch.width + RIM_PIXELS;
      for (let index = start; index < start + CORE_SIDE; index++) {
        indices[cursor++] = index;
      }
    }
  }
  return indices;
}

function sumChannel(
  { pixels }: Patch,
  coreIndices: Int32Array,
  shift: number,
): Float32Array {
  const sums = new Float32Array(coreIndices.length / CORE_AREA);
  for (let pointIndex = 0, cursor = 0; pointIndex < sums.length; pointIndex++) {
    let sum = DARK_LEVEL * CORE_AREA;
    for (const end = cursor + CORE_AREA; cursor < end; cursor++) {
      sum += (pixels[coreIndices[cursor]] >> shift) & 0xff;
    }
    sums[pointIndex] = sum;
  }
  return sums;
}

function getQuantile(values: Float32Array, fraction: number): number {
  return values.slice().sort()[Math.floor(values.length * fraction)];
}

interface Channel {
  referenceSums: Float32Array;
  currentSums: Float32Array;
  ratios: Float32Array;
}

export interface AppearanceComparison {
  /** For each point, the mean difference as a share of the board's brightness. */
  differences: Float32Array;
  /** For each channel, the factor from the reference's light to the current one. */
  gains: number[];
  /** The change of a point's color beyond that of its neighbors, on the scale of `differences`. */
  getLocalChange(index: number): number;
}

/** Adds the absolute differences of one channel to `sums`, point by point. */
function addDifferences(
  sums: Float32Array,
  {
    reference,
    current,
    coreIndices,
  }: { reference: Patch; current: Patch; coreIndices: Int32Array },
  { shift, gain }: { shift: number; gain: number },
): void {
  const { pixels: referencePixels } = reference;
  const { pixels: currentPixels } = current;
  const fixedGain = Math.round(gain * 256);
  for (let pointIndex = 0, cursor = 0; pointIndex < sums.length; pointIndex++) {
    let sum = 0;
    for (const end = cursor + CORE_AREA; cursor < end; cursor++) {
      const index = coreIndices[cursor];
      const before = ((referencePixels[index] >> shift) & 0xff) + DARK_LEVEL;
      const expected = (before * fixedGain) >> 8;
      const actual = ((currentPixels[index] >> shift) & 0xff) + DARK_LEVEL;
      sum += actual > expected ? actual - expected : expected - actual;
    }
    sums[pointIndex] += sum;
  }
}

function sumLocalChange(
  channels: Channel[],
  index: number,
  size: number,
): number {
  const neighbors = listSurroundingIndices(index, size);
  return channels.reduce((sum, { referenceSums, currentSums, ratios }) => {
    const gain = getQuantile(
      Float32Array.from(neighbors, neighbor => ratios[neighbor]),
      0.5,
    );
    return sum + Math.abs(currentSums[index] - gain * referenceSums[index]);
  }, 0);
}

/** Compares every point with the reference, apart from exposure and white balance. */
export function compareAppearance(
  reference: Patch,
  current: Patch,
  size: number,
): AppearanceComparison {
  const coreIndices = listCoreIndices(reference, size);
  const channels = CHANNEL_SHIFTS.map((shift): Channel => {
    const referenceSums = sumChannel(reference, coreIndices, shift);
    const currentSums = sumChannel(current, coreIndices, shift);
    const ratios = currentSums.map(
      (sum, pointIndex) => sum / referenceSums[pointIndex],
    );
    return { referenceSums, currentSums, ratios };
  });
  const gains = channels.map(({ ratios }) => getQuantile(ratios, 0.5));
  // The upper quartile is wood or white stones, however many stones are black.
  const brightness = channels.reduce(
    (sum, { currentSums }) => sum + getQuantile(currentSums, 0.75),
    0,
  );
  const sums = new Float32Array(size * size);
  CHANNEL_SHIFTS.forEach((shift, channel) =>
    addDifferences(
      sums,
      { reference, current, coreIndices },
      { shift, gain: gains[channel] },
    ),
  );
  return {
    differences: sums.map(sum => sum / brightness),
    gains,
    getLocalChange: index => sumLocalChange(channels, index, size) / brightness,
  };
}

function removeGains(pixel: number, gains: readonly number[]): number {
  let result = 0;
  for (let channel = 0; channel < gains.length; channel++) {
    const shift = CHANNEL_SHIFTS[channel];
    const value =
      (((pixel >> shift) & 0xff) + DARK_LEVEL) / gains[channel] - DARK_LEVEL;
    result |= Math.max(0, Math.min(0xff, Math.round(value))) << shift;
  }
  return result;
}

/** Copies the cells of the points at `indices` into the reference, in its light. */
export function copyCells(
  reference: Patch,
  current: Patch,
  {
    indices,
    size,
    gains,
  }: { indices: number[]; size: number; gains: number[] },
): Patch {
  const pixels = reference.pixels.slice();
  for (const pointIndex of indices) {
    const offset = getCellOffset(current, pointIndex, size);
    for (let row = 0; row < PIXELS_PER_CELL; row++) {
      const start = offset + row * current.width;
      for (let index = start; index < start + PIXELS_PER_CELL; index++) {
        pixels[index] = removeGains(current.pixels[index], gains);
      }
    }
  }
  return { ...reference, pixels };
}
