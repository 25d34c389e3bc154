import { allocateArray, type Kernels } from './kernels';
import {
  DENORMAL_GUARD,
  type Parameter,
  type UpdateOptions,
} from './Parameter';

const MOMENTUM = 0.9;
/** Gives an update the typical size of an Adam update, so that both share a learning rate. */
const UPDATE_SIZE = 0.2;
/** A quintic Newton-Schulz iteration, which drives singular values toward 1. */
const ITERATION_COUNT = 5;
const [LINEAR, CUBIC, QUINTIC] = [3.4445, -4.775, 2.0315];

/**
 * A weight matrix trained with Muon (Jordan et al., 2024): momentum whose
 * singular values are equalized. Faint detail is then learned as fast as brightness.
 */
export class MuonParameter implements Parameter {
  readonly values: Float32Array;
  readonly gradients: Float32Array;
  private readonly momenta: Float32Array;
  private readonly transposed: Float32Array;
  private readonly update: Float32Array;
  private readonly squares: Float32Array[];

  constructor(
    private readonly kernels: Kernels,
    private readonly rowCount: number,
    private readonly columnCount: number,
  ) {
    const length = rowCount * columnCount;
    this.values = allocateArray(kernels, length);
    this.gradients = allocateArray(kernels, length);
    this.transposed = allocateArray(kernels, length);
    this.update = allocateArray(kernels, length);
    this.momenta = new Float32Array(length);
    this.squares = Array.from({ length: 4 }, () =>
      allocateArray(kernels, columnCount ** 2),
    );
  }

  applyGradients({ learningRate, weightDecay }: UpdateOptions): void {
    const { values, gradients, momenta, update } = this;
    let squareSum = Number.MIN_VALUE;
    for (let index = 0; index < values.length; index++) {
      momenta[index] =
        MOMENTUM * momenta[index] + gradients[index] + DENORMAL_GUARD;
      gradients[index] += MOMENTUM * momenta[index];
      squareSum += gradients[index] ** 2;
    }
    this.orthogonalizeGradients(1 / Math.sqrt(squareSum));
    const stepSize =
      learningRate *
      UPDATE_SIZE *
      Math.sqrt(Math.max(this.rowCount, this.columnCount));
    const retention = 1 - learningRate * weightDecay;
    for (let index = 0; index < values.length; index++) {
      values[index] = values[index] * retention - stepSize * update[index];
    }
    gradients.fill(0);
  }

  /** Sets `update`. The iteration runs on the Gram matrix, which is much smaller. */
  private orthogonalizeGradients(scale: number): void {
    const { gradients, transposed, rowCount, columnCount } = this;
    const [gram, factor, product, scratch] = this.squares;
    for (let row = 0, index = 0; row < rowCount; row++) {
      for (let column = 0; column < columnCount; column++, index++) {
        transposed[column * rowCount + row] = gradients[index] *= scale;
      }
    }
    this.multiplyMatrices(transposed, gradients, gram);
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
      this.multiplyMatrices(gram, gram, factor);
      for (let index = 0; index < factor.length; index++) {
        factor[index] = QUINTIC * factor[index] + CUBIC * gram[index];
      }
      for (let index = 0; index < factor.length; index += columnCount + 1) {
        factor[index] += LINEAR;
      }
      this.multiplyMatrices(product, factor, scratch);
      product.set(iteration === 0 ? factor : scratch);
      this.multiplyMatrices(factor, gram, scratch);
      this.multiplyMatrices(scratch, factor, gram);
    }
    this.multiplyMatrices(gradients, product, this.update);
  }

  /** `right` and `output` have `columnCount` columns. */
  private multiplyMatrices(
    left: Float32Array,
    right: Float32Array,
    output: Float32Array,
  ): void {
    const { columnCount } = this;
    this.kernels.multiplyMatrices(
      left.byteOffset,
      right.byteOffset,
      output.byteOffset,
      output.length / columnCount,
      right.length / columnCount,
      columnCount,
    );
  }
}
