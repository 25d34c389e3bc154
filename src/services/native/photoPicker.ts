import { type Asset, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../images';
import { ServiceError } from '../ServiceError';

/** Decoding needs 4 bytes for each pixel, so a larger photo can exhaust memory. */
const MAX_PIXEL_COUNT = 110_000_000;
/** The image codec reads the whole file through Android's Java heap. */
const MAX_FILE_BYTES = 32 * 1024 * 1024;

function assertWithinSizeLimits(asset: Asset): void {
  const { width = 0, height = 0, fileSize = 0 } = asset;
  if (width * height > MAX_PIXEL_COUNT || fileSize > MAX_FILE_BYTES) {
    throw new ServiceError(
      'imageTooLarge',
      `Image of ${width}x${height} pixels and ${fileSize} bytes exceeds ${MAX_PIXEL_COUNT} pixels or ${MAX_FILE_BYTES} bytes`,
    );
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    // No maxWidth: the picker would decode any size and re-encode a truncated file as a valid one.
    const response = await launchImageLibrary({
      mediaType: 'photo',
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return null;
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      const { errorCode, errorMessage } = response;
      throw new ServiceError(
        errorCode === 'permission' ? 'photoAccessDenied' : 'imageUnreadable',
        `Photo picker returned errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    assertWithinSizeLimits(asset);
    return asset.uri;
  },
};
