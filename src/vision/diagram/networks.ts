import type { Point } from '../../types/board';
import type { ImagePyramid } from '../imagePyramid';
import { DIRECTIONS, OFFSET_SCALE } from '../lattice/locator';
import { readChannels, runModel } from '../network/inference';
import type { Model } from '../network/types';
import type { LocalFrame } from '../patchSampler';
import FRAME_MODEL from '../weights/diagramFrame.json';
import POINT_MODEL from '../weights/diagramPoint.json';
import QUICK_POINT_MODEL from '../weights/diagramQuickPoint.json';
import { composeFrames, encodeFrame, OFF_GRID_CLASS } from './modelInput';

/** What the frame model makes of a guess at the scale, angle and position of a grid. */
export interface FrameEstimate {
  /** Log-odds that the guess is near a point of a grid of about that scale and angle. */
  logit: number;
  /** The corrected guess. */
  frame: LocalFrame;
}

/** What the point model sees at one point. */
export interface PointEstimate {
  /** For each of `POINT_STATES`, then `OFF_GRID_CLASS`. */
  classLogits: number[];
  /** From the frame's origin to the intersection, in cells. */
  offset: Point;
  /** For each of `DIRECTIONS`, log-odds that the point lies on that edge of the board. */
  edgeLogits: number[];
  /** For each of `DIRECTIONS`, log-odds that the diagram has no further line. */
  endLogits: number[];
  /** Log-odds of a page or screen against a physical board. */
  printLogit: number;
}

const FRAME_CHANNEL_COUNT = 7;
const POINT_CHANNEL_COUNT = OFF_GRID_CLASS + 4 + 2 * DIRECTIONS.length;

export function estimateFrame(
  pyramid: ImagePyramid,
  guess: LocalFrame,
): FrameEstimate {
  const output = runModel(
    FRAME_MODEL,
    encodeFrame(pyramid, guess, FRAME_MODEL),
  );
  const [logit, ...corrections] = readChannels(output, 0, FRAME_CHANNEL_COUNT);
  const [x, y, xAxisX, xAxisY, yAxisX, yAxisY] = corrections.map(
    value => value / OFFSET_SCALE,
  );
  const frame = composeFrames(guess, {
    origin: { x, y },
    xAxis: { x: 1 + xAxisX, y: xAxisY },
    yAxis: { x: yAxisX, y: 1 + yAxisY },
  });
  return { logit, frame };
}

function runPointModel(
  model: Model,
  pyramid: ImagePyramid,
  frame: LocalFrame,
): PointEstimate {
  const output = runModel(model, encodeFrame(pyramid, frame, model));
  const channels = readChannels(output, 0, POINT_CHANNEL_COUNT);
  const classLogits = channels.splice(0, OFF_GRID_CLASS + 1);
  const [x, y] = channels.splice(0, 2);
  return {
    classLogits,
    offset: { x: x / OFFSET_SCALE, y: y / OFFSET_SCALE },
    edgeLogits: channels.splice(0, DIRECTIONS.length),
    endLogits: channels.splice(0, DIRECTIONS.length),
    printLogit: channels[0],
  };
}

export function estimatePoint(
  pyramid: ImagePyramid,
  frame: LocalFrame,
): PointEstimate {
  return runPointModel(POINT_MODEL, pyramid, frame);
}

/** Several times faster than `estimatePoint`, and sure only of plain points. */
export function estimatePointQuickly(
  pyramid: ImagePyramid,
  frame: LocalFrame,
): PointEstimate {
  return runPointModel(QUICK_POINT_MODEL, pyramid, frame);
}
