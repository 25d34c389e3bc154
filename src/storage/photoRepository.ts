import type { AppServices } from '../services';
import type { GameRecord } from '../types/record';
import { getKey, listRecordIds } from './recordKeys';
import type { RecordRepository } from './recordRepository';

/** Also named in Android's backup rules. */
export const PHOTO_DIRECTORY = 'photos';

export interface PhotoRepository {
  /** Copies a temporary photo; resolves with the path to store in the record. */
  importPhoto(recordId: string, sourceUri: string): Promise<string>;
  removePhotos(recordId: string): Promise<void>;
  /** Removes the photos that no record refers to. */
  removeOrphanedPhotos(): Promise<void>;
}

function getRecordDirectory(recordId: string): string {
  return `${PHOTO_DIRECTORY}/${recordId}`;
}

function listPhotoPaths(record: GameRecord): Array<string | null> {
  return [record.photoUri, ...record.moves.map(move => move.photoUri)];
}

export function createPhotoRepository(
  {
    clock,
    fileSystem,
    keyValueStorage,
  }: Pick<AppServices, 'clock' | 'fileSystem' | 'keyValueStorage'>,
  records: RecordRepository,
): PhotoRepository {
  // Photos imported since start-up may precede their record, so clean-up skips them.
  const importedRecordIds = new Set<string>();
  let importCount = 0;

  async function importPhoto(
    recordId: string,
    sourceUri: string,
  ): Promise<string> {
    importedRecordIds.add(recordId);
    importCount += 1;
    const fileName = `${clock.now().getTime()}-${importCount}.jpg`;
    const path = `${getRecordDirectory(recordId)}/${fileName}`;
    await fileSystem.copyToDocuments(sourceUri, path);
    return path;
  }

  function removePhotos(recordId: string): Promise<void> {
    return fileSystem.removePath(getRecordDirectory(recordId));
  }

  async function removeUnreferencedPhotos(recordId: string): Promise<void> {
    const directory = getRecordDirectory(recordId);
    const fileNames = await fileSystem.listDirectory(directory);
    const record = await records.loadRecord(recordId);
    if (record.status !== 'loaded' || importedRecordIds.has(recordId)) {
      return;
    }
    const referencedPaths = new Set(listPhotoPaths(record.value));
    for (const path of fileNames.map(name => `${directory}/${name}`)) {
      if (!referencedPaths.has(path)) {
        await fileSystem.removePath(path);
      }
    }
    await keyValueStorage.removeMany([getKey('photoCheck', recordId)]);
  }

  async function removeOrphanedPhotos(): Promise<void> {
    const directoryNames = await fileSystem.listDirectory(PHOTO_DIRECTORY);
    const keys = await keyValueStorage.getAllKeys();
    const recordIds = new Set(listRecordIds('record', keys));
    const liveRecordIds = new Set(listRecordIds('live', keys));
    const uncheckedIds = new Set(listRecordIds('photoCheck', keys));
    for (const recordId of directoryNames) {
      if (importedRecordIds.has(recordId) || liveRecordIds.has(recordId)) {
        continue;
      }
      if (!recordIds.has(recordId)) {
        await removePhotos(recordId);
      } else if (uncheckedIds.has(recordId)) {
        await removeUnreferencedPhotos(recordId);
      }
    }
  }

  return { importPhoto, removePhotos, removeOrphanedPhotos };
}
