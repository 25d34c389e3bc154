import { serializeSgf } from '../../go/sgf';
import type { GameRecord } from '../../types/record';
import type { ExportEntry } from './exportFiles';

/** Bounds both the parsed records in memory and the time between two frames. */
const BATCH_SIZE = 25;

export interface LoadedEntries {
  /** Oldest first, so that the problems of a book keep their order. */
  entries: ExportEntry[];
  unreadableIds: string[];
}

interface LoadOptions {
  loadRecord(recordId: string): Promise<GameRecord>;
  onProgress(loadedCount: number): void;
  /** Ends the loading after the current batch. */
  signal: AbortSignal;
}

function createEntry(record: GameRecord): ExportEntry {
  const { type, info, createdAt } = record;
  return { type, info, createdAt, text: serializeSgf(record) };
}

export async function loadEntries(
  recordIds: string[],
  { loadRecord, onProgress, signal }: LoadOptions,
): Promise<LoadedEntries> {
  const entries: ExportEntry[] = [];
  const unreadableIds: string[] = [];
  for (
    let startIndex = 0;
    startIndex < recordIds.length && !signal.aborted;
    startIndex += BATCH_SIZE
  ) {
    onProgress(startIndex);
    const batchIds = recordIds.slice(startIndex, startIndex + BATCH_SIZE);
    const results = await Promise.allSettled(batchIds.map(loadRecord));
    results.forEach((result, index) => {
      if (result.status === 'fulfilled') {
        entries.push(createEntry(result.value));
      } else {
        unreadableIds.push(batchIds[index]);
      }
    });
  }
  entries.sort(
    (first, second) =>
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  return { entries, unreadableIds };
}
