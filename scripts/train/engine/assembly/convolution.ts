// AssemblyScript: the inner loops of training, compiled to WebAssembly SIMD.
// Arrays are f32, passed as byte addresses. Feature maps are square and indexed
// [y][x][channel]; weights are indexed [y][x][input channel][output channel].

/** Output channels are processed as 4 vectors of 4 floats. */
const BLOCK_BYTES = 64;
const MAX_WINDOW_LENGTH = 4096;

/** For each nonzero input of a window: its address and the offset of its weights. */
const ENTRY_BYTES = 8;
const ENTRIES = memory.data(MAX_WINDOW_LENGTH * ENTRY_BYTES);
const ZEROS = memory.data(MAX_WINDOW_LENGTH * sizeof<f32>());

let inputSize: usize = 0;
let outputSize: usize = 0;
let kernelSize: usize = 0;
let stride: usize = 0;
let inputPixelBytes: usize = 0;
let outputPixelBytes: usize = 0;

export function allocateFloats(count: usize): usize {
  return heap.alloc(count * sizeof<f32>());
}

/** Sets the geometry for the following calls. */
export function selectLayer(
  newInputSize: usize,
  inputChannelCount: usize,
  newKernelSize: usize,
  newStride: usize,
  outputChannelCount: usize,
): void {
  inputSize = newInputSize;
  kernelSize = newKernelSize;
  stride = newStride;
  outputSize = (inputSize - kernelSize) / stride + 1;
  inputPixelBytes = inputChannelCount * sizeof<f32>();
  outputPixelBytes = outputChannelCount * sizeof<f32>();
}

/** Lists the nonzero inputs under the output `position`, and returns the end of the list. */
function gatherWindow(input: usize, position: usize): usize {
  const top = (position / outputSize) * stride;
  const left = (position % outputSize) * stride;
  const weightStep = outputPixelBytes;
  let entry = ENTRIES;
  let weightOffset: usize = 0;
  for (let row = top; row < top + kernelSize; row++) {
    let address = input + (row * inputSize + left) * inputPixelBytes;
    const end = address + kernelSize * inputPixelBytes;
    for (; address < end; address += sizeof<f32>()) {
      store<usize>(entry, address);
      store<usize>(entry, weightOffset, 4);
      entry += usize(load<u32>(address) !== 0) * ENTRY_BYTES;
      weightOffset += weightStep;
    }
  }
  return entry;
}

function multiplyAdd(sum: v128, left: v128, right: v128): v128 {
  return f32x4.add(sum, f32x4.mul(left, right));
}

/** Computes `output`, clamped below at `minValue`. */
export function runForward(
  input: usize,
  weights: usize,
  biases: usize,
  output: usize,
  minValue: f32,
): void {
  const floor = f32x4.splat(minValue);
  for (
    let position: usize = 0;
    position < outputSize * outputSize;
    position++
  ) {
    const end = gatherWindow(input, position);
    for (let block: usize = 0; block < outputPixelBytes; block += BLOCK_BYTES) {
      let sum0 = v128.load(biases + block);
      let sum1 = v128.load(biases + block, 16);
      let sum2 = v128.load(biases + block, 32);
      let sum3 = v128.load(biases + block, 48);
      for (let entry = ENTRIES; entry < end; entry += ENTRY_BYTES) {
        const value = v128.load32_splat(load<usize>(entry));
        const row = weights + block + load<usize>(entry, 4);
        sum0 = multiplyAdd(sum0, value, v128.load(row));
        sum1 = multiplyAdd(sum1, value, v128.load(row, 16));
        sum2 = multiplyAdd(sum2, value, v128.load(row, 32));
        sum3 = multiplyAdd(sum3, value, v128.load(row, 48));
      }
      const target = output + position * outputPixelBytes + block;
      v128.store(target, f32x4.pmax(floor, sum0));
      v128.store(target, f32x4.pmax(floor, sum1), 16);
      v128.store(target, f32x4.pmax(floor, sum2), 32);
      v128.store(target, f32x4.pmax(floor, sum3), 48);
    }
  }
}

