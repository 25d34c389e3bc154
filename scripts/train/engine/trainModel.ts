import { createRandom, type Random } from '../../../dev/synthetic';
import {
  ACTIVATION_SCALE,
  getInputSize,
  type LayerShape,
  type Model,
  type Tensor,
} from '../../../src/vision/network/types';
import { loadKernels } from './kernels';
import { applyLosses, type Head } from './losses';
import { serializeLayer } from './serializeModel';
import {
  createFeatureMap,
  TrainableLayer,
  type FeatureMap,
} from './TrainableLayer';

export interface Sample {
  /** Square, with a side of `getInputSize(layers, outputSize)`. */
  input: Tensor;
  /** For each output position in row-major order, one target for each head. */
  targets: number[][];
  /** Receives the loss of the first head at each position, to mine hard examples. */
  onLoss?(losses: number[]): void;
}

export interface TrainingSettings {
  pixelsPerCell: number;
  inputChannelCount: number;
  layers: LayerShape[];
  heads: Head[];
  /** Output positions on each side of a sample. */
  outputSize: number;
  batchSize: number;
  stepCount: number;
  learningRate: number;
  /** An L1 penalty on hidden activations; inference skips the zeros that it creates. */
  sparsityWeight: number;
  seed: number;
}

const WARMUP_STEP_COUNT = 200;
const WEIGHT_DECAY = 0.03;
const REPORT_COUNT = 20;

interface Network {
  input: FeatureMap;
  layers: TrainableLayer[];
  output: FeatureMap;
}

async function createNetwork(
  settings: TrainingSettings,
  random: Random,
): Promise<Network> {
  const kernels = await loadKernels();
  const inputSize = getInputSize(settings.layers, settings.outputSize);
  const input = createFeatureMap(
    kernels,
    inputSize,
    settings.inputChannelCount,
  );
  let output = input;
  const layers = settings.layers.map(shape => {
    const layer = new TrainableLayer(kernels, shape, output);
    layer.initializeWeights(random);
    output = layer.output;
    return layer;
  });
  return { input, layers, output };
}

function runForward({ input, layers }: Network, { data }: Tensor): void {
  const { values } = input;
  if (data.length !== values.length) {
    throw new RangeError(
      `input must have ${values.length} values, received ${data.length}`,
    );
  }
  for (let index = 0; index < data.length; index++) {
    values[index] = data[index] / ACTIVATION_SCALE;
  }
  layers.forEach((layer, index) =>
    layer.runForward(index < layers.length - 1 ? 0 : -Infinity),
  );
}

/** Sets the gradients of `output`, and adds each head's loss to `lossSums`. */
function computeLosses(
  { values: outputs, gradients, channelCount }: FeatureMap,
  { heads, sample }: { heads: Head[]; sample: Sample },
  lossSums: number[],
): void {
  gradients.fill(0);
  const firstHeadLosses = sample.targets.map((targets, position) => {
    const slice = { outputs, gradients, offset: position * channelCount };
    const losses = applyLosses(heads, slice, targets);
    losses.forEach((loss, headIndex) => (lossSums[headIndex] += loss));
    return losses[0];
  });
  sample.onLoss?.(firstHeadLosses);
}

function runBackward({ layers }: Network, sparsityWeight: number): void {
  for (let index = layers.length - 1; index >= 0; index--) {
    layers[index].runBackward(index > 0 ? sparsityWeight : null);
  }
}

/** A linear warm-up followed by a linear decay to 0. */
function getLearningRate(settings: TrainingSettings, step: number): number {
  return (
    settings.learningRate *
    Math.min(1, step / WARMUP_STEP_COUNT) *
    (1 - step / settings.stepCount)
  );
}

/** Trains a convolutional network. The same settings and samples give the same weights. */
export async function trainModel(
  settings: TrainingSettings,
  createSample: (random: Random) => Sample,
): Promise<Model> {
  const { heads, batchSize, stepCount, outputSize } = settings;
  const random = createRandom(settings.seed);
  const network = await createNetwork(settings, random);
  const reportInterval = Math.ceil(stepCount / REPORT_COUNT);
  const lossSums = heads.map(() => 0);

  for (let step = 1; step <= stepCount; step++) {
    for (let index = 0; index < batchSize; index++) {
      const sample = createSample(random);
      runForward(network, sample.input);
      computeLosses(network.output, { heads, sample }, lossSums);
      runBackward(network, settings.sparsityWeight);
    }
    const learningRate = getLearningRate(settings, step);
    for (const { weights, biases } of network.layers) {
      weights.applyGradients({ learningRate, weightDecay: WEIGHT_DECAY });
      biases.applyGradients({ learningRate, weightDecay: 0 });
    }
    if (step % reportInterval === 0) {
      const positionCount = reportInterval * batchSize * outputSize ** 2;
      const losses = lossSums.map(sum => (sum / positionCount).toFixed(4));
      const seconds = Math.round(process.uptime());
      console.log(`step ${step}, ${seconds} s, losses ${losses.join(' ')}`);
      lossSums.fill(0);
    }
  }
  return {
    pixelsPerCell: settings.pixelsPerCell,
    layers: network.layers.map(serializeLayer),
  };
}
