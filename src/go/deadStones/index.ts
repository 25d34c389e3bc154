import type { Board, Point } from '../../types/board';
import { createCellGrid, listCellPoints } from '../cellGrid';
import { findCapturedChains } from './capturedChains';
import { listStones, removeChains } from '../chains';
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

  const deadIndices = listStones([...capturedChains, ...deadChains]);
  return listCellPoints(
    grid,
    deadIndices.sort((first, second) => first - second),
  );
}
