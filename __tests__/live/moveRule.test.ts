import {
  createSimulatedGrid,
  createObservation,
} from '../../dev/simulation/observation';
import {
  acceptProposal,
  getNextColor,
  interruptRecording,
  startRecording,
} from '../../src/live';
import {
  EMPTY_BOARD,
  formatMoves,
  parsePoint,
  setPoints,
} from '../go/notation';
import {
  applyFrame,
  applyFramePair,
  applyObservation,
  playSteps,
  startGame,
} from './simulatedRecording';

const ONE_STONE_BOARD = setPoints('B E5');
const ATARI_BOARD = setPoints('W A1, W B1, B A2, B B2');

test('commits nothing on one frame and asks for the next promptly', () => {
  const state = applyFrame(startGame(), ONE_STONE_BOARD);

  expect(state).toMatchObject({
    moves: [],
    status: 'watching',
    isNextFrameUrgent: true,
  });
});

test('commits a stone of the expected color when two frames agree', () => {
  const state = applyFramePair(startGame(), ONE_STONE_BOARD);

  expect(formatMoves(state.moves)).toBe('B E5');
  expect(state).toMatchObject({
    status: 'watching',
    proposal: null,
    isNextFrameUrgent: false,
  });
});

test('starts from handicap stones with White to play', () => {
  const state = playSteps(startGame(setPoints('B C3, B G7'), 'W'), 'W E5');

  expect(formatMoves(state.moves)).toBe('W E5');
  expect(getNextColor(state)).toBe('B');
});

test('reports a hand over the board', () => {
  expect(applyFrame(startGame(), ONE_STONE_BOARD, 'A1 A2 B1').status).toBe(
    'handOverBoard',
  );
});

test('does not count a frame with a hand as one of the two', () => {
  const state = applyFrame(startGame(), ONE_STONE_BOARD, 'A1 A2 B1');

  expect(applyFrame(state, ONE_STONE_BOARD).moves).toEqual([]);
});

test('treats a moving board as a hand', () => {
  const observation = { ...createObservation(ONE_STONE_BOARD), hasMoved: true };

  expect(applyObservation(startGame(), observation).status).toBe(
    'handOverBoard',
  );
});

test('returns to the idle rate under a resting hand', () => {
  const state = [1, 2, 3].reduce(
    previous => applyFrame(previous, EMPTY_BOARD, 'A1 A2 B1'),
    startGame(),
  );

  expect(state.isNextFrameUrgent).toBe(false);
});

test('does not pair frames across an interruption', () => {
  const state = interruptRecording(applyFrame(startGame(), ONE_STONE_BOARD));

  expect(applyFrame(state, ONE_STONE_BOARD).moves).toEqual([]);
});

test('records the stones that a move captures', () => {
  const state = playSteps(startGame(ATARI_BOARD), 'B C1, - A1, - B1');

  expect(state.moves[0].captured).toHaveLength(2);
  expect(state.board).toEqual(setPoints('B A2, B B2, B C1'));
});

test('keeps watching while captured stones are lifted one by one', () => {
  const unliftedBoard = setPoints('B C1', ATARI_BOARD);
  let state = applyFramePair(startGame(ATARI_BOARD), unliftedBoard);
  state = applyFramePair(state, setPoints('- A1', unliftedBoard));

  expect(state.status).toBe('watching');
  expect(state.moves[0].captured).toHaveLength(2);
});

test('sees a new stone on a point whose captured stone was lifted', () => {
  let state = applyFramePair(
    startGame(ATARI_BOARD),
    setPoints('B C1', ATARI_BOARD),
  );
  state = playSteps(state, '- A1', 'W A1');

  expect(formatMoves(state.moves)).toBe('B C1, W A1');
});

test('commits every move of a ko fight', () => {
  const koBoard = setPoints('B D5, B E6, B E4, W E5, W F6, W F4, W G5');
  const state = playSteps(
    startGame(koBoard),
    'B F5, - E5',
    'W A1',
    'B A2',
    'W E5, - F5',
  );

  expect(formatMoves(state.moves)).toBe('B F5, W A1, B A2, W E5');
});

test('is unclear about two new stones and highlights them', () => {
  const state = playSteps(startGame(), 'B E5, W C3');

  expect(state).toMatchObject({ status: 'unclear', moves: [] });
  expect(state.unclear).toEqual({
    reason: 'severalStones',
    points: [parsePoint('E5'), parsePoint('C3')],
  });
});

test('is unclear about a stone that vanishes without a capture', () => {
  const state = playSteps(startGame(ATARI_BOARD), 'B E5, - A1');

  expect(state).toMatchObject({
    moves: [],
    unclear: { reason: 'stonesChanged' },
  });
});

test('does not commit a suicide', () => {
  const state = playSteps(startGame(setPoints('W A2, W B1')), 'B A1');

  expect(state).toMatchObject({ status: 'unclear', moves: [], proposal: null });
});

test('offers a pass for a stone of the wrong color', () => {
  const state = playSteps(startGame(), 'B E5', 'B C3');

  expect(state.unclear.reason).toBe('wrongColor');
  expect(formatMoves(acceptProposal(state).moves)).toBe('B E5, W pass, B C3');
});

test('clears Unclear by itself when the board agrees again', () => {
  const unclearState = playSteps(startGame(), 'B E5', 'W C3, B C4');

  expect(applyFramePair(unclearState, ONE_STONE_BOARD)).toMatchObject({
    status: 'watching',
    unclear: null,
    proposal: null,
  });
});

test('reports a black frame', () => {
  expect(applyObservation(startGame(), { status: 'blackFrame' }).status).toBe(
    'blackFrame',
  );
});

test('commits a move after a black frame', () => {
  const state = applyObservation(startGame(), { status: 'blackFrame' });

  expect(formatMoves(applyFramePair(state, ONE_STONE_BOARD).moves)).toBe(
    'B E5',
  );
});

describe('frames without the board', () => {
  const observation = { status: 'boardLost' };
  const firstState = applyObservation(
    applyFramePair(startGame(), ONE_STONE_BOARD),
    observation,
  );

  test('the first is reported as a hand', () => {
    expect(firstState.status).toBe('handOverBoard');
  });

  test('the second is reported as a lost board', () => {
    expect(applyObservation(firstState, observation).unclear.reason).toBe(
      'boardLost',
    );
  });
});

test('rejects a grid of another size than the board', () => {
  const start = {
    grid: createSimulatedGrid(13),
    board: EMPTY_BOARD,
    firstColor: 'B',
  };

  expect(() => startRecording(start)).toThrow('grid must have 9×9 lines');
});
