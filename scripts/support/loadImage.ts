import sharp, { type Sharp } from 'sharp';
import type { RgbaImage } from '../../src/types/image';
import { WORKING_IMAGE_SIZE } from '../../src/vision/types';

/** Decodes a file or buffer upright and reduces it to `maxSize`, as the phone does natively. */
export async function loadImage(
  source: string | Buffer,
  maxSize: number = WORKING_IMAGE_SIZE,
): Promise<RgbaImage> {
  const { data, info } = await sharp(source)
    .autoOrient()
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

/** Starts a sharp pipeline on `image`. */
export function openImage({ width, height, data }: RgbaImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}
