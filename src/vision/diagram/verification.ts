import { BOARD_SIZES } from '../../types/board';
import { computeSoftmax } from '../network/logits';
import { POINT_STATES } from '../stones/pointReading';
import { CONFIDENCE_THRESHOLD } from '../types';
import type { PointProbe } from './probe';
import type { Diagram } from './types';

const MIN_MEAN_PRESENCE = 0.88;
/** Rows of coins, letters or squares pass for stones, but never for crossing lines. */
const MIN_CROSSING_RATIO = 0.1;
/** The corner of a finished game has few bare points. */
const SUFFICIENT_CROSSING_COUNT = 4;
const MIN_CROSSING_PROBABILITY = 0.95;
/** The pieces of other games read as neither stones nor empty points. */
const MAX_FLAGGED_RATIO = 0.125;
const EMPTY_CLASS = POINT_STATES.indexOf(null);

/** Whether `probes` look like intersections, and enough of them like bare ones. */
export function isLineGrid(probes: readonly PointProbe[]): boolean {
  const totalPresence = probes.reduce((sum, { presence }) => sum + presence, 0);
  const crossingCount = probes.filter(
    ({ classLogits }) =>
      computeSoftmax(classLogits)[EMPTY_CLASS] > MIN_CROSSING_PROBABILITY,
  ).length;
  return (
    totalPresence >= MIN_MEAN_PRESENCE * probes.length &&
    crossingCount >=
      Math.min(SUFFICIENT_CROSSING_COUNT, MIN_CROSSING_RATIO * probes.length)
  );
}

/** One edge and one open side, or two edges as far apart as a board's. */
function isBoardSpan(edgeScores: number[], lineCount: number): boolean {
  const edgeCount = edgeScores.filter(score => score > 0).length;
  return (
    edgeCount === 1 ||
    (edgeCount === 2 && BOARD_SIZES.some(size => size === lineCount))
  );
}

function hasFourEdges({ edgeScores }: Diagram): boolean {
  return Object.values(edgeScores).every(score => score > 0);
}

/** Whether `diagram` is 9×9, 13×13 or 19×19 with an edge on every side. */
export function isWholeBoard(diagram: Diagram): boolean {
  const { columnCount, rowCount } = diagram.grid;
  return (
    hasFourEdges(diagram) &&
    BOARD_SIZES.some(size => size === columnCount && size === rowCount)
  );
}

/** A closed grid of another shape with many unreadable points, such as half a xiangqi board. */
function isOtherGameBoard(diagram: Diagram): boolean {
  const confidences = diagram.reading.confidences.flat();
  const flaggedCount = confidences.filter(
    confidence => confidence < CONFIDENCE_THRESHOLD,
  ).length;
  return (
    hasFourEdges(diagram) &&
    !isWholeBoard(diagram) &&
    flaggedCount > MAX_FLAGGED_RATIO * confidences.length
  );
}

/** Without stones, only its edges tell a diagram from graph paper, a table or a sudoku. */
export function isGoDiagram(diagram: Diagram): boolean {
  const { grid, reading, edgeScores } = diagram;
  const { left, right, top, bottom } = edgeScores;
  const hasStones = reading.board.some(row =>
    row.some(state => state !== null),
  );
  return hasStones
    ? !isOtherGameBoard(diagram)
    : isBoardSpan([left, right], grid.columnCount) &&
        isBoardSpan([top, bottom], grid.rowCount);
}
