import fc from 'fast-check';
import { createObservation } from '../../dev/simulation/observation';
import { BLITZ_PROFILE } from '../../dev/simulation/profiles';
import { createRandomGame } from '../../dev/simulation/randomGame';
import { createFrameScript } from '../../dev/simulation/script';
import { recomputeMoves } from '../../src/go/moveEditing';
import { applyMove } from '../../src/go/replay';
import { acceptProposal, finishRecording } from '../../src/live';
import { formatMoves, setPoints } from '../go/notation';
import {
  applyFrame,
  applyFramePair,
  applyObservation,
  playSteps,
  startGame,
  TEN_MOVES,
} from './simulatedRecording';

const listGuessedMoves = moves => moves.filter(move => move.isOrderGuessed);

/** A frame in which the classifier is 65% sure of the stone on E5. */
function applyLowConfidenceFrame(state, board) {
  const observation = createObservation(board);
  observation.probabilities.set([0.35, 0.65, 0, 0], 4 * 40);
  return applyObservation(state, observation);
}

function recordBlitzGame(options) {
  const game = createRandomGame(options);
  const frames = createFrameScript({
    ...game,
    profile: BLITZ_PROFILE,
    seed: options.seed,
  });
  return {
    state: frames.reduce(
      (state, frame) => applyFrame(state, frame.board),
      startGame(game.setup),
    ),
    finalBoard: frames.at(-1).board,
  };
}

test('proposes two stones in alternating order, which is no guess', () => {
  const { proposal } = playSteps(startGame(), 'W C3, B E5');

  expect(formatMoves(proposal.moves)).toBe('B E5, W C3');
  expect(listGuessedMoves(proposal.moves)).toEqual([]);
});

test('orders stones by the frame in which each first appeared', () => {
  const steps = ['B A9', 'B A9, W E5', 'B A9, W E5, B E4'];
  const state = steps.reduce(
    (previous, step) => applyFrame(previous, setPoints(step)),
    startGame(),
  );

  expect(state.status).toBe('unclear');
  expect(formatMoves(state.proposal.moves)).toBe('B A9, W E5, B E4');
  expect(listGuessedMoves(state.proposal.moves)).toEqual([]);
});

test("marks one player's two stones of the same frame as guessed", () => {
  const { proposal } = playSteps(startGame(), 'B C3, W E5, B G7');

  expect(listGuessedMoves(proposal.moves).map(move => move.color)).toEqual([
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
  const obstructedState = applyFrame(startGame(), board, 'E5 E4 E3');

  expect(
    formatMoves(applyFramePair(obstructedState, board).proposal.moves),
  ).toBe('B E5, W C7');
});

test('keeps a hidden stone in order through many frames of a moving hand', () => {
  const board = setPoints('B E5, W C7');
  let state = startGame();
  for (let frame = 0; frame < 30; frame++) {
    state = applyFrame(state, board, frame % 2 ? 'E5 E4' : 'E5 F4');
  }

  expect(formatMoves(applyFramePair(state, board).proposal.moves)).toBe(
    'B E5, W C7',
  );
});

test('infers a stone that was captured before any frame showed it', () => {
  const board = setPoints('W A2, W B2');
  const { proposal } = playSteps(startGame(board), 'W B1');

  expect(formatMoves(proposal.moves)).toBe('B A1, W B1');
  expect(proposal.moves[0].isOrderGuessed).toBe(true);
});

test('withdraws a stone that only one frame showed', () => {
  let state = playSteps(startGame(), 'B E5, W C3');
  state = applyFrame(state, setPoints('B G7', state.proposal.board));
  state = applyFramePair(state, setPoints('B E5, W C3'));

  expect(formatMoves(state.proposal.moves)).toBe('B E5, W C3');
});

describe('a stone read with low confidence', () => {
  const board = setPoints('B E5');
  const state = [board, board, board].reduce(
    applyLowConfidenceFrame,
    startGame(),
  );

  test('is not committed', () => {
    expect(state).toMatchObject({ moves: [], status: 'watching' });
  });

  test('is proposed before the reply', () => {
    const replyBoard = setPoints('W C3', board);
    const { proposal } = [replyBoard, replyBoard].reduce(
      applyLowConfidenceFrame,
      state,
    );

    expect(formatMoves(proposal.moves)).toBe('B E5, W C3');
  });
});

test('proposes a takeback and keeps the committed moves', () => {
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

describe('a nudged stone', () => {
  const initialState = playSteps(startGame(), ...TEN_MOVES);
  const nudgedBoard = setPoints('- D3, B C3', initialState.board);
  const nextBoard = setPoints('B H8', nudgedBoard);
  const state = [nudgedBoard, nextBoard].reduce(applyFramePair, initialState);

  test('is not proposed as a move', () => {
    expect(formatMoves(state.proposal.moves)).toBe('B H8');
  });

  test('is ignored after the proposal is accepted', () => {
    expect(applyFramePair(acceptProposal(state), nextBoard).status).toBe(
      'watching',
    );
  });
});

test('proposes one move for a stone that is read on two adjacent points', () => {
  const { proposal } = playSteps(startGame(), 'B E5, B E6');

  expect(proposal.moves).toHaveLength(1);
});

test('proposes legal moves that lead to the final board of any fast game', () => {
  fc.assert(
    fc.property(fc.nat(), seed => {
      const { state, finalBoard } = recordBlitzGame({
        size: 9,
        moveCount: 60,
        seed,
      });
      const { moves, board, setup } = finishRecording(state, {
        isProposalAccepted: true,
      });

      expect(board).toEqual(finalBoard);
      expect(moves.reduce(applyMove, setup)).toEqual(board);
      expect(recomputeMoves({ setup, moves }).status).toBe('edited');
      expect(moves.map(move => move.index)).toEqual([...moves.keys()]);
    }),
    { seed: 1, numRuns: 12 },
  );
});

test('keeps the search window bounded in a long proposal', () => {
  const { search, proposal } = recordBlitzGame({
    size: 13,
    moveCount: 120,
    seed: 2,
  }).state;

  expect(proposal.moves.length).toBeGreaterThan(100);
  expect(search.frames.length + search.recentMoves.length).toBeLessThanOrEqual(
    20,
  );
});
