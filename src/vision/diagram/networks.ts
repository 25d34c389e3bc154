import type { Point } from '../../types/board';
import { DIRECTIONS } from '../geometry';
import type { ImagePyramid } from '../imagePyramid';
import { composeFrames, type LocalFrame } from '../localFrame';
import { runModelOnFrame } from '../network/inference';
import { OFFSET_SCALE, type Model } from '../network/types';
import type { FrameEstimate } from '../seedSelection';
import frameModel from '../weights/diagramFrame.json';
import pointModel from '../weights/diagramPoint.json';
import quickPointModel from '../weights/diagramQuickPoint.json';
import { OFF_GRID_CLASS } from './types';

/** A point model's output, in channel order. */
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

export function estimateFrame(
  pyramid: ImagePyramid,
  candidate: LocalFrame,
): FrameEstimate {
  const [logit, ...corrections] = runModelOnFrame(
    frameModel,
    pyramid,
    candidate,
  );
  const [x, y, xAxisX, xAxisY, yAxisX, yAxisY] = corrections.map(
    value => value / OFFSET_SCALE,
  );
  const frame = composeFrames(candidate, {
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
  const channels = runModelOnFrame(model, pyramid, frame);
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
  return runPointModel(pointModel, pyramid, frame);
}

/** Several times faster than `estimatePoint`, but confident only on plain points. */
export function estimatePointQuickly(
  pyramid: ImagePyramid,
  frame: LocalFrame,
): PointEstimate {
  return runPointModel(quickPointModel, pyramid, frame);
}
