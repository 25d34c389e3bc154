import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** A uniform number in [min, max). */
  getFloat(min?: number, max?: number): number;
  /** A uniform integer in [min, max]. */
  getInteger(min: number, max: number): number;
  /** A normally distributed number with mean 0. */
  getGaussian(standardDeviation: number): number;
  /** True with the given probability. */
  getBoolean(probability?: number): boolean;
  pickItem<T>(items: readonly T[]): T;
}

/** Mixes integers into 32 bits, so that consecutive seeds are uncorrelated. */
export function hashIntegers(first: number, second: number): number {
  let hash = Math.imul(first, 0x9e3779b1) ^ Math.imul(second + 1, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 16), 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 15), 0x846ca68b);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Each `streamIndex` gives an independent sequence for the same `seed`. */
export function createRandom(seed: number, streamIndex = 0): Random {
  const generator = xoroshiro128plus(hashIntegers(seed, streamIndex));
  generator.next();
  const getFloat = (min = 0, max = 1): number =>
    min + (max - min) * uniformFloat32(generator);
  const getInteger = (min: number, max: number): number =>
    Math.floor(getFloat(min, max + 1));
  return {
    getFloat,
    getInteger,
    getGaussian: standardDeviation =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - getFloat())) *
      Math.cos(getFloat(0, 2 * Math.PI)),
    getBoolean: (probability = 0.5) => getFloat() < probability,
    pickItem: items => items[getInteger(0, items.length - 1)],
  };
}
