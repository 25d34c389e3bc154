import { applyMove } from '../../src/go/replay';
import { finishRecording } from '../../src/live';
import {
  EMPTY_BOARD,
  formatMoves,
  playSteps,
  setPoints,
  showStable,
  startGame,
  TEN_MOVES,
} from './helpers';

test('keeps a game that is all proposal when the board is cleared', () => {
  const played = playSteps(
    startGame(),
    TEN_MOVES.slice(0, 2).join(', '),
    ...TEN_MOVES.slice(2),
  );
  const state = showStable(played, EMPTY_BOARD);

  expect(state.unclear.reason).toBe('boardRearranged');
  expect(formatMoves(state.proposal.moves)).toBe(TEN_MOVES.join(', '));
});

test('drops the prisoners that were filled in while counting', () => {
  const played = playSteps(startGame(), ...TEN_MOVES);
  const steps = [
    '- D3, - F3',
    'B A1',
    'W J1',
    'B A2',
    '- D4, - D5, - F4, - F5',
  ];
  let { board } = played;
  const counted = steps.reduce(
    (state, step) => showStable(state, (board = setPoints(step, board))),
    played,
  );

  expect(finishRecording(counted, { isProposalAccepted: true }).moves).toEqual(
    played.moves,
  );
});

test('keeps the game when the stones are taken off one at a time', () => {
  const played = playSteps(startGame(), ...TEN_MOVES);
  let { board } = played;
  const cleared = TEN_MOVES.reduce(
    (state, move) =>
      showStable(state, (board = setPoints(`- ${move.slice(2)}`, board))),
    played,
  );

  expect(finishRecording(cleared, { isProposalAccepted: true }).moves).toEqual(
    played.moves,
  );
});

test('does not take the removal of a dead last stone for a takeback', () => {
  const played = playSteps(startGame(), ...TEN_MOVES);
  const state = showStable(playSteps(played, '- F7'), EMPTY_BOARD);

  expect(state.proposal).toBeNull();
});

describe('after five stones are knocked off the board', () => {
  const played = playSteps(startGame(), ...TEN_MOVES, 'B E1', 'W E9');
  const knocked = setPoints('- D3, - D4, - D5, - F3, - F4', played.board);
  const laterMoves = [1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap(row => [
    `B B${row}`,
    `W H${row}`,
  ]);

  function finishAfter(steps) {
    let board = knocked;
    const state = steps.reduce(
      (previous, step) =>
        showStable(previous, (board = setPoints(step, board))),
      showStable(played, knocked),
    );
    return {
      finished: finishRecording(state, { isProposalAccepted: true }),
      board,
    };
  }

  test('follows the game when play goes on', () => {
    const { finished, board } = finishAfter(laterMoves);

    expect(formatMoves(finished.moves.slice(12))).toBe(laterMoves.join(', '));
    expect(finished.moves.reduce(applyMove, finished.setup)).toEqual(board);
    expect(finished.board).toEqual(board);
  });

  test('adds nothing when stones are filled in one color at a time', () => {
    expect(finishAfter([...laterMoves].sort()).finished.moves).toEqual(
      played.moves,
    );
  });
});

test('continues when a rearranged position is restored', () => {
  const played = playSteps(startGame(), ...TEN_MOVES);
  const state = showStable(
    showStable(played, EMPTY_BOARD),
    setPoints('B B2', played.board),
  );

  expect(state.status).toBe('watching');
  expect(state.moves).toHaveLength(11);
});
