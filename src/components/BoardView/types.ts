import type { Board, Point, Region } from '../../types/board';

export interface PointLabel {
  point: Point;
  text: string;
}

export interface BoardMarks {
  lastMove?: Point | null;
  /** Points that need the user's attention. */
  flaggedPoints?: readonly Point[];
  deadStones?: readonly Point[];
  /** The owner of each territory point. */
  territory?: Board;
  /** Short texts, such as move numbers. */
  labels?: readonly PointLabel[];
}

export interface BoardViewProps extends BoardMarks {
  /** The whole board, also when `region` shows only a part of it. */
  board: Board;
  region?: Region | null;
  hasCoordinates?: boolean;
}
