import type { ScoreResult } from '../../types/score';

type Outcome = Pick<ScoreResult, 'winner' | 'margin'>;
type Totals = Pick<ScoreResult, 'blackTotal' | 'whiteTotal'> & Outcome;
export type ScoreTerms = Omit<ScoreResult, keyof Totals>;

const DECIMAL_PLACES = 6;

/** Removes binary floating-point error, so that 40.1 - 40 is 0.1. */
function roundPoints(points: number): number {
  return Number(points.toFixed(DECIMAL_PLACES));
}

function getWinner(blackLead: number): ScoreResult['winner'] {
  if (blackLead === 0) {
    return 'draw';
  }
  return blackLead > 0 ? 'B' : 'W';
}

/** Adds up the terms that `terms.rules` counts. */
export function computeTotals(terms: ScoreTerms): Totals {
  const isArea = terms.rules === 'area';
  const blackTotal =
    terms.blackTerritory -
    terms.blackSekiEyePoints +
    (isArea ? terms.blackStones : terms.blackPrisoners + terms.whiteDeadStones);
  const whitePoints =
    terms.whiteTerritory -
    terms.whiteSekiEyePoints +
    (isArea ? terms.whiteStones : terms.whitePrisoners + terms.blackDeadStones);
  const whiteTotal = roundPoints(
    whitePoints + terms.handicapCompensation + terms.komi,
  );
  const blackLead = roundPoints(blackTotal - whiteTotal);
  return {
    blackTotal,
    whiteTotal,
    winner: getWinner(blackLead),
    margin: Math.abs(blackLead),
  };
}

export function hasExcludedSekiEyes(score: ScoreResult): boolean {
  return score.blackSekiEyePoints + score.whiteSekiEyePoints > 0;
}

/** Formats an outcome as `B+3.5`, `W+5.5` or `Draw`, which SGF's `RE` accepts. */
export function formatScoreResult({ winner, margin }: Outcome): string {
  return winner === 'draw' ? 'Draw' : `${winner}+${roundPoints(margin)}`;
}
