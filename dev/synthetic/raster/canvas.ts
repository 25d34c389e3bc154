import type { ImageSize } from '../../../src/vision/geometry';
import { BLACK_RGB, type Rgb } from './color';

export interface Vector2 {
  x: number;
  y: number;
}

export interface Canvas extends ImageSize {
  /** Interleaved red, green and blue. */
  data: Float32Array;
}

export function createCanvas(
  { width, height }: ImageSize,
  color = BLACK_RGB,
): Canvas {
  const data = new Float32Array(width * height * 3);
  if (color !== BLACK_RGB) {
    for (let offset = 0; offset < data.length; offset += 3) {
      data[offset] = color[0];
      data[offset + 1] = color[1];
      data[offset + 2] = color[2];
    }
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

/** All four limits are inclusive. */
interface PixelBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The whole pixels of `canvas` within `radius` of `center`. */
export function getPixelBounds(
  canvas: ImageSize,
  center: Vector2,
  radius: Vector2,
): PixelBounds {
  return {
    left: Math.max(0, Math.floor(center.x - radius.x - 1)),
    right: Math.min(canvas.width - 1, Math.ceil(center.x + radius.x)),
    top: Math.max(0, Math.floor(center.y - radius.y - 1)),
    bottom: Math.min(canvas.height - 1, Math.ceil(center.y + radius.y)),
  };
}

/** The whole pixels of `canvas` in the box of the segment, grown by `margin`. */
export function getSegmentBounds(
  canvas: ImageSize,
  { from, to }: { from: Vector2; to: Vector2 },
  margin: number,
): PixelBounds {
  return getPixelBounds(
    canvas,
    { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 },
    {
      x: Math.abs(to.x - from.x) / 2 + margin,
      y: Math.abs(to.y - from.y) / 2 + margin,
    },
  );
}
