import {
  getColumnLabel,
  getRegionOrigin,
  getRowLabel,
  listStarPoints,
} from '../../../src/go/coordinates';
import {
  PROBLEM_BOARD_SIZE,
  type Board,
  type Color,
  type Point,
} from '../../../src/types/board';
import type { Vector2 } from '../raster/canvas';
import { BLACK_RGB, scaleColor, WHITE_RGB, type Rgb } from '../raster/color';
import { sampleNoise } from '../raster/noise';
import {
  drawDisc,
  drawLine,
  drawPolyline,
  fillRectangle,
  listVertices,
  type Rectangle,
} from '../raster/shapes';
import { drawText } from '../raster/text';
import { annotateEmptyPoint, annotateStone } from './annotations';
import type { Sheet } from './sheet';
import type { DiagramStyle } from './style';

/** Which sides of a diagram are edges of the board. */
export type Edges = Record<keyof Rectangle, boolean>;

export interface DiagramContent {
  board: Board;
  edges: Edges;
}

const COORDINATE_DISTANCE = 0.8;
const GRAIN_CONTRAST = 0.16;
const MAX_BOXED_STUB_LENGTH = 0.7;

/** The grid's outline, grown by `margin` at edges and by the stubs at open sides. */
export function getExtent(
  { board, edges }: DiagramContent,
  style: DiagramStyle,
  margin: number,
): Rectangle {
  const getOverhang = (side: keyof Edges): number =>
    edges[side] ? margin : style.stubLength;
  return {
    left: -getOverhang('left'),
    top: -getOverhang('top'),
    right: board[0].length - 1 + getOverhang('right'),
    bottom: (board.length - 1) * style.cellHeight + getOverhang('bottom'),
  };
}

function getOrigin({ board, edges }: DiagramContent): Point {
  return getRegionOrigin({
    cols: board[0].length,
    rows: board.length,
    corner: `${edges.top ? 't' : 'b'}${edges.left ? 'l' : 'r'}`,
  });
}

function drawPanel(sheet: Sheet, diagram: DiagramContent, color: Rgb): void {
  const { style, random } = sheet;
  const contrast = GRAIN_CONTRAST * style.stoneShading * random.getFloat(0, 2);
  const frequency = random.getFloat(0.1, 0.6);
  const stubLength = Math.max(style.stubLength, style.stoneRadius);
  fillRectangle(
    sheet,
    getExtent(diagram, { ...style, stubLength }, style.margin),
    {
      color,
      getColor: (x, y) =>
        scaleColor(color, 1 - contrast * sampleNoise(x * frequency, y / 90)),
    },
  );
}

function drawLines(sheet: Sheet, diagram: DiagramContent): void {
  const { style, random } = sheet;
  const { board, edges } = diagram;
  const { left, top, right, bottom } = getExtent(diagram, style, 0);
  const strokeLine = (from: Vector2, to: Vector2, isEdge: boolean): void =>
    drawLine(sheet, from, to, {
      color: style.lineColor,
      width:
        (isEdge ? style.edgeLineWidth : style.lineWidth) *
        random.getFloat(0.88, 1.12),
    });
  board[0].forEach((_, x, { length }) => {
    const isEdge = (x === 0 && edges.left) || (x === length - 1 && edges.right);
    strokeLine({ x, y: top }, { x, y: bottom }, isEdge);
  });
  board.forEach((_, row, { length }) => {
    const isEdge =
      (row === 0 && edges.top) || (row === length - 1 && edges.bottom);
    const y = row * style.cellHeight;
    strokeLine({ x: left, y }, { x: right, y }, isEdge);
  });
  const origin = getOrigin(diagram);
  for (const star of listStarPoints(PROBLEM_BOARD_SIZE)) {
    const x = star.x - origin.x;
    const row = star.y - origin.y;
    if (board[row]?.[x] !== undefined) {
      const center = { x, y: row * style.cellHeight };
      drawDisc(sheet, {
        center,
        radius: style.starRadius,
        color: style.inkColor,
      });
    }
  }
}

