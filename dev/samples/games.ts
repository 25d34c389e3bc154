import { createEmptyBoard, getOpponent } from '../../src/go/board';
import { getColumnLabel } from '../../src/go/coordinates';
import { createMove, getFinalBoard } from '../../src/go/moveEditing';
import { playMove } from '../../src/go/rules';
import type { Board, BoardSize, Color, Point } from '../../src/types/board';
import type { Move } from '../../src/types/record';
import { createRandom } from '../synthetic';

const MOVE_TIMESTAMP = '2027-01-10T18:00:00.000Z';

/** Games that a Go program played against itself; the 9×9 game is finished. */
const GAME_COORDINATES: Record<BoardSize, string> = {
  9: `
    F5 D5 E7 E3 C6 G4 G7 C3 C5 D6 D7 G5 D4 D3 E4 B4 B5 H6
    H7 F4 G6 C4 E5 H5 J6 J5 J7 A5 A6 A4`,
  13: `
    L11 D4 K4 H10 L8 H3 C6 D11 C9 F10 B4 K2 C3 L3 L4 F4 H5 B10
    B9 C10 E2 E7 J11 H11 H7 F2 D3 E3 D1 M3 M4 H12 J12 N4 N5 N3
    M6 J13 K13 H13 L12 F1 A10 A11 A9 B12`,
  19: `
    Q16 C4 Q4 D17 E4 E3 F3 D3 F4 C6 K4 C15 K17 R6 R8 P6 O4 N6
    M4 Q14 O16 R16 R17 R15 S17 R10 R5 S7 Q9 O9 G17 Q5 R4 C10 O14 F14
    F8 Q12 F10 E12 T14 S12 L6 O13 L8 M11 E18 D8 E6 D18 K11 F18 G18 E17
    F2 E2 M13 H14 G11 S5 S4 T4 T3 T5 S2 G19 H19 F19 K15 N13 N14 P14
    H17 S14 F16 E16 P5 Q6 O6 O7 O5 T15 N7 N8 M7 M8 L9`,
};

function parseCoordinate(coordinate: string, boardSize: number): Point {
  const columns = Array.from({ length: boardSize }, (_, x) =>
    getColumnLabel(x),
  );
  return {
    x: columns.indexOf(coordinate[0]),
    y: boardSize - Number(coordinate.slice(1)),
  };
}

/** Plays the legal ones among `points` in turn, Black first, up to `maxMoveCount`. */
function playPoints(
  boardSize: BoardSize,
  points: Point[],
  maxMoveCount: number,
): Move[] {
  const moves: Move[] = [];
  let board = createEmptyBoard(boardSize);
  let color: Color = 'B';
  for (const point of points) {
    const result = playMove(board, color, point);
    if (result.status === 'played' && moves.length < maxMoveCount) {
      moves.push(
        createMove({
          index: moves.length,
          color,
          point,
          captured: result.captured,
          timestamp: MOVE_TIMESTAMP,
        }),
      );
      board = result.board;
      color = getOpponent(color);
    }
  }
  return moves;
}

/** Builds a game from space-separated coordinates, such as `Q16 D4`. */
export function parseMoves(boardSize: BoardSize, coordinates: string): Move[] {
  const points = coordinates
    .trim()
    .split(/\s+/)
    .map(coordinate => parseCoordinate(coordinate, boardSize));
  return playPoints(boardSize, points, points.length);
}

export function createSampleMoves(boardSize: BoardSize): Move[] {
  return parseMoves(boardSize, GAME_COORDINATES[boardSize]);
}

export function createSampleBoard(boardSize: BoardSize): Board {
  return getFinalBoard({
    setup: createEmptyBoard(boardSize),
    moves: createSampleMoves(boardSize),
  });
}

/** A 19×19 game of random legal moves. */
export function createRandomMoves(moveCount: number, seed: number): Move[] {
  const random = createRandom(seed);
  const points = Array.from({ length: 5 * moveCount }, () => ({
    x: random.getInteger(0, 18),
    y: random.getInteger(0, 18),
  }));
  return playPoints(19, points, moveCount);
}
