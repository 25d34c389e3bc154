import {
  getColumnLabel,
  getRowLabel,
  listStarPoints,
} from '../../../src/go/coordinates';
import { createPlane, getPixelsPerCell, projectWorldPoint } from '../camera';
import { BLACK_RGB, scaleColor } from '../raster/color';
import {
  drawDisc,
  drawLine,
  drawPolyline,
  fillPolygon,
  fillRectangle,
  listVertices,
  type Rectangle,
  type Surface,
} from '../raster/shapes';
import { drawText } from '../raster/text';
import { createShader } from './materials';
import type { RenderContext } from './renderContext';
import type { BoardStyle } from './style';

const COORDINATE_DISTANCE = 0.7;
const COORDINATE_HEIGHT = 0.34;

/** The grid's outline, grown by `margin` on every side. */
export function getOutline(
  style: BoardStyle,
  boardSize: number,
  margin = style.margin,
): Rectangle {
  return {
    left: -margin,
    top: -margin,
    right: boardSize - 1 + margin,
    bottom: (boardSize - 1) * style.cellHeight + margin,
  };
}

function drawBody(
  context: RenderContext,
  style: BoardStyle,
  outline: Rectangle,
): void {
  const { canvas, camera, lighting } = context;
  const { thickness, material } = style;
  const { direction } = lighting;
  const vertices = listVertices(outline);
  const shadowLength = (0.6 * thickness) / direction.z;
  fillPolygon(canvas, {
    vertices: vertices.map(({ x, y }) =>
      projectWorldPoint(camera, {
        x: x - direction.x * shadowLength,
        y: y - direction.y * shadowLength,
        z: -thickness,
      }),
    ),
    color: BLACK_RGB,
    opacity: lighting.directness,
    softness:
      1 + 0.6 * thickness * getPixelsPerCell(camera, { x: 0, y: 0, z: 0 }),
  });
  vertices.forEach((from, index) => {
    const to = vertices[(index + 1) % vertices.length];
    const isFacingCamera =
      (to.y - from.y) * (camera.position.x - from.x) >
      (to.x - from.x) * (camera.position.y - from.y);
    if (isFacingCamera) {
      fillPolygon(canvas, {
        vertices: [
          { ...from, z: 0 },
          { ...to, z: 0 },
          { ...to, z: -thickness },
          { ...from, z: -thickness },
        ].map(vertex => projectWorldPoint(camera, vertex)),
        color: scaleColor(material.accentColor, index % 2 ? 0.58 : 0.7),
      });
    }
  });
  fillRectangle(createPlane(canvas, camera), outline, {
    color: material.color,
    getColor: createShader(material, camera, 0),
  });
}

function drawGridLines(
  plane: Surface,
  style: BoardStyle,
  boardSize: number,
): void {
  const { line, cellHeight, edgeLineWidth, starRadius } = style;
  const { right, bottom } = getOutline(style, boardSize, 0);
  for (let index = 0; index < boardSize; index++) {
    const isEdge = index === 0 || index === boardSize - 1;
    const pen = isEdge ? { ...line, width: edgeLineWidth } : line;
    const y = index * cellHeight;
    drawLine(plane, { x: index, y: 0 }, { x: index, y: bottom }, pen);
    drawLine(plane, { x: 0, y }, { x: right, y }, pen);
  }
  for (const { x, y } of listStarPoints(boardSize)) {
    const center = { x, y: y * cellHeight };
    drawDisc(plane, { ...line, center, radius: starRadius });
  }
}

function drawCoordinates(
  plane: Surface,
  style: BoardStyle,
  boardSize: number,
): void {
  const { left, top, right, bottom } = getOutline(
    style,
    boardSize,
    COORDINATE_DISTANCE,
  );
  const textStyle = { ...style.line, height: COORDINATE_HEIGHT };
  for (let index = 0; index < boardSize; index++) {
    const y = index * style.cellHeight;
    drawText(plane, getColumnLabel(index), { x: index, y: top }, textStyle);
    drawText(plane, getColumnLabel(index), { x: index, y: bottom }, textStyle);
    drawText(plane, getRowLabel(index, boardSize), { x: left, y }, textStyle);
    drawText(plane, getRowLabel(index, boardSize), { x: right, y }, textStyle);
  }
}

/** Draws the empty board: its shadow, sides, top and everything printed on it. */
export function drawSlab(
  context: RenderContext,
  style: BoardStyle,
  boardSize: number,
): void {
  const outline = getOutline(style, boardSize);
  const plane = createPlane(context.canvas, context.camera);
  drawBody(context, style, outline);
  drawGridLines(plane, style, boardSize);
  if (style.hasCoordinates) {
    drawCoordinates(plane, style, boardSize);
  }
  drawText(
    plane,
    style.logo,
    { x: outline.right / 4, y: outline.bottom - style.margin / 3 },
    { ...style.line, height: style.margin / 3 },
  );
  if (style.frameDistance !== null) {
    const frame = listVertices(
      getOutline(style, boardSize, style.frameDistance),
    );
    const width = style.frameWidth ?? style.line.width;
    drawPolyline(plane, [...frame, frame[0]], { ...style.line, width });
  }
  if (style.seam) {
    const { axis, offset, width } = style.seam;
    const { left, top, right, bottom } = outline;
    const x = (left + right) / 2 + offset;
    const y = (top + bottom) / 2 + offset;
    drawLine(
      plane,
      axis === 'x' ? { x, y: top } : { x: left, y },
      axis === 'x' ? { x, y: bottom } : { x: right, y },
      { ...style.line, width },
    );
  }
}
