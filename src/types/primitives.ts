import { z } from 'zod';
import {
  BOARD_SIZES,
  COLORS,
  CORNERS,
  MIN_REGION_SIZE,
  PROBLEM_BOARD_SIZE,
} from './board';

const coordinateSchema = z
  .int()
  .min(0)
  .max(PROBLEM_BOARD_SIZE - 1);
const lineCountSchema = z.int().min(MIN_REGION_SIZE).max(PROBLEM_BOARD_SIZE);
const imagePointSchema = z.object({ x: z.number(), y: z.number() });

export const countSchema = z.int().nonnegative();
export const timestampSchema = z.iso.datetime();
export const colorSchema = z.enum(COLORS);
export const boardSizeSchema = z.literal(BOARD_SIZES);

export const pointSchema = z.object({
  x: coordinateSchema,
  y: coordinateSchema,
});

export const pointChangeSchema = z.object({
  point: pointSchema,
  state: colorSchema.nullable(),
});

export const regionSchema = z.object({
  cols: lineCountSchema,
  rows: lineCountSchema,
  corner: z.enum(CORNERS),
});

export const gridSchema = z.object({
  corners: z.tuple([
    imagePointSchema,
    imagePointSchema,
    imagePointSchema,
    imagePointSchema,
  ]),
  columnCount: lineCountSchema,
  rowCount: lineCountSchema,
});
