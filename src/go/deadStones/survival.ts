import {
  BLACK_CELL,
  EDGE_CELL,
  EMPTY_CELL,
  STONE_MASK,
  WHITE_CELL,
  findComponents,
  replaceCells,
  type CellGrid,
} from '../cellGrid';
import {
  findChains,
  listStones,
  removeChains,
  selectChainsAt,
  type Chain,
} from '../chains';
import { getOwner } from './playout/liberties';
import { createRandomInteger } from './playout/random';
import { runPlayout } from './playout/runPlayout';
import { SacrificeHistory } from './playout/SacrificeHistory';
import type { PlayoutContext } from './playout/PlayoutContext';
import { createSecuredBoard } from './secureAreas';

const SEED = 1;
/** Each round runs only if the earlier ones left a chain undecided. */
const PLAYOUT_COUNTS_BY_ROUND = [8, 8, 16, 32, 64];
/** Caps playouts times open points, which bounds the time on an unfinished game. */
const MAX_PLAYED_POINT_COUNT = 12_000;
/** A chain is decided when its wins and losses differ by this many standard deviations. */
const DECISION_Z_SCORE = 2.6;

export interface RatedChain extends Chain {
  /** The fraction of playouts, from 0 to 1, in which the opponent did not take its points. */
  survivalRate: number;
}

interface ChainTally extends Chain {
  playoutCount: number;
  /** Survivals minus losses; a partly lost chain counts in proportion. */
  balance: number;
}

function isDecided({ balance, playoutCount }: ChainTally): boolean {
  return Math.abs(balance) >= DECISION_Z_SCORE * Math.sqrt(playoutCount);
}

function recordPlayout({ board }: PlayoutContext, tally: ChainTally): void {
  const { indices } = tally;
  const opponent = tally.color ^ STONE_MASK;
  let lostCount = 0;
  for (let listIndex = 0; listIndex < indices.length; listIndex++) {
    if (getOwner(board, indices[listIndex]) === opponent) {
      lostCount++;
    }
  }
  tally.balance += 1 - (2 * lostCount) / indices.length;
  tally.playoutCount++;
}

/** Selects the chains that no living chain separates from an undecided one. */
function selectContestedChains(
  grid: CellGrid,
  tallies: readonly ChainTally[],
): ChainTally[] {
  const undecidedStones = new Set(
    listStones(tallies.filter(tally => !isDecided(tally))),
  );
  if (undecidedStones.size === 0) {
    return [];
  }
  const livingChains = tallies.filter(
    tally => isDecided(tally) && tally.balance > 0,
  );
  const areas = findComponents(
    replaceCells(grid, listStones(livingChains), EDGE_CELL),
    EMPTY_CELL | STONE_MASK,
  );
  const contestedIndices = areas
    .filter(area => area.indices.some(index => undecidedStones.has(index)))
    .flatMap(area => area.indices);
  return selectChainsAt(tallies, contestedIndices);
}

/**
 * Rates every chain by playouts. After each round the clearly dead chains are
 * removed, which secures their area and confines the next round to the rest.
 */
export function rateChains(grid: CellGrid): RatedChain[] {
  const tallies = findChains(grid).map(
    (chain): ChainTally => ({ ...chain, playoutCount: 0, balance: 0 }),
  );
  const getRandomInteger = createRandomInteger(SEED);
  const sacrifices = new SacrificeHistory(grid);
  let contestedChains = tallies;
  let playedPointCount = 0;
  for (const playoutCount of PLAYOUT_COUNTS_BY_ROUND) {
    if (contestedChains.length === 0) {
      break;
    }
    const deadChains = tallies.filter(
      tally => tally.balance < 0 && !contestedChains.includes(tally),
    );
    const board = createSecuredBoard(removeChains(grid, deadChains));
    playedPointCount += playoutCount * board.emptyCount;
    if (playedPointCount > MAX_PLAYED_POINT_COUNT) {
      break;
    }
    const context = { board, getRandomInteger, sacrifices };
    for (let playoutIndex = 0; playoutIndex < playoutCount; playoutIndex++) {
      runPlayout(context, playoutIndex % 2 === 0 ? BLACK_CELL : WHITE_CELL);
      contestedChains.forEach(tally => recordPlayout(context, tally));
    }
    contestedChains = selectContestedChains(grid, tallies);
  }
  return tallies.map(({ balance, playoutCount, ...chain }) => ({
    ...chain,
    survivalRate: (1 + balance / playoutCount) / 2,
  }));
}
