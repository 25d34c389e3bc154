import type { Board } from '../../src/types/board';
import type { Grid, ImagePoint } from '../../src/types/image';
import type { ImageSize } from '../../src/vision/geometry';
import type { Surface } from './raster/shapes';

export type Difficulty = 'clean' | 'varied';

export interface SceneOptions extends ImageSize {
  seed: number;
  /** Defaults to 'clean'. */
  difficulty?: Difficulty;
}

function toImagePoint(
  { canvas, toPixel }: Surface,
  x: number,
  y: number,
): ImagePoint {
  const pixel = toPixel(x, y);
  return { x: pixel.x / canvas.width, y: pixel.y / canvas.height };
}

/** Locates `board`, whose top-left point is the origin of `surface`. */
export function locateGrid(
  surface: Surface,
  board: Board,
  cellHeight = 1,
): Grid {
  const columnCount = board[0].length;
  const rowCount = board.length;
  const right = columnCount - 1;
  const bottom = (rowCount - 1) * cellHeight;
  return {
    corners: [
      toImagePoint(surface, 0, 0),
      toImagePoint(surface, right, 0),
      toImagePoint(surface, right, bottom),
      toImagePoint(surface, 0, bottom),
    ],
    columnCount,
    rowCount,
  };
}
