import type { Point } from '../../types/board';
import { interpolateVertex } from '../geometry';
import type { ImagePyramid } from '../imagePyramid';
import { getLuminances } from '../network/encoding';
import type { Patch } from '../patchSampler';
import { toGridCoordinate } from './boardPatch';

/** The board is compared in this many blocks per side. */
const BLOCKS_PER_SIDE = 5;
/** Detail is a pixel's difference from the pixels this far away. */
const DETAIL_RADIUS = 2;
/** Limits the contrast of stones, so that a new one does not outweigh the lines. */
const MAX_DETAIL = 48;
const DETAIL_GAIN = 128;
const DARK_LEVEL = 400;

/** The fine structure of a square patch, which does not depend on the light. */
export interface Detail {
  side: number;
  values: Int8Array;
}

export interface Block {
  left: number;
  top: number;
  side: number;
}

/** A frame and the reference that it is aligned with. */
export interface AlignmentInput {
  pyramid: ImagePyramid;
  reference: Detail;
  blocks: Block[];
}

export function extractDetail(patch: Patch): Detail {
  const { width: side } = patch;
  const luminances = getLuminances(patch);
  const values = new Int8Array(side * side);
  const rowStep = DETAIL_RADIUS * side;
  for (let y = DETAIL_RADIUS; y < side - DETAIL_RADIUS; y++) {
    const end = (y + 1) * side - DETAIL_RADIUS;
    for (let index = y * side + DETAIL_RADIUS; index < end; index++) {
      const surround =
        luminances[index - DETAIL_RADIUS] +
        luminances[index + DETAIL_RADIUS] +
        luminances[index - rowStep] +
        luminances[index + rowStep];
      const detail =
        (DETAIL_GAIN * (4 * luminances[index] - surround)) /
        (surround + DARK_LEVEL);
      values[index] =
        detail > MAX_DETAIL
          ? MAX_DETAIL
          : detail < -MAX_DETAIL
          ? -MAX_DETAIL
          : detail;
    }
  }
  return { side, values };
}

/** In grid coordinates. */
export function getBlockCenter({ left, top, side }: Block): Point {
  return {
    x: toGridCoordinate(left + side / 2),
    y: toGridCoordinate(top + side / 2),
  };
}

export function listBlocks({ side: patchSide }: Detail): Block[] {
  const side = Math.floor((patchSide - 2 * DETAIL_RADIUS) / BLOCKS_PER_SIDE);
  const start = (patchSide - side * BLOCKS_PER_SIDE) >> 1;
  return Array.from({ length: BLOCKS_PER_SIDE ** 2 }, (_, index) => ({
    left: start + side * (index % BLOCKS_PER_SIDE),
    top: start + side * Math.floor(index / BLOCKS_PER_SIDE),
    side,
  }));
}

/**
 * The normalized correlation of `block` in `reference` with the same block in
 * `current`, displaced by `offset`. `current` has a margin for the offset.
 */
export function correlateBlock(
  reference: Detail,
  current: Detail,
  { left, top, side }: Block,
  offset: Point,
): number {
  const margin = (current.side - reference.side) / 2;
  const { values: referenceValues } = reference;
  const { values: currentValues } = current;
  let product = 0;
  let referenceEnergy = 1;
  let currentEnergy = 1;
  for (let y = top; y < top + side; y++) {
    let currentIndex =
      (y + margin + offset.y) * current.side + left + margin + offset.x;
    const start = y * reference.side + left;
    for (let index = start; index < start + side; index++) {
      const referenceValue = referenceValues[index];
      const currentValue = currentValues[currentIndex++];
      product += referenceValue * currentValue;
      referenceEnergy += referenceValue * referenceValue;
      currentEnergy += currentValue * currentValue;
    }
  }
  return product / Math.sqrt(referenceEnergy * currentEnergy);
}

interface BlockMatch {
  /** In pixels, with fractions. */
  offset: Point;
  correlation: number;
}

/** Climbs from no offset to the nearest maximum of `getCorrelation`, by at most `maxStepCount` pixels. */
export function findNearestPeak(
  getCorrelation: (offset: Point) => number,
  maxStepCount: number,
): BlockMatch | null {
  let [x, y] = [0, 0];
  let correlation = getCorrelation({ x, y });
  for (let step = 0; step <= maxStepCount; step++) {
    const offsets = [
      { x: x - 1, y },
      { x: x + 1, y },
      { x, y: y - 1 },
      { x, y: y + 1 },
    ];
    const values = offsets.map(getCorrelation);
    const bestValue = Math.max(...values);
    if (bestValue < correlation) {
      const offset = {
        x: x + interpolateVertex(values[0], correlation, values[1]),
        y: y + interpolateVertex(values[2], correlation, values[3]),
      };
      return { offset, correlation };
    }
    ({ x, y } = offsets[values.indexOf(bestValue)]);
    correlation = bestValue;
  }
  return null;
}
