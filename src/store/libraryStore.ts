import { createStore, type StoreApi } from 'zustand';
import { reconcileScore } from '../go/reconcileScore';
import type { Clock } from '../services/device';
import type { PhotoRepository } from '../storage/photoRepository';
import { MAX_RECORDS_PER_REMOVAL } from '../storage/recordKeys';
import type {
  LibraryContents,
  RecordRepository,
} from '../storage/recordRepository';
import type { LiveSession } from '../types/liveSession';
import type { GameRecord } from '../types/record';
import type { RecordSummary } from '../types/recordSummary';
import { logCleanupFailure, removeOrphanedPhotos } from './photoCleanup';
import { createSerialQueue } from './serialQueue';

/** Every write changes the state only after storage has accepted it. */
export interface LibraryState extends LibraryContents {
  status: 'loading' | 'ready' | 'failed';
  /** Lets a screen that shows this record refresh without reading storage. */
  lastSavedRecord: GameRecord | null;
  loadLibrary(): Promise<void>;
  /** Rejects when the record is missing or unreadable. */
  loadRecord(recordId: string): Promise<GameRecord>;
  /** Stores a new record with the temporary photo at `photoSourceUri`. */
  addRecord(record: GameRecord, photoSourceUri: string | null): Promise<void>;
  /** Stores an edit and keeps a saved score consistent with it. */
  updateRecord(
    recordId: string,
    applyEdit: (record: GameRecord) => GameRecord,
  ): Promise<void>;
  /** Stores a game in progress together with what resuming it needs. */
  saveLiveProgress(record: GameRecord, session: LiveSession): Promise<void>;
  endLiveSession(recordId: string): Promise<void>;
  deleteRecords(recordIds: string[]): Promise<void>;
}

interface LibraryDependencies {
  records: RecordRepository;
  photos: PhotoRepository;
  clock: Clock;
}

function compareNewestFirst(
  first: RecordSummary,
  second: RecordSummary,
): number {
  if (first.createdAt === second.createdAt) {
    return 0;
  }
  return first.createdAt > second.createdAt ? -1 : 1;
}

function upsertSummary(
  summaries: RecordSummary[],
  summary: RecordSummary,
): RecordSummary[] {
  const updatedSummaries = [...summaries];
  const index = summaries.findIndex(({ id }) => id === summary.id);
  if (index >= 0) {
    updatedSummaries[index] = summary;
    return updatedSummaries;
  }
  const olderIndex = summaries.findIndex(
    ({ createdAt }) => createdAt <= summary.createdAt,
  );
  updatedSummaries.splice(
    olderIndex >= 0 ? olderIndex : summaries.length,
    0,
    summary,
  );
  return updatedSummaries;
}

export function createLibraryStore({
  records,
  photos,
  clock,
}: LibraryDependencies): StoreApi<LibraryState> {
  const enqueue = createSerialQueue();

  return createStore<LibraryState>((set, get) => {
    async function writeRecord(
      record: GameRecord,
      session?: LiveSession,
    ): Promise<void> {
      const savedRecord = { ...record, updatedAt: clock.now().toISOString() };
      const summary = await records.saveRecord(savedRecord, session);
      set({
        summaries: upsertSummary(get().summaries, summary),
        lastSavedRecord: savedRecord,
      });
    }

    async function deleteBatch(recordIds: string[]): Promise<void> {
      await records.removeRecords(recordIds);
      const deletedIds = new Set(recordIds);
      const isKept = (id: string): boolean => !deletedIds.has(id);
      set(state => ({
        summaries: state.summaries.filter(({ id }) => isKept(id)),
        unreadableIds: state.unreadableIds.filter(isKept),
        liveRecordIds: state.liveRecordIds.filter(isKept),
      }));
      await Promise.all(recordIds.map(photos.removePhotos)).catch(
        logCleanupFailure,
      );
    }

    return {
      status: 'loading',
      summaries: [],
      unreadableIds: [],
      liveRecordIds: [],
      lastSavedRecord: null,

      loadLibrary: () =>
        enqueue(async () => {
          set({ status: 'loading' });
          try {
            const contents = await records.loadLibrary();
            contents.summaries.sort(compareNewestFirst);
            set({ ...contents, status: 'ready' });
            removeOrphanedPhotos({ records, photos }, enqueue).catch(
              logCleanupFailure,
            );
          } catch (error) {
            console.warn('Loading the library failed', error);
            set({ status: 'failed' });
          }
        }),

      async loadRecord(recordId) {
        const record = await records.loadRecord(recordId);
        if (record.status !== 'loaded') {
          throw new Error(`record ${recordId} is ${record.status}`);
        }
        return record.value;
      },

      addRecord: (record, photoSourceUri) =>
        enqueue(async () => {
          const photoUri =
            photoSourceUri &&
            (await photos.importPhoto(record.id, photoSourceUri));
          try {
            await writeRecord({ ...record, photoUri });
          } catch (error) {
            // Otherwise each attempt to save on a full disk would leave another copy.
            await photos.removePhotos(record.id).catch(logCleanupFailure);
            throw error;
          }
        }),

      updateRecord: (recordId, applyEdit) =>
        enqueue(async () => {
          const record = await get().loadRecord(recordId);
          await writeRecord(reconcileScore(record, applyEdit(record)));
        }),

      saveLiveProgress: (record, session) =>
        enqueue(async () => {
          await writeRecord(record, session);
          const { liveRecordIds } = get();
          if (!liveRecordIds.includes(record.id)) {
            set({ liveRecordIds: [...liveRecordIds, record.id] });
          }
        }),

      endLiveSession: recordId =>
        enqueue(async () => {
          await records.removeLiveSession(recordId);
          set({
            liveRecordIds: get().liveRecordIds.filter(id => id !== recordId),
          });
        }),

      deleteRecords: recordIds =>
        enqueue(async () => {
          const pendingIds = [...recordIds];
          while (pendingIds.length > 0) {
            await deleteBatch(pendingIds.splice(0, MAX_RECORDS_PER_REMOVAL));
          }
        }),
    };
  });
}
