/** Returns an integer from 0 to `limit - 1`; `limit` is below 65,536. */
export type RandomInteger = (limit: number) => number;

const MULTIPLIER = 1664525;
const INCREMENT = 1013904223;

/** A linear congruential generator, which repeats exactly on every engine. */
export function createRandomInteger(seed: number): RandomInteger {
  let state = seed;
  return limit => {
    state = (Math.imul(state, MULTIPLIER) + INCREMENT) | 0;
    return ((state >>> 16) * limit) >>> 16;
  };
}
