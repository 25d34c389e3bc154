import { createStore, type StoreApi } from 'zustand';
import {
  acceptProposal,
  applyFrameResult,
  attachPhoto,
  correctBoard,
  createFrameRequest,
  finishRecording,
  interruptRecording,
  isPhotoNeeded,
  resumeRecording,
  undoLastMove,
  type LiveState,
} from '../../live';
import type { Correction } from '../../live/correction';
import type { RgbaImage } from '../../types/image';
import type { LiveSession } from '../../types/liveSession';
import type { GameRecord } from '../../types/record';
import type { AppScope } from '..';
import { createFrameLoop, type FrameWatcher } from './frameLoop';
import { createMovePhotos } from './movePhotos';
import { createRecordingStorage } from './recordingStorage';
import { createRetryingWriter } from './retryingWriter';

/** The delay before a confirming frame, and the shortest delay between frames. */
const URGENT_FRAME_DELAY_MS = 500;

export interface FinishOptions {
  isProposalAccepted: boolean;
}

export interface RecordingState {
  live: LiveState;
  isPaused: boolean;
  /** True while frames cannot be read or analyzed. */
  hasFrameFailure: boolean;
  /** True when the photo of the latest move could not be stored, or older ones were evicted. */
  hasPhotoFailure: boolean;
  /** The rejection of the latest write, which is being retried; otherwise null. */
  saveError: unknown;
  watchFrames: FrameWatcher;
  setPaused(isPaused: boolean): void;
  acceptProposal(): void;
  undoLastMove(): void;
  correctBoard(correction: Correction): void;
  /** Stores the final record and ends the session. After a rejection, recording continues. */
  finishGame(options: FinishOptions): Promise<void>;
  /** Stops all writes, so that a later store of the same record is the only writer. */
  stopWrites(): void;
}

export type RecordingStore = StoreApi<RecordingState>;

function hasGameChanged(previous: LiveState, next: LiveState): boolean {
  return previous.moves !== next.moves || previous.proposal !== next.proposal;
}

/** Runs one live recording: analyzes frames and stores every change of the game. */
export function createRecordingStore(
  scope: AppScope,
  { record, session }: { record: GameRecord; session: LiveSession },
): RecordingStore {
  const { analyzer, clock, haptics } = scope.services;
  const photos = createMovePhotos(scope, record.id);
  let pendingPhoto = Promise.resolve();
  let isFinishing = false;
  let hasEvictedPhotos = false;

  return createStore<RecordingState>((set, get) => {
    const storage = createRecordingStorage({
      library: scope.libraryStore.getState(),
      photos,
      record,
      session,
      onPhotosEvicted() {
        hasEvictedPhotos = true;
        set({ hasPhotoFailure: true });
      },
    });
    const writer = createRetryingWriter({
      writeState: () => storage.saveProgress(get().live, get().isPaused),
      onResult: saveError => set({ saveError }),
    });

    function setLive(live: LiveState): void {
      if (live.moves.length > get().live.moves.length) {
        haptics.trigger('move');
      }
      set({ live });
    }

    function applyEdit(editState: (live: LiveState) => LiveState): void {
      setLive(editState(get().live));
      writer.requestWrite();
    }

    async function addPhoto(image: RgbaImage): Promise<void> {
      // After an eviction or a failed write, any free space is reserved for moves.
      const canSavePhoto = !hasEvictedPhotos && get().saveError === null;
      const photoUri = canSavePhoto ? await photos.savePhoto(image) : null;
      set(({ live }) => ({
        live: photoUri === null ? live : attachPhoto(live, photoUri),
        hasPhotoFailure: photoUri === null,
      }));
    }

    async function recordFrame(
      image: RgbaImage,
      isStopped: () => boolean,
    ): Promise<void> {
      const result = await analyzer.runTask(
        'analyzeLiveFrame',
        createFrameRequest(get().live, image, clock.now().toISOString()),
      );
      const previous = get().live;
      if (isStopped() || isFinishing) {
        return;
      }
      const next = applyFrameResult(previous, result);
      set({ hasFrameFailure: false });
      setLive(next);
      if (next !== previous && isPhotoNeeded(next)) {
        pendingPhoto = addPhoto(image);
        await pendingPhoto;
      }
      if (hasGameChanged(previous, get().live)) {
        await writer.requestWrite();
      }
    }

    const startFrameLoop = createFrameLoop({
      async processFrame(image, isStopped) {
        const startTime = clock.now().getTime();
        await recordFrame(image, isStopped);
        const elapsedMs = Math.max(0, clock.now().getTime() - startTime);
        const idleDelayMs = 1000 * session.intervalSec - elapsedMs;
        return get().live.isNextFrameUrgent
          ? URGENT_FRAME_DELAY_MS
          : Math.max(URGENT_FRAME_DELAY_MS, idleDelayMs);
      },
      onFailure: () =>
        set({ live: interruptRecording(get().live), hasFrameFailure: true }),
    });

    return {
      live: resumeRecording(session, record),
      isPaused: session.state === 'paused',
      hasFrameFailure: false,
      hasPhotoFailure: false,
      saveError: null,

      watchFrames(readFrame) {
        const stopFrameLoop = startFrameLoop(readFrame);
        return () => {
          stopFrameLoop();
          setLive(interruptRecording(get().live));
          // This stores the tracked grid, which changes without a move. The screen
          // may be closing, so it could not report an eviction.
          writer.requestWrite(() =>
            storage.saveWithoutEviction(get().live, get().isPaused),
          );
        };
      },

      setPaused(isPaused) {
        set({ isPaused });
        writer.requestWrite();
      },

      acceptProposal: () => applyEdit(acceptProposal),
      undoLastMove: () => applyEdit(undoLastMove),
      correctBoard: correction =>
        applyEdit(live => correctBoard(live, correction)),

      async finishGame(options) {
        isFinishing = true;
        writer.setSuspended(true);
        try {
          await pendingPhoto;
          await storage.saveFinishedGame(finishRecording(get().live, options));
        } catch (error) {
          isFinishing = false;
          writer.setSuspended(false);
          await writer.requestWrite();
          throw error;
        }
      },

      stopWrites: writer.stopWrites,
    };
  });
}
