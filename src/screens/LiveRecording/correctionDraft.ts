import { diffBoards } from '../../go/board';
import { createDraft, rotateDraft } from '../../go/draft';
import { getNextColor, type LiveState } from '../../live';
import type { Correction } from '../../live/correction';
import type { Analyzer } from '../../services/analyzer';
import { mergeReading } from '../../store/live/mergeReading';
import type { Board, Point } from '../../types/board';
import type { RgbaImage } from '../../types/image';
import type { PositionDraft } from '../../types/position';
import { getShownProposal, listShownMoves } from './displayedPosition';

const ROTATION_COUNT = 4;

function getShownBoard(live: LiveState): Board {
  return getShownProposal(live)?.board ?? live.board;
}

/**
 * The shown position, updated from `image` where the board is in plain view.
 * Each update is flagged, so that a misreading cannot rewrite a move unnoticed.
 * An ignored stone, such as an undone move, is flagged and left out.
 */
export async function createCorrectionDraft(
  analyzer: Analyzer,
  live: LiveState,
  image: RgbaImage | null,
): Promise<PositionDraft> {
  const { grid, status, unclear } = live;
  const shownBoard = getShownBoard(live);
  const draft = createDraft({
    board: shownBoard,
    grid,
    toMove: getNextColor({ ...live, moves: listShownMoves(live) }),
    isGridManual: unclear?.reason === 'boardLost',
  });
  const isBoardInView =
    (status === 'watching' || status === 'unclear') &&
    unclear?.reason !== 'boardLost' &&
    unclear?.reason !== 'boardRearranged';
  if (image === null || !isBoardInView) {
    return draft;
  }
  const reading = await analyzer.runTask('readBoard', { image, grid });
  const ignoredPoints = live.ignoredReadings.map(({ point }) => point);
  const board = mergeReading(shownBoard, reading, ignoredPoints);
  const seenBoard = mergeReading(shownBoard, reading, []);
  const flaggedPoints = diffBoards(shownBoard, seenBoard).map(
    ({ point }) => point,
  );
  return { ...draft, board, flaggedPoints };
}

/** Corners placed by hand can start at any corner of the board; the record decides which. */
function matchOrientation(
  live: LiveState,
  draft: PositionDraft,
): PositionDraft {
  if (!draft.isGridManual) {
    return draft;
  }
  const countDifferences = ({ board }: PositionDraft): number =>
    diffBoards(getShownBoard(live), board).length;
  let best = draft;
  let rotated = draft;
  for (let index = 1; index < ROTATION_COUNT; index++) {
    rotated = rotateDraft(rotated);
    best = countDifferences(rotated) < countDifferences(best) ? rotated : best;
  }
  return best;
}

/** The side to move counts only when the player changed it. */
export function createCorrection(
  live: LiveState,
  initialDraft: PositionDraft,
  draft: PositionDraft,
): Correction {
  const { board, grid, toMove } = matchOrientation(live, draft);
  return {
    board,
    grid: grid ?? live.grid,
    nextColor: toMove === initialDraft.toMove ? undefined : toMove,
  };
}

/** The recorded stones that `board` removes or replaces, apart from proposed captures. */
export function listRemovedStones(live: LiveState, board: Board): Point[] {
  const shownBoard = getShownBoard(live);
  return diffBoards(shownBoard, board)
    .map(({ point }) => point)
    .filter(
      ({ x, y }) => shownBoard[y][x] !== null && live.board[y][x] !== null,
    );
}
