import { normalizeInput, parsePoints } from './numbers';

/** SGF values with the patterns of normalized input that select them. */
type Vocabulary = Record<string, RegExp>;

const RESULTS_WITHOUT_WINNER: Vocabulary = {
  '': /^$/,
  Draw: /^(draw|jigo|tie|0|持碁|ジゴ|じご|引き?分け?|和[棋局]?|무승부|빅)$/,
  Void: /^(void|no result|無勝負|无胜负|무효)$/,
  '?': /^(\?|unknown)$/,
};

const WINNERS: Vocabulary = {
  B: /^(black|b|黒番?|黑[棋方]?|흑)\s*/,
  W: /^(white|w|白[番棋方]?|백)\s*/,
};

/** Required, because `black resigns` names the loser. */
const VICTORY_PATTERN = /^(\+|(wins?|won)(\s+(by|on))?|胜)|(勝ち?|胜|승)$/;

const REASONS: Vocabulary = {
  '': /^$/,
  R: /^(r|res|resign|resignation|中押し?|中盘|불계)$/,
  T: /^(t|time|時間切れ|超时|시간)$/,
  F: /^(f|forfeit|反則|不戦|不战|반칙|기권|부전)$/,
};

function findValue(vocabulary: Vocabulary, input: string): string | null {
  const values = Object.keys(vocabulary);
  return values.find(value => vocabulary[value].test(input)) ?? null;
}

function parseMargin(input: string): string | null {
  const points = parsePoints(input);
  return points !== null && points > 0 ? String(points) : null;
}

/** Converts a typed result to an SGF `RE` value. Blank gives `''`; invalid gives null. */
export function parseResult(text: string): string | null {
  const input = normalizeInput(text);
  const winner = findValue(WINNERS, input);
  if (winner === null) {
    return findValue(RESULTS_WITHOUT_WINNER, input);
  }
  const outcome = input.replace(WINNERS[winner], '');
  if (!VICTORY_PATTERN.test(outcome)) {
    return null;
  }
  const detail = outcome.replace(VICTORY_PATTERN, '').trim();
  const suffix = findValue(REASONS, detail) ?? parseMargin(detail);
  return suffix === null ? null : `${winner}+${suffix}`;
}
