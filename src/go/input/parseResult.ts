import { normalizeInput } from './normalizeInput';
import { parsePoints } from './numbers';

/** SGF values with the patterns of normalized input that select them. */
type Vocabulary = Record<string, RegExp>;

const RESULTS_WITHOUT_WINNER: Vocabulary = {
  '': /^$/,
  Draw: /^(draw|jigo|tie|0|持碁|ジゴ|じご|引き?分け?|和[棋局]?|平局|무승부|빅)$/,
  Void: /^(void|no result|無勝負|无胜负|무효)$/,
  '?': /^(\?|unknown)$/,
};

const WINNERS: Vocabulary = {
  B: /^(black|b|黒番?|黑[棋方]?|흑)\s*(の\s*)?/,
  W: /^(white|w|白[番棋方]?|백)\s*(の\s*)?/,
};

/** Required, because `black resigns` names the loser. */
const VICTORY_PATTERN =
  /^(\+|(wins?|won)( by| on)?|by|[胜勝](?!ち))|(勝ち?|获?胜|승리?)$/;

/** Requires text before it, so that a lone period is not read as blank. */
const FINAL_PUNCTUATION_PATTERN = /(.) ?[.!。]$/;

const REASONS: Vocabulary = {
  '': /^$/,
  R: /^(r|res|resign|resignation|中押し?|中[盘盤]|불계)$/,
  T: /^(t|time|time ?out|時間切れ|超时|시간)$/,
  F: /^(f|forfeit|反則|不戦|不战|반칙|기권|부전)$/,
};

function findSgfValue(vocabulary: Vocabulary, input: string): string | null {
  const values = Object.keys(vocabulary);
  return values.find(value => vocabulary[value].test(input)) ?? null;
}

function parseMargin(input: string): string | null {
  const points = parsePoints(input);
  return points !== null && points > 0 ? String(points) : null;
}

/** Converts a typed result to an SGF `RE` value. Blank gives `''`; invalid gives null. */
export function parseResult(text: string): string | null {
  const input = normalizeInput(text).replace(FINAL_PUNCTUATION_PATTERN, '$1');
  const winner = findSgfValue(WINNERS, input);
  if (winner === null) {
    return findSgfValue(RESULTS_WITHOUT_WINNER, input);
  }
  const outcome = input.replace(WINNERS[winner], '');
  if (!VICTORY_PATTERN.test(outcome)) {
    return null;
  }
  const detail = outcome.replace(VICTORY_PATTERN, '').trim();
  const suffix = findSgfValue(REASONS, detail) ?? parseMargin(detail);
  return suffix === null ? null : `${winner}+${suffix}`;
}
