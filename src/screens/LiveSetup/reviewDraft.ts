import {
  createCenteredGrid,
  createDraft,
  createEmptyDraft,
  resizeBoard,
} from '../../go/draft';
import type { RgbaImage } from '../../types/image';
import type { PositionDraft } from '../../types/position';
import type { LiveSetup } from './useLiveSetup';

/** The board as found, divided into the chosen size; otherwise handles to place by hand. */
export function createReviewDraft(
  {
    finder: { detection, editedPoints },
    plan: { boardSize, firstColor },
  }: LiveSetup,
  image: RgbaImage,
): PositionDraft {
  if (detection === null) {
    return {
      ...createEmptyDraft(boardSize, null),
      grid: createCenteredGrid(image, {
        columnCount: boardSize,
        rowCount: boardSize,
      }),
      toMove: firstColor,
      isGridManual: true,
    };
  }
  const { board, grid } = detection;
  const draft = createDraft({
    board,
    grid,
    toMove: firstColor,
    editedPoints: editedPoints ?? [],
  });
  return resizeBoard(draft, boardSize);
}
