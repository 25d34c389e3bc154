import {
  applyRecordingToRecord,
  createLiveSession,
  listPhotoUris,
  type LiveState,
} from '../../live';
import { hasErrorCode } from '../../services/ServiceError';
import type { LiveSession } from '../../types/liveSession';
import type { GameRecord, Move } from '../../types/record';
import type { LibraryState } from '../libraryStore';
import { createSerialQueue } from '../serialQueue';
import type { MovePhotos } from './movePhotos';

interface RecordingStorageOptions {
  library: LibraryState;
  photos: MovePhotos;
  record: GameRecord;
  session: LiveSession;
  /** Called when photos were removed to free space for the moves. */
  onPhotosEvicted(): void;
}

export interface RecordingStorage {
  saveProgress(live: LiveState, isPaused: boolean): Promise<void>;
  /** Like `saveProgress`, but rejects on a full disk instead of evicting photos. */
  saveWithoutEviction(live: LiveState, isPaused: boolean): Promise<void>;
  /** Stores the final record, ends the session and removes unused photos. */
  saveFinishedGame(live: LiveState): Promise<void>;
}

function clearMissingPhotos(live: LiveState, paths: Set<string>): LiveState {
  const clearPhoto = (move: Move): Move =>
    move.photoUri === null || paths.has(move.photoUri)
      ? move
      : { ...move, photoUri: null };
  const { moves, proposal } = live;
  return {
    ...live,
    moves: moves.map(clearPhoto),
    proposal: proposal && {
      ...proposal,
      moves: proposal.moves.map(clearPhoto),
    },
  };
}

/** Writes one live recording. On a full disk it evicts photos until the moves fit. */
export function createRecordingStorage({
  library,
  photos,
  record,
  session: { id, recordId, intervalSec },
  onPhotosEvicted,
}: RecordingStorageOptions): RecordingStorage {
  // A write that is repeated after an eviction must not overtake a later one.
  const enqueue = createSerialQueue();

  async function writeGame(live: LiveState, isPaused: boolean): Promise<void> {
    // The disk decides, because an eviction may date from before a restart.
    const paths = await photos.listPhotos();
    const storedLive = paths ? clearMissingPhotos(live, new Set(paths)) : live;
    await library.saveLiveProgress(
      applyRecordingToRecord(record, storedLive),
      createLiveSession(storedLive, { id, recordId, intervalSec, isPaused }),
    );
  }

  /** Each `storageFull` evicts twice as many photos as the one before. */
  async function writeWithEviction(
    writeState: () => Promise<void>,
  ): Promise<void> {
    for (let photoCount = 1; ; photoCount *= 2) {
      try {
        return await writeState();
      } catch (error) {
        if (
          !hasErrorCode(error, 'storageFull') ||
          (await photos.removeOldestPhotos(photoCount)) === 0
        ) {
          throw error;
        }
        onPhotosEvicted();
      }
    }
  }

  return {
    saveProgress: (live, isPaused) =>
      enqueue(() => writeWithEviction(() => writeGame(live, isPaused))),

    saveWithoutEviction: (live, isPaused) =>
      enqueue(() => writeGame(live, isPaused)),

    saveFinishedGame: live =>
      enqueue(async () => {
        await writeWithEviction(async () => {
          await writeGame(live, false);
          await library.endLiveSession(recordId);
        });
        await photos.removeOtherPhotos(listPhotoUris(live));
      }),
  };
}
