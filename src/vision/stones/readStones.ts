import { createEmptyBoard } from '../../go/board';
import type { Point } from '../../types/board';
import { DIRECTIONS } from '../lattice/locator';
import type { GridReading, GridSize } from '../types';
import classifierModel from '../weights/classifier.json';
import { classifyRange, type GridView } from './classifier';
import { addColorEvidence } from './colorEvidence';
import { refineUncertainPoints } from './refineUncertainPoints';
import {
  createGridReading,
  interpretLogits,
  UNKNOWN_POINT,
} from './pointReading';

/** The weight of the fast classifier's logits, relative to one view of the refiner. */
export const CLASSIFIER_WEIGHT = 0.5;

/** Part of a stone still shows when its point is this far outside the image, in cells. */
const VISIBLE_MARGIN = 0.25;

function isInImage({ pyramid, project }: GridView, point: Point): boolean {
  const containsPoint = ({ x, y }: Point): boolean =>
    x >= 0 && y >= 0 && x <= pyramid.width && y <= pyramid.height;
  return (
    containsPoint(project(point)) ||
    DIRECTIONS.some(({ x, y }) =>
      containsPoint(
        project({
          x: point.x + VISIBLE_MARGIN * x,
          y: point.y + VISIBLE_MARGIN * y,
        }),
      ),
    )
  );
}

function splitRows<T>(
  values: readonly T[],
  { columnCount, rowCount }: GridSize,
): T[][] {
  return Array.from({ length: rowCount }, (_, y) =>
    values.slice(y * columnCount, (y + 1) * columnCount),
  );
}

/** Classifies every point with the fast network, then the uncertain ones with the refiner and by color. */
export function readStones(view: GridView, size: GridSize): GridReading {
  const { columnCount } = size;
  const points = classifyRange(classifierModel, view, {
    left: 0,
    top: 0,
    ...size,
  }).map((logits, index) => {
    const point = {
      x: index % columnCount,
      y: Math.floor(index / columnCount),
    };
    return {
      point,
      logits,
      weight: CLASSIFIER_WEIGHT,
      isVisible: isInImage(view, point),
    };
  });
  const visiblePoints = points.filter(({ isVisible }) => isVisible);
  refineUncertainPoints(view, visiblePoints);
  addColorEvidence(view, visiblePoints);
  const rows = splitRows(
    points.map(({ logits, isVisible }) =>
      isVisible ? interpretLogits(logits) : UNKNOWN_POINT,
    ),
    size,
  );
  return createGridReading(rows);
}

/** An empty board with a confidence of 0 everywhere, for a grid that cannot be read. */
export function createUnknownReading({
  columnCount,
  rowCount,
}: GridSize): GridReading {
  const board = createEmptyBoard(columnCount, rowCount);
  return { board, confidences: board.map(row => row.map(() => 0)) };
}
