import type { Random } from '../../../dev/synthetic';
import type { Point } from '../../../src/types/board';
import { encodeColorPatch } from '../../../src/vision/network/encoding';
import { getInputSize } from '../../../src/vision/network/types';
import { sampleProjectedPatch } from '../../../src/vision/patchSampler';
import type { Sample, TrainingSettings } from '../engine/trainModel';
import { augmentPatch } from './augmentation';
import {
  getSymbol,
  OFF_BOARD_SYMBOL,
  pickPoint,
  pickSymmetry,
  type Scene,
  type SceneSet,
} from './scenes';
import { OCCLUDED_SYMBOL } from './syntheticScenes';

/** In the order of the classifier's output channels. */
const CLASS_SYMBOLS = ['.', 'X', 'O', OCCLUDED_SYMBOL, OFF_BOARD_SYMBOL];

/** A point with a loss in this range is replayed; above it, the label is often wrong. */
const MIN_HARD_LOSS = 0.3;
const MAX_HARD_LOSS = 5;
const HARD_POINT_CAPACITY = 4000;
const HARD_POINT_SHARE = 0.4;

interface ScenePoint {
  scene: Scene;
  point: Point;
}

/** The error of a fitted grid: a shift and a slow wave, in cells. */
function createGridError(random: Random): (point: Point) => Point {
  const deviation = random.getBoolean(0.15) ? 0.11 : 0.05;
  const createWave = (): ((point: Point) => number) => {
    const shift = random.getGaussian(deviation);
    const amplitude = random.getGaussian(0.05);
    const frequencyX = random.getGaussian(0.9);
    const frequencyY = random.getGaussian(0.9);
    const phase = random.getFloat(0, 2 * Math.PI);
    return ({ x, y }) =>
      shift + amplitude * Math.sin(frequencyX * x + frequencyY * y + phase);
  };
  const getErrorX = createWave();
  const getErrorY = createWave();
  return point => ({ x: getErrorX(point), y: getErrorY(point) });
}

function pickScenePoint(random: Random, scenes: SceneSet): ScenePoint {
  const scene = random.pickItem(
    random.getBoolean(0.55) ? scenes.photos : scenes.synthetic,
  );
  return { scene, point: pickPoint(random, scene, -1) };
}

function getTarget({ scene, point }: ScenePoint): number {
  const classIndex = CLASS_SYMBOLS.indexOf(getSymbol(scene, point));
  return classIndex < 0 ? NaN : classIndex;
}

export function createClassifierSampler(
  scenes: SceneSet,
  { layers, pixelsPerCell, outputSize }: TrainingSettings,
): (random: Random) => Sample {
  const size = getInputSize(layers, outputSize);
  const hardPoints: ScenePoint[] = [];
  let hardPointCount = 0;

  return random => {
    const isReplay =
      hardPoints.length > 0 && random.getBoolean(HARD_POINT_SHARE);
    const { scene, point: anchor } = isReplay
      ? random.pickItem(hardPoints)
      : pickScenePoint(random, scenes);
    const symmetry = pickSymmetry(random);
    const anchorX = random.getInteger(0, outputSize - 1);
    const anchorY = random.getInteger(0, outputSize - 1);
    const toScenePoint = ({ x, y }: Point): Point => {
      const step = symmetry({ x: x - anchorX, y: y - anchorY });
      return { x: anchor.x + step.x, y: anchor.y + step.y };
    };
    const getGridError = createGridError(random);
    const project = (point: Point): Point => {
      const { x, y } = getGridError(point);
      return scene.project(toScenePoint({ x: point.x + x, y: point.y + y }));
    };
    const center = { x: (outputSize - 1) / 2, y: (outputSize - 1) / 2 };
    const layout = { width: size, height: size, pixelsPerCell, center };
    const patch = sampleProjectedPatch(scene.pyramid, project, layout);
    augmentPatch(patch, pixelsPerCell, random);

    const scenePoints = Array.from({ length: outputSize ** 2 }, (_, index) => ({
      scene,
      point: toScenePoint({
        x: index % outputSize,
        y: Math.floor(index / outputSize),
      }),
    }));
    const collectHardPoints = (losses: number[]): void =>
      losses.forEach((loss, index) => {
        const isStoneClass = getTarget(scenePoints[index]) < 3;
        if (isStoneClass && loss > MIN_HARD_LOSS && loss < MAX_HARD_LOSS) {
          hardPoints[hardPointCount++ % HARD_POINT_CAPACITY] =
            scenePoints[index];
        }
      });
    return {
      input: encodeColorPatch(patch),
      targets: scenePoints.map(scenePoint => [getTarget(scenePoint)]),
      onLoss: isReplay ? undefined : collectHardPoints,
    };
  };
}
