import type { Point } from '../../types/board';
import { addPoints } from '../lattice/Lattice';
import { computeSoftmax } from '../network/inference';
import type { Projection } from '../patchSampler';
import classifierModel from '../weights/classifier.json';
import { classifyRange, POINT_CLASSES, type GridView } from './classifier';

const OFF_BOARD_CLASS = POINT_CLASSES.indexOf('offBoard');
/** The window moves when that takes this much off-board probability per point out of it. */
const MIN_IMPROVEMENT = 0.1;

/** The mean off-board probability of the rows `top` and `top + 1`. */
function rateRowPair(view: GridView, size: number, top: number): number[] {
  const range = { left: 0, top, columnCount: size, rowCount: 2 };
  const ratings = [0, 0];
  classifyRange(classifierModel, view, range).forEach((logits, index) => {
    ratings[Math.floor(index / size)] +=
      computeSoftmax(logits)[OFF_BOARD_CLASS] / size;
  });
  return ratings;
}

/** The number of rows, from -1 to 1, by which the window should move down. */
function findRowShift(view: GridView, size: number): number {
  const [above, first] = rateRowPair(view, size, -1);
  const [last, below] = rateRowPair(view, size, size - 1);
  if (first - below > MIN_IMPROVEMENT) {
    return 1;
  }
  return last - above > MIN_IMPROVEMENT ? -1 : 0;
}

/**
 * Moves a window that took a row of prisoners or lettering for its outermost
 * line. The classifier sees color and more context than the locator.
 */
export function verifyWindow(view: GridView, size: number): Projection {
  const transpose = ({ x, y }: Point): Point => view.project({ x: y, y: x });
  const shift = {
    x: findRowShift({ ...view, project: transpose }, size),
    y: findRowShift(view, size),
  };
  return point => view.project(addPoints(point, shift));
}
