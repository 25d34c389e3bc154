import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { type Image, Images } from 'react-native-nitro-image';
import { type ImageCodec, STORED_PHOTO_SIZE } from '../../images';
import { ServiceError } from '../../ServiceError';
import { isJpeg, isTruncated } from './imageFile';
import {
  createDecodedPhoto,
  reduceImage,
  saveTemporaryJpeg,
} from './imageOperations';
import { runInImageScope, type TrackResource } from './imageScope';
import { applyExifOrientation } from './orientation';
import { convertToRawPixelData } from './pixels';

async function loadUprightImage(
  uri: string,
  trackResource: TrackResource,
): Promise<Image> {
  try {
    const content = atob(await RNFS.readFile(uri, 'base64'));
    if (isTruncated(content)) {
      throw new Error(`File ends after ${content.length} bytes`);
    }
    const source = trackResource(await Images.loadFromFileAsync(uri));
    const reduced = await reduceImage(source, STORED_PHOTO_SIZE, trackResource);
    // UIImage applies the EXIF orientation itself; BitmapFactory ignores it.
    return Platform.OS === 'android' && isJpeg(content)
      ? await applyExifOrientation(reduced, content, trackResource)
      : reduced;
  } catch (cause) {
    throw new ServiceError('imageUnreadable', `Cannot decode ${uri}`, {
      cause,
    });
  }
}

export const imageCodec: ImageCodec = {
  decodePhoto: uri =>
    runInImageScope(async trackResource =>
      createDecodedPhoto(
        await loadUprightImage(uri, trackResource),
        trackResource,
      ),
    ),
  encodeJpeg: (image, maxSize) =>
    runInImageScope(async trackResource => {
      const source = trackResource(
        await Images.loadFromRawPixelDataAsync(convertToRawPixelData(image)),
      );
      return saveTemporaryJpeg(
        await reduceImage(source, maxSize, trackResource),
      );
    }),
};
