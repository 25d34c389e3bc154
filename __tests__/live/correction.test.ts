import fc from 'fast-check';
import { applyChanges } from '../../src/go/board';
import { applyMove } from '../../src/go/replay';
import { correctBoard, getNextColor } from '../../src/live';
import { getLikelyBoard } from '../../src/live/proposal';
import { formatMoves, parsePoint, setPoints } from '../go/notation';
import { applyFramePair, playSteps, startGame } from './simulatedRecording';

const FOUR_MOVE_STATE = playSteps(startGame(), 'B E5', 'W C3', 'B G7', 'W C7');

function correctPoints(state, text, nextColor = undefined) {
  const board = setPoints(text, getLikelyBoard(state));
  return correctBoard(state, { board, grid: state.grid, nextColor });
}

test('turns two confirmed stones into moves and continues from them', () => {
  const state = correctPoints(playSteps(startGame(), 'B E5, W C3'), 'B E5');

  expect(formatMoves(playSteps(state, 'B G7').moves)).toBe('B E5, W C3, B G7');
});

test('relocates the move of a misplaced stone', () => {
  expect(formatMoves(correctPoints(FOUR_MOVE_STATE, '- C3, W D3').moves)).toBe(
    'B E5, W D3, B G7, W C7',
  );
});

test('deletes the last move when its stone is removed', () => {
  expect(formatMoves(correctPoints(FOUR_MOVE_STATE, '- C7').moves)).toBe(
    'B E5, W C3, B G7',
  );
});

test('turns an earlier move into a pass when its stone is removed', () => {
  expect(formatMoves(correctPoints(FOUR_MOVE_STATE, '- C3').moves)).toBe(
    'B E5, W pass, B G7, W C7',
  );
});

test('deletes a false stone together with the pass that it caused', () => {
  const state = playSteps(FOUR_MOVE_STATE, 'W A1', 'B G3');

  expect(formatMoves(correctPoints(state, '- A1').moves.slice(4))).toBe('B G3');
});

test('puts a missed stone in place of the offered pass', () => {
  const state = playSteps(FOUR_MOVE_STATE, 'W G3');

  expect(formatMoves(correctPoints(state, 'B A1').moves.slice(4))).toBe(
    'B A1, W G3',
  );
});

test('adds two adjacent stones of one color as moves', () => {
  const { moves } = correctPoints(startGame(), 'B E5, B E6');

  expect(moves.map(move => [move.color, move.point !== null])).toEqual([
    ['B', true],
    ['W', false],
    ['B', true],
  ]);
});

test('records as a correction what no move expresses', () => {
  const state = playSteps(startGame(setPoints('B C3, B G7'), 'W'), 'W E5');

  expect(correctPoints(state, '- C3').moves[0].corrections).toEqual([
    { point: parsePoint('C3'), state: null },
  ]);
});

test('changes the setup while there is no move', () => {
  const state = correctPoints(startGame(setPoints('B C3, B G7'), 'W'), '- C3');

  expect(state).toMatchObject({ setup: setPoints('B G7'), moves: [] });
});

test('sets the side to move with a pass', () => {
  expect(getNextColor(correctPoints(FOUR_MOVE_STATE, 'B E5', 'W'))).toBe('W');
});

test('goes on recording when the camera still misreads a corrected point', () => {
  const misreadBoard = setPoints('W A1', FOUR_MOVE_STATE.board);
  const correctedState = correctPoints(
    applyFramePair(FOUR_MOVE_STATE, misreadBoard),
    '- A1',
  );
  const state = applyFramePair(correctedState, setPoints('B G3', misreadBoard));

  expect(formatMoves(state.moves.slice(4))).toBe('B G3');
});

test('always yields moves that replay to the corrected board', () => {
  const coordinate = fc.integer({ min: 2, max: 6 });
  const change = fc.record({
    point: fc.record({ x: coordinate, y: coordinate }),
    state: fc.constantFrom('B', 'W', null),
  });
  fc.assert(
    fc.property(fc.array(change, { maxLength: 20 }), changes => {
      const board = applyChanges(FOUR_MOVE_STATE.board, changes);
      const { moves, setup } = correctBoard(FOUR_MOVE_STATE, {
        board,
        grid: FOUR_MOVE_STATE.grid,
      });

      expect(moves.reduce(applyMove, setup)).toEqual(board);
      expect(moves.map(move => move.index)).toEqual([...moves.keys()]);
    }),
    { seed: 1, numRuns: 60 },
  );
});
