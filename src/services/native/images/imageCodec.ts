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
  track: TrackResource,
): Promise<Image> {
  try {
    const content = atob(await RNFS.readFile(uri, 'base64'));
    if (isTruncated(content)) {
      throw new Error(`File ends after ${content.length} bytes`);
    }
    const source = track(await Images.loadFromFileAsync(uri));
    const reduced = await reduceImage(source, STORED_PHOTO_SIZE, track);
    // UIImage applies the EXIF orientation itself; BitmapFactory ignores it.
    return Platform.OS === 'android' && isJpeg(content)
      ? await applyExifOrientation(reduced, content, track)
      : reduced;
  } catch (cause) {
    throw new ServiceError('imageUnreadable', `Cannot decode ${uri}`, {
      cause,
    });
  }
}

export const imageCodec: ImageCodec = {
  decodePhoto: uri =>
    runInImageScope(async track =>
      createDecodedPhoto(await loadUprightImage(uri, track), track),
    ),
  encodeJpeg: (image, maxSize) =>
    runInImageScope(async track => {
      const source = track(
        await Images.loadFromRawPixelDataAsync(convertToRawPixelData(image)),
      );
      return saveTemporaryJpeg(await reduceImage(source, maxSize, track));
    }),
};
