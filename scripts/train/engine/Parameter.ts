/** Added to gradients so that the state of inactive units stays out of the slow denormal range. */
export const DENORMAL_GUARD = 1e-12;

export interface UpdateOptions {
  learningRate: number;
  weightDecay: number;
}

/** Trainable values with the state of their optimizer. */
export interface Parameter {
  readonly values: Float32Array;
  readonly gradients: Float32Array;
  /** Takes one step and clears `gradients`. */
  applyGradients(options: UpdateOptions): void;
}
