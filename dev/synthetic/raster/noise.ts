import { hashIntegers } from '../random';

const TILE_SIZE = 256;
const TILE_MASK = TILE_SIZE - 1;
/** Makes coordinates positive, so that truncation rounds down. */
const COORDINATE_OFFSET = TILE_SIZE * 1024;

const TILE = Float32Array.from(
  { length: TILE_SIZE * TILE_SIZE },
  (_, index) => hashIntegers(index, 0) / 2 ** 32,
);

/** Smooth value noise from 0 to 1 with features one unit wide. */
export function sampleNoise(x: number, y: number): number {
  const column = (x + COORDINATE_OFFSET) | 0;
  const row = (y + COORDINATE_OFFSET) | 0;
  const fractionX = x + COORDINATE_OFFSET - column;
  const fractionY = y + COORDINATE_OFFSET - row;
  const weightX = fractionX * fractionX * (3 - 2 * fractionX);
  const weightY = fractionY * fractionY * (3 - 2 * fractionY);
  const left = column & TILE_MASK;
  const right = (column + 1) & TILE_MASK;
  const top = (row & TILE_MASK) * TILE_SIZE;
  const bottom = ((row + 1) & TILE_MASK) * TILE_SIZE;
  const upper =
    TILE[top + left] + (TILE[top + right] - TILE[top + left]) * weightX;
  const lower =
    TILE[bottom + left] +
    (TILE[bottom + right] - TILE[bottom + left]) * weightX;
  return upper + (lower - upper) * weightY;
}
