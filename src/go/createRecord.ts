import { formatISO } from 'date-fns/formatISO';
import type { GameInfo } from '../types/gameInfo';
import type { GameRecord } from '../types/record';
import type { Settings } from '../types/settings';

type RequiredFields = Pick<GameRecord, 'type' | 'boardSize'>;

function createRecordId(now: Date): string {
  const randomSuffix = Math.random().toString(36).slice(2, 10);
  return `${now.getTime().toString(36)}-${randomSuffix}`;
}

export function createGameInfo(settings: Settings, now: Date): GameInfo {
  return {
    blackName: '',
    blackRank: '',
    whiteName: '',
    whiteRank: '',
    komi: settings.defaultKomi,
    rules: settings.defaultRules,
    date: formatISO(now, { representation: 'date' }),
    event: '',
    result: '',
    capturesBlack: 0,
    capturesWhite: 0,
    handicap: 0,
    comment: '',
  };
}

/** Creates a record with a new id; omitted fields take the defaults of `settings`. */
export function createRecord(
  fields: RequiredFields & Partial<GameRecord>,
  settings: Settings,
  now: Date,
): GameRecord {
  return {
    id: createRecordId(now),
    region: null,
    setupBlack: [],
    setupWhite: [],
    toMove: 'B',
    moves: [],
    photoUri: null,
    grid: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    info: createGameInfo(settings, now),
    score: null,
    ...fields,
  };
}
