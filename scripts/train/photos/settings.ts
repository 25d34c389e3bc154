import { DIRECTIONS } from '../../../src/vision/geometry';
import { COLOR_CHANNEL_COUNT } from '../../../src/vision/network/encoding';
import { POINT_CLASSES } from '../../../src/vision/stones/classifier';
import type { Head } from '../engine/losses';
import type { TrainingSettings } from '../engine/trainModel';

export const LOCATOR_SETTINGS: TrainingSettings = {
  pixelsPerCell: 8,
  inputChannelCount: 1,
  layers: [
    { kernelSize: 6, stride: 4, channelCount: 16 },
    { kernelSize: 3, stride: 2, channelCount: 48 },
    { kernelSize: 2, stride: 1, channelCount: 64 },
    { kernelSize: 1, stride: 1, channelCount: 64 },
    { kernelSize: 1, stride: 1, channelCount: 16 },
  ],
  heads: [
    { kind: 'sigmoid', weight: 2 },
    { kind: 'regression', weight: 0.4 },
    { kind: 'regression', weight: 0.4 },
    ...DIRECTIONS.map((): Head => ({ kind: 'sigmoid', weight: 0.7 })),
  ],
  outputSize: 1,
  batchSize: 384,
  stepCount: 28_000,
  learningRate: 0.008,
  sparsityWeight: 4e-4,
  seed: 1,
};

export const CLASSIFIER_SETTINGS: TrainingSettings = {
  pixelsPerCell: 12,
  inputChannelCount: COLOR_CHANNEL_COUNT,
  layers: [
    { kernelSize: 3, stride: 3, channelCount: 32 },
    { kernelSize: 2, stride: 1, channelCount: 32 },
    { kernelSize: 2, stride: 2, channelCount: 48 },
    { kernelSize: 3, stride: 1, channelCount: 32 },
    { kernelSize: 1, stride: 1, channelCount: 32 },
    { kernelSize: 1, stride: 1, channelCount: 16 },
  ],
  heads: [{ kind: 'softmax', classCount: POINT_CLASSES.length, weight: 1 }],
  outputSize: 6,
  batchSize: 24,
  stepCount: 24_000,
  learningRate: 0.008,
  sparsityWeight: 1.5e-4,
  seed: 2,
};

export const REFINER_SETTINGS: TrainingSettings = {
  ...CLASSIFIER_SETTINGS,
  pixelsPerCell: 16,
  layers: [
    { kernelSize: 2, stride: 2, channelCount: 16 },
    { kernelSize: 3, stride: 2, channelCount: 32 },
    { kernelSize: 2, stride: 1, channelCount: 48 },
    { kernelSize: 2, stride: 1, channelCount: 48 },
    { kernelSize: 2, stride: 2, channelCount: 64 },
    { kernelSize: 3, stride: 1, channelCount: 48 },
    { kernelSize: 1, stride: 1, channelCount: 48 },
    { kernelSize: 1, stride: 1, channelCount: 16 },
  ],
  outputSize: 5,
  batchSize: 24,
  stepCount: 25_000,
  sparsityWeight: 5e-5,
  seed: 3,
};
