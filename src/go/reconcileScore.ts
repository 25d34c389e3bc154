import { MIN_HANDICAP_STONE_COUNT } from '../types/board';
import type { GameInfo } from '../types/gameInfo';
import type { GameRecord } from '../types/record';
import type { ScoreResult } from '../types/score';
import { diffBoards } from './board';
import { getMainBoard } from './replay';
import { countScore, formatScoreResult, hasExcludedSekiEyes } from './scoring';

const SCORING_FIELDS: Array<keyof GameInfo> = [
  'komi',
  'rules',
  'capturesBlack',
  'capturesWhite',
  'handicap',
];

function hasSamePosition(first: GameRecord, second: GameRecord): boolean {
  return (
    first.boardSize === second.boardSize &&
    diffBoards(getMainBoard(first), getMainBoard(second)).length === 0
  );
}

function recountScore(record: GameRecord, score: ScoreResult): ScoreResult {
  const { info } = record;
  const isCompensated =
    score.handicapCompensation > 0 && info.handicap >= MIN_HANDICAP_STONE_COUNT;
  return countScore({
    board: getMainBoard(record),
    deadStones: score.deadStones,
    rules: info.rules,
    komi: info.komi,
    captures: { B: info.capturesBlack, W: info.capturesWhite },
    excludesSekiEyes: hasExcludedSekiEyes(score),
    handicapCompensation: isCompensated ? info.handicap : 0,
  }).score;
}

/** A result that came from the score follows it; one that the user typed stays. */
function replaceScore(
  record: GameRecord,
  oldScore: ScoreResult,
  score: ScoreResult | null,
): GameRecord {
  if (record.info.result !== formatScoreResult(oldScore)) {
    return { ...record, score };
  }
  const result = score === null ? '' : formatScoreResult(score);
  return { ...record, score, info: { ...record.info, result } };
}

/**
 * Keeps a saved score true after an edit that did not set it: a changed
 * position removes the score, and changed komi, rules or captures recount it.
 */
export function reconcileScore(
  original: GameRecord,
  edited: GameRecord,
): GameRecord {
  const { score } = original;
  if (score === null || edited.score !== score) {
    return edited;
  }
  if (!hasSamePosition(original, edited)) {
    return replaceScore(edited, score, null);
  }
  if (
    SCORING_FIELDS.some(field => original.info[field] !== edited.info[field])
  ) {
    return replaceScore(edited, score, recountScore(edited, score));
  }
  return edited;
}

/** Whether saving `edited` would remove the score of `original`. */
export function isScoreRemoved(
  original: GameRecord,
  edited: GameRecord,
): boolean {
  return (
    original.score !== null && reconcileScore(original, edited).score === null
  );
}
