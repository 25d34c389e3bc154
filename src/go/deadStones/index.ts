import type { Board, Point } from '../../types/board';
import { createCellGrid, toPoint } from '../scoring/cellGrid';
import { findCapturedChains } from './capturedChains';
import { listStones, removeChains } from './chains';
import {
  addBorderBreakingChains,
  excludeUnenclosedChains,
  selectLikelyDeadChains,
} from './finishedGame';
import { rateChains } from './survival';

/** Lists the dead stones of a finished game in row-major order. Deterministic. */
export function estimateDeadStones(board: Board): Point[] {
  const originalGrid = createCellGrid(board);
  const capturedChains = findCapturedChains(originalGrid);
  const grid = removeChains(originalGrid, capturedChains);

  const chains = rateChains(grid);
  const candidates = addBorderBreakingChains(
    { grid, chains },
    selectLikelyDeadChains(chains),
  );
  const deadChains = excludeUnenclosedChains(grid, candidates);

  return listStones([...capturedChains, ...deadChains])
    .sort((first, second) => first - second)
    .map(index => toPoint(grid, index));
}
