const MIN_PIVOT = 1e-12;

/**
 * Solves `matrix` · x = `rightSide` by Gaussian elimination with partial
 * pivoting. `matrix` is square and row-major; both arguments are overwritten.
 * Returns null when `matrix` is singular.
 */
function solveLinearSystem(
  matrix: Float64Array,
  rightSide: Float64Array,
): Float64Array | null {
  const size = rightSide.length;
  for (let column = 0; column < size; column++) {
    let pivotRow = column;
    for (let row = column + 1; row < size; row++) {
      if (
        Math.abs(matrix[row * size + column]) >
        Math.abs(matrix[pivotRow * size + column])
      ) {
        pivotRow = row;
      }
    }
    const pivot = matrix[pivotRow * size + column];
    // The negation also rejects NaN.
    if (!(Math.abs(pivot) > MIN_PIVOT)) {
      return null;
    }
    for (let index = column; index < size; index++) {
      swapElements(matrix, column * size + index, pivotRow * size + index);
    }
    swapElements(rightSide, column, pivotRow);
    for (let row = column + 1; row < size; row++) {
      const factor = matrix[row * size + column] / pivot;
      for (let index = column; index < size; index++) {
        matrix[row * size + index] -= factor * matrix[column * size + index];
      }
      rightSide[row] -= factor * rightSide[column];
    }
  }
  for (let row = size - 1; row >= 0; row--) {
    for (let index = row + 1; index < size; index++) {
      rightSide[row] -= matrix[row * size + index] * rightSide[index];
    }
    rightSide[row] /= matrix[row * size + row];
  }
  return rightSide;
}

function swapElements(
  values: Float64Array,
  firstIndex: number,
  secondIndex: number,
): void {
  const firstValue = values[firstIndex];
  values[firstIndex] = values[secondIndex];
  values[secondIndex] = firstValue;
}

/** Accumulates a weighted linear least-squares problem as normal equations. */
export class LeastSquares {
  private readonly matrix: Float64Array;
  private readonly rightSide: Float64Array;

  constructor(private readonly unknownCount: number) {
    this.matrix = new Float64Array(unknownCount * unknownCount);
    this.rightSide = new Float64Array(unknownCount);
  }

  /** Adds the equation `coefficients` · x = `value`. */
  addEquation(
    coefficients: readonly number[],
    value: number,
    weight: number,
  ): void {
    const { matrix, rightSide, unknownCount } = this;
    for (let row = 0; row < unknownCount; row++) {
      const factor = weight * coefficients[row];
      if (factor !== 0) {
        for (let column = 0; column < unknownCount; column++) {
          matrix[row * unknownCount + column] += factor * coefficients[column];
        }
        rightSide[row] += factor * value;
      }
    }
  }

  /** Pulls the unknown at `index` toward 0 with `weight`. */
  addRidge(index: number, weight: number): void {
    this.matrix[index * this.unknownCount + index] += weight;
  }

  /** Returns null when the equations do not determine the unknowns. */
  solveEquations(): Float64Array | null {
    return solveLinearSystem(this.matrix.slice(), this.rightSide.slice());
  }
}
