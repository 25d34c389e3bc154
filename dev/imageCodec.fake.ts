import type { ImageCodec } from '../src/services/images';
import { ServiceError } from '../src/services/ServiceError';
import type { RgbaImage } from '../src/types/image';

/** Keeps pixels in memory; only URIs from `encodeJpeg` can be decoded. */
export function createFakeImageCodec(): ImageCodec {
  const images = new Map<string, RgbaImage>();
  return {
    async encodeJpeg(image) {
      const uri = `memory:${images.size}.jpg`;
      images.set(uri, image);
      return uri;
    },
    async decodePhoto(uri) {
      const image = images.get(uri);
      if (image === undefined) {
        throw new ServiceError('imageUnreadable', `uri ${uri} holds no image`);
      }
      return { uri, image };
    },
  };
}
