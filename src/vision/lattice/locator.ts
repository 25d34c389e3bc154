import type { Point } from '../../types/board';
import { DIRECTIONS } from '../geometry';
import type { ImagePyramid } from '../imagePyramid';
import type { LocalFrame } from '../localFrame';
import { runModelOnFrame } from '../network/inference';
import { OFFSET_SCALE } from '../network/types';
import locatorModel from '../weights/locator.json';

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

export function createLocator(pyramid: ImagePyramid): Locator {
  return frame => {
    const channels = runModelOnFrame(locatorModel, pyramid, frame);
    return {
      latticeLogit: channels[0],
      offset: { x: channels[1] / OFFSET_SCALE, y: channels[2] / OFFSET_SCALE },
      edgeLogits: channels.slice(3, 3 + DIRECTIONS.length),
    };
  };
}
