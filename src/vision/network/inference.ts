import { ImagePyramid } from '../imagePyramid';
import type { LocalFrame } from '../localFrame';
import { encodeFrame } from './encoding';
import {
  ACTIVATION_SCALE,
  CHANNEL_BLOCK_SIZE,
  getOutputSize,
  type LayerShape,
  type Model,
  type SerializedLayer,
  type Tensor,
} from './types';

/**
 * A double holds 53 bits exactly, so it carries the integer sums of two output
 * channels: `low + high * LANE_SCALE`. One multiplication then serves both.
 */
const LANE_SCALE = 2 ** 26;
const PAIRS_PER_BLOCK = CHANNEL_BLOCK_SIZE / 2;
const MIN_ACTIVATION = -32768;

interface Layer extends LayerShape {
  /** Indexed `[input][output channel pair]`. */
  weightPairs: Float64Array;
  scales: Float64Array;
  /** In fixed point, with the 0.5 that turns truncation into rounding. */
  biases: Float64Array;
}

/** The nonzero inputs of one output position; ReLU makes most of them zero. */
interface SparseInput {
  count: number;
  values: Int32Array;
  weightOffsets: Int32Array;
}

const decodedModels = new WeakMap<Model, Layer[]>();

function decodeLayer(layer: SerializedLayer): Layer {
  const weightPairs = new Float64Array(layer.weights.length / 4);
  for (let index = 0; index < weightPairs.length; index++) {
    const bytes = parseInt(layer.weights.slice(4 * index, 4 * index + 4), 16);
    weightPairs[index] =
      ((bytes << 16) >> 24) + ((bytes << 24) >> 24) * LANE_SCALE;
  }
  return {
    kernelSize: layer.kernelSize,
    stride: layer.stride,
    channelCount: layer.channelCount,
    weightPairs,
    scales: Float64Array.from(layer.scales),
    biases: Float64Array.from(
      layer.biases,
      bias => bias * ACTIVATION_SCALE + 0.5,
    ),
  };
}

function gatherInput(
  input: Tensor,
  layer: Layer,
  startIndex: number,
  sparseInput: SparseInput,
): void {
  const { data } = input;
  const { values, weightOffsets } = sparseInput;
  const pairCount = layer.channelCount / 2;
  const runLength = layer.kernelSize * input.channelCount;
  let count = 0;
  let weightOffset = 0;
  for (let row = 0; row < layer.kernelSize; row++) {
    let index = startIndex + row * input.width * input.channelCount;
    const endIndex = index + runLength;
    for (; index < endIndex; index++, weightOffset += pairCount) {
      const value = data[index];
      if (value !== 0) {
        values[count] = value;
        weightOffsets[count++] = weightOffset;
      }
    }
  }
  sparseInput.count = count;
}

/** Unrolled so that the sums stay in registers. */
function accumulatePairs(
  { count, values, weightOffsets }: SparseInput,
  weightPairs: Float64Array,
  sums: Float64Array,
): void {
  for (let pair = 0; pair < sums.length; pair += PAIRS_PER_BLOCK) {
    let sum0 = 0;
    let sum1 = 0;
    let sum2 = 0;
    let sum3 = 0;
    let sum4 = 0;
    let sum5 = 0;
    let sum6 = 0;
    let sum7 = 0;
    for (let index = 0; index < count; index++) {
      const value = values[index];
      const offset = weightOffsets[index] + pair;
      sum0 += value * weightPairs[offset];
      sum1 += value * weightPairs[offset + 1];
      sum2 += value * weightPairs[offset + 2];
      sum3 += value * weightPairs[offset + 3];
      sum4 += value * weightPairs[offset + 4];
      sum5 += value * weightPairs[offset + 5];
      sum6 += value * weightPairs[offset + 6];
      sum7 += value * weightPairs[offset + 7];
    }
    sums[pair] = sum0;
    sums[pair + 1] = sum1;
    sums[pair + 2] = sum2;
    sums[pair + 3] = sum3;
    sums[pair + 4] = sum4;
    sums[pair + 5] = sum5;
    sums[pair + 6] = sum6;
    sums[pair + 7] = sum7;
  }
}

function runLayer(layer: Layer, input: Tensor, minValue: number): Tensor {
  const { channelCount, stride, weightPairs, scales, biases } = layer;
  const width = getOutputSize(layer, input.width);
  const height = getOutputSize(layer, input.height);
  const data = new Int16Array(width * height * channelCount);
  const inputCount = layer.kernelSize ** 2 * input.channelCount;
  const sparseInput = {
    count: 0,
    values: new Int32Array(inputCount),
    weightOffsets: new Int32Array(inputCount),
  };
  const sums = new Float64Array(channelCount / 2);
  const { floor } = Math;

  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const startIndex = (y * input.width + x) * stride * input.channelCount;
      gatherInput(input, layer, startIndex, sparseInput);
      accumulatePairs(sparseInput, weightPairs, sums);
      for (let channel = 0; channel < channelCount; channel += 2) {
        const sum = sums[channel >> 1];
        const highSum = floor(sum / LANE_SCALE + 0.5);
        const lowSum = sum - highSum * LANE_SCALE;
        const low = lowSum * scales[channel] + biases[channel];
        const high = highSum * scales[channel + 1] + biases[channel + 1];
        data[index++] = low > minValue ? low : minValue;
        data[index++] = high > minValue ? high : minValue;
      }
    }
  }
  return { width, height, channelCount, data };
}

/** Runs the convolutional network `model`; a larger `input` gives more output positions. */
export function runModel(model: Model, input: Tensor): Tensor {
  const layers = decodedModels.get(model) ?? model.layers.map(decodeLayer);
  decodedModels.set(model, layers);
  return layers.reduce(
    (tensor, layer, index) =>
      runLayer(layer, tensor, index < layers.length - 1 ? 0 : MIN_ACTIVATION),
    input,
  );
}

/** The real values of the first `count` channels at the row-major `positionIndex`. */
export function readChannels(
  tensor: Tensor,
  positionIndex: number,
  count: number,
): number[] {
  const values: number[] = [];
  for (let channel = 0; channel < count; channel++) {
    values.push(
      tensor.data[positionIndex * tensor.channelCount + channel] /
        ACTIVATION_SCALE,
    );
  }
  return values;
}

/** The real values of all output channels of the gray `model` at the origin of `frame`. */
export function runModelOnFrame(
  model: Model,
  pyramid: ImagePyramid,
  frame: LocalFrame,
): number[] {
  const output = runModel(model, encodeFrame(pyramid, frame, model));
  return readChannels(output, 0, output.channelCount);
}
