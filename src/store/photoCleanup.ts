import type { PhotoRepository } from '../storage/photoRepository';
import type { RecordRepository } from '../storage/recordRepository';
import type { GameRecord } from '../types/record';
import type { SerialQueue } from './serialQueue';

interface Repositories {
  records: RecordRepository;
  photos: PhotoRepository;
}

/** Photos left by a failed clean-up are removed at the next start-up. */
export function logCleanupFailure(error: unknown): void {
  console.warn('Photo clean-up failed', error);
}

function listPhotoPaths(record: GameRecord): string[] {
  return [record, ...record.moves].flatMap(({ photoUri }) => photoUri ?? []);
}

/** Keeps every photo of an unreadable record or an unfinished live recording. */
async function removeUnreferencedPhotos(
  { records, photos }: Repositories,
  recordId: string,
): Promise<void> {
  if ((await records.loadLiveSession(recordId)).status !== 'missing') {
    return;
  }
  const record = await records.loadRecord(recordId);
  if (record.status === 'missing') {
    await photos.removePhotos(recordId);
  } else if (record.status === 'loaded') {
    await photos.removeOtherPhotos(recordId, listPhotoPaths(record.value));
    await records.markPhotosChecked(recordId);
  }
}

/**
 * Removes the photos that no record refers to. `enqueue` is the queue of record
 * writes, so that no record is saved between its check and the removal.
 */
export async function removeOrphanedPhotos(
  repositories: Repositories,
  enqueue: SerialQueue,
): Promise<void> {
  const recordIds = await repositories.photos.listRecordIds();
  const checkedIds = new Set(await repositories.records.listPhotoCheckedIds());
  for (const recordId of recordIds.filter(id => !checkedIds.has(id))) {
    await enqueue(() => removeUnreferencedPhotos(repositories, recordId)).catch(
      logCleanupFailure,
    );
  }
}
