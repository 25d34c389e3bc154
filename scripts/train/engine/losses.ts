/**
 * A group of output channels with one target. Heads take channels in order:
 * `classCount` for softmax, one for the others. A NaN target is ignored.
 */
export type Head =
  | { kind: 'softmax'; classCount: number; weight: number }
  | { kind: 'sigmoid' | 'regression'; weight: number };

/** Regression errors above this size count linearly, which tolerates label noise. */
const HUBER_DELTA = 0.25;

/** The outputs of one position and the gradients to fill for it. */
export interface OutputSlice {
  outputs: Float32Array;
  gradients: Float32Array;
  offset: number;
}

function applySoftmaxLoss(
  { outputs, gradients, offset }: OutputSlice,
  classCount: number,
  target: number,
): number {
  let maxLogit = -Infinity;
  for (let index = offset; index < offset + classCount; index++) {
    maxLogit = Math.max(maxLogit, outputs[index]);
  }
  let sum = 0;
  for (let index = offset; index < offset + classCount; index++) {
    sum += Math.exp(outputs[index] - maxLogit);
  }
  for (let index = offset; index < offset + classCount; index++) {
    const probability = Math.exp(outputs[index] - maxLogit) / sum;
    gradients[index] = probability - (index === offset + target ? 1 : 0);
  }
  return Math.log(sum) + maxLogit - outputs[offset + target];
}

function applyHeadLoss(head: Head, slice: OutputSlice, target: number): number {
  if (head.kind === 'softmax') {
    return applySoftmaxLoss(slice, head.classCount, target);
  }
  const { outputs, gradients, offset } = slice;
  const output = outputs[offset];
  if (head.kind === 'sigmoid') {
    gradients[offset] = 1 / (1 + Math.exp(-output)) - target;
    return Math.log1p(Math.exp(output)) - target * output;
  }
  const error = output - target;
  gradients[offset] = Math.max(-1, Math.min(1, error / HUBER_DELTA));
  return Math.abs(error);
}

/** Gradients below this size are dropped, because denormal floats are slow. */
const MIN_GRADIENT = 1e-7;

/** Fills the weighted gradients of one position and returns the loss of each head. */
export function applyLosses(
  heads: readonly Head[],
  { outputs, gradients, offset }: OutputSlice,
  targets: ArrayLike<number>,
): number[] {
  let nextOffset = offset;
  return heads.map((head, headIndex) => {
    const slice = { outputs, gradients, offset: nextOffset };
    nextOffset += head.kind === 'softmax' ? head.classCount : 1;
    if (Number.isNaN(targets[headIndex])) {
      return 0;
    }
    const loss = applyHeadLoss(head, slice, targets[headIndex]);
    for (let index = slice.offset; index < nextOffset; index++) {
      gradients[index] *=
        Math.abs(gradients[index]) < MIN_GRADIENT ? 0 : head.weight;
    }
    return loss;
  });
}
