import { createObservation } from '../../dev/simulation/observation';
import {
  acceptProposal,
  applyFrameResult,
  attachPhoto,
  finishRecording,
  isPhotoNeeded,
  listPhotoUris,
  undoLastMove,
} from '../../src/live';
import { interpretObservation } from '../../src/live/frameAnalysis';
import {
  formatMoves,
  playSteps,
  setPoints,
  showFrame,
  showStable,
  startGame,
} from './helpers';

test('commits by itself again after a proposal is accepted', () => {
  const state = playSteps(
    acceptProposal(playSteps(startGame(), 'B E5, W C3')),
    'B G7',
  );

  expect(formatMoves(state.moves)).toBe('B E5, W C3, B G7');
});

test('does not add an undone stone again while it stays on the board', () => {
  const played = playSteps(startGame(), 'B E5');
  const state = showStable(
    showStable(undoLastMove(played), played.board),
    played.board,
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
  const played = playSteps(startGame(board), 'B B1, - A1');

  expect(showStable(undoLastMove(played), played.board)).toMatchObject({
    board,
    status: 'watching',
  });
});

test('undoes the last proposed move before any committed one', () => {
  const played = playSteps(startGame(), 'B E5', 'W C3, B G7');
  const state = showStable(undoLastMove(played), played.proposal.board);

  expect(formatMoves(acceptProposal(state).moves)).toBe('B E5, W C3');
});

test('has nothing to undo before the first move', () => {
  const state = startGame();

  expect(undoLastMove(state)).toBe(state);
});

test('discards the result of a frame that was analyzed during an edit', () => {
  const played = playSteps(startGame(), 'B E5');
  const result = interpretObservation(
    { ...played, timestamp: played.lastTimestamp },
    createObservation(setPoints('W C3', played.board)),
  );
  const undone = undoLastMove(played);

  expect(applyFrameResult(undone, result)).toBe(undone);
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

test('keeps the photo of the frame in which a move first appeared', () => {
  const board = setPoints('B E5');
  const seen = showFrame(startGame(), board);
  const committed = showFrame(attachPhoto(seen, 'first.jpg'), board);

  expect([isPhotoNeeded(seen), isPhotoNeeded(committed)]).toEqual([
    true,
    false,
  ]);
  expect(committed.moves[0].photoUri).toBe('first.jpg');
});

test('keeps the photos of a proposal as it grows', () => {
  let state = attachPhoto(
    showFrame(startGame(), setPoints('B E5, W C3')),
    'first.jpg',
  );
  state = attachPhoto(
    showFrame(state, setPoints('B E5, W C3, B G7')),
    'second.jpg',
  );

  expect(state.proposal.moves.map(move => move.photoUri)).toEqual([
    'first.jpg',
    'first.jpg',
    'second.jpg',
  ]);
  expect(listPhotoUris(state)).toEqual(['first.jpg', 'second.jpg']);
});
