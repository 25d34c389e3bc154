import type { RgbaImage } from '../../types/image';
import type { AppScope } from '..';

/** The long side of a move's photo, in pixels. */
const MOVE_PHOTO_SIZE = 640;

/** No method rejects: a photo must never stop a move from being stored. */
export interface MovePhotos {
  /** Resolves with the path to store in a move, or null when the write failed. */
  savePhoto(image: RgbaImage): Promise<string | null>;
  hasPhoto(path: string): boolean;
  /** Removes up to `count` photos; resolves with how many were removed. */
  removeOldestPhotos(count: number): Promise<number>;
  /** Removes the photos that are not in `keptPaths`. */
  removeOtherPhotos(keptPaths: string[]): Promise<void>;
}

/** The photo files of one recording. `storedPaths` already exist, oldest first. */
export function createMovePhotos(
  { services: { fileSystem, imageCodec }, photos }: AppScope,
  recordId: string,
  storedPaths: string[],
): MovePhotos {
  const paths = new Set(storedPaths);

  async function importImage(image: RgbaImage): Promise<string> {
    const temporaryUri = await imageCodec.encodeJpeg(image, MOVE_PHOTO_SIZE);
    try {
      const path = await photos.importPhoto(recordId, temporaryUri);
      paths.add(path);
      return path;
    } finally {
      await fileSystem.removeTemporaryFile(temporaryUri);
    }
  }

  /** Resolves with false when the file remains; start-up removes it once it is unreferenced. */
  async function removePhoto(path: string): Promise<boolean> {
    try {
      await fileSystem.removePath(path);
      return paths.delete(path);
    } catch (error) {
      console.warn(`Removing photo ${path} failed`, error);
      return false;
    }
  }

  return {
    savePhoto: image =>
      importImage(image).catch(error => {
        console.warn(`Saving a photo of record ${recordId} failed`, error);
        return null;
      }),

    hasPhoto: path => paths.has(path),

    async removeOldestPhotos(count) {
      const oldestPaths = [...paths].slice(0, count);
      const results = await Promise.all(oldestPaths.map(removePhoto));
      return results.filter(Boolean).length;
    },

    async removeOtherPhotos(keptPaths) {
      const unusedPaths = [...paths].filter(path => !keptPaths.includes(path));
      await Promise.all(unusedPaths.map(removePhoto));
    },
  };
}
