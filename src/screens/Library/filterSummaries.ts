import type { RecordType } from '../../types/record';
import type { RecordSummary } from '../../types/recordSummary';

export type TypeFilter = RecordType | 'all';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

const searchTexts = new WeakMap<RecordSummary, string>();

/** Ignores case, accents and character width. */
function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

function getSearchText(summary: RecordSummary): string {
  const { blackName, whiteName, event, comment } = summary;
  const text =
    searchTexts.get(summary) ??
    normalizeText(`${blackName}\n${whiteName}\n${event}\n${comment}`);
  searchTexts.set(summary, text);
  return text;
}

/** Keeps the summaries of `type` whose players, event or comment contain every word of `query`. */
export function filterSummaries(
  summaries: RecordSummary[],
  type: TypeFilter,
  query: string,
): RecordSummary[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return summaries.filter(
    summary =>
      (type === 'all' || summary.type === type) &&
      words.every(word => getSearchText(summary).includes(word)),
  );
}
