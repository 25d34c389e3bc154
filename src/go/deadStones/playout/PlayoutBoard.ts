import { EMPTY_CELL, STONE_MASK, type CellGrid } from '../../cellGrid';

/** Index 0 lies in the frame. It is falsy, so `||` picks the first move found. */
export const NO_POINT = 0;
/** A safe chain has this many extra pseudo-liberties, at `NO_POINT`. */
const SAFE_LIBERTY_COUNT = 10_000;

/**
 * A mutable board that plays moves without allocating. Each chain is a
 * circular list of stones, identified by the index of its root stone.
 *
 * A pseudo-liberty is a pair of a stone and an adjacent empty point. A chain is
 * in atari when all its pseudo-liberties are one point, which their count, sum
 * and sum of squares reveal in constant time.
 */
export class PlayoutBoard {
  readonly cells: Uint8Array;
  readonly offsets: number[];
  readonly diagonalOffsets: number[];
  /** Index offsets of all eight surrounding cells. */
  readonly ringOffsets: number[];
  readonly roots: Int32Array;
  readonly nextStones: Int32Array;
  readonly chainSizes: Int32Array;
  /** The playable empty points, in no order. */
  readonly emptyPoints: Int32Array;
  emptyCount = 0;
  /** The point where the next move would retake a ko. */
  koPoint = NO_POINT;
  /** A point of the largest chain that the last move captured. */
  capturePoint = NO_POINT;

  private readonly emptyListIndices: Int32Array;
  private readonly libertyCounts: Int32Array;
  private readonly libertySums: Int32Array;
  private readonly libertySquareSums: Int32Array;
  private readonly state: Int32Array;
  private readonly initialState: Int32Array;
  private readonly initialCells: Uint8Array;
  private readonly initialEmptyCount: number;

  /** The chains through `safeStones` can never be captured. */
  constructor(grid: CellGrid, safeStones: readonly number[]) {
    const { length } = grid.cells;
    // The arrays share one buffer, so that `resetPosition` is a single copy.
    this.state = new Int32Array(8 * length);
    const getSlice = (slot: number): Int32Array =>
      this.state.subarray(slot * length, (slot + 1) * length);
    this.roots = getSlice(0);
    this.nextStones = getSlice(1);
    this.chainSizes = getSlice(2);
    this.emptyPoints = getSlice(3);
    this.emptyListIndices = getSlice(4);
    this.libertyCounts = getSlice(5);
    this.libertySums = getSlice(6);
    this.libertySquareSums = getSlice(7);
    this.offsets = grid.offsets;
    this.diagonalOffsets = grid.diagonalOffsets;
    this.ringOffsets = [...grid.offsets, ...grid.diagonalOffsets];

    this.cells = grid.cells.map(cell =>
      cell & STONE_MASK ? EMPTY_CELL : cell,
    );
    grid.indices.forEach(index => this.addEmptyPoint(index));
    grid.indices
      .filter(index => grid.cells[index] & STONE_MASK)
      .forEach(index => this.placeStone(index, grid.cells[index]));
    new Set(safeStones.map(index => this.roots[index])).forEach(root =>
      this.changeLiberty(root, NO_POINT, SAFE_LIBERTY_COUNT),
    );
    this.initialCells = this.cells.slice();
    this.initialState = this.state.slice();
    this.initialEmptyCount = this.emptyCount;
  }

  resetPosition(): void {
    this.cells.set(this.initialCells);
    this.state.set(this.initialState);
    this.emptyCount = this.initialEmptyCount;
    this.playPass();
  }

  playPass(): void {
    this.koPoint = NO_POINT;
    this.capturePoint = NO_POINT;
  }

  /** The only liberty of the chain at `root`, or `NO_POINT` if it is not in atari. */
  getAtariPoint(root: number): number {
    const count = this.libertyCounts[root];
    const sum = this.libertySums[root];
    return count * this.libertySquareSums[root] === sum * sum
      ? sum / count
      : NO_POINT;
  }

  isSafe(root: number): boolean {
    return this.libertyCounts[root] >= SAFE_LIBERTY_COUNT;
  }

