import type { Point } from '../../types/board';
import { DIRECTIONS, isInsideImage } from '../geometry';
import type { GridReading, GridSize } from '../types';
import type { LocatedGrid } from './classifier';
import { addColorEvidence } from './colorEvidence';
import { collectEvidence } from './pointEvidence';
import {
  createGridReading,
  interpretLogits,
  UNKNOWN_POINT,
} from './pointReading';
import { refineUncertainPoints } from './refineUncertainPoints';

/** Softens the final logits; the networks are overconfident on unfamiliar boards. */
const TEMPERATURE = 1.6;

/** The highest confidence of a stone that lacks the color of its state. */
const MAX_CONFLICT_CONFIDENCE = 0.5;

/** Part of a stone still shows when its point is this far outside the image, in cells. */
const VISIBLE_MARGIN = 0.25;

function isPointInImage(
  { pyramid, projectToPixels }: LocatedGrid,
  point: Point,
): boolean {
  return (
    isInsideImage(pyramid, projectToPixels(point)) ||
    DIRECTIONS.some(({ x, y }) =>
      isInsideImage(
        pyramid,
        projectToPixels({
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
export function createStoneReader(
  view: LocatedGrid,
  size: GridSize,
): StoneReader {
  const points = collectEvidence(view, { left: 0, top: 0, ...size }).map(
    evidence => ({
      ...evidence,
      isVisible: isPointInImage(view, evidence.point),
    }),
  );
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
      const conflictingPoints = addColorEvidence(view, visiblePoints);
      const { board, confidences } = createReading();
      for (const { x, y } of conflictingPoints) {
        confidences[y][x] = Math.min(
          confidences[y][x],
          MAX_CONFLICT_CONFIDENCE,
        );
      }
      return { board, confidences };
    },
  };
}
