/** The side of the square signals that this module transforms; a power of 2. */
export const SIGNAL_SIZE = 64;

const BIT_COUNT = Math.log2(SIGNAL_SIZE);
const INDICES = Array.from({ length: SIGNAL_SIZE }, (_, index) => index);
const ANGLES = INDICES.map(index => (2 * Math.PI * index) / SIGNAL_SIZE);
const COSINES = Float64Array.from(ANGLES, angle => Math.cos(angle));
const SINES = Float64Array.from(ANGLES, angle => Math.sin(angle));
const HANN_WINDOW = COSINES.map(cosine => (1 - cosine) / 2);
const WEIGHTS = Float64Array.from(
  { length: SIGNAL_SIZE ** 2 },
  (_, index) =>
    HANN_WINDOW[index % SIGNAL_SIZE] *
    HANN_WINDOW[Math.floor(index / SIGNAL_SIZE)],
);
const WEIGHT_SUM = WEIGHTS.reduce((sum, weight) => sum + weight);
const REVERSED_INDICES = Uint8Array.from(INDICES, index => {
  let reversed = 0;
  for (let bit = 0; bit < BIT_COUNT; bit++) {
    reversed = (reversed << 1) | ((index >> bit) & 1);
  }
  return reversed;
});

interface ComplexSignal {
  real: Float64Array;
  imaginary: Float64Array;
}

/** Returns the Fourier transform of each column, as a row. */
function transformColumns(input: ComplexSignal): ComplexSignal {
  const real = new Float64Array(input.real.length);
  const imaginary = new Float64Array(input.real.length);
  for (let row = 0, index = 0; row < SIGNAL_SIZE; row++) {
    let target = REVERSED_INDICES[row];
    for (; target < real.length; target += SIGNAL_SIZE, index++) {
      real[target] = input.real[index];
      imaginary[target] = input.imaginary[index];
    }
  }
  for (let half = 1; half < SIGNAL_SIZE; half *= 2) {
    for (let phase = 0; phase < half; phase++) {
      const cosine = COSINES[(phase * SIGNAL_SIZE) / (2 * half)];
      const sine = SINES[(phase * SIGNAL_SIZE) / (2 * half)];
      for (let even = phase; even < real.length; even += 2 * half) {
        const odd = even + half;
        const oddReal = real[odd];
        const oddImaginary = imaginary[odd];
        const evenReal = real[even];
        const evenImaginary = imaginary[even];
        const rotatedReal = oddReal * cosine + oddImaginary * sine;
        const rotatedImaginary = oddImaginary * cosine - oddReal * sine;
        real[even] = evenReal + rotatedReal;
        imaginary[even] = evenImaginary + rotatedImaginary;
        real[odd] = evenReal - rotatedReal;
        imaginary[odd] = evenImaginary - rotatedImaginary;
      }
    }
  }
  return { real, imaginary };
}

function transformSignal(signal: ComplexSignal): ComplexSignal {
  return transformColumns(transformColumns(signal));
}

/** Removes the mean of `signal`, fades it toward its borders and scales it to an energy of 1. */
function normalizeSignal(signal: Float64Array): Float64Array {
  let sum = 0;
  for (let index = 0; index < signal.length; index++) {
    sum += signal[index] * WEIGHTS[index];
  }
  const mean = sum / WEIGHT_SUM;
  let energy = Number.EPSILON;
  for (let index = 0; index < signal.length; index++) {
    const value = (signal[index] - mean) * WEIGHTS[index];
    signal[index] = value;
    energy += value * value;
  }
  const scale = 1 / Math.sqrt(energy);
  for (let index = 0; index < signal.length; index++) {
    signal[index] *= scale;
  }
  return signal;
}

/** The autocorrelation at an integer lag; 1 at lag 0. */
export type Autocorrelation = (x: number, y: number) => number;

/**
 * The mean autocorrelation of two row-major signals, which are overwritten. As
 * the parts of one complex signal they cost no more than one.
 */
export function computeAutocorrelation(
  first: Float64Array,
  second: Float64Array,
): Autocorrelation {
  const { real: power, imaginary } = transformSignal({
    real: normalizeSignal(first),
    imaginary: normalizeSignal(second),
  });
  for (let index = 0; index < power.length; index++) {
    power[index] =
      power[index] * power[index] + imaginary[index] * imaginary[index];
  }
  // For a real spectrum, the forward and inverse transforms have the same real part.
  const { real: values } = transformSignal({
    real: power,
    imaginary: imaginary.fill(0),
  });
  const scale = values[0] > 0 ? 1 / values[0] : 0;
  const mask = SIGNAL_SIZE - 1;
  return (x, y) => scale * values[(y & mask) * SIGNAL_SIZE + (x & mask)];
}
