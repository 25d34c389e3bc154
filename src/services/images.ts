import type { RgbaImage } from '../types/image';

/** The long side of a stored photo, in pixels. */
export const STORED_PHOTO_SIZE = 2048;

export interface DecodedPhoto {
  /** A temporary upright JPEG whose long side is at most `STORED_PHOTO_SIZE`. */
  uri: string;
  /** The same picture, reduced to at most `WORKING_IMAGE_SIZE`. */
  image: RgbaImage;
}

export interface ImageCodec {
  /** Applies the EXIF orientation. Rejects with `imageUnreadable`. */
  decodePhoto(uri: string): Promise<DecodedPhoto>;
  /** Writes a temporary JPEG with a long side of at most `maxSize`; returns its URI. */
  encodeJpeg(image: RgbaImage, maxSize: number): Promise<string>;
}

export interface PhotoPicker {
  /** Returns a URI, or null when cancelled. Rejects with `photoAccessDenied`. */
  pickPhoto(): Promise<string | null>;
}
