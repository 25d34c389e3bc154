import { type Image, Images } from 'react-native-nitro-image';
import type { RgbaImage } from '../../../types/image';
import { WORKING_IMAGE_SIZE } from '../../../vision/types';
import { type DecodedPhoto, STORED_PHOTO_SIZE } from '../../images';
import { rethrowStorageError } from '../storageErrors';
import type { TrackResource } from './imageScope';
import { convertToRgbaImage } from './pixels';

const JPEG_QUALITY = 88;
/** Android resizes bilinearly, so a smaller scale skips pixels and loses thin grid lines. */
const MIN_SCALE_PER_STEP = 0.5;
const WHITE = { r: 1, g: 1, b: 1 };

/** Returns an image whose long side is at most `maxSize`; never enlarges. */
export async function reduceImage(
  source: Image,
  maxSize: number,
  trackResource: TrackResource,
): Promise<Image> {
  const { width, height } = source;
  const targetScale = maxSize / Math.max(width, height);
  let image = source;
  let scale = 1;
  while (scale > targetScale) {
    scale = Math.max(targetScale, scale * MIN_SCALE_PER_STEP);
    const resized = await image.resizeAsync(
      Math.max(1, Math.round(width * scale)),
      Math.max(1, Math.round(height * scale)),
    );
    image = trackResource(resized);
  }
  return image;
}

/**
 * Redraws `image` on white. Transparent areas would otherwise read as black,
 * and on iOS the raw pixels would ignore the image's orientation flag.
 */
async function flattenImage(
  image: Image,
  trackResource: TrackResource,
): Promise<Image> {
  const { width, height } = image;
  // Without an alpha channel, Android creates a 16-bit bitmap.
  const canvas = trackResource(
    await Images.createBlankImageAsync(width, height, true, WHITE),
  );
  return trackResource(
    await canvas.renderIntoAsync(image, 0, 0, width, height),
  );
}

export async function saveTemporaryJpeg(image: Image): Promise<string> {
  const path = await image
    .saveToTemporaryFileAsync('jpg', JPEG_QUALITY)
    .catch(rethrowStorageError);
  return `file://${path}`;
}

export async function readWorkingImage(
  source: Image,
  trackResource: TrackResource,
): Promise<RgbaImage> {
  const reduced = await reduceImage(source, WORKING_IMAGE_SIZE, trackResource);
  const flattened = await flattenImage(reduced, trackResource);
  return convertToRgbaImage(await flattened.toRawPixelDataAsync());
}

export async function createDecodedPhoto(
  source: Image,
  trackResource: TrackResource,
): Promise<DecodedPhoto> {
  const reduced = await reduceImage(source, STORED_PHOTO_SIZE, trackResource);
  const image = await readWorkingImage(reduced, trackResource);
  // Written last, so that a failure above leaves no file.
  const uri = await saveTemporaryJpeg(
    await flattenImage(reduced, trackResource),
  );
  return { uri, image };
}
