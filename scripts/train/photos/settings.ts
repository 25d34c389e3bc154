import { DIRECTIONS } from '../../../src/vision/lattice/locator';
import type { Head } from '../engine/losses';
import type { TrainingSettings } from '../engine/trainModel';

export const LOCATOR_SETTINGS: TrainingSettings = {
  pixelsPerCell: 6,
  inputChannelCount: 1,
  layers: [
    { kernelSize: 6, stride: 3, channelCount: 16 },
    { kernelSize: 5, stride: 1, channelCount: 64 },
    { kernelSize: 1, stride: 1, channelCount: 48 },
    { kernelSize: 1, stride: 1, channelCount: 16 },
  ],
  heads: [
    { kind: 'sigmoid', weight: 2 },
    { kind: 'regression', weight: 0.5 },
    { kind: 'regression', weight: 0.5 },
    ...DIRECTIONS.map((): Head => ({ kind: 'sigmoid', weight: 0.7 })),
  ],
  outputSize: 1,
  batchSize: 128,
  stepCount: 20_000,
  learningRate: 0.004,
  sparsityWeight: 2e-4,
  seed: 1,
};

export const CLASSIFIER_SETTINGS: TrainingSettings = {
  pixelsPerCell: 8,
  inputChannelCount: 3,
  layers: [
    { kernelSize: 4, stride: 2, channelCount: 16 },
    { kernelSize: 2, stride: 2, channelCount: 32 },
    { kernelSize: 4, stride: 2, channelCount: 32 },
    { kernelSize: 3, stride: 1, channelCount: 32 },
    { kernelSize: 1, stride: 1, channelCount: 16 },
  ],
  heads: [{ kind: 'softmax', classCount: 5, weight: 1 }],
  outputSize: 6,
  batchSize: 8,
  stepCount: 12_000,
  learningRate: 0.003,
  sparsityWeight: 2e-5,
  seed: 2,
};
