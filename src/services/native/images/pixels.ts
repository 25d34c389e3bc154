import type { RawPixelData } from 'react-native-nitro-image';
import type { RgbaImage } from '../../../types/image';
import { waitForDelay } from '../../waitForDelay';

const BYTES_PER_PIXEL = 4;
/** Reordering one chunk takes a few milliseconds, so touches are handled in between. */
const BYTES_PER_CHUNK = 65_536 * BYTES_PER_PIXEL;

function reorderToRgba(chunk: Uint8Array, pixelFormat: string): void {
  const redOffset = pixelFormat.indexOf('R');
  const greenOffset = pixelFormat.indexOf('G');
  const blueOffset = pixelFormat.indexOf('B');
  const byteCount = chunk.length;
  for (let index = 0; index < byteCount; index += BYTES_PER_PIXEL) {
    const red = chunk[index + redOffset];
    const green = chunk[index + greenOffset];
    const blue = chunk[index + blueOffset];
    chunk[index] = red;
    chunk[index + 1] = green;
    chunk[index + 2] = blue;
    chunk[index + 3] = 255;
  }
}

/** Reorders the channels in `buffer` itself. Android returns RGBA, and iOS usually BGRA. */
export async function convertToRgbaImage({
  buffer,
  width,
  height,
  pixelFormat,
}: RawPixelData): Promise<RgbaImage> {
  if (
    pixelFormat === 'unknown' ||
    buffer.byteLength !== width * height * BYTES_PER_PIXEL
  ) {
    throw new RangeError(
      `Expected ${width}x${height} pixels of ${BYTES_PER_PIXEL} bytes, received ${buffer.byteLength} bytes in pixelFormat ${pixelFormat}`,
    );
  }
  const data = new Uint8Array(buffer);
  if (pixelFormat !== 'RGBA') {
    for (let start = 0; start < data.length; start += BYTES_PER_CHUNK) {
      reorderToRgba(data.subarray(start, start + BYTES_PER_CHUNK), pixelFormat);
      await waitForDelay(0);
    }
  }
  return { width, height, data };
}

export function convertToRawPixelData(image: RgbaImage): RawPixelData {
  return {
    // The copy has a buffer of its own; `image.data` may be a view into a larger one.
    buffer: image.data.slice().buffer,
    width: image.width,
    height: image.height,
    pixelFormat: 'RGBA',
  };
}
