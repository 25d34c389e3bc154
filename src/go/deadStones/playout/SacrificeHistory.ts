import type { CellGrid } from '../../cellGrid';
import { getOwner } from './liberties';
import type { PlayoutBoard } from './PlayoutBoard';

const MAX_FAILURE_BALANCE = 2;
/** One success outweighs this many failures. */
const SUCCESS_WEIGHT = 2;

/**
 * Learns, across playouts, which stones of the position are not worth
 * sacrificing. Stones in seki can form a nakade shape that kills nothing,
 * because the opponent has another eye; a player would leave them standing.
 */
export class SacrificeHistory {
  private readonly failureBalances: Int32Array;
  private readonly sacrificedStones = new Set<number>();

  constructor(private readonly grid: CellGrid) {
    this.failureBalances = new Int32Array(grid.cells.length);
  }

  /** Records the sacrifice of `stones`, or refuses it by returning false. */
  requestSacrifice(stones: readonly number[], color: number): boolean {
    const originalStones = stones.filter(
      stone => this.grid.cells[stone] === color,
    );
    const isRefused = originalStones.some(
      stone => this.failureBalances[stone] >= MAX_FAILURE_BALANCE,
    );
    if (!isRefused) {
      originalStones.forEach(stone => this.sacrificedStones.add(stone));
    }
    return !isRefused;
  }

  /** A sacrifice succeeded if its color holds the points when the playout ends. */
  recordOutcome(finalBoard: PlayoutBoard): void {
    this.sacrificedStones.forEach(stone => {
      const isSuccess = getOwner(finalBoard, stone) === this.grid.cells[stone];
      this.failureBalances[stone] += isSuccess ? -SUCCESS_WEIGHT : 1;
    });
    this.sacrificedStones.clear();
  }
}
