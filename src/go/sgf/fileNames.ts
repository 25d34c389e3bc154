import type { GameRecord, RecordType } from '../../types/record';

type NamedRecord = Pick<GameRecord, 'type' | 'info'>;

const EXTENSION = '.sgf';
/** At 3 UTF-8 bytes a character, these keep a name below the usual limit of 255 bytes. */
const MAX_PLAYER_LENGTH = 32;
const MAX_EVENT_LENGTH = 60;
const TYPE_NAMES: Record<RecordType, string> = {
  game: 'Game',
  position: 'Position',
  problem: 'Problem',
};

/** Surrogates and variation selectors form emoji, which Dropbox rejects. */
const EMOJI_PART_PATTERN = /[\ud800-\udfff]|[\ufe00-\ufe0f]/g;
/** Joiners and soft hyphens stand inside a word, so they must not become a space. */
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
/** Includes parentheses, so that no text can imitate a duplicate's number. */
const UNSAFE_RUN_PATTERN = /[^\p{L}\p{Mn}\p{Mc}\p{N}'_-]+/gu;

function sanitizeText(text: string, maxLength: number): string {
  return text
    .normalize('NFKC')
    .replace(EMOJI_PART_PATTERN, '')
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .replace(/’/g, "'")
    .replace(UNSAFE_RUN_PATTERN, ' ')
    .trim()
    .slice(0, maxLength)
    .trim();
}

function createBaseName({ type, info }: NamedRecord): string {
  const blackName = sanitizeText(info.blackName, MAX_PLAYER_LENGTH);
  const whiteName = sanitizeText(info.whiteName, MAX_PLAYER_LENGTH);
  const title =
    blackName || whiteName
      ? `${blackName || 'Black'} vs ${whiteName || 'White'}`
      : sanitizeText(info.event, MAX_EVENT_LENGTH) || TYPE_NAMES[type];
  return `${info.date} ${title}`;
}

/**
 * Names one file for each record, such as `2027-01-10 Black vs White.sgf`.
 * Names that differ at most in case are numbered so that they sort in the order of `records`.
 */
export function createFileNames(records: readonly NamedRecord[]): string[] {
  const duplicateCounts = new Map<string, number>();
  const numberedNames = records.map(record => {
    const baseName = createBaseName(record);
    const key = baseName.toUpperCase();
    const ordinal = (duplicateCounts.get(key) ?? 0) + 1;
    duplicateCounts.set(key, ordinal);
    return { baseName, key, ordinal };
  });

  return numberedNames.map(({ baseName, key, ordinal }) => {
    const duplicateCount = duplicateCounts.get(key);
    if (duplicateCount === 1) {
      return baseName + EXTENSION;
    }
    const digitCount = String(duplicateCount).length;
    const paddedOrdinal = String(ordinal).padStart(digitCount, '0');
    return `${baseName} (${paddedOrdinal})${EXTENSION}`;
  });
}

/** Names a collection by its last record's date, such as `2027-01-10 Collection of 12 problems.sgf`. */
export function createCollectionFileName(
  records: readonly NamedRecord[],
): string {
  const { type, info } = records[records.length - 1];
  const noun = records.every(record => record.type === type) ? type : 'record';
  return `${info.date} Collection of ${records.length} ${noun}s${EXTENSION}`;
}
