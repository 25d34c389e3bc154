import type { ImagePyramid } from '../imagePyramid';
import type { Projection } from '../localFrame';
import { COLOR_BLOCK_SIZE, encodeColorPatch } from '../network/encoding';
import { readChannels, runModel } from '../network/inference';
import { getInputSize, type Model } from '../network/types';
import { sampleProjectedPatch } from '../patchSampler';

/** The output channels of a classifier, in order. */
export const POINT_CLASSES = [
  'empty',
  'black',
  'white',
  'occluded',
  'offBoard',
] as const;

/** A rectangle of grid points. */
export interface PointRange {
  left: number;
  top: number;
  columnCount: number;
  rowCount: number;
}

/** An image with a located grid. */
export interface LocatedGrid {
  pyramid: ImagePyramid;
  projectToPixels: Projection;
}

/**
 * The logits of `POINT_CLASSES` at each point of `range`, in row-major order.
 * The network is convolutional, so neighboring points share most of their work.
 */
export function classifyRange(
  model: Model,
  { pyramid, projectToPixels }: LocatedGrid,
  { left, top, columnCount, rowCount }: PointRange,
): number[][] {
  const patch = sampleProjectedPatch(pyramid, projectToPixels, {
    width: COLOR_BLOCK_SIZE * getInputSize(model.layers, columnCount),
    height: COLOR_BLOCK_SIZE * getInputSize(model.layers, rowCount),
    pixelsPerCell: model.pixelsPerCell,
    center: { x: left + (columnCount - 1) / 2, y: top + (rowCount - 1) / 2 },
  });
  const output = runModel(model, encodeColorPatch(patch));
  return Array.from({ length: columnCount * rowCount }, (_, index) =>
    readChannels(output, index, POINT_CLASSES.length),
  );
}
