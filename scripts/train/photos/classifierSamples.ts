import type { Random } from '../../../dev/synthetic';
import type { Point } from '../../../src/types/board';
import { addPoints } from '../../../src/vision/geometry';
import {
  COLOR_BLOCK_SIZE,
  encodeColorPatch,
} from '../../../src/vision/network/encoding';
import { getInputSize, type Tensor } from '../../../src/vision/network/types';
import { sampleProjectedPatch } from '../../../src/vision/patchSampler';
import { ReplayBuffer } from '../engine/ReplayBuffer';
import type { Sample, TrainingSettings } from '../engine/trainModel';
import {
  getSymbol,
  OCCLUDED_SYMBOL,
  OFF_BOARD_SYMBOL,
  type ScenePoint,
} from '../scenes';
import { pickSymmetry } from '../symmetry';
import { augmentPatch } from './augmentation';
import { addBlemishes } from './blemishes';
import { paintOccluder } from './occluder';
import { pickPoint, type SceneSet } from './sceneSet';

/** In the order of the classifier's output channels. */
const CLASS_SYMBOLS = ['.', 'X', 'O', OCCLUDED_SYMBOL, OFF_BOARD_SYMBOL];

/** A point with a loss in this range is replayed; above it, the label is often wrong. */
const MIN_HARD_LOSS = 0.3;
const MAX_HARD_LOSS = 5;
const HARD_POINT_CAPACITY = 4000;
const HARD_POINT_RATIO = 0.5;
const PHOTO_RATIO = 0.55;
const OCCLUDER_RATIO = 0.06;
/** A point this near an occluder, in cells, may be read or not. */
const OCCLUDER_MARGIN = 0.35;
const OCCLUDED_CLASS = CLASS_SYMBOLS.indexOf(OCCLUDED_SYMBOL);

/** The mean of a whole board differs from that of a crop by about this much, by channel. */
const MEAN_DEVIATIONS = [45, 15, 25];

/** The error of a fitted grid: a shift and a slow wave, in cells. */
function createGridError(random: Random): (point: Point) => Point {
  const deviation = random.getBoolean(0.2) ? 0.12 : 0.05;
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
    random.getBoolean(PHOTO_RATIO) ? scenes.photos : scenes.synthetic,
  );
  return { scene, point: pickPoint(random, scene, 0) };
}

/** Maps a crop of `cropSize` points a side onto the scene, over `point` and at most 1 cell off the board. */
function createCropMapping(
  { scene, point }: ScenePoint,
  cropSize: number,
  random: Random,
): (cropPoint: Point) => Point {
  const radius = (cropSize - 1) / 2;
  const pickCenter = (coordinate: number): number => {
    const start = coordinate - random.getInteger(0, cropSize - 1);
    return (
      radius + Math.max(-1, Math.min(scene.rows.length + 1 - cropSize, start))
    );
  };
  const center = { x: pickCenter(point.x), y: pickCenter(point.y) };
  const applySymmetry = pickSymmetry(random);
  return ({ x, y }) =>
    addPoints(center, applySymmetry({ x: x - radius, y: y - radius }));
}

function getTarget({ scene, point }: ScenePoint): number {
  const classIndex = CLASS_SYMBOLS.indexOf(getSymbol(scene, point));
  return classIndex < 0 ? NaN : classIndex;
}

function shiftMeans(input: Tensor, random: Random): Tensor {
  const { data, channelCount } = input;
  MEAN_DEVIATIONS.forEach((deviation, channel) => {
    const shift = Math.round(random.getGaussian(deviation));
    for (let index = channel; index < data.length; index += channelCount) {
      data[index] += shift;
    }
  });
  return input;
}

/** The target of a point at `distance` cells outside an occluder. */
function getOccludedTarget(target: number, distance: number): number {
  if (distance < 0) {
    return target < OCCLUDED_CLASS ? OCCLUDED_CLASS : NaN;
  }
  return distance < OCCLUDER_MARGIN ? NaN : target;
}

export function createClassifierSampler(
  scenes: SceneSet,
  { layers, pixelsPerCell, outputSize }: TrainingSettings,
): (random: Random) => Sample {
  const size = COLOR_BLOCK_SIZE * getInputSize(layers, outputSize);
  const points = Array.from({ length: outputSize ** 2 }, (_, index) => ({
    x: index % outputSize,
    y: Math.floor(index / outputSize),
  }));
  const hardPoints = new ReplayBuffer<ScenePoint>(HARD_POINT_CAPACITY);

  return random => {
    const replayedPoint = hardPoints.drawExample(random, HARD_POINT_RATIO);
    const isReplay = replayedPoint !== null;
    const anchor = replayedPoint ?? pickScenePoint(random, scenes);
    const { scene } = anchor;
    const toScenePoint = createCropMapping(anchor, outputSize, random);
    const getGridError = createGridError(random);
    const projectToPixels = (point: Point): Point =>
      scene.projectToPixels(
        toScenePoint(addPoints(point, getGridError(point))),
      );
    const center = { x: (outputSize - 1) / 2, y: (outputSize - 1) / 2 };
    const layout = { width: size, height: size, pixelsPerCell, center };
    const patch = sampleProjectedPatch(scene.pyramid, projectToPixels, layout);
    const getOccluderDistance =
      !isReplay && random.getBoolean(OCCLUDER_RATIO)
        ? paintOccluder(
            patch,
            { pixelsPerCell, textureScene: random.pickItem(scenes.photos) },
            random,
          )
        : null;
    addBlemishes(patch, pixelsPerCell, random);
    augmentPatch(patch, pixelsPerCell, random);

    const scenePoints = points.map(point => ({
      scene,
      point: toScenePoint(point),
    }));
    const targets = points.map(({ x, y }, index) =>
      getOccludedTarget(
        getTarget(scenePoints[index]),
        getOccluderDistance?.({ x: x - center.x, y: y - center.y }) ?? Infinity,
      ),
    );
    const collectHardPoints = (losses: number[]): void =>
      losses.forEach((loss, index) => {
        if (
          targets[index] < OCCLUDED_CLASS &&
          loss > MIN_HARD_LOSS &&
          loss < MAX_HARD_LOSS
        ) {
          hardPoints.addExample(scenePoints[index]);
        }
      });
    return {
      input: shiftMeans(encodeColorPatch(patch), random),
      targets: targets.map(target => [target]),
      onLoss: isReplay || getOccluderDistance ? undefined : collectHardPoints,
    };
  };
}
