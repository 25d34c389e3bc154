import { COLORS } from '../../../src/types/board';
import { createRandomPosition } from '../positions';
import { blendPixel, type Vector2 } from '../raster/canvas';
import { createRandomColor } from '../raster/color';
import { drawLine, fillRectangle, type Rectangle } from '../raster/shapes';
import { createRandomText, drawText } from '../raster/text';
import {
  drawDiagram,
  drawStone,
  getExtent,
  type DiagramContent,
} from './drawDiagram';
import { moveSheet, type Sheet } from './sheet';

/** Lengths in this file are in cell widths. */
const MIN_NEIGHBOR_GAP = 1.4;
const PAGE_RADIUS = 14;

function createSimilarDiagram(
  { random }: Sheet,
  { board, edges }: DiagramContent,
): DiagramContent {
  return {
    edges,
    board: createRandomPosition({
      seed: random.getInteger(0, 2 ** 20),
      columnCount: board[0].length,
      rowCount: board.length,
      density: random.getFloat(0.1, 0.4),
    }),
  };
}

/** A block of strokes that resembles a Chinese, Japanese or Korean character. */
function drawIdeograph(sheet: Sheet, center: Vector2, size: number): void {
  const { random, style } = sheet;
  const pen = {
    color: style.inkColor,
    width: size * random.getFloat(0.05, 0.11),
  };
  const pickOffset = (): number => random.getFloat(-0.45, 0.45) * size;
  for (let index = random.getInteger(4, 9); index > 0; index--) {
    const from = { x: center.x + pickOffset(), y: center.y + pickOffset() };
    const to = random.pickItem([
      { x: 2 * center.x - from.x, y: from.y },
      { x: from.x, y: 2 * center.y - from.y },
      { x: center.x + pickOffset(), y: center.y + pickOffset() },
    ]);
    drawLine(sheet, from, to, pen);
  }
}

/** Lines of text from `start` downward or upward, with stones set among the words. */
function drawParagraph(
  sheet: Sheet,
  start: Vector2,
  { width, direction }: { width: number; direction: 1 | -1 },
): void {
  const { random, style } = sheet;
  const height = random.getFloat(0.45, 1.1);
  const isIdeographic = random.getBoolean(0.4);
  const lineSpacing = height * random.getFloat(1.4, 2);
  const font = {
    height,
    width: height * random.getFloat(0.07, 0.17),
    color: style.inkColor,
  };
  const lineCount = random.getInteger(1, 5);
  for (let line = 0; line < lineCount; line++) {
    const y = start.y + direction * (height / 2 + line * lineSpacing);
    const halfWidth = (width / 2) * (line === 0 ? random.getFloat(0.3, 1) : 1);
    for (let x = start.x - halfWidth; x < start.x + halfWidth; ) {
      if (random.getBoolean(0.05)) {
        drawStone(sheet, { x, y }, random.pickItem(COLORS));
      } else if (isIdeographic) {
        drawIdeograph(sheet, { x, y }, height);
      } else {
        drawText(sheet, createRandomText(random, 1), { x, y }, font);
      }
      x += height * (isIdeographic ? 1.1 : 0.75);
    }
  }
}

/** Draws the reverse of the page, mirrored, then covers most of it with paper. */
export function drawShowThrough(sheet: Sheet, diagram: DiagramContent): void {
  const { canvas, random, style } = sheet;
  const columnCount = diagram.board[0].length;
  const offset = {
    x: columnCount + random.getFloat(-4, 3),
    y: random.getFloat(-4, 4),
  };
  const reverse = moveSheet(sheet, offset, -1);
  drawDiagram(reverse, createSimilarDiagram(sheet, diagram));
  drawParagraph(
    reverse,
    { x: columnCount / 2, y: diagram.board.length },
    { width: columnCount + 4, direction: 1 },
  );
  const opacity = random.getFloat(0.82, 0.96);
  for (let index = 0; index < canvas.width * canvas.height; index++) {
    blendPixel(canvas, index, style.paperColor, opacity);
  }
}

/** Draws captions, neighboring diagrams and whatever lies past the page's border. */
export function drawPageContent(sheet: Sheet, diagram: DiagramContent): void {
  const { random, style } = sheet;
  const hasMargin = style.boardColor !== null || style.hasCoordinates;
  const stubLength = Math.max(style.stubLength, style.stoneRadius);
  const extent = getExtent(
    diagram,
    { ...style, stubLength },
    hasMargin ? Math.max(1, style.margin) : 0.5,
  );
  const width = extent.right - extent.left;
  const height = extent.bottom - extent.top;
  const x = (extent.left + extent.right) / 2;
  const gap = random.getFloat(MIN_NEIGHBOR_GAP, 3.5);
  for (const direction of [1, -1] as const) {
    const border = direction === 1 ? extent.bottom : extent.top;
    if (random.getBoolean(direction === 1 ? 0.7 : 0.45)) {
      const y = border + direction * random.getFloat(0.15, 1.2);
      drawParagraph(sheet, { x, y }, { width: width + 2, direction });
    } else if (style.hasNeighbors) {
      const neighbor = moveSheet(sheet, {
        x: 0,
        y: direction * (height + gap),
      });
      drawDiagram(neighbor, createSimilarDiagram(sheet, diagram));
    }
    if (style.hasNeighbors && random.getBoolean(0.7)) {
      const neighbor = moveSheet(sheet, { x: direction * (width + gap), y: 0 });
      drawDiagram(neighbor, createSimilarDiagram(sheet, diagram));
    } else if (random.getBoolean(0.2)) {
      const side = direction === 1 ? extent.right : extent.left;
      const start = side + direction * random.getFloat(0.3, 2.5);
      const outsideArea: Rectangle = {
        left: start,
        right: start + direction * random.pickItem([0.08, PAGE_RADIUS]),
        top: extent.top - PAGE_RADIUS,
        bottom: extent.bottom + PAGE_RADIUS,
      };
      fillRectangle(sheet, outsideArea, { color: createRandomColor(random) });
    }
  }
}
