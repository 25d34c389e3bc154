import { hasExcludedSekiEyes } from '../../go/scoring';
import type { ScoreResult } from '../../types/score';

export interface ScoreLine {
  name:
    | 'territory'
    | 'stones'
    | 'prisoners'
    | 'deadStones'
    | 'sekiEyes'
    | 'handicap'
    | 'komi';
  /** Null where the line does not apply to that color. */
  black: number | null;
  white: number | null;
}

/** The terms that add up to each color's total. */
export function listScoreLines(score: ScoreResult): ScoreLine[] {
  const lines: ScoreLine[] = [
    {
      name: 'territory',
      black: score.blackTerritory,
      white: score.whiteTerritory,
    },
  ];
  if (hasExcludedSekiEyes(score)) {
    lines.push({
      name: 'sekiEyes',
      black: -score.blackSekiEyePoints,
      white: -score.whiteSekiEyePoints,
    });
  }
  if (score.rules === 'area') {
    lines.push({
      name: 'stones',
      black: score.blackStones,
      white: score.whiteStones,
    });
  } else {
    lines.push(
      {
        name: 'prisoners',
        black: score.blackPrisoners,
        white: score.whitePrisoners,
      },
      {
        name: 'deadStones',
        black: score.whiteDeadStones,
        white: score.blackDeadStones,
      },
    );
  }
  if (score.handicapCompensation > 0) {
    lines.push({
      name: 'handicap',
      black: null,
      white: score.handicapCompensation,
    });
  }
  lines.push({ name: 'komi', black: null, white: score.komi });
  return lines;
}

/** Such as `40 + 6.5`: White's total split into the rest and the komi. */
export function formatWhiteSum({ whiteTotal, komi }: ScoreResult): string {
  return `${Math.round(whiteTotal - komi)} ${komi < 0 ? '−' : '+'} ${Math.abs(
    komi,
  )}`;
}
