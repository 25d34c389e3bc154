import {
  applyChanges,
  createEmptyBoard,
  listPoints,
} from '../../../src/go/board';
import type { Board } from '../../../src/types/board';
import type { RgbaImage } from '../../../src/types/image';
import type { Move } from '../../../src/types/record';
import { renderBoardScene, type Hand } from '../../synthetic';
import { renderEmptyTable } from '../emptyTable';
import type { LiveGame } from './games';

const SCENE_OPTIONS = { seed: 1, width: 600, height: 800 };

export const LIVE_VIEWS = [
  'game',
  'hand',
  'sameColorTwice',
  'missingStone',
  'clearedBoard',
  'noBoard',
  'blackPicture',
] as const;
export type LiveView = (typeof LIVE_VIEWS)[number];

/** What one frame shows. */
export type FrameContent =
  | { board: Board; hand?: Hand }
  | 'noBoard'
  | 'blackPicture';

/** The hand that plays `move`. */
export function createHand(move: Move | undefined): Hand {
  return {
    point: move?.point ?? { x: 4, y: 4 },
    side: move?.color === 'W' ? 'top' : 'bottom',
  };
}

export function createFrameContent(
  { boards, moves }: LiveGame,
  moveCount: number,
  view: LiveView,
): FrameContent {
  const board = boards[moveCount];
  switch (view) {
    case 'game':
      return { board };
    case 'hand':
      return { board, hand: createHand(moves[moveCount]) };
    case 'sameColorTwice': {
      const move = moves.at(moveCount + 1);
      const changes = move?.point
        ? [{ point: move.point, state: move.color }]
        : [];
      return { board: applyChanges(board, changes) };
    }
    case 'missingStone': {
      const changes = listPoints(board, 'B')
        .slice(0, 1)
        .map(point => ({ point, state: null }));
      return { board: applyChanges(board, changes) };
    }
    case 'clearedBoard':
      return { board: createEmptyBoard(board.length) };
    default:
      return view;
  }
}

export function renderFrameContent(content: FrameContent): RgbaImage {
  if (content === 'noBoard') {
    return renderEmptyTable(SCENE_OPTIONS);
  }
  if (content === 'blackPicture') {
    const { width, height } = SCENE_OPTIONS;
    const data = new Uint8ClampedArray(4 * width * height);
    return {
      width,
      height,
      data: data.map((_, index) => (index % 4 === 3 ? 255 : 0)),
    };
  }
  return renderBoardScene({ ...content, ...SCENE_OPTIONS }).image;
}