  /** Plays a legal move and removes its captures. */
  playStone(point: number, color: number): void {
    const { cells, roots, offsets, libertyCounts } = this;
    this.placeStone(point, color);
    let capturedCount = 0;
    this.capturePoint = NO_POINT;
    for (let direction = 0; direction < 4; direction++) {
      const neighbor = point + offsets[direction];
      if (
        cells[neighbor] === (color ^ STONE_MASK) &&
        libertyCounts[roots[neighbor]] === 0
      ) {
        const root = roots[neighbor];
        if (this.chainSizes[root] > capturedCount) {
          this.capturePoint = neighbor;
        }
        capturedCount += this.chainSizes[root];
        this.removeChain(root);
      }
    }
    const isKo =
      capturedCount === 1 &&
      this.chainSizes[roots[point]] === 1 &&
      libertyCounts[roots[point]] === 1;
    this.koPoint = isKo ? this.capturePoint : NO_POINT;
  }

  private placeStone(point: number, color: number): void {
    const { cells, roots, offsets } = this;
    cells[point] = color;
    roots[point] = point;
    this.nextStones[point] = point;
    this.chainSizes[point] = 1;
    this.libertyCounts[point] = 0;
    this.libertySums[point] = 0;
    this.libertySquareSums[point] = 0;
    this.removeEmptyPoint(point);
    for (let direction = 0; direction < 4; direction++) {
      const neighbor = point + offsets[direction];
      const cell = cells[neighbor];
      if (cell === EMPTY_CELL) {
        this.changeLiberty(roots[point], neighbor, 1);
      } else if (cell & STONE_MASK) {
        this.changeLiberty(roots[neighbor], point, -1);
        if (cell === color && roots[neighbor] !== roots[point]) {
          this.mergeChains(roots[neighbor], roots[point]);
        }
      }
    }
  }

  private mergeChains(firstRoot: number, secondRoot: number): void {
    const { roots, nextStones, chainSizes } = this;
    const isFirstLarger = chainSizes[firstRoot] >= chainSizes[secondRoot];
    const root = isFirstLarger ? firstRoot : secondRoot;
    const mergedRoot = isFirstLarger ? secondRoot : firstRoot;
    let stone = mergedRoot;
    do {
      roots[stone] = root;
      stone = nextStones[stone];
    } while (stone !== mergedRoot);
    const nextStone = nextStones[root];
    nextStones[root] = nextStones[mergedRoot];
    nextStones[mergedRoot] = nextStone;
    chainSizes[root] += chainSizes[mergedRoot];
    this.libertyCounts[root] += this.libertyCounts[mergedRoot];
    this.libertySums[root] += this.libertySums[mergedRoot];
    this.libertySquareSums[root] += this.libertySquareSums[mergedRoot];
  }

  private removeChain(root: number): void {
    const { cells, roots, offsets } = this;
    const capturingColor = cells[root] ^ STONE_MASK;
    let stone = root;
    do {
      cells[stone] = EMPTY_CELL;
      this.addEmptyPoint(stone);
      for (let direction = 0; direction < 4; direction++) {
        const neighbor = stone + offsets[direction];
        if (cells[neighbor] === capturingColor) {
          this.changeLiberty(roots[neighbor], stone, 1);
        }
      }
      stone = this.nextStones[stone];
    } while (stone !== root);
  }

  private changeLiberty(root: number, liberty: number, count: number): void {
    this.libertyCounts[root] += count;
    this.libertySums[root] += count * liberty;
    this.libertySquareSums[root] += count * liberty * liberty;
  }

  private addEmptyPoint(point: number): void {
    this.emptyListIndices[point] = this.emptyCount;
    this.emptyPoints[this.emptyCount++] = point;
  }

  private removeEmptyPoint(point: number): void {
    const listIndex = this.emptyListIndices[point];
    const lastPoint = this.emptyPoints[--this.emptyCount];
    this.emptyPoints[listIndex] = lastPoint;
    this.emptyListIndices[lastPoint] = listIndex;
  }
}
