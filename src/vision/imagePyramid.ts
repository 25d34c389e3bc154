import type { RgbaImage } from '../types/image';

/** Pixels as little-endian words: red in the lowest byte, then green and blue. */
export interface PyramidLevel {
  width: number;
  height: number;
  pixels: Int32Array;
}

const MIN_LEVEL_SIZE = 4;

export const RED_BLUE_MASK = 0x00ff00ff;
export const GREEN_MASK = 0x0000ff00;
const RED_BLUE_ROUNDING = 0x00020002;
const GREEN_ROUNDING = 0x00000200;

/** Averages 2×2 blocks. Red and blue share one addition, which halves the time. */
function downsampleLevel(source: PyramidLevel): PyramidLevel {
  const width = source.width >> 1;
  const height = source.height >> 1;
  const pixels = new Int32Array(width * height);
  const { pixels: sourcePixels, width: sourceWidth } = source;
  for (let y = 0, index = 0; y < height; y++) {
    let sourceIndex = 2 * y * sourceWidth;
    for (let x = 0; x < width; x++, sourceIndex += 2) {
      const topLeft = sourcePixels[sourceIndex];
      const topRight = sourcePixels[sourceIndex + 1];
      const bottomLeft = sourcePixels[sourceIndex + sourceWidth];
      const bottomRight = sourcePixels[sourceIndex + sourceWidth + 1];
      const redBlue =
        (topLeft & RED_BLUE_MASK) +
        (topRight & RED_BLUE_MASK) +
        (bottomLeft & RED_BLUE_MASK) +
        (bottomRight & RED_BLUE_MASK) +
        RED_BLUE_ROUNDING;
      const green =
        (topLeft & GREEN_MASK) +
        (topRight & GREEN_MASK) +
        (bottomLeft & GREEN_MASK) +
        (bottomRight & GREEN_MASK) +
        GREEN_ROUNDING;
      pixels[index++] =
        ((redBlue >> 2) & RED_BLUE_MASK) | ((green >> 2) & GREEN_MASK);
    }
  }
  return { width, height, pixels };
}

/** An image at successive halvings of its resolution, computed on demand. */
export class ImagePyramid {
  readonly width: number;
  readonly height: number;
  private readonly levels: PyramidLevel[];

  constructor({ width, height, data }: RgbaImage) {
    if (data.length !== width * height * 4) {
      throw new RangeError(
        `data.length must be ${width * height * 4}, received ${data.length}`,
      );
    }
    // A word view needs an aligned byte offset.
    const bytes = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
    const pixels = new Int32Array(
      bytes.buffer,
      bytes.byteOffset,
      width * height,
    );
    this.width = width;
    this.height = height;
    this.levels = [{ width, height, pixels }];
  }

  /** The index of the coarsest level whose pixels span at most `pixelSize` image pixels. */
  getLevelIndex(pixelSize: number): number {
    const maxPixelSize = Math.min(
      pixelSize,
      Math.min(this.width, this.height) / MIN_LEVEL_SIZE,
    );
    return maxPixelSize >= 2 ? Math.floor(Math.log2(maxPixelSize)) : 0;
  }

  getLevel(levelIndex: number): PyramidLevel {
    while (this.levels.length <= levelIndex) {
      this.levels.push(downsampleLevel(this.levels[this.levels.length - 1]));
    }
    return this.levels[levelIndex];
  }
}
