import { createObservation } from '../../../dev/simulation/observation';
import { parseBoard } from '../../../src/go/board';
import {
  lowerConfidenceNearHand,
  resolveSmallOcclusions,
} from '../../../src/vision/tracking/occlusion';
import {
  getLikeliestStates,
  HIDDEN,
} from '../../../src/vision/tracking/pointStates';

const BOARD = parseBoard(`
  . . . .
  . O . .
  . . . .
  . . . X
`);
const TOP_ROW = [0, 1, 2].map(x => ({ x, y: 0 }));

function countHiddenAfterResolving(hiddenPoints) {
  const { probabilities } = createObservation(BOARD, { hiddenPoints });
  resolveSmallOcclusions(probabilities, 4);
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

test('doubts a new stone that is connected to a hand, and no other', () => {
  const { probabilities } = createObservation(BOARD, { hiddenPoints: TOP_ROW });
  lowerConfidenceNearHand(probabilities, {
    size: 4,
    expectedStates: new Uint8Array(16),
    isChanged: index => index === 5 || index === 15,
  });

  expect(probabilities[5 * 4 + 2]).toBeCloseTo(0.65);
  expect(probabilities[15 * 4 + 1]).toBe(1);
});
