import type { Random } from '../../../dev/synthetic';
import type { Point } from '../../../src/types/board';
import { addPoints, DIRECTIONS } from '../../../src/vision/geometry';
import {
  composeFrames,
  projectOffset,
  type LocalFrame,
} from '../../../src/vision/localFrame';
import { encodeGrayPatch } from '../../../src/vision/network/encoding';
import { getInputSize, OFFSET_SCALE } from '../../../src/vision/network/types';
import { sampleAffinePatch } from '../../../src/vision/patchSampler';
import type { Sample, TrainingSettings } from '../engine/trainModel';
import {
  getSymbol,
  isOffBoard,
  OCCLUDED_SYMBOL,
  UNKNOWN_SYMBOL,
  type Scene,
} from '../scenes';
import { getTrueFrame, pickSymmetry } from '../symmetry';
import { augmentPatch } from './augmentation';
import { pickPoint, type SceneSet } from './sceneSet';

/** Axes as [xAxis.x, xAxis.y, yAxis.x, yAxis.y], in cells. */
type Axes = readonly [number, number, number, number];

const TRUE_AXES: Axes = [1, 0, 0, 1];

/** Other periods of a lattice, which the search for seeds also proposes. */
const WRONG_AXES: Axes[] = [
  [1, 0, 1, 1],
  [1, 0, 1, 1],
  [1, 1, -1, 1],
  [2, 0, 0, 1],
  [2, 0, 0, 2],
  [2, 0, 1, 1],
  [0.5, 0, 0, 1],
  [0.5, 0, 0, 0.5],
  [0.5, 0.5, -0.5, 0.5],
  [1, 0, 0.5, 0.5],
  [1, 0, 0.5, 1],
  [1.5, 0, 0, 1],
  [3, 0, 0, 2],
];

const PHOTO_RATIO = 0.65;
const NEGATIVE_SCENE_RATIO = 0.03;
const WRONG_AXES_RATIO = 0.15;
const MAX_OFFSET = 0.45;
const NEGATIVE_TARGETS = [0, NaN, NaN, ...DIRECTIONS.map(() => NaN)];
const IGNORED_TARGETS = NEGATIVE_TARGETS.map(() => NaN);

function pickScene(random: Random, scenes: SceneSet): Scene {
  if (random.getBoolean(NEGATIVE_SCENE_RATIO)) {
    return random.pickItem(scenes.negatives);
  }
  return random.pickItem(
    random.getBoolean(PHOTO_RATIO) ? scenes.photos : scenes.synthetic,
  );
}

/** Favors the outermost lines and the first points past them, which settle the window. */
function pickProbePoint(random: Random, scene: Scene): Point {
  const point = pickPoint(random, scene, random.getBoolean(0.1) ? 4 : 0);
  if (random.getBoolean(0.5)) {
    return point;
  }
  const size = scene.rows.length;
  const border = random.pickItem([-1, 0, size - 1, size]);
  return random.getBoolean()
    ? { ...point, x: border }
    : { ...point, y: border };
}

function pickOffset(random: Random): number {
  return random.getBoolean(0.4)
    ? random.getFloat(-MAX_OFFSET, MAX_OFFSET)
    : random.getGaussian(0.1);
}

/** Expresses `axes` in the image, with an error such as an early fit has. */
function transformFrame(
  frame: LocalFrame,
  axes: Axes,
  random: Random,
): LocalFrame {
  const deviation = random.getBoolean(0.3) ? 0.07 : 0.025;
  const addError = (x: number, y: number): Point => ({
    x: x + random.getGaussian(deviation),
    y: y + random.getGaussian(deviation),
  });
  return composeFrames(frame, {
    origin: { x: 0, y: 0 },
    xAxis: addError(axes[0], axes[1]),
    yAxis: addError(axes[2], axes[3]),
  });
}

export function createLocatorSampler(
  scenes: SceneSet,
  { layers, pixelsPerCell }: TrainingSettings,
): (random: Random) => Sample {
  const size = getInputSize(layers, 1);
  const layout = { width: size, height: size, pixelsPerCell };

  return random => {
    const scene = pickScene(random, scenes);
    const point = pickProbePoint(random, scene);
    const applySymmetry = pickSymmetry(random);
    const axes = random.getBoolean(WRONG_AXES_RATIO)
      ? random.pickItem(WRONG_AXES)
      : TRUE_AXES;
    const offset = { x: pickOffset(random), y: pickOffset(random) };
    const frame = transformFrame(
      getTrueFrame({ scene, point }, applySymmetry),
      axes,
      random,
    );
    frame.origin = projectOffset(frame, { x: -offset.x, y: -offset.y });
    if (axes !== TRUE_AXES) {
      // A wrong lattice must also be rejected between the points of the true one.
      const phase = { x: random.getInteger(0, 1), y: random.getInteger(0, 1) };
      frame.origin = projectOffset(frame, phase);
    }
    const patch = sampleAffinePatch(scene.pyramid, frame, layout);
    augmentPatch(patch, pixelsPerCell, random);

    const symbol = getSymbol(scene, point);
    const isNegative = axes !== TRUE_AXES || isOffBoard(scene, point);
    const isHidden = symbol === OCCLUDED_SYMBOL || symbol === UNKNOWN_SYMBOL;
    const positiveTargets = [
      1,
      offset.x * OFFSET_SCALE,
      offset.y * OFFSET_SCALE,
      ...DIRECTIONS.map(step =>
        Number(isOffBoard(scene, addPoints(point, applySymmetry(step)))),
      ),
    ];
    const targets = isHidden ? IGNORED_TARGETS : positiveTargets;
    return {
      input: encodeGrayPatch(patch),
      targets: [isNegative ? NEGATIVE_TARGETS : targets],
    };
  };
}