function drawBox(
  sheet: Sheet,
  diagram: DiagramContent,
  distance: number,
): void {
  const { style } = sheet;
  // A box one cell past an open side would be the edge of a larger region.
  const stubLength =
    style.stubLength > MAX_BOXED_STUB_LENGTH
      ? 1.4
      : Math.max(0.4, style.stubLength);
  const box = listVertices(
    getExtent(diagram, { ...style, stubLength }, distance),
  );
  drawPolyline(sheet, [...box, box[0]], {
    color: style.lineColor,
    width: style.edgeLineWidth,
  });
}

function drawCoordinates(sheet: Sheet, diagram: DiagramContent): void {
  const { style } = sheet;
  const { board, edges } = diagram;
  const extent = getExtent(diagram, style, COORDINATE_DISTANCE);
  const origin = getOrigin(diagram);
  const { height, width } = style.font;
  const font = {
    height: height * 0.7,
    width: width * 0.6,
    color: style.inkColor,
  };
  for (const side of ['top', 'bottom'] as const) {
    for (let x = 0; edges[side] && x < board[0].length; x++) {
      drawText(
        sheet,
        getColumnLabel(origin.x + x),
        { x, y: extent[side] },
        font,
      );
    }
  }
  for (const side of ['left', 'right'] as const) {
    for (let row = 0; edges[side] && row < board.length; row++) {
      const label = getRowLabel(origin.y + row, PROBLEM_BOARD_SIZE);
      drawText(
        sheet,
        label,
        { x: extent[side], y: row * style.cellHeight },
        font,
      );
    }
  }
}

export function drawStone(sheet: Sheet, center: Vector2, stone: Color): void {
  const {
    stoneRadius: radius,
    stoneShading,
    outlineWidth,
    inkColor,
  } = sheet.style;
  const getOffsetCenter = (offset: number): Vector2 => ({
    x: center.x + offset,
    y: center.y + offset,
  });
  if (stoneShading > 0) {
    drawDisc(sheet, {
      center: getOffsetCenter(0.06),
      radius,
      color: BLACK_RGB,
      softness: 0.14,
      opacity: 0.4 * stoneShading,
    });
  }
  const whiteColor = scaleColor(
    sheet.style.whiteStoneColor,
    1 - 0.22 * stoneShading,
  );
  drawDisc(sheet, {
    center,
    radius,
    color: stone === 'B' ? inkColor : whiteColor,
  });
  if (stoneShading > 0) {
    drawDisc(sheet, {
      center: getOffsetCenter(-0.14),
      radius: stone === 'B' ? 0.14 : 0.22,
      color: WHITE_RGB,
      softness: 0.3,
      opacity: stoneShading * (stone === 'B' ? 0.55 : 1),
    });
  }
  if (stone === 'W' && outlineWidth > 0) {
    const innerRadius = radius - outlineWidth;
    drawDisc(sheet, { center, radius, innerRadius, color: inkColor });
  }
  annotateStone(sheet, center, stone);
}

/** Draws a diagram with its top-left point at the origin of `sheet`. */
export function drawDiagram(sheet: Sheet, diagram: DiagramContent): void {
  const { style } = sheet;
  if (style.boardColor) {
    drawPanel(sheet, diagram, style.boardColor);
  }
  drawLines(sheet, diagram);
  if (style.boxDistance !== null) {
    drawBox(sheet, diagram, style.boxDistance);
  }
  if (style.hasCoordinates) {
    drawCoordinates(sheet, diagram);
  }
  const points = diagram.board.flatMap((states, row) =>
    states.map((state, x) => ({ state, x, y: row * style.cellHeight })),
  );
  for (const point of points.filter(({ state }) => state === null)) {
    annotateEmptyPoint(sheet, point);
  }
  for (const point of points) {
    if (point.state !== null) {
      drawStone(sheet, point, point.state);
    }
  }
}
