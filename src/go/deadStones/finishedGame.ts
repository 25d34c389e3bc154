// A finished game has closed borders. These passes settle the chains that
// playouts leave in doubt in favor of the reading that closes them.
import {
  STONE,
  listAdjacent,
  BLACK,
  WHITE,
  type CellGrid,
} from '../scoring/cellGrid';
import { NEUTRAL, findEmptyRegions } from '../scoring/territory';
import { removeChains, selectChainsAt, type RatedChain } from './chains';

const EVEN_SURVIVAL_RATE = 0.5;
const CERTAIN_LIFE_RATE = 0.9;
const CERTAIN_DEATH_RATE = 0.1;
/** Players leave no neutral region of this size at the end of a game. */
const MIN_OPEN_REGION_SIZE = 6;
/** A larger neutral region suggests that the game is still in progress. */
const MAX_LOCAL_REGION_FRACTION = 0.25;

export interface RatedPosition {
  grid: CellGrid;
  chains: readonly RatedChain[];
}

export function selectLikelyDead(chains: readonly RatedChain[]): RatedChain[] {
  return chains.filter(chain => chain.survivalRate < EVEN_SURVIVAL_RATE);
}

function getBestRate(chains: readonly RatedChain[]): number {
  return Math.max(...chains.map(chain => chain.survivalRate));
}

/** Selects the weaker color's chains around a neutral region, if all are in doubt. */
function selectIntruders(
  { grid, chains }: RatedPosition,
  region: readonly number[],
): RatedChain[] {
  const [weakSide, strongSide] = [BLACK, WHITE]
    .map(color => selectChainsAt(chains, listAdjacent(grid, region, color)))
    .sort((first, second) => getBestRate(first) - getBestRate(second));
  const isLocal =
    region.length < MAX_LOCAL_REGION_FRACTION * grid.indexes.length;
  const minStrongRate = isLocal ? EVEN_SURVIVAL_RATE : CERTAIN_LIFE_RATE;
  const isLopsided =
    getBestRate(weakSide) < CERTAIN_LIFE_RATE &&
    getBestRate(strongSide) >= minStrongRate;
  return isLopsided ? weakSide : [];
}

/** Adds the doubtful chains that alone keep a large region neutral. */
export function addIntruders(
  position: RatedPosition,
  deadChains: readonly RatedChain[],
): readonly RatedChain[] {
  const grid = removeChains(position.grid, deadChains);
  for (const { owner, indexes } of findEmptyRegions(grid)) {
    if (owner === NEUTRAL && indexes.length >= MIN_OPEN_REGION_SIZE) {
      const intruders = selectIntruders({ ...position, grid }, indexes);
      if (intruders.length > 0) {
        return addIntruders(position, [...deadChains, ...intruders]);
      }
    }
  }
  return deadChains;
}

/** Drops the doubtful chains whose removal would not give the opponent territory. */
export function dropUnenclosed(
  grid: CellGrid,
  deadChains: readonly RatedChain[],
): readonly RatedChain[] {
  const owners = new Uint8Array(grid.cells.length);
  for (const region of findEmptyRegions(removeChains(grid, deadChains))) {
    region.indexes.forEach(index => {
      owners[index] = region.owner;
    });
  }
  const remainingChains = deadChains.filter(
    ({ color, indexes, survivalRate }) =>
      owners[indexes[0]] === (color ^ STONE) ||
      survivalRate < CERTAIN_DEATH_RATE,
  );
  return remainingChains.length === deadChains.length
    ? deadChains
    : dropUnenclosed(grid, remainingChains);
}
