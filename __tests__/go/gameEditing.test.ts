import { parseMoves } from '../../dev/samples/games';
import { buildRecord } from '../../dev/samples/records';
import { applyChanges, createEmptyBoard } from '../../src/go/board';
import { replaceSetup } from '../../src/go/gameEditing';

const STAR_POINTS = [
  { x: 2, y: 2 },
  { x: 6, y: 6 },
  { x: 2, y: 6 },
];
const A1 = { x: 0, y: 8 };
const B1 = { x: 1, y: 8 };

function buildGame(coordinates, fields = {}) {
  const moves = parseMoves(9, coordinates);
  return buildRecord({ type: 'game', boardSize: 9, moves, ...fields });
}

function createSetup(blackPoints, whitePoints = []) {
  return applyChanges(createEmptyBoard(9), [
    ...blackPoints.map(point => ({ point, state: 'B' })),
    ...whitePoints.map(point => ({ point, state: 'W' })),
  ]);
}

describe('replaceSetup', () => {
  test('counts a capture that the new stones allow', () => {
    const { record } = replaceSetup(buildGame('A2'), createSetup([B1], [A1]));

    expect(record.moves[0].captured).toEqual([A1]);
    expect(record.info.capturesBlack).toBe(1);
  });

  test('names the first move that lands on a new stone', () => {
    const game = buildGame('E5 A1 B1');

    expect(replaceSetup(game, createSetup([A1, B1]))).toEqual({
      status: 'conflict',
      blockedMove: game.moves[1],
    });
  });

  test('updates a handicap that matched the stones', () => {
    const game = buildGame('E5', {
      setupBlack: STAR_POINTS.slice(0, 2),
      toMove: 'W',
      info: { handicap: 2 },
    });

    const { record } = replaceSetup(game, createSetup(STAR_POINTS));

    expect(record.info.handicap).toBe(3);
  });

  test('keeps handicap 0 when Black moves first', () => {
    const game = buildGame('E5', { toMove: 'B' });

    const { record } = replaceSetup(game, createSetup(STAR_POINTS));

    expect(record.info.handicap).toBe(0);
  });

  test('keeps the handicap of a game that was joined in progress', () => {
    const game = buildGame('E5', {
      setupBlack: STAR_POINTS,
      setupWhite: [A1],
      toMove: 'W',
      info: { handicap: 2 },
    });

    const { record } = replaceSetup(game, createSetup(STAR_POINTS, [B1]));

    expect(record.info.handicap).toBe(2);
  });
});
