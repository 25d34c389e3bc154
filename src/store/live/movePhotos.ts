import type { RgbaImage } from '../../types/image';
import type { AppScope } from '..';
import { logCleanupFailure } from '../photoCleanup';

/** The long side of a move's photo, in pixels. */
const MOVE_PHOTO_SIZE = 640;

/** No method rejects: a photo must never stop a move from being stored. */
export interface MovePhotos {
  /** Resolves with the path to store in a move, or null when the write failed. */
  savePhoto(image: RgbaImage): Promise<string | null>;
  /** Resolves with the paths on disk, oldest first, or null when the read failed. */
  listPhotos(): Promise<string[] | null>;
  /** Removes up to `photoCount` photos; resolves with how many were removed. */
  removeOldestPhotos(photoCount: number): Promise<number>;
  /** Removes the photos that are not in `keptPaths`. */
  removeOtherPhotos(keptPaths: string[]): Promise<void>;
}

/** The photo files of one recording. */
export function createMovePhotos(
  { services: { fileSystem, imageCodec }, photos }: AppScope,
  recordId: string,
): MovePhotos {
  async function importImage(image: RgbaImage): Promise<string> {
    const temporaryUri = await imageCodec.encodeJpeg(image, MOVE_PHOTO_SIZE);
    try {
      return await photos.importPhoto(recordId, temporaryUri);
    } finally {
      await fileSystem
        .removeTemporaryFile(temporaryUri)
        .catch(logCleanupFailure);
    }
  }

  function listPhotos(): Promise<string[] | null> {
    return photos.listPhotos(recordId).catch(error => {
      console.warn(`Listing the photos of record ${recordId} failed`, error);
      return null;
    });
  }

  return {
    listPhotos,

    savePhoto: image =>
      importImage(image).catch(error => {
        console.warn(`Saving a photo of record ${recordId} failed`, error);
        return null;
      }),

    async removeOldestPhotos(photoCount) {
      const oldestPaths = (await listPhotos())?.slice(0, photoCount) ?? [];
      const results = await Promise.allSettled(
        oldestPaths.map(path => fileSystem.removePath(path)),
      );
      return results.filter(({ status }) => status === 'fulfilled').length;
    },

    removeOtherPhotos: keptPaths =>
      photos.removeOtherPhotos(recordId, keptPaths).catch(logCleanupFailure),
  };
}
