import fc from 'fast-check';
import {
  fitHomography,
  invertHomography,
  projectPoint,
} from '../../src/vision/homography';
import { expectClosePoints } from '../support/points';

const PERSPECTIVE = [30, 4, 100, -2, 25, 80, 0.004, 0.01, 1];

test('the inverse homography restores any point', () => {
  const coordinate = fc.integer({ min: 0, max: 18 });
  fc.assert(
    fc.property(coordinate, coordinate, (x, y) => {
      expectClosePoints(
        projectPoint(
          invertHomography(PERSPECTIVE),
          projectPoint(PERSPECTIVE, { x, y }),
        ),
        { x, y },
      );
    }),
    { seed: 1 },
  );
});

test('a fit ignores a correspondence with a weight of 0', () => {
  const matches = [
    [0, 0],
    [8, 0],
    [8, 8],
    [0, 8],
  ].map(([x, y]) => ({
    source: { x, y },
    target: projectPoint(PERSPECTIVE, { x, y }),
  }));
  const outlier = { source: { x: 4, y: 4 }, target: { x: 0, y: 0 }, weight: 0 };
  expectClosePoints(
    projectPoint(fitHomography([...matches, outlier]), outlier.source),
    projectPoint(PERSPECTIVE, outlier.source),
  );
});

test('a fit to collinear points is null', () => {
  const matches = [0, 1, 2, 3].map(x => ({
    source: { x, y: 0 },
    target: { x, y: x },
  }));
  expect(fitHomography(matches)).toBeNull();
});
