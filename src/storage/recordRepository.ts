import type { KeyValueStorage } from '../services/persistence';
import { liveSessionSchema, type LiveSession } from '../types/liveSession';
import { gameRecordSchema, type GameRecord } from '../types/record';
import {
  recordSummarySchema,
  type RecordSummary,
} from '../types/recordSummary';
import { getKey, listRecordIds, listRecordKeys } from './recordKeys';
import { parseValue, serializeValue, type StoredValue } from './storedValue';
import { summarizeRecord } from './summarizeRecord';

export interface LibraryContents {
  summaries: RecordSummary[];
  unreadableIds: string[];
  /** Records whose live recording is not finished. */
  liveRecordIds: string[];
}

export interface RecordRepository {
  loadLibrary(): Promise<LibraryContents>;
  loadRecord(recordId: string): Promise<StoredValue<GameRecord>>;
  loadLiveSession(recordId: string): Promise<StoredValue<LiveSession>>;
  /** Writes the record, its summary and `liveSession` in one batch. */
  saveRecord(
    record: GameRecord,
    liveSession?: LiveSession,
  ): Promise<RecordSummary>;
  removeLiveSession(recordId: string): Promise<void>;
  /** Takes at most `MAX_RECORDS_PER_REMOVAL` ids. */
  removeRecords(recordIds: string[]): Promise<void>;
  /** The records that were not saved since their `markPhotosChecked`. */
  listPhotoCheckedIds(): Promise<string[]>;
  markPhotosChecked(recordId: string): Promise<void>;
}

export function createRecordRepository(
  storage: KeyValueStorage,
): RecordRepository {
  async function readText(key: string): Promise<string | null> {
    return (await storage.getMany([key]))[key];
  }

  async function loadRecord(
    recordId: string,
  ): Promise<StoredValue<GameRecord>> {
    return parseValue(
      gameRecordSchema,
      await readText(getKey('record', recordId)),
    );
  }

  async function rebuildSummary(
    recordId: string,
  ): Promise<RecordSummary | null> {
    const record = await loadRecord(recordId);
    return record.status === 'loaded' ? summarizeRecord(record.value) : null;
  }

  async function loadLibrary(): Promise<LibraryContents> {
    const keys = await storage.getAllKeys();
    const recordIds = listRecordIds('record', keys);
    const texts = await storage.getMany(
      recordIds.map(id => getKey('summary', id)),
    );
    const summaries: RecordSummary[] = [];
    const unreadableIds: string[] = [];
    for (const id of recordIds) {
      const stored = parseValue(
        recordSummarySchema,
        texts[getKey('summary', id)],
      );
      const summary =
        stored.status === 'loaded' ? stored.value : await rebuildSummary(id);
      if (summary === null) {
        unreadableIds.push(id);
      } else {
        summaries.push(summary);
      }
    }
    return {
      summaries,
      unreadableIds,
      liveRecordIds: listRecordIds('live', keys),
    };
  }

  async function saveRecord(
    record: GameRecord,
    liveSession?: LiveSession,
  ): Promise<RecordSummary> {
    const summary = summarizeRecord(record);
    const entries = {
      [getKey('record', record.id)]: serializeValue(gameRecordSchema, record),
      [getKey('summary', record.id)]: serializeValue(
        recordSummarySchema,
        summary,
      ),
      // The record may have dropped photos; the next start-up removes them.
      [getKey('photoCheck', record.id)]: '1',
    };
    if (liveSession !== undefined) {
      entries[getKey('live', record.id)] = serializeValue(
        liveSessionSchema,
        liveSession,
      );
    }
    await storage.setMany(entries);
    return summary;
  }

  async function listPhotoCheckedIds(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    const uncheckedIds = new Set(listRecordIds('photoCheck', keys));
    return listRecordIds('record', keys).filter(id => !uncheckedIds.has(id));
  }

  return {
    loadLibrary,
    loadRecord,
    saveRecord,
    listPhotoCheckedIds,
    markPhotosChecked: recordId =>
      storage.removeMany([getKey('photoCheck', recordId)]),
    loadLiveSession: async recordId =>
      parseValue(liveSessionSchema, await readText(getKey('live', recordId))),
    removeLiveSession: recordId =>
      storage.removeMany([getKey('live', recordId)]),
    removeRecords: recordIds =>
      storage.removeMany(recordIds.flatMap(listRecordKeys)),
  };
}
