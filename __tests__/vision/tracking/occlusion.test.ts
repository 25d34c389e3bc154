import { createObservation } from '../../../dev/simulation/observation';
import { parseBoard } from '../../../src/go/board';
import {
  lowerConfidenceNearHand,
  resolveSmallOcclusions,
} from '../../../src/vision/tracking/occlusion';
import {
  BLACK,
  getLikeliestStates,
  HIDDEN,
  WHITE,
} from '../../../src/vision/tracking/pointStates';
import { CLASS_COUNT } from '../../../src/vision/tracking/types';

const BOARD = parseBoard(`
  . . . .
  . O . .
  . . . .
  . . . X
`);
const SIZE = BOARD.length;
const TOP_ROW = [0, 1, 2].map(x => ({ x, y: 0 }));

function countHiddenAfterResolving(hiddenPoints) {
  const { probabilities } = createObservation(BOARD, { hiddenPoints });
  resolveSmallOcclusions(probabilities, SIZE);
  return getLikeliestStates(probabilities).filter(state => state === HIDDEN)
    .length;
}

test('does not take isolated hidden points for a hand', () => {
  expect(
    countHiddenAfterResolving([
      { x: 0, y: 0 },
      { x: 3, y: 0 },
      { x: 0, y: 3 },
    ]),
  ).toBe(0);
});

test('keeps three connected hidden points', () => {
  expect(countHiddenAfterResolving(TOP_ROW)).toBe(3);
});

describe('lowerConfidenceNearHand', () => {
  const WHITE_STONE_INDEX = 5;
  const BLACK_STONE_INDEX = 15;

  function getProbability(index, state) {
    const { probabilities } = createObservation(BOARD, {
      hiddenPoints: TOP_ROW,
    });
    lowerConfidenceNearHand(probabilities, {
      size: SIZE,
      expectedStates: new Uint8Array(SIZE ** 2),
      isChanged: pointIndex =>
        [WHITE_STONE_INDEX, BLACK_STONE_INDEX].includes(pointIndex),
    });
    return probabilities[index * CLASS_COUNT + state];
  }

  test('lowers the probability of a new stone that is connected to a hand', () => {
    expect(getProbability(WHITE_STONE_INDEX, WHITE)).toBeCloseTo(0.65);
  });

  test('keeps the probability of a new stone away from the hand', () => {
    expect(getProbability(BLACK_STONE_INDEX, BLACK)).toBe(1);
  });
});
