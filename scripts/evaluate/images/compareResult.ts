import { rotateClockwise } from '../../../dev/rotateClockwise';
import { diffBoards, parseBoard } from '../../../src/go/board';
import type { Board, Point } from '../../../src/types/board';
import {
  CONFIDENCE_THRESHOLD,
  type RecognitionResult,
} from '../../../src/vision/types';
import type { ImageEntry } from '../../support/imageManifest';

export interface Comparison {
  isExact: boolean;
  /** Why the result is not exact; empty when it is. */
  failure: string;
  /** Points are in the coordinates of the result. */
  wrongPoints: Point[];
  flaggedPoints: Point[];
  /** A wrong point is not flagged, or the size or corner is wrong. */
  hasUnflaggedError: boolean;
}

function listFlaggedPoints(confidences: number[][]): Point[] {
  return confidences.flatMap((row, y) =>
    row.flatMap((confidence, x) =>
      confidence < CONFIDENCE_THRESHOLD ? [{ x, y }] : [],
    ),
  );
}

/** The boards that count as right: 4 rotations of a full board, 1 of a corner. */
function listExpectedBoards(rows: string[], mode: ImageEntry['mode']): Board[] {
  const boards = [parseBoard(rows.join('\n'))];
  while (mode === 'full' && boards.length < 4) {
    boards.push(rotateClockwise(boards[boards.length - 1]));
  }
  return boards;
}

function formatBoardSize(board: Board): string {
  return `${board[0].length}×${board.length}`;
}

export function compareResult(
  entry: ImageEntry,
  result: RecognitionResult,
): Comparison {
  if (result.status === 'boardNotFound') {
    const isExact = entry.mode === 'none';
    const failure = isExact ? '' : 'no board found';
    return {
      isExact,
      failure,
      wrongPoints: [],
      flaggedPoints: [],
      hasUnflaggedError: false,
    };
  }
  const { board, confidences } = result.reading;
  const flaggedPoints = listFlaggedPoints(confidences);
  const createMismatch = (failure: string): Comparison => ({
    isExact: false,
    failure,
    wrongPoints: [],
    flaggedPoints,
    hasUnflaggedError: true,
  });
  const size = formatBoardSize(board);
  if (!entry.rows) {
    return createMismatch(`found a ${size} board where there is none`);
  }
  const expectedBoards = listExpectedBoards(entry.rows, entry.mode);
  const expectedSize = formatBoardSize(expectedBoards[0]);
  if (size !== expectedSize) {
    return createMismatch(`size ${size}, expected ${expectedSize}`);
  }
  const corner = result.region?.corner;
  if (
    entry.mode === 'corner' &&
    (!corner ||
      ![entry.region?.corner, entry.region?.alsoCorner].includes(corner))
  ) {
    return createMismatch(`corner ${corner}, expected ${entry.region?.corner}`);
  }
  const [wrongPoints] = expectedBoards
    .map(expected => diffBoards(board, expected).map(change => change.point))
    .sort((first, second) => first.length - second.length);
  const unflaggedCount = wrongPoints.filter(
    ({ x, y }) => confidences[y][x] >= CONFIDENCE_THRESHOLD,
  ).length;
  const isExact = wrongPoints.length === 0;
  return {
    isExact,
    failure: isExact
      ? ''
      : `wrong points: ${wrongPoints.length}, unflagged: ${unflaggedCount}`,
    wrongPoints,
    flaggedPoints,
    hasUnflaggedError: unflaggedCount > 0,
  };
}
