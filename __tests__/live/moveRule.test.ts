import {
  createCenteredGrid,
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
  observe,
  parsePoint,
  playSteps,
  setPoints,
  showFrame,
  showStable,
  startGame,
} from './helpers';

const ONE_STONE = setPoints('B E5');
const ATARI = setPoints('W A1, W B1, B A2, B B2');

test('commits nothing on one frame and asks for the next promptly', () => {
  const state = showFrame(startGame(), ONE_STONE);

  expect(state).toMatchObject({
    moves: [],
    status: 'watching',
    isNextFrameUrgent: true,
  });
});

test('commits a stone of the expected color when two frames agree', () => {
  const state = showStable(startGame(), ONE_STONE);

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

test('does not count a frame with a hand as one of the two', () => {
  const withHand = showFrame(startGame(), ONE_STONE, 'A1 A2 B1');

  expect(withHand.status).toBe('handOverBoard');
  expect(showFrame(withHand, ONE_STONE).moves).toEqual([]);
});

test('treats a moving board as a hand', () => {
  const observation = { ...createObservation(ONE_STONE), hasMoved: true };

  expect(observe(startGame(), observation).status).toBe('handOverBoard');
});

test('returns to the idle rate under a resting hand', () => {
  const state = [1, 2, 3].reduce(
    previous => showFrame(previous, EMPTY_BOARD, 'A1 A2 B1'),
    startGame(),
  );

  expect(state.isNextFrameUrgent).toBe(false);
});

test('does not pair frames across an interruption', () => {
  const state = interruptRecording(showFrame(startGame(), ONE_STONE));

  expect(showFrame(state, ONE_STONE).moves).toEqual([]);
});

test('records the stones that a move captures', () => {
  const state = playSteps(startGame(ATARI), 'B C1, - A1, - B1');

  expect(state.moves[0].captured).toHaveLength(2);
  expect(state.board).toEqual(setPoints('B A2, B B2, B C1'));
});

test('keeps watching while captured stones are lifted one by one', () => {
  const unlifted = setPoints('B C1', ATARI);
  let state = showStable(startGame(ATARI), unlifted);
  state = showStable(state, setPoints('- A1', unlifted));

  expect(state.status).toBe('watching');
  expect(state.moves[0].captured).toHaveLength(2);
});

test('sees a new stone on a point whose captured stone was lifted', () => {
  let state = showStable(startGame(ATARI), setPoints('B C1', ATARI));
  state = playSteps(state, '- A1', 'W A1');

  expect(formatMoves(state.moves)).toBe('B C1, W A1');
});

test('commits every move of a ko fight', () => {
  const ko = setPoints('B D5, B E6, B E4, W E5, W F6, W F4, W G5');
  const state = playSteps(
    startGame(ko),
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
  const state = playSteps(startGame(ATARI), 'B E5, - A1');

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
  const unclear = playSteps(startGame(), 'B E5', 'W C3, B C4');

  expect(showStable(unclear, ONE_STONE)).toMatchObject({
    status: 'watching',
    unclear: null,
    proposal: null,
  });
});

test('reports a black frame and recovers', () => {
  const state = observe(startGame(), { status: 'blackFrame' });

  expect(state.status).toBe('blackFrame');
  expect(formatMoves(showStable(state, ONE_STONE).moves)).toBe('B E5');
});

test('reports a lost board from the second frame without it', () => {
  const first = observe(showStable(startGame(), ONE_STONE), {
    status: 'boardLost',
  });

  expect(first.status).toBe('handOverBoard');
  expect(observe(first, { status: 'boardLost' }).unclear.reason).toBe(
    'boardLost',
  );
});

test('rejects a grid of another size than the board', () => {
  const start = {
    grid: createCenteredGrid(13),
    board: EMPTY_BOARD,
    firstColor: 'B',
  };

  expect(() => startRecording(start)).toThrow('grid must have 9×9 lines');
});
