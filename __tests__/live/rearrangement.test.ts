import { applyMove } from '../../src/go/replay';
import { finishRecording } from '../../src/live';
import { EMPTY_BOARD, formatMoves, setPoints } from '../go/notation';
import {
  applyFramePair,
  playSteps,
  startGame,
  TEN_MOVES,
} from './simulatedRecording';

/** Applies each step to the physical board, whatever the search makes of it, and finishes. */
function finishAfterSteps(initialState, steps) {
  let state = initialState;
  let { board } = initialState;
  for (const step of steps) {
    board = setPoints(step, board);
    state = applyFramePair(state, board);
  }
  return finishRecording(state, { isProposalAccepted: true });
}

test('keeps a game that is all proposal when the board is cleared', () => {
  const playedState = playSteps(
    startGame(),
    TEN_MOVES.slice(0, 2).join(', '),
    ...TEN_MOVES.slice(2),
  );
  const state = applyFramePair(playedState, EMPTY_BOARD);

  expect(state.unclear.reason).toBe('boardRearranged');
  expect(formatMoves(state.proposal.moves)).toBe(TEN_MOVES.join(', '));
});

test('drops the prisoners that were filled in while counting', () => {
  const playedState = playSteps(startGame(), ...TEN_MOVES);
  const steps = [
    '- D3, - F3',
    'B A1',
    'W J1',
    'B A2',
    '- D4, - D5, - F4, - F5',
  ];

  expect(finishAfterSteps(playedState, steps).moves).toEqual(playedState.moves);
});

test('keeps the game when the stones are taken off one at a time', () => {
  const playedState = playSteps(startGame(), ...TEN_MOVES);
  const steps = TEN_MOVES.map(move => `- ${move.slice(2)}`);

  expect(finishAfterSteps(playedState, steps).moves).toEqual(playedState.moves);
});

test('does not propose a takeback when a dead last stone is removed', () => {
  const playedState = playSteps(startGame(), ...TEN_MOVES);
  const state = applyFramePair(playSteps(playedState, '- F7'), EMPTY_BOARD);

  expect(state.proposal).toBeNull();
});

describe('after five stones are knocked off the board', () => {
  const playedState = playSteps(startGame(), ...TEN_MOVES, 'B E1', 'W E9');
  const removalStep = '- D3, - D4, - D5, - F3, - F4';
  const laterMoves = [1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap(row => [
    `B B${row}`,
    `W H${row}`,
  ]);

  test('follows the game when play goes on', () => {
    const { moves } = finishAfterSteps(playedState, [
      removalStep,
      ...laterMoves,
    ]);

    expect(formatMoves(moves.slice(12))).toBe(laterMoves.join(', '));
  });

  test('the moves replay to the physical board', () => {
    const steps = [removalStep, ...laterMoves];
    const expectedBoard = setPoints(steps.join(', '), playedState.board);

    const { moves, setup, board } = finishAfterSteps(playedState, steps);

    expect(moves.reduce(applyMove, setup)).toEqual(expectedBoard);
    expect(board).toEqual(expectedBoard);
  });

  test('adds nothing when stones are filled in one color at a time', () => {
    const steps = [removalStep, ...[...laterMoves].sort()];

    expect(finishAfterSteps(playedState, steps).moves).toEqual(
      playedState.moves,
    );
  });
});

test('continues when a rearranged position is restored', () => {
  const playedState = playSteps(startGame(), ...TEN_MOVES);
  const state = applyFramePair(
    applyFramePair(playedState, EMPTY_BOARD),
    setPoints('B B2', playedState.board),
  );

  expect(state.status).toBe('watching');
  expect(state.moves).toHaveLength(11);
});
