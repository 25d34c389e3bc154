import { getRegionOrigin, listStarPoints } from '../../go/coordinates';
import { PROBLEM_BOARD_SIZE, type Point, type Region } from '../../types/board';

/** The side of a cell in SVG units; point (x, y) is drawn at (x, y) × `CELL`. */
export const CELL = 100;
export const STONE_RADIUS = 0.475 * CELL;

const PLAIN_MARGIN = 0.7 * CELL;
const OPEN_SIDE_OVERHANG = 0.45 * CELL;
/** Coordinates keep the same size on screen whatever the number of lines. */
const LABEL_SIZE_PER_LINE = 0.026 * CELL;

export interface BoardGeometry {
  boardSize: number;
  /** The top-left and bottom-right visible points. */
  first: Point;
  last: Point;
  /** The drawn area, in SVG units. */
  left: number;
  top: number;
  width: number;
  height: number;
  viewBox: string;
  /** The font size of coordinates; 0 when they are hidden. */
  labelSize: number;
}

export function createGeometry(
  boardSize: number,
  region: Region | null,
  hasCoordinates: boolean,
): BoardGeometry {
  const { cols, rows } = region ?? { cols: boardSize, rows: boardSize };
  const first = region ? getRegionOrigin(region) : { x: 0, y: 0 };
  const labelSize = hasCoordinates
    ? LABEL_SIZE_PER_LINE * (Math.max(cols, rows) + 1)
    : 0;
  const margin = hasCoordinates ? CELL / 2 + 1.5 * labelSize : PLAIN_MARGIN;
  const left = first.x * CELL - margin;
  const top = first.y * CELL - margin;
  const width = (cols - 1) * CELL + 2 * margin;
  const height = (rows - 1) * CELL + 2 * margin;
  return {
    boardSize,
    first,
    last: { x: first.x + cols - 1, y: first.y + rows - 1 },
    left,
    top,
    width,
    height,
    viewBox: `${left} ${top} ${width} ${height}`,
    labelSize,
  };
}

/** The width of a drawn board divided by its height. */
export function getAspectRatio(
  region: Region | null,
  hasCoordinates = true,
): number {
  const { width, height } = createGeometry(
    PROBLEM_BOARD_SIZE,
    region,
    hasCoordinates,
  );
  return width / height;
}

export function isPointVisible(
  { first, last }: BoardGeometry,
  { x, y }: Point,
): boolean {
  return x >= first.x && x <= last.x && y >= first.y && y <= last.y;
}

export function listColumns({ first, last }: BoardGeometry): number[] {
  return Array.from(
    { length: last.x - first.x + 1 },
    (_, index) => first.x + index,
  );
}

export function listRows({ first, last }: BoardGeometry): number[] {
  return Array.from(
    { length: last.y - first.y + 1 },
    (_, index) => first.y + index,
  );
}

/** The visible point nearest to a location given as fractions of the view. */
export function findNearestPoint(
  geometry: BoardGeometry,
  fractionX: number,
  fractionY: number,
): Point {
  const { first, last, left, top, width, height } = geometry;
  const x = Math.round((left + fractionX * width) / CELL);
  const y = Math.round((top + fractionY * height) / CELL);
  return {
    x: Math.min(last.x, Math.max(first.x, x)),
    y: Math.min(last.y, Math.max(first.y, y)),
  };
}

type Percentage = `${number}%`;

export interface Frame {
  position: 'absolute';
  left: Percentage;
  top: Percentage;
  width: Percentage;
  height: Percentage;
}

type Area = Pick<BoardGeometry, 'left' | 'top' | 'width' | 'height'>;

/** The style that lays a view over `area`, which is in SVG units. */
export function getFrame(
  { left, top, width, height }: BoardGeometry,
  area: Area,
): Frame {
  return {
    position: 'absolute',
    left: `${(100 * (area.left - left)) / width}%`,
    top: `${(100 * (area.top - top)) / height}%`,
    width: `${(100 * area.width) / width}%`,
    height: `${(100 * area.height) / height}%`,
  };
}

export function getCellFrame(geometry: BoardGeometry, { x, y }: Point): Frame {
  return getFrame(geometry, {
    left: (x - 0.5) * CELL,
    top: (y - 0.5) * CELL,
    width: CELL,
    height: CELL,
  });
}

/** One path for a circle on each of `points`. */
export function buildCirclesPath(
  points: readonly Point[],
  radius: number,
): string {
  const arcs = `a${radius} ${radius} 0 1 0 ${
    2 * radius
  } 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return points
    .map(({ x, y }) => `M${x * CELL - radius} ${y * CELL}${arcs}`)
    .join('');
}

export function listVisibleStarPoints(geometry: BoardGeometry): Point[] {
  return listStarPoints(geometry.boardSize).filter(point =>
    isPointVisible(geometry, point),
  );
}

/** Paths for the inner lines and the board's edges; lines run past open sides. */
export function buildGridPaths(geometry: BoardGeometry): {
  innerLines: string;
  edges: string;
} {
  const { first, last, boardSize } = geometry;
  const isEdge = (line: number): boolean =>
    line === 0 || line === boardSize - 1;
  const getOverhang = (line: number): number =>
    isEdge(line) ? 0 : OPEN_SIDE_OVERHANG;
  const left = first.x * CELL - getOverhang(first.x);
  const right = last.x * CELL + getOverhang(last.x);
  const top = first.y * CELL - getOverhang(first.y);
  const bottom = last.y * CELL + getOverhang(last.y);

  const paths = { innerLines: '', edges: '' };
  for (const x of listColumns(geometry)) {
    paths[isEdge(x) ? 'edges' : 'innerLines'] += `M${
      x * CELL
    } ${top}V${bottom}`;
  }
  for (const y of listRows(geometry)) {
    paths[isEdge(y) ? 'edges' : 'innerLines'] += `M${left} ${
      y * CELL
    }H${right}`;
  }
  return paths;
}
