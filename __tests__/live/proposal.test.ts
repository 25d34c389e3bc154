import fc from 'fast-check';
import { createObservation } from '../../dev/simulation/observation';
import { BLITZ_PROFILE } from '../../dev/simulation/profiles';
import { createRandomGame } from '../../dev/simulation/randomGame';
import { createFrameScript } from '../../dev/simulation/script';
import { recomputeMoves } from '../../src/go/moveEditing';
import { applyMove } from '../../src/go/replay';
import { acceptProposal, finishRecording } from '../../src/live';
import {
  formatMoves,
  observe,
  playSteps,
  setPoints,
  showFrame,
  showStable,
  startGame,
  TEN_MOVES,
} from './helpers';

const listGuessed = moves => moves.filter(move => move.isOrderGuessed);

/** A frame in which the classifier is 65% sure of the stone on E5. */
function showDoubtfulStone(state, board) {
  const observation = createObservation(board);
  observation.probabilities.set([0.35, 0.65, 0, 0], 4 * 40);
  return observe(state, observation);
}

test('proposes two stones in alternating order, which is no guess', () => {
  const { proposal } = playSteps(startGame(), 'W C3, B E5');

  expect(formatMoves(proposal.moves)).toBe('B E5, W C3');
  expect(listGuessed(proposal.moves)).toEqual([]);
});

test('orders stones by the frame in which each first appeared', () => {
  const steps = ['B A9', 'B A9, W E5', 'B A9, W E5, B E4'];
  const state = steps.reduce(
    (previous, step) => showFrame(previous, setPoints(step)),
    startGame(),
  );

  expect(state.status).toBe('unclear');
  expect(formatMoves(state.proposal.moves)).toBe('B A9, W E5, B E4');
  expect(listGuessed(state.proposal.moves)).toEqual([]);
});

test("marks one player's two stones of the same frame as guessed", () => {
  const { proposal } = playSteps(startGame(), 'B C3, W E5, B G7');

  expect(listGuessed(proposal.moves).map(move => move.color)).toEqual([
    'B',
    'B',
  ]);
});

test('guesses that an atari is answered before a move elsewhere', () => {
  const board = setPoints('W E5, B D5, B E6');
  const state = playSteps(startGame(board), 'B F5', 'W B8, B B2, W E4');

  expect(formatMoves(state.proposal.moves)).toBe('W E4, B B2, W B8');
});

test('inserts a stone that a hand hid until after the reply', () => {
  const board = setPoints('B E5, W C7');
  const hidden = showFrame(startGame(), board, 'E5 E4 E3');

  expect(formatMoves(showStable(hidden, board).proposal.moves)).toBe(
    'B E5, W C7',
  );
});

test('keeps a hidden stone in order through many frames of a moving hand', () => {
  const board = setPoints('B E5, W C7');
  let state = startGame();
  for (let frame = 0; frame < 30; frame++) {
    state = showFrame(state, board, frame % 2 ? 'E5 E4' : 'E5 F4');
  }

  expect(formatMoves(showStable(state, board).proposal.moves)).toBe(
    'B E5, W C7',
  );
});

test('infers a stone that was captured before any frame showed it', () => {
  const board = setPoints('W A2, W B2');
  const { proposal } = playSteps(startGame(board), 'W B1');

  expect(formatMoves(proposal.moves)).toBe('B A1, W B1');
  expect(proposal.moves[0].isOrderGuessed).toBe(true);
});

test('forgets a stone that only one frame showed', () => {
  let state = playSteps(startGame(), 'B E5, W C3');
  state = showFrame(state, setPoints('B G7', state.proposal.board));
  state = showStable(state, setPoints('B E5, W C3'));

  expect(formatMoves(state.proposal.moves)).toBe('B E5, W C3');
});

test('does not commit a doubtful stone, and proposes it before the reply', () => {
  const board = setPoints('B E5');
  let state = [1, 2, 3].reduce(
    previous => showDoubtfulStone(previous, board),
    startGame(),
  );
  expect(state).toMatchObject({ moves: [], status: 'watching' });

  state = [1, 2].reduce(
    previous => showDoubtfulStone(previous, setPoints('W C3', board)),
    state,
  );
  expect(formatMoves(state.proposal.moves)).toBe('B E5, W C3');
});

test('proposes a takeback and leaves the record alone', () => {
  const state = playSteps(startGame(), 'B E5', 'W C3', '- C3');

  expect(state.moves).toHaveLength(2);
  expect(state.unclear.reason).toBe('takeback');
  expect(formatMoves(acceptProposal(state).moves)).toBe('B E5');
});

test('replaces a move that was taken back and played elsewhere', () => {
  const state = playSteps(startGame(), 'B E5', 'W C3', '- C3, W G7', 'B C4');

  expect(formatMoves(acceptProposal(state).moves)).toBe('B E5, W G7, B C4');
});

test('restores the captures of a move that was taken back', () => {
  const board = setPoints('W A1, B A2');
  const state = playSteps(startGame(board), 'B B1, - A1', '- B1, W A1');

  expect(acceptProposal(state).board).toEqual(board);
});

test('does not take a nudged stone for a move', () => {
  const start = playSteps(startGame(), ...TEN_MOVES);
  const nudged = setPoints('- D3, B C3', start.board);
  const state = showStable(
    showStable(start, nudged),
    setPoints('B H8', nudged),
  );

  expect(formatMoves(state.proposal.moves)).toBe('B H8');
  expect(
    showStable(acceptProposal(state), setPoints('B H8', nudged)).status,
  ).toBe('watching');
});

test('takes a stone that is read on two adjacent points for one move', () => {
  const { proposal } = playSteps(startGame(), 'B E5, B E6');

  expect(proposal.moves).toHaveLength(1);
});

test('proposes legal moves that lead to the final board of any fast game', () => {
  fc.assert(
    fc.property(fc.nat(), seed => {
      const game = createRandomGame({ size: 9, moveCount: 60, seed });
      const frames = createFrameScript({
        ...game,
        profile: BLITZ_PROFILE,
        seed,
      });
      const state = frames.reduce(
        (previous, frame) => showFrame(previous, frame.board),
        startGame(),
      );
      const { moves, board, setup } = finishRecording(state, {
        isProposalAccepted: true,
      });

      expect(board).toEqual(frames.at(-1).board);
      expect(moves.reduce(applyMove, setup)).toEqual(board);
      expect(recomputeMoves({ setup, moves }).status).toBe('edited');
      expect(moves.map(move => move.index)).toEqual([...moves.keys()]);
    }),
    { seed: 1, numRuns: 12 },
  );
});

test('keeps the search window bounded in a long proposal', () => {
  const game = createRandomGame({ size: 13, moveCount: 120, seed: 2 });
  const frames = createFrameScript({
    ...game,
    profile: BLITZ_PROFILE,
    seed: 2,
  });
  const { search, proposal } = frames.reduce(
    (state, frame) => showFrame(state, frame.board),
    startGame(game.setup),
  );

  expect(proposal.moves.length).toBeGreaterThan(100);
  expect(search.frames.length + search.recentMoves.length).toBeLessThanOrEqual(
    20,
  );
});
