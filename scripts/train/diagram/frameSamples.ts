import { rotateVector } from '../../../dev/synthetic/camera';
import type { Random } from '../../../dev/synthetic';
import {
  composeFrames,
  createSquareFrame,
  encodeFrame,
} from '../../../src/vision/diagram/modelInput';
import { OFFSET_SCALE } from '../../../src/vision/lattice/locator';
import {
  getCellArea,
  projectOffset,
  type LocalFrame,
} from '../../../src/vision/patchSampler';
import type { Sample } from '../engine/trainModel';
import { getSymbol, OFF_BOARD_SYMBOL, pickSymmetry } from '../photos/scenes';
import type { CornerSceneSet } from './scenes';
import { FRAME_SETTINGS } from './settings';
import { getSiteFrame, pickSite } from './sites';

/** Errors that the model corrects; scale errors are natural logarithms. */
const MAX_SCALE_ERROR = 0.26;
const MAX_ANGLE_ERROR = 0.42;
const NEGATIVE_TARGETS = [0, NaN, NaN, NaN, NaN, NaN, NaN];

/** The true frame, in the cells of a candidate whose errors are `spread` times the largest. */
function createCorrection(random: Random, spread: number): LocalFrame {
  const scale = Math.exp(
    spread * random.getFloat(-MAX_SCALE_ERROR, MAX_SCALE_ERROR),
  );
  const angle =
    spread *
    random.getFloat(-MAX_ANGLE_ERROR, MAX_ANGLE_ERROR) *
    random.getFloat(0.3, 1);
  const aspect = Math.exp(spread * random.getGaussian(0.07));
  const shear = spread * random.getGaussian(0.07);
  const axes = {
    origin: { x: 0, y: 0 },
    xAxis: rotateVector({ x: scale * aspect, y: 0 }, angle + shear),
    yAxis: rotateVector({ x: 0, y: scale / aspect }, angle - shear),
  };
  const maxOffset = 0.5 * Math.sqrt(spread);
  const origin = projectOffset(axes, {
    x: random.getFloat(-maxOffset, maxOffset),
    y: random.getFloat(-maxOffset, maxOffset),
  });
  return { ...axes, origin };
}

/** A candidate at another period of the grid, which the model must reject. */
function createWrongCandidate(random: Random): LocalFrame {
  const isDiagonal = random.getBoolean(0.25);
  const scaleError = isDiagonal
    ? random.getFloat(-0.6, 0.6)
    : random.pickItem([-1, 1]) * (0.48 + 1.3 * random.getFloat() ** 2);
  const scale = Math.exp(scaleError);
  const angle = (isDiagonal ? Math.PI / 4 : 0) + random.getGaussian(0.06);
  const origin = {
    x: random.getFloat(-0.5, 0.5),
    y: random.getFloat(-0.5, 0.5),
  };
  return createSquareFrame(origin, scale, angle);
}

function invertFrame(frame: LocalFrame): LocalFrame {
  const { origin, xAxis, yAxis } = frame;
  const area = getCellArea(frame);
  const axes = {
    origin: { x: 0, y: 0 },
    xAxis: { x: yAxis.y / area, y: -xAxis.y / area },
    yAxis: { x: -yAxis.x / area, y: xAxis.x / area },
  };
  return {
    ...axes,
    origin: projectOffset(axes, { x: -origin.x, y: -origin.y }),
  };
}

export function createFrameSample(
  random: Random,
  scenes: CornerSceneSet,
): Sample {
  const site = pickSite(random, scenes);
  const { scene, point } = site;
  const isWrongCandidate = random.getBoolean(0.25);
  const correction = createCorrection(random, random.getBoolean(0.3) ? 0.3 : 1);
  const candidate = composeFrames(
    getSiteFrame(site, pickSymmetry(random)),
    isWrongCandidate ? createWrongCandidate(random) : invertFrame(correction),
  );
  const { origin, xAxis, yAxis } = correction;
  const errors = [
    origin.x,
    origin.y,
    xAxis.x - 1,
    xAxis.y,
    yAxis.x,
    yAxis.y - 1,
  ];
  const isNegative =
    isWrongCandidate || getSymbol(scene, point) === OFF_BOARD_SYMBOL;
  return {
    input: encodeFrame(scene.pyramid, candidate, FRAME_SETTINGS),
    targets: [
      isNegative
        ? NEGATIVE_TARGETS
        : [1, ...errors.map(error => error * OFFSET_SCALE)],
    ],
  };
}
