import type { ReactElement } from 'react';
import type { Board, Point } from '../../types/board';
import { listRows, type BoardGeometry } from './geometry';
import { StoneBand } from './StoneBand';

const ROWS_PER_BAND = 5;

interface StoneLayerProps {
  geometry: BoardGeometry;
  board: Board;
  deadStones?: readonly Point[];
}

/** A phone redraws a whole SVG when any shape in it changes, so the stones are split into bands. */
export function StoneLayer({
  geometry,
  board,
  deadStones,
}: StoneLayerProps): ReactElement {
  const endY = geometry.last.y + 1;
  return (
    <>
      {listRows(geometry)
        .filter((_, index) => index % ROWS_PER_BAND === 0)
        .map(firstY => (
          <StoneBand
            key={firstY}
            geometry={geometry}
            firstY={firstY}
            rows={board.slice(firstY, Math.min(firstY + ROWS_PER_BAND, endY))}
            deadStones={deadStones}
          />
        ))}
    </>
  );
}
