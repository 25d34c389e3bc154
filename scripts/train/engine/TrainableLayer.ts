import type { Random } from '../../../dev/synthetic';
import {
  getOutputSize,
  type LayerShape,
} from '../../../src/vision/network/types';
import { AdamParameter } from './AdamParameter';
import { allocateArray, type Kernels } from './kernels';
import { MuonParameter } from './MuonParameter';
import type { Parameter } from './Parameter';

/** The square activations of one sample, indexed `[y][x][channel]`. */
export interface FeatureMap {
  size: number;
  channelCount: number;
  values: Float32Array;
  gradients: Float32Array;
}

export function createFeatureMap(
  kernels: Kernels,
  size: number,
  channelCount: number,
): FeatureMap {
  const length = size * size * channelCount;
  return {
    size,
    channelCount,
    values: allocateArray(kernels, length),
    gradients: allocateArray(kernels, length),
  };
}

/** The variance of the initial weights, times the number of inputs. */
const INITIAL_GAIN = 1.5;

/** A convolution from `input` to `output`, run on one sample at a time. */
export class TrainableLayer {
  readonly output: FeatureMap;
  readonly weights: Parameter;
  readonly biases: Parameter;

  constructor(
    private readonly kernels: Kernels,
    readonly shape: LayerShape,
    private readonly input: FeatureMap,
  ) {
    const { kernelSize, channelCount } = shape;
    const outputSize = getOutputSize(shape, input.size);
    this.output = createFeatureMap(kernels, outputSize, channelCount);
    this.weights = new MuonParameter(
      kernels,
      kernelSize ** 2 * input.channelCount,
      channelCount,
    );
    this.biases = new AdamParameter(kernels, channelCount);
  }

  initializeWeights(random: Random): void {
    const { values } = this.weights;
    const deviation = Math.sqrt(
      (INITIAL_GAIN * this.shape.channelCount) / values.length,
    );
    values.set(values.map(() => random.getGaussian(deviation)));
  }

  /** Computes `output`, clamped below at `minValue`. */
  runForward(minValue: number): void {
    this.selectLayer();
    this.kernels.runForward(
      this.input.values.byteOffset,
      this.weights.values.byteOffset,
      this.biases.values.byteOffset,
      this.output.values.byteOffset,
      minValue,
    );
  }

  /**
   * Adds to the gradients of the parameters and sets those of `input`, with an
   * L1 penalty of `sparsityWeight`. Null skips `input`, for the first layer.
   */
  runBackward(sparsityWeight: number | null): void {
    const { values, gradients } = this.input;
    if (sparsityWeight !== null) {
      this.kernels.resetToSparsityGradients(
        values.byteOffset,
        gradients.byteOffset,
        values.length,
        sparsityWeight,
      );
    }
    this.selectLayer();
    this.kernels.runBackward(
      values.byteOffset,
      this.weights.values.byteOffset,
      this.output.gradients.byteOffset,
      this.weights.gradients.byteOffset,
      this.biases.gradients.byteOffset,
      sparsityWeight === null ? 0 : gradients.byteOffset,
    );
  }

  private selectLayer(): void {
    const { kernelSize, stride, channelCount } = this.shape;
    this.kernels.selectLayer(
      this.input.size,
      this.input.channelCount,
      kernelSize,
      stride,
      channelCount,
    );
  }
}
