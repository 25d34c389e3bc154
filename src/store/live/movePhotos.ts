import type { RgbaImage } from '../../types/image';
import type { AppScope } from '..';

/** The long side of a move's photo, in pixels. */
const MOVE_PHOTO_SIZE = 640;

export interface MovePhotos {
  /** Resolves with the path to store in a move, or null when the write failed. */
  savePhoto(image: RgbaImage): Promise<string | null>;
  /** Removes the photos of the recording that are not in `keptPaths`. */
  removeOtherPhotos(keptPaths: string[]): Promise<void>;
}

/** Neither operation rejects: a photo must never stop a move from being stored. */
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

  return {
    savePhoto: image =>
      importImage(image).catch(error => {
        console.warn(`Saving a photo of record ${recordId} failed`, error);
        return null;
      }),

    async removeOtherPhotos(keptPaths) {
      const unusedPaths = [...paths].filter(path => !keptPaths.includes(path));
      // The next start-up removes the files that remain.
      await Promise.all(
        unusedPaths.map(path => fileSystem.removePath(path)),
      ).catch(error =>
        console.warn(`Removing photos of record ${recordId} failed`, error),
      );
    },
  };
}