/** Adds `factor` times the block at `source` to the block at `target`. */
function addScaledBlock(target: usize, source: usize, factor: v128): void {
  const sum0 = multiplyAdd(v128.load(target), factor, v128.load(source));
  const sum1 = multiplyAdd(
    v128.load(target, 16),
    factor,
    v128.load(source, 16),
  );
  const sum2 = multiplyAdd(
    v128.load(target, 32),
    factor,
    v128.load(source, 32),
  );
  const sum3 = multiplyAdd(
    v128.load(target, 48),
    factor,
    v128.load(source, 48),
  );
  v128.store(target, sum0);
  v128.store(target, sum1, 16);
  v128.store(target, sum2, 32);
  v128.store(target, sum3, 48);
}

function computeDotProduct(left: usize, right: usize, byteCount: usize): f32 {
  let even = f32x4.splat(0);
  let odd = even;
  for (let offset: usize = 0; offset < byteCount; offset += 32) {
    even = multiplyAdd(
      even,
      v128.load(left + offset),
      v128.load(right + offset),
    );
    odd = multiplyAdd(
      odd,
      v128.load(left + offset, 16),
      v128.load(right + offset, 16),
    );
  }
  const sum = f32x4.add(even, odd);
  const halves = f32x4.add(sum, f32x4.shuffle(sum, sum, 2, 3, 0, 1));
  return f32x4.extract_lane(halves, 0) + f32x4.extract_lane(halves, 1);
}

/** Sets `gradients` to `weight` where `activations` are positive, and to 0 elsewhere. */
export function resetToSparsityGradients(
  activations: usize,
  gradients: usize,
  count: usize,
  weight: f32,
): void {
  for (let offset: usize = 0; offset < count * sizeof<f32>(); offset += 16) {
    const isActive = f32x4.gt(v128.load(activations + offset), f32x4.splat(0));
    v128.store(gradients + offset, v128.and(isActive, f32x4.splat(weight)));
  }
}

/**
 * Adds to the gradients of the weights, the biases and, unless `inputGradients`
 * is 0, the inputs. Skipping zero inputs applies the derivative of their ReLU.
 */
export function runBackward(
  input: usize,
  weights: usize,
  outputGradients: usize,
  weightGradients: usize,
  biasGradients: usize,
  inputGradients: usize,
): void {
  const rowBytes = outputPixelBytes;
  for (
    let position: usize = 0;
    position < outputSize * outputSize;
    position++
  ) {
    const gradients = outputGradients + position * rowBytes;
    const end = gatherWindow(input, position);
    for (let block: usize = 0; block < rowBytes; block += BLOCK_BYTES) {
      addScaledBlock(biasGradients + block, gradients + block, f32x4.splat(1));
      for (let entry = ENTRIES; entry < end; entry += ENTRY_BYTES) {
        inline.always(
          addScaledBlock(
            weightGradients + block + load<usize>(entry, 4),
            gradients + block,
            v128.load32_splat(load<usize>(entry)),
          ),
        );
      }
    }
    for (
      let entry = ENTRIES;
      inputGradients && entry < end;
      entry += ENTRY_BYTES
    ) {
      const row = weights + load<usize>(entry, 4);
      const target = inputGradients + load<usize>(entry) - input;
      const product = inline.always(
        computeDotProduct(row, gradients, rowBytes),
      );
      store<f32>(target, load<f32>(target) + product);
    }
  }
}

/** Sets `output` to the product of the row-major matrices `left` and `right`. */
export function multiplyMatrices(
  left: usize,
  right: usize,
  output: usize,
  rowCount: usize,
  innerCount: usize,
  columnCount: usize,
): void {
  // Each row of `left` is the single position of a dense layer without biases.
  selectLayer(1, innerCount, 1, 1, columnCount);
  for (let row: usize = 0; row < rowCount; row++) {
    const target = output + row * outputPixelBytes;
    runForward(left + row * inputPixelBytes, right, ZEROS, target, -Infinity);
  }
}
