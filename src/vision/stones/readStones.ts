import { createEmptyBoard } from '../../go/board';
import type { PointState } from '../../types/board';
import type { GridSize } from '../lattice/fitProjection';
import { computeSoftmax } from '../network/inference';
import type { GridReading } from '../types';
import classifierModel from '../weights/classifier.json';
import { classifyRange, type GridView } from './classifier';

/** The states of the first three of `POINT_CLASSES`. */
const STATES: readonly PointState[] = [null, 'B', 'W'];

function splitRows<T>(
  values: readonly T[],
  { columnCount, rowCount }: GridSize,
): T[][] {
  return Array.from({ length: rowCount }, (_, y) =>
    values.slice(y * columnCount, (y + 1) * columnCount),
  );
}

export function readStones(view: GridView, size: GridSize): GridReading {
  const logits = classifyRange(classifierModel, view, {
    left: 0,
    top: 0,
    ...size,
  });
  const probabilities = logits.map(values =>
    computeSoftmax(values).slice(0, STATES.length),
  );
  const confidences = probabilities.map(values => Math.max(...values));
  const states = probabilities.map(
    (values, index) => STATES[values.indexOf(confidences[index])],
  );
  return {
    board: splitRows(states, size),
    confidences: splitRows(confidences, size),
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
