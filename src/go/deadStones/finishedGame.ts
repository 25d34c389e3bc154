// A finished game has closed borders. These passes give each chain that
// playouts leave uncertain the status that closes them.
import {
  STONE_MASK,
  listAdjacentIndices,
  BLACK_CELL,
  WHITE_CELL,
  type CellGrid,
} from '../cellGrid';
import {
  NEUTRAL,
  findEmptyRegions,
  type EmptyRegion,
} from '../scoring/territory';
import { listStones, removeChains, selectChainsAt } from '../chains';
import type { RatedChain } from './survival';

const EVEN_SURVIVAL_RATE = 0.5;
const CERTAIN_LIFE_RATE = 0.9;
const CERTAIN_DEATH_RATE = 0.25;
/** Players leave no neutral region of this size at the end of a game. */
const MIN_OPEN_REGION_SIZE = 6;
/** A larger neutral region needs a wall around it, or the game is in progress. */
const MAX_LOCAL_REGION_FRACTION = 0.25;
/** A wall has at least this many stones for each stone inside it. */
const MIN_WALL_STONE_RATIO = 2;

export interface RatedPosition {
  grid: CellGrid;
  chains: readonly RatedChain[];
}

export function selectLikelyDeadChains(
  chains: readonly RatedChain[],
): RatedChain[] {
  return chains.filter(chain => chain.survivalRate < EVEN_SURVIVAL_RATE);
}

function isOpenRegion({ owner, indices }: EmptyRegion): boolean {
  return owner === NEUTRAL && indices.length >= MIN_OPEN_REGION_SIZE;
}

function getMaxSurvivalRate(chains: readonly RatedChain[]): number {
  return Math.max(...chains.map(chain => chain.survivalRate));
}

/** Selects the weaker color's chains around a neutral region, if all are uncertain. */
function selectWeakerChains(
  { grid, chains }: RatedPosition,
  region: readonly number[],
): RatedChain[] {
  const [weakerChains, strongerChains] = [BLACK_CELL, WHITE_CELL]
    .map(color =>
      selectChainsAt(chains, listAdjacentIndices(grid, region, color)),
    )
    .sort(
      (first, second) => getMaxSurvivalRate(first) - getMaxSurvivalRate(second),
    );
  const isLocal =
    region.length < MAX_LOCAL_REGION_FRACTION * grid.indices.length;
  const boardSize = Math.sqrt(grid.indices.length);
  const wallLength = listStones(strongerChains).length;
  const isEnclosed =
    getMaxSurvivalRate(strongerChains) >= CERTAIN_LIFE_RATE &&
    wallLength >= boardSize &&
    wallLength >= MIN_WALL_STONE_RATIO * listStones(weakerChains).length;
  const isDominant =
    isEnclosed ||
    (isLocal && getMaxSurvivalRate(strongerChains) >= EVEN_SURVIVAL_RATE);
  return isDominant && getMaxSurvivalRate(weakerChains) < CERTAIN_LIFE_RATE
    ? weakerChains
    : [];
}

/** Adds the uncertain chains that alone keep a large region neutral. */
export function addBorderBreakingChains(
  position: RatedPosition,
  deadChains: readonly RatedChain[],
): readonly RatedChain[] {
  const grid = removeChains(position.grid, deadChains);
  const weakerChains = findEmptyRegions(grid)
    .filter(isOpenRegion)
    .map(region => selectWeakerChains({ ...position, grid }, region.indices))
    .find(chains => chains.length > 0);
  return weakerChains === undefined
    ? deadChains
    : addBorderBreakingChains(position, [...deadChains, ...weakerChains]);
}

/**
 * Drops the chains whose removal gives the opponent no territory, such as a
 * stone in atari on a border. In an open region, a chain below `CERTAIN_DEATH_RATE` stays dead.
 */
export function excludeUnenclosedChains(
  grid: CellGrid,
  deadChains: readonly RatedChain[],
): readonly RatedChain[] {
  const regions = findEmptyRegions(removeChains(grid, deadChains));
  const remainingChains = deadChains.filter(chain =>
    regions.some(
      region =>
        region.indices.includes(chain.indices[0]) &&
        (region.owner === (chain.color ^ STONE_MASK) ||
          (isOpenRegion(region) && chain.survivalRate < CERTAIN_DEATH_RATE)),
    ),
  );
  return remainingChains.length === deadChains.length
    ? deadChains
    : excludeUnenclosedChains(grid, remainingChains);
}
