import { EMPTY } from '../../vision/tracking/pointStates';
import { getOpponentCode } from '../cells';

// The search plays thousands of moves per frame, so it uses a flat board. The
// low two bits of a cell hold its state. The next two hold one plus a reading
// that is tolerated there, such as a captured stone that is not lifted yet.
// Those bits, and a copy for each hypothesis, rule out the mutable `PlayoutBoard`.
export const STATE_MASK = 3;
const TOLERATED_SHIFT = 2;

export function createCell(state: number, toleratedState: number): number {
  return state | ((toleratedState + 1) << TOLERATED_SHIFT);
}

/** Returns -1 when `cell` tolerates no other reading. */
export function getToleratedState(cell: number): number {
  return (cell >> TOLERATED_SHIFT) - 1;
}

export function isExplained(cell: number, state: number): boolean {
  return (cell & STATE_MASK) === state || getToleratedState(cell) === state;
}

export function listNeighbors(index: number, size: number): number[] {
  const x = index % size;
  const neighbors: number[] = [];
  if (x > 0) {
    neighbors.push(index - 1);
  }
  if (x < size - 1) {
    neighbors.push(index + 1);
  }
  if (index >= size) {
    neighbors.push(index - size);
  }
  if (index < size * (size - 1)) {
    neighbors.push(index + size);
  }
  return neighbors;
}

export interface TracedChain {
  /** Complete only when fewer than `MAX_TRACED_LIBERTY_COUNT` liberties were found. */
  stones: number[];
  liberties: number[];
}

export const MAX_TRACED_LIBERTY_COUNT = 3;

/** Follows the chain at `index` until `MAX_TRACED_LIBERTY_COUNT` liberties are found. */
export function traceChain(
  cells: Uint8Array,
  index: number,
  size: number,
): TracedChain {
  const color = cells[index] & STATE_MASK;
  const stones = [index];
  const liberties: number[] = [];
  for (
    let cursor = 0;
    cursor < stones.length && liberties.length < MAX_TRACED_LIBERTY_COUNT;
    cursor++
  ) {
    const neighbors = listNeighbors(stones[cursor], size);
    for (let side = 0; side < neighbors.length; side++) {
      const neighbor = neighbors[side];
      const state = cells[neighbor] & STATE_MASK;
      if (state === EMPTY && !liberties.includes(neighbor)) {
        liberties.push(neighbor);
      } else if (state === color && !stones.includes(neighbor)) {
        stones.push(neighbor);
      }
    }
  }
  return { stones, liberties };
}

export interface Placement {
  cells: Uint8Array;
  captured: number[];
  /** The chain of the new stone. */
  chain: TracedChain;
}

/** Plays on the empty point `index`; returns null for a suicide. */
export function placeStone(
  source: Uint8Array,
  { index, color }: { index: number; color: number },
  size: number,
): Placement | null {
  const cells = source.slice();
  const opponent = getOpponentCode(color);
  const captured: number[] = [];
  cells[index] = color;
  for (const neighbor of listNeighbors(index, size)) {
    if ((cells[neighbor] & STATE_MASK) === opponent) {
      const { stones, liberties } = traceChain(cells, neighbor, size);
      for (const stone of liberties.length === 0 ? stones : []) {
        cells[stone] = createCell(EMPTY, opponent);
        captured.push(stone);
      }
    }
  }
  const chain = traceChain(cells, index, size);
  return chain.liberties.length === 0 ? null : { cells, captured, chain };
}
