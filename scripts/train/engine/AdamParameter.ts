import { allocateArray, type Kernels } from './kernels';
import {
  DENORMAL_GUARD,
  type Parameter,
  type UpdateOptions,
} from './Parameter';

const MEAN_DECAY = 0.9;
const VARIANCE_DECAY = 0.99;

/** Trainable values with their AdamW state. */
export class AdamParameter implements Parameter {
  readonly values: Float32Array;
  readonly gradients: Float32Array;
  private readonly means: Float32Array;
  private readonly variances: Float32Array;
  private updateCount = 0;

  constructor(kernels: Kernels, length: number) {
    this.values = allocateArray(kernels, length);
    this.gradients = allocateArray(kernels, length);
    this.means = new Float32Array(length);
    this.variances = new Float32Array(length);
  }

  applyGradients({ learningRate, weightDecay }: UpdateOptions): void {
    const { values, gradients, means, variances } = this;
    this.updateCount++;
    const stepSize =
      (learningRate * Math.sqrt(1 - VARIANCE_DECAY ** this.updateCount)) /
      (1 - MEAN_DECAY ** this.updateCount);
    const retention = 1 - learningRate * weightDecay;
    for (let index = 0; index < values.length; index++) {
      const gradient = gradients[index] + DENORMAL_GUARD;
      const mean = gradient + MEAN_DECAY * (means[index] - gradient);
      const square = gradient * gradient + DENORMAL_GUARD;
      const variance = square + VARIANCE_DECAY * (variances[index] - square);
      means[index] = mean;
      variances[index] = variance;
      values[index] =
        values[index] * retention - (stepSize * mean) / Math.sqrt(variance);
    }
    gradients.fill(0);
  }
}
