import type { Random } from '../random';

/** Red, green and blue from 0 to 255; values may exceed 255 before exposure. */
export type Rgb = readonly [number, number, number];

export interface Vector2 {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Canvas extends Size {
  /** Interleaved red, green and blue. */
  data: Float32Array;
}

export const BLACK: Rgb = [0, 0, 0];
export const WHITE: Rgb = [255, 255, 255];

export function createCanvas({ width, height }: Size, color = BLACK): Canvas {
  const data = new Float32Array(width * height * 3);
  for (let offset = 0; color !== BLACK && offset < data.length; offset += 3) {
    data[offset] = color[0];
    data[offset + 1] = color[1];
    data[offset + 2] = color[2];
  }
  return { width, height, data };
}

export function blendPixel(
  { data }: Canvas,
  pixelIndex: number,
  color: Rgb,
  opacity: number,
): void {
  const offset = pixelIndex * 3;
  data[offset] += (color[0] - data[offset]) * opacity;
  data[offset + 1] += (color[1] - data[offset + 1]) * opacity;
  data[offset + 2] += (color[2] - data[offset + 2]) * opacity;
}

export function clampToUnit(value: number): number {
  return value < 0 ? 0 : value > 1 ? 1 : value;
}

export function scaleColor([red, green, blue]: Rgb, factor: number): Rgb {
  return [red * factor, green * factor, blue * factor];
}

export function mixColors(first: Rgb, second: Rgb, weight: number): Rgb {
  const mix = (channel: number): number =>
    first[channel] + (second[channel] - first[channel]) * weight;
  return [mix(0), mix(1), mix(2)];
}

/** Scales each channel by up to `amount` in either direction. */
export function jitterColor(random: Random, color: Rgb, amount: number): Rgb {
  const jitter = (value: number): number =>
    value * random.getFloat(1 - amount, 1 + amount);
  return [jitter(color[0]), jitter(color[1]), jitter(color[2])];
}

export function createRandomColor(random: Random): Rgb {
  const gray = random.getFloat(15, 220);
  return jitterColor(random, [gray, gray, gray], random.getFloat(0, 0.6));
}

/** The whole pixels of `canvas` within `radius` of `center`; maxima are inclusive. */
export function getPixelBounds(
  canvas: Size,
  center: Vector2,
  radius: Vector2,
): { left: number; right: number; top: number; bottom: number } {
  return {
    left: Math.max(0, Math.floor(center.x - radius.x - 1)),
    right: Math.min(canvas.width - 1, Math.ceil(center.x + radius.x)),
    top: Math.max(0, Math.floor(center.y - radius.y - 1)),
    bottom: Math.min(canvas.height - 1, Math.ceil(center.y + radius.y)),
  };
}
