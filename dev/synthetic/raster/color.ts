import type { Random } from '../random';

/** Red, green and blue from 0 to 255; values may exceed 255 before exposure. */
export type Rgb = readonly [number, number, number];

export const BLACK_RGB: Rgb = [0, 0, 0];
export const WHITE_RGB: Rgb = [255, 255, 255];

export function scaleColor([red, green, blue]: Rgb, factor: number): Rgb {
  return [red * factor, green * factor, blue * factor];
}

export function mixColors(first: Rgb, second: Rgb, weight: number): Rgb {
  const mixChannel = (channel: number): number =>
    first[channel] + (second[channel] - first[channel]) * weight;
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

/** Scales each channel by up to `amount` in either direction. */
export function jitterColor(random: Random, color: Rgb, amount: number): Rgb {
  const jitterChannel = (value: number): number =>
    value * random.getFloat(1 - amount, 1 + amount);
  return [
    jitterChannel(color[0]),
    jitterChannel(color[1]),
    jitterChannel(color[2]),
  ];
}

export function createRandomColor(random: Random): Rgb {
  const gray = random.getFloat(15, 220);
  return jitterColor(random, [gray, gray, gray], random.getFloat(0, 0.6));
}
