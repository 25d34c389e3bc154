import { MAX_KEYS_PER_QUERY } from '../services/persistence';

/** Each record owns at most one key of each kind; see docs/storage.md. */
const KEY_KINDS = ['record', 'summary', 'live', 'photoCheck'] as const;
type KeyKind = (typeof KEY_KINDS)[number];

export const MAX_RECORDS_PER_REMOVAL = Math.floor(
  MAX_KEYS_PER_QUERY / KEY_KINDS.length,
);

export function getKey(kind: KeyKind, recordId: string): string {
  return `${kind}:${recordId}`;
}

export function listRecordKeys(recordId: string): string[] {
  return KEY_KINDS.map(kind => getKey(kind, recordId));
}

/** The ids of the records that have a key of `kind` among `keys`. */
export function listRecordIds(kind: KeyKind, keys: string[]): string[] {
  const prefix = getKey(kind, '');
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}
