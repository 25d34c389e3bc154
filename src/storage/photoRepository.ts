import type { AppServices } from '../services';

/** Also named in Android's backup rules. */
export const PHOTO_DIRECTORY = 'photos';

export interface PhotoRepository {
  /** Copies a temporary photo; resolves with the path to store in the record. */
  importPhoto(recordId: string, sourceUri: string): Promise<string>;
  /** The ids that have a photo directory, whether or not their record exists. */
  listRecordIds(): Promise<string[]>;
  /** The paths of the files on disk, oldest first. */
  listPhotos(recordId: string): Promise<string[]>;
  removePhotos(recordId: string): Promise<void>;
  /** Removes the photos of `recordId` that are not in `keptPaths`. */
  removeOtherPhotos(recordId: string, keptPaths: string[]): Promise<void>;
}

function getRecordDirectory(recordId: string): string {
  return `${PHOTO_DIRECTORY}/${recordId}`;
}

export function createPhotoRepository({
  clock,
  fileSystem,
}: Pick<AppServices, 'clock' | 'fileSystem'>): PhotoRepository {
  let importCount = 0;

  async function importPhoto(
    recordId: string,
    sourceUri: string,
  ): Promise<string> {
    importCount += 1;
    const fileName = `${clock.now().getTime()}-${importCount}.jpg`;
    const path = `${getRecordDirectory(recordId)}/${fileName}`;
    await fileSystem.copyToDocuments(sourceUri, path);
    return path;
  }

  async function listPhotos(recordId: string): Promise<string[]> {
    const directory = getRecordDirectory(recordId);
    const fileNames = await fileSystem.listDirectory(directory);
    // Each name starts with its time of import.
    return fileNames.map(name => `${directory}/${name}`).sort();
  }

  return {
    importPhoto,
    listPhotos,
    listRecordIds: () => fileSystem.listDirectory(PHOTO_DIRECTORY),
    removePhotos: recordId =>
      fileSystem.removePath(getRecordDirectory(recordId)),
    async removeOtherPhotos(recordId, keptPaths) {
      const paths = await listPhotos(recordId);
      await Promise.all(
        paths
          .filter(path => !keptPaths.includes(path))
          .map(path => fileSystem.removePath(path)),
      );
    },
  };
}
