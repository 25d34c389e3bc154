import { createSquareFrame } from '../../src/vision/localFrame';
import { selectSeeds } from '../../src/vision/seedSelection';

const createFrame = (x, y = 0) => createSquareFrame({ x, y }, 1, 0);

/** The logit is the x of the origin, and each pass adds 1 to its y. */
const estimateFrame = ({ origin }) => ({
  logit: origin.x,
  frame: createFrame(origin.x, origin.y + 1),
});

function selectOrigins(logits, options = {}) {
  const candidates = logits.map(logit => createFrame(logit));
  return selectSeeds(candidates, { estimateFrame, ...options }).map(
    ({ origin }) => origin,
  );
}

test('returns the confirmed candidates in descending order of logit', () => {
  expect(selectOrigins([2, -3, 5]).map(({ x }) => x)).toEqual([5, 2]);
});

test('refines only the maxCandidateCount likeliest candidates', () => {
  expect(selectOrigins([2, 4, 3], { maxCandidateCount: 1 })).toEqual([
    { x: 4, y: 3 },
  ]);
});

test('does not refine a candidate below minCandidateLogit', () => {
  expect(selectOrigins([2], { minCandidateLogit: 3 })).toEqual([
    { x: 2, y: 1 },
  ]);
});
