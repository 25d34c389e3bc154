/** Activations are fixed-point integers; this value stands for 1. */
export const ACTIVATION_SCALE = 128;

/** The offset channels of every model are in cells times this factor. */
export const OFFSET_SCALE = 4;

/** Every layer has a multiple of this many output channels. */
export const CHANNEL_BLOCK_SIZE = 16;

/** Fixed-point activations, indexed `[y][x][channel]`. */
export interface Tensor {
  width: number;
  height: number;
  channelCount: number;
  data: Int16Array;
}

/** An unpadded convolution. Every layer but the last is followed by a ReLU. */
export interface LayerShape {
  kernelSize: number;
  stride: number;
  channelCount: number;
}

export interface SerializedLayer extends LayerShape {
  /** Signed bytes in hexadecimal, indexed `[y][x][input channel][output channel]`. */
  weights: string;
  /** The real value of one weight step, for each output channel. */
  scales: number[];
  biases: number[];
}

/** The content of a file in `weights/`. */
export interface Model {
  /** The resolution of the rectified patches that the model reads. */
  pixelsPerCell: number;
  layers: SerializedLayer[];
}

/** The side of the input that gives an output of `outputSize` positions a side. */
export function getInputSize(
  layers: readonly LayerShape[],
  outputSize: number,
): number {
  return layers.reduceRight(
    (size, { kernelSize, stride }) => (size - 1) * stride + kernelSize,
    outputSize,
  );
}

export function getOutputSize(layer: LayerShape, inputSize: number): number {
  return Math.floor((inputSize - layer.kernelSize) / layer.stride) + 1;
}
