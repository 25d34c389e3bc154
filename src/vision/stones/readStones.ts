import { createEmptyBoard } from '../../go/board';
import type { Point } from '../../types/board';
import { isInsideImage } from '../diagram/modelInput';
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

/** Softens the final logits; the networks are overconfident on unfamiliar boards. */
const TEMPERATURE = 1.6;

/** Part of a stone still shows when its point is this far outside the image, in cells. */
const VISIBLE_MARGIN = 0.25;

function isPointVisible({ pyramid, project }: GridView, point: Point): boolean {
  return (
    isInsideImage(pyramid, project(point)) ||
    DIRECTIONS.some(({ x, y }) =>
      isInsideImage(
        pyramid,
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

export interface StoneReader {
  /** The reading of the fast classifier alone. */
  quickReading: GridReading;
  /** Reads the uncertain points again, with the refiner and by color. Call it once. */
  refineReading(): GridReading;
}

/** Classifies every point with the fast network; the costlier steps run on request. */
export function readStones(view: GridView, size: GridSize): StoneReader {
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
      isVisible: isPointVisible(view, point),
    };
  });
  const createReading = (): GridReading => {
    const readings = points.map(({ logits, isVisible }) =>
      isVisible
        ? interpretLogits(logits.map(logit => logit / TEMPERATURE))
        : UNKNOWN_POINT,
    );
    return createGridReading(splitRows(readings, size));
  };
  return {
    quickReading: createReading(),
    refineReading: () => {
      const visiblePoints = points.filter(({ isVisible }) => isVisible);
      refineUncertainPoints(view, visiblePoints);
      addColorEvidence(view, visiblePoints);
      return createReading();
    },
  };
}

/** An empty board with a confidence of 0 everywhere, for a grid that cannot be read. */
export function createUnknownReading({
  columnCount,
  rowCount,
}: GridSize): GridReading {
  const board = createEmptyBoard(columnCount, rowCount);
  return { board, confidences: board.map(row => row.map(() => 0)) };
}
