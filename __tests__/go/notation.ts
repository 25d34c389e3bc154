import { applyChanges, createEmptyBoard } from '../../src/go/board';
import { formatPoint } from '../../src/go/coordinates';

const BOARD_SIZE = 9;

export const EMPTY_BOARD = createEmptyBoard(BOARD_SIZE);

export function parsePoint(name) {
  return {
    x: 'ABCDEFGHJ'.indexOf(name[0]),
    y: BOARD_SIZE - Number(name.slice(1)),
  };
}

/** Sets points of a 9×9 board from text such as `B E5, W C3, - D4`. */
export function setPoints(text, board = EMPTY_BOARD) {
  const changes = text.split(', ').map(entry => {
    const [state, name] = entry.split(' ');
    return { point: parsePoint(name), state: state === '-' ? null : state };
  });
  return applyChanges(board, changes);
}

/** Writes moves as `B E5, W pass`. */
export function formatMoves(moves, boardSize = BOARD_SIZE) {
  return moves
    .map(
      ({ color, point }) =>
        `${color} ${point ? formatPoint(point, boardSize) : 'pass'}`,
    )
    .join(', ');
}
