import type { Point } from '../../types/board';
import { interpolateVertex } from '../geometry';
import type { ImagePyramid } from '../imagePyramid';
import { createSquareFrame, getAxisSine, type LocalFrame } from '../localFrame';
import { getLuminances } from '../network/encoding';
import { sampleAffinePatch } from '../patchSampler';
import {
  computeAutocorrelation,
  SIGNAL_SIZE,
  type Autocorrelation,
} from './autocorrelation';

/** A square of `SIGNAL_SIZE` samples a side, `spacing` image pixels apart. */
export interface SearchArea {
  center: Point;
  spacing: number;
}

interface Peak extends Point {
  value: number;
}

/** Periods are in samples. */
const MIN_PERIOD = 3.5;
const MAX_PERIOD = 17;
const MAX_PEAK_COUNT = 10;
const MAX_PROPOSAL_COUNT = 4;
const MIN_AXIS_SINE = 0.5;
const MAX_ASPECT_RATIO = 2.7;
const MIN_PROPOSAL_SCORE = 0.15;

/** Responses saturate near these values, so that faint lines count as much as stones. */
const RIDGE_SATURATION = 60;
const GRADIENT_SATURATION = 150;

/** Ridges are high on dark lines; gradients are high around stones of either color. */
function computeSignals(
  pyramid: ImagePyramid,
  area: SearchArea,
): { ridges: Float64Array; gradients: Float64Array } {
  const width = SIGNAL_SIZE + 2;
  const frame = createSquareFrame(area.center, area.spacing, 0);
  const luminances = getLuminances(
    sampleAffinePatch(pyramid, frame, {
      width,
      height: width,
      pixelsPerCell: 1,
    }),
  );
  const ridges = new Float64Array(SIGNAL_SIZE ** 2);
  const gradients = new Float64Array(SIGNAL_SIZE ** 2);
  const { abs } = Math;
  for (let y = 0, index = 0; y < SIGNAL_SIZE; y++) {
    let center = (y + 1) * width + 1;
    for (let x = 0; x < SIGNAL_SIZE; x++, center++, index++) {
      const value = luminances[center];
      const left = luminances[center - 1] - value;
      const right = luminances[center + 1] - value;
      const up = luminances[center - width] - value;
      const down = luminances[center + width] - value;
      const ridge = left + right + up + down;
      const gradient = abs(left) + abs(right) + abs(up) + abs(down);
      ridges[index] = ridge / (RIDGE_SATURATION + abs(ridge));
      gradients[index] = gradient / (GRADIENT_SATURATION + gradient);
    }
  }
  return { ridges, gradients };
}

/** The strongest local maxima in one half of the symmetric `getCorrelation`. */
function findPeaks(getCorrelation: Autocorrelation): Peak[] {
  const peaks: Peak[] = [];
  for (let y = 0; y <= MAX_PERIOD; y++) {
    for (let x = y === 0 ? 1 : -MAX_PERIOD; x <= MAX_PERIOD; x++) {
      const value = getCorrelation(x, y);
      if (value <= 0 || x * x + y * y < MIN_PERIOD ** 2) {
        continue;
      }
      const left = getCorrelation(x - 1, y);
      const right = getCorrelation(x + 1, y);
      const up = getCorrelation(x, y - 1);
      const down = getCorrelation(x, y + 1);
      if (value > Math.max(left, right, up, down)) {
        peaks.push({
          x: x + interpolateVertex(left, value, right),
          y: y + interpolateVertex(up, value, down),
          value,
        });
      }
    }
  }
  return peaks
    .sort((first, second) => second.value - first.value)
    .slice(0, MAX_PEAK_COUNT);
}

/** High when the sides and the diagonals of the cell are all periods. */
function scoreAxes(
  getCorrelation: Autocorrelation,
  first: Peak,
  second: Peak,
): number {
  const sampleDiagonal = (sign: number): number =>
    getCorrelation(
      Math.round(first.x + sign * second.x),
      Math.round(first.y + sign * second.y),
    );
  const diagonals = sampleDiagonal(1) + sampleDiagonal(-1);
  return first.value + second.value + diagonals / 2;
}

function isPlausibleCell(frame: LocalFrame): boolean {
  const width = Math.hypot(frame.xAxis.x, frame.xAxis.y);
  const height = Math.hypot(frame.yAxis.x, frame.yAxis.y);
  return (
    Math.abs(getAxisSine(frame)) > MIN_AXIS_SINE &&
    Math.max(width, height) < MAX_ASPECT_RATIO * Math.min(width, height)
  );
}

/**
 * Proposes the axes of a lattice in `area`, best first. Lines and stones repeat
 * with the same period, so this works on empty and full boards alike.
 */
export function proposeFrames(
  pyramid: ImagePyramid,
  area: SearchArea,
): LocalFrame[] {
  const { ridges, gradients } = computeSignals(pyramid, area);
  const getCorrelation = computeAutocorrelation(ridges, gradients);
  const toAxis = ({ x, y }: Point): Point => ({
    x: x * area.spacing,
    y: y * area.spacing,
  });
  return findPeaks(getCorrelation)
    .flatMap((first, index, peaks) =>
      peaks.slice(index + 1).map(second => ({
        frame: {
          origin: area.center,
          xAxis: toAxis(first),
          yAxis: toAxis(second),
        },
        score: scoreAxes(getCorrelation, first, second),
      })),
    )
    .filter(
      ({ frame, score }) =>
        score > MIN_PROPOSAL_SCORE && isPlausibleCell(frame),
    )
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_PROPOSAL_COUNT)
    .map(({ frame }) => frame);
}
