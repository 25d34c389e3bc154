import { BLITZ_PROFILE } from '../../../dev/simulation/profiles';
import { createRandomGame } from '../../../dev/simulation/randomGame';
import { createFrameScript } from '../../../dev/simulation/script';

const GAME = createRandomGame({ size: 19, moveCount: 300, seed: 1 });
const OPTIONS = { ...GAME, profile: BLITZ_PROFILE, seed: 1 };

test('gives the same frames for the same seed', () => {
  expect(createFrameScript(OPTIONS)).toEqual(createFrameScript(OPTIONS));
});

test('has up to three moves per frame in blitz', () => {
  const frames = createFrameScript(OPTIONS);
  const steps = frames
    .slice(1)
    .map((frame, index) => frame.moveCount - frames[index].moveCount);

  expect(new Set(steps)).toEqual(new Set([0, 1, 2, 3]));
});

test('has a hand in about 40% of blitz frames', () => {
  const frames = createFrameScript(OPTIONS);

  expect(frames.filter(frame => frame.hand).length / frames.length).toBeCloseTo(
    0.4,
    1,
  );
});

test('names an illegal move', () => {
  const moves = [GAME.moves[0], GAME.moves[0]];

  expect(() => createFrameScript({ ...OPTIONS, moves })).toThrow(
    'moves[1] is illegal: occupied',
  );
});
