import { createObservation } from '../../dev/simulation/observation';
import {
  acceptProposal,
  applyFrameResult,
  finishRecording,
  undoLastMove,
} from '../../src/live';
import { interpretObservation } from '../../src/live/frameAnalysis';
import { formatMoves, setPoints } from '../go/notation';
import { applyFramePair, playSteps, startGame } from './simulatedRecording';

test('commits by itself again after a proposal is accepted', () => {
  const state = playSteps(
    acceptProposal(playSteps(startGame(), 'B E5, W C3')),
    'B G7',
  );

  expect(formatMoves(state.moves)).toBe('B E5, W C3, B G7');
});

test('does not add an undone stone again while it stays on the board', () => {
  const playedState = playSteps(startGame(), 'B E5');
  const state = applyFramePair(
    applyFramePair(undoLastMove(playedState), playedState.board),
    playedState.board,
  );

  expect(state).toMatchObject({
    moves: [],
    status: 'watching',
    proposal: null,
  });
});

test('records an undone stone that is lifted and played again', () => {
  const state = playSteps(
    undoLastMove(playSteps(startGame(), 'B E5')),
    '- E5',
    'B E5',
  );

  expect(formatMoves(state.moves)).toBe('B E5');
});

test('keeps watching after a capture is undone', () => {
  const board = setPoints('W A1, B A2');
  const playedState = playSteps(startGame(board), 'B B1, - A1');

  expect(
    applyFramePair(undoLastMove(playedState), playedState.board),
  ).toMatchObject({
    board,
    status: 'watching',
  });
});

test('undoes the last proposed move before any committed one', () => {
  const playedState = playSteps(startGame(), 'B E5', 'W C3, B G7');
  const state = applyFramePair(
    undoLastMove(playedState),
    playedState.proposal.board,
  );

  expect(formatMoves(acceptProposal(state).moves)).toBe('B E5, W C3');
});

test('has nothing to undo before the first move', () => {
  const state = startGame();

  expect(undoLastMove(state)).toBe(state);
});

test('discards the result of a frame that was analyzed during an edit', () => {
  const playedState = playSteps(startGame(), 'B E5');
  const result = interpretObservation(
    { ...playedState, timestamp: playedState.lastTimestamp },
    createObservation(setPoints('W C3', playedState.board)),
  );
  const undoneState = undoLastMove(playedState);

  expect(applyFrameResult(undoneState, result)).toBe(undoneState);
});

test.each([
  [true, 'B E5, W C3, B G7'],
  [false, 'B E5'],
])(
  'finishes with isProposalAccepted %s',
  (isProposalAccepted, expectedMoves) => {
    const state = playSteps(startGame(), 'B E5', 'W C3, B G7');

    expect(
      formatMoves(finishRecording(state, { isProposalAccepted }).moves),
    ).toBe(expectedMoves);
  },
);
