import { createStore, type StoreApi } from 'zustand';
import { diffBoards, includesPoint } from '../../go/board';
import type { Analyzer } from '../../services/analyzer';
import type { Board, Point, PointChange } from '../../types/board';
import type { Grid, RgbaImage } from '../../types/image';
import { createFrameLoop, type FrameWatcher } from './frameLoop';
import { mergeReading } from './mergeReading';

const FRAME_DELAY_MS = 1000;
/** One frame without a board usually shows a hand, so the board counts as lost only after this many in a row. */
const MAX_MISS_COUNT = 2;

export interface BoardDetection {
  grid: Grid;
  board: Board;
  /** What the camera reads at the points that the player set otherwise. */
  ignoredReadings: PointChange[];
}

export interface BoardFinderState {
  detection: BoardDetection | null;
  /** Consecutive frames without a board. */
  missCount: number;
  /** The points that the player set; null unless the player fixed the grid. */
  editedPoints: Point[] | null;
  watchFrames: FrameWatcher;
  /** Ends the search; later frames only update the stones under `grid`. */
  fixGrid(review: { grid: Grid; board: Board; editedPoints: Point[] }): void;
  restartSearch(): void;
}

export function isBoardMissing({
  missCount,
}: Pick<BoardFinderState, 'missCount'>): boolean {
  return missCount >= MAX_MISS_COUNT;
}

/** Detects the board in each frame until a recording starts. */
export function createBoardFinderStore(
  analyzer: Analyzer,
): StoreApi<BoardFinderState> {
  return createStore<BoardFinderState>((set, get) => {
    function countMiss(): void {
      const missCount = get().missCount + 1;
      set(
        isBoardMissing({ missCount })
          ? { missCount, detection: null }
          : { missCount },
      );
    }

    async function findBoard(image: RgbaImage): Promise<BoardDetection | null> {
      const result = await analyzer.runTask('recognizeBoard', image);
      return result.status === 'recognized'
        ? {
            grid: result.grid,
            board: result.reading.board,
            ignoredReadings: [],
          }
        : null;
    }

    async function readStones(
      image: RgbaImage,
      previous: BoardDetection,
      editedPoints: Point[],
    ): Promise<BoardDetection> {
      const { grid } = previous;
      const reading = await analyzer.runTask('readBoard', { image, grid });
      const board = mergeReading(previous.board, reading, editedPoints);
      const ignoredReadings = diffBoards(board, reading.board).filter(
        ({ point }) => includesPoint(editedPoints, point),
      );
      return { grid, board, ignoredReadings };
    }

    async function processFrame(
      image: RgbaImage,
      isStopped: () => boolean,
    ): Promise<number> {
      const { detection: previous, editedPoints } = get();
      const detection = await (previous && editedPoints
        ? readStones(image, previous, editedPoints)
        : findBoard(image));
      if (isStopped() || editedPoints !== get().editedPoints) {
        return 0;
      }
      if (detection === null) {
        countMiss();
      } else {
        set({ detection, missCount: 0 });
      }
      return FRAME_DELAY_MS;
    }

    return {
      detection: null,
      missCount: 0,
      editedPoints: null,
      watchFrames: createFrameLoop({
        processFrame,
        onFailure: () => get().editedPoints === null && countMiss(),
      }),
      fixGrid: ({ grid, board, editedPoints }) =>
        set({
          detection: { grid, board, ignoredReadings: [] },
          editedPoints,
          missCount: 0,
        }),
      restartSearch: () =>
        set({ detection: null, editedPoints: null, missCount: 0 }),
    };
  });
}
