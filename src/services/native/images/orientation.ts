import { createReader } from 'exifreader/core';
import { jpeg } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import type { Image } from 'react-native-nitro-image';
import type { TrackResource } from './imageScope';

/** The EXIF segment is at most 64 KB long and lies near the start of the file. */
const HEADER_BYTES = 128 * 1024;

/** A clockwise rotation, then an optional horizontal mirror. */
interface Transform {
  degrees: number;
  isMirrored: boolean;
}

const NO_TRANSFORM: Transform = { degrees: 0, isMirrored: false };
const TRANSFORMS_BY_ORIENTATION: Record<number, Transform | undefined> = {
  2: { degrees: 0, isMirrored: true },
  3: { degrees: 180, isMirrored: false },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90, isMirrored: false },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270, isMirrored: false },
};

const exifReader = createReader({ formats: [jpeg], tags: [Orientation] });

async function readTransform(jpegContent: string): Promise<Transform> {
  const header = new Uint8Array(Math.min(jpegContent.length, HEADER_BYTES));
  for (let index = 0; index < header.length; index++) {
    header[index] = jpegContent.charCodeAt(index);
  }
  const tags = await exifReader.load(header.buffer);
  const orientation = Number(tags.exif?.Orientation?.value);
  return TRANSFORMS_BY_ORIENTATION[orientation] ?? NO_TRANSFORM;
}

/** Turns `source` upright; `jpegContent` is its file, one character for each byte. */
export async function applyExifOrientation(
  source: Image,
  jpegContent: string,
  trackResource: TrackResource,
): Promise<Image> {
  const { degrees, isMirrored } = await readTransform(jpegContent);
  const rotated =
    degrees === 0 ? source : trackResource(await source.rotateAsync(degrees));
  return isMirrored
    ? trackResource(await rotated.mirrorHorizontallyAsync())
    : rotated;
}
