import type { Point } from '../../types/board';
import type { ImagePyramid } from '../imagePyramid';
import { getLuminances } from '../network/encoding';
import {
  getCellArea,
  sampleAffinePatch,
  type LocalFrame,
} from '../patchSampler';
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
  const frame = {
    origin: area.center,
    xAxis: { x: area.spacing, y: 0 },
    yAxis: { x: 0, y: area.spacing },
  };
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

/** The offset of the vertex of the parabola through three equally spaced values. */
export function interpolateVertex(
  before: number,
  peak: number,
  after: number,
): number {
  return (after - before) / (2 * (2 * peak - before - after));
}

/** The strongest local maxima in one half of the symmetric `correlate`. */
function findPeaks(correlate: Autocorrelation): Peak[] {
  const peaks: Peak[] = [];
  for (let y = 0; y <= MAX_PERIOD; y++) {
    for (let x = y === 0 ? 1 : -MAX_PERIOD; x <= MAX_PERIOD; x++) {
      const value = correlate(x, y);
      if (value <= 0 || x * x + y * y < MIN_PERIOD ** 2) {
        continue;
      }
      const left = correlate(x - 1, y);
      const right = correlate(x + 1, y);
      const up = correlate(x, y - 1);
      const down = correlate(x, y + 1);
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
  correlate: Autocorrelation,
  first: Peak,
  second: Peak,
): number {
  const sampleDiagonal = (sign: number): number =>
    correlate(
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
    Math.abs(getCellArea(frame)) > MIN_AXIS_SINE * width * height &&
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
  const correlate = computeAutocorrelation(ridges, gradients);
  const toAxis = ({ x, y }: Point): Point => ({
    x: x * area.spacing,
    y: y * area.spacing,
  });
  return findPeaks(correlate)
    .flatMap((first, index, peaks) =>
      peaks.slice(index + 1).map(second => ({
        frame: {
          origin: area.center,
          xAxis: toAxis(first),
          yAxis: toAxis(second),
        },
        score: scoreAxes(correlate, first, second),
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
