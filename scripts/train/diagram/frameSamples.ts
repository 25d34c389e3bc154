import type { Random } from '../../../dev/synthetic';
import { rotateVector } from '../../../dev/synthetic/camera';
import {
  composeFrames,
  createSquareFrame,
  getCellArea,
  projectOffset,
  type LocalFrame,
} from '../../../src/vision/localFrame';
import { encodeFrame } from '../../../src/vision/network/encoding';
import { OFFSET_SCALE } from '../../../src/vision/network/types';
import type { Sample } from '../engine/trainModel';
import { isOffBoard } from '../scenes';
import { getTrueFrame, pickSymmetry } from '../symmetry';
import type { CornerSceneSet } from './cornerScenes';
import { FRAME_SETTINGS } from './settings';
import { pickSite } from './sites';

/** Errors that the model corrects; scale errors are natural logarithms. */
const MAX_SCALE_ERROR = 0.26;
const MAX_ANGLE_ERROR = 0.42;
const NEGATIVE_TARGETS = [0, NaN, NaN, NaN, NaN, NaN, NaN];

/** The true frame, in the cells of a candidate whose errors are `errorScale` times the largest. */
function createFrameCorrection(random: Random, errorScale: number): LocalFrame {
  const scale = Math.exp(
    errorScale * random.getFloat(-MAX_SCALE_ERROR, MAX_SCALE_ERROR),
  );
  const angle =
    errorScale *
    random.getFloat(-MAX_ANGLE_ERROR, MAX_ANGLE_ERROR) *
    random.getFloat(0.3, 1);
  const aspect = Math.exp(errorScale * random.getGaussian(0.07));
  const shear = errorScale * random.getGaussian(0.07);
  const axes = {
    origin: { x: 0, y: 0 },
    xAxis: rotateVector({ x: scale * aspect, y: 0 }, angle + shear),
    yAxis: rotateVector({ x: 0, y: scale / aspect }, angle - shear),
  };
  const maxOffset = 0.5 * Math.sqrt(errorScale);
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
  const correction = createFrameCorrection(
    random,
    random.getBoolean(0.3) ? 0.3 : 1,
  );
  const candidate = composeFrames(
    getTrueFrame(site, pickSymmetry(random)),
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
  const isNegative = isWrongCandidate || isOffBoard(scene, point);
  return {
    input: encodeFrame(scene.pyramid, candidate, FRAME_SETTINGS),
    targets: [
      isNegative
        ? NEGATIVE_TARGETS
        : [1, ...errors.map(error => error * OFFSET_SCALE)],
    ],
  };
}
