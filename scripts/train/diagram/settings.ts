import { OFF_GRID_CLASS } from '../../../src/vision/diagram/types';
import type { Head } from '../engine/losses';
import type { TrainingSettings } from '../engine/trainModel';

export const SCENE_COUNTS = { diagrams: 4000, boards: 400, negatives: 100 };

function repeatHead(count: number, head: Head): Head[] {
  return new Array<Head>(count).fill(head);
}

/** Heads: grid or not, then the offset and the error of each axis. */
export const FRAME_SETTINGS: TrainingSettings = {
  pixelsPerCell: 7,
  inputChannelCount: 1,
  layers: [
    { kernelSize: 4, stride: 2, channelCount: 16 },
    { kernelSize: 3, stride: 2, channelCount: 32 },
    { kernelSize: 5, stride: 1, channelCount: 64 },
    { kernelSize: 1, stride: 1, channelCount: 64 },
    { kernelSize: 1, stride: 1, channelCount: 16 },
  ],
  heads: [
    { kind: 'sigmoid', weight: 1.5 },
    ...repeatHead(6, { kind: 'regression', weight: 0.4 }),
  ],
  outputSize: 1,
  batchSize: 256,
  stepCount: 5500,
  learningRate: 0.008,
  sparsityWeight: 2e-4,
  seed: 3,
};

/** Heads in the order of `PointEstimate`. */
export const POINT_SETTINGS: TrainingSettings = {
  pixelsPerCell: 12,
  inputChannelCount: 1,
  layers: [
    { kernelSize: 4, stride: 2, channelCount: 16 },
    { kernelSize: 3, stride: 2, channelCount: 32 },
    { kernelSize: 2, stride: 2, channelCount: 64 },
    { kernelSize: 3, stride: 1, channelCount: 96 },
    { kernelSize: 1, stride: 1, channelCount: 64 },
    { kernelSize: 1, stride: 1, channelCount: 16 },
  ],
  heads: [
    { kind: 'softmax', classCount: OFF_GRID_CLASS + 1, weight: 2 },
    ...repeatHead(2, { kind: 'regression', weight: 0.3 }),
    ...repeatHead(4, { kind: 'sigmoid', weight: 0.7 }),
    ...repeatHead(4, { kind: 'sigmoid', weight: 0.5 }),
    { kind: 'sigmoid', weight: 0.2 },
  ],
  outputSize: 1,
  batchSize: 256,
  stepCount: 18_000,
  learningRate: 0.008,
  sparsityWeight: 1.2e-4,
  seed: 4,
};

/** The same heads at a seventh of the cost; it settles the plain points. */
export const QUICK_POINT_SETTINGS: TrainingSettings = {
  ...POINT_SETTINGS,
  pixelsPerCell: 7,
  layers: [
    { kernelSize: 4, stride: 2, channelCount: 16 },
    { kernelSize: 3, stride: 2, channelCount: 16 },
    { kernelSize: 3, stride: 1, channelCount: 64 },
    { kernelSize: 1, stride: 1, channelCount: 48 },
    { kernelSize: 1, stride: 1, channelCount: 16 },
  ],
  stepCount: 6000,
  seed: 5,
};
