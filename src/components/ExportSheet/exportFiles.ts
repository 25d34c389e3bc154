import { createCollectionFileName, createFileNames } from '../../go/sgf';
import type { TextFile } from '../../services/sharing';
import type { GameRecord } from '../../types/record';

/** Android passes the clipboard as UTF-16 through a 1 MB buffer that the whole process shares. */
export const MAX_CLIPBOARD_LENGTH = 250_000;
/** Share sheets and mail apps stall or drop attachments when given hundreds. */
export const MAX_SHARED_FILE_COUNT = 100;

export const EXPORT_FORMATS = ['collection', 'separate'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** A serialized record, with the fields that name and order its file. */
export interface ExportEntry
  extends Pick<GameRecord, 'type' | 'info' | 'createdAt'> {
  text: string;
}

/** `entries` must not be empty. */
export function createExportFiles(
  entries: ExportEntry[],
  format: ExportFormat,
): TextFile[] {
  if (format === 'collection' && entries.length > 1) {
    return [
      { name: createCollectionFileName(entries), text: joinTexts(entries) },
    ];
  }
  return createFileNames(entries).map((name, index) => ({
    name,
    text: entries[index].text,
  }));
}

/** Concatenates game trees into one SGF collection. */
export function joinTexts(items: Array<{ text: string }>): string {
  return items.map(({ text }) => text).join('');
}
