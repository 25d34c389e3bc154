import type { Point } from '../../types/board';
import type { ImagePyramid } from '../imagePyramid';
import { encodeGrayPatch } from '../network/encoding';
import { readChannels, runModel } from '../network/inference';
import { getInputSize, type Model } from '../network/types';
import { sampleAffinePatch, type LocalFrame } from '../patchSampler';

/** Steps to the four neighbors of a point: left, right, up, down. */
export const DIRECTIONS: readonly Point[] = [
  { x: -1, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];

/** The model's offset channels are in cells times this factor. */
export const OFFSET_SCALE = 4;

/** What the locator sees at one location. Its model has channels in this order. */
export interface Probe {
  /** Log-odds that the frame has the axes of a board and lies near one of its points. */
  latticeLogit: number;
  /** From the frame's origin to that point, in cells. */
  offset: Point;
  /** For each of `DIRECTIONS`, log-odds that the board ends on that side of the point. */
  edgeLogits: number[];
}

export type Locator = (frame: LocalFrame) => Probe;

export function createLocator(pyramid: ImagePyramid, model: Model): Locator {
  const size = getInputSize(model.layers, 1);
  const { pixelsPerCell } = model;
  const layout = { width: size, height: size, pixelsPerCell };
  return frame => {
    const input = encodeGrayPatch(sampleAffinePatch(pyramid, frame, layout));
    const channels = readChannels(
      runModel(model, input),
      0,
      3 + DIRECTIONS.length,
    );
    return {
      latticeLogit: channels[0],
      offset: { x: channels[1] / OFFSET_SCALE, y: channels[2] / OFFSET_SCALE },
      edgeLogits: channels.slice(3),
    };
  };
}
