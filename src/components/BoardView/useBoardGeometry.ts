import { useMemo } from 'react';
import { createGeometry, type BoardGeometry } from './geometry';
import type { BoardViewProps } from './types';

/** Keeps the geometry's identity while the size and the region's values stay the same. */
export function useBoardGeometry({
  board,
  region,
  hasCoordinates = true,
}: BoardViewProps): BoardGeometry {
  const boardSize = board.length;
  const { cols, rows, corner } = region ?? {
    cols: boardSize,
    rows: boardSize,
    corner: null,
  };
  return useMemo(
    () =>
      createGeometry(
        boardSize,
        corner && { cols, rows, corner },
        hasCoordinates,
      ),
    [boardSize, cols, rows, corner, hasCoordinates],
  );
}
