import type { Point } from '../../types/board';
import type { ImageSize } from '../gridProjection';
import type { ImagePyramid } from '../imagePyramid';
import { encodeGrayPatch } from '../network/encoding';
import { getInputSize, type LayerShape, type Tensor } from '../network/types';
import {
  projectOffset,
  sampleAffinePatch,
  type LocalFrame,
} from '../patchSampler';

/** The point model's classes, in channel order; one more class means "no point here". */
export const POINT_STATES = [null, 'B', 'W'] as const;
export const OFF_GRID_CLASS = POINT_STATES.length;

/** The input of each model, in training and in recognition. */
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

/** Converts `change`, which is in the cells of `frame`, to image pixels. */
export function composeFrames(
  frame: LocalFrame,
  change: LocalFrame,
): LocalFrame {
  const axes = { ...frame, origin: { x: 0, y: 0 } };
  return {
    origin: projectOffset(frame, change.origin),
    xAxis: projectOffset(axes, change.xAxis),
    yAxis: projectOffset(axes, change.yAxis),
  };
}

export function createSquareFrame(
  origin: Point,
  cellSize: number,
  angle: number,
): LocalFrame {
  const x = cellSize * Math.cos(angle);
  const y = cellSize * Math.sin(angle);
  return { origin, xAxis: { x, y }, yAxis: { x: -y, y: x } };
}

export function isInsideImage(
  { width, height }: ImageSize,
  { x, y }: Point,
): boolean {
  return x >= 0 && y >= 0 && x < width && y < height;
}
