import type { Point } from '../../types/board';
import { addPoints } from '../geometry';
import type { Projection } from '../localFrame';
import { computeSoftmax } from '../network/logits';
import classifierModel from '../weights/classifier.json';
import { classifyRange, POINT_CLASSES, type LocatedGrid } from './classifier';

const OFF_BOARD_CLASS = POINT_CLASSES.indexOf('offBoard');
/** The window moves when that takes this much off-board probability per point out of it. */
const MIN_IMPROVEMENT = 0.1;

/** The mean off-board probability of the rows `top` and `top + 1`. */
function rateRowPair(view: LocatedGrid, size: number, top: number): number[] {
  const range = { left: 0, top, columnCount: size, rowCount: 2 };
  const ratings = [0, 0];
  classifyRange(classifierModel, view, range).forEach((logits, index) => {
    ratings[Math.floor(index / size)] +=
      computeSoftmax(logits)[OFF_BOARD_CLASS] / size;
  });
  return ratings;
}

/** The number of rows, from -1 to 1, by which the window should move down. */
function findRowShift(view: LocatedGrid, size: number): number {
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
export function correctWindow(view: LocatedGrid, size: number): Projection {
  const projectTransposed = ({ x, y }: Point): Point =>
    view.projectToPixels({ x: y, y: x });
  const shift = {
    x: findRowShift({ ...view, projectToPixels: projectTransposed }, size),
    y: findRowShift(view, size),
  };
  return point => view.projectToPixels(addPoints(point, shift));
}
