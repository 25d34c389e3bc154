import type { Color } from '../../../src/types/board';
import type { Vector2 } from '../raster/canvas';
import { createRandomColor, jitterColor, type Rgb } from '../raster/color';
import {
  drawDisc,
  drawLine,
  drawPolyline,
  fillPolygon,
} from '../raster/shapes';
import { createRandomText, drawText } from '../raster/text';
import type { Sheet } from './sheet';

const LETTERS = Array.from('abcdefabcABCDEX');
const MARKS = ['△', '□', '×', 'ring', 'dot', 'solidTriangle', 'solidSquare'];
const PENCIL_COLORS: Rgb[] = [
  [95, 95, 100],
  [95, 95, 100],
  [95, 95, 100],
  [50, 70, 160],
  [190, 60, 60],
];

function drawMark(sheet: Sheet, center: Vector2, color: Rgb): void {
  const { random, style } = sheet;
  const mark = random.pickItem(MARKS);
  const radius = random.getFloat(0.18, 0.32);
  const width = style.font.width * 0.75;
  if (mark === 'ring') {
    drawDisc(sheet, { center, color, radius, innerRadius: radius - width });
  } else if (mark === 'dot') {
    drawDisc(sheet, { center, color, radius: radius * 0.65 });
  } else if (mark.startsWith('solid')) {
    const sideCount = mark === 'solidTriangle' ? 3 : 4;
    const extent = radius * (sideCount === 3 ? 1.25 : 0.95);
    const vertices = Array.from({ length: sideCount }, (_, index) => {
      const angle = (Math.PI * (2 * index + 1)) / sideCount;
      return sheet.toPixel(
        center.x + extent * Math.sin(angle),
        center.y + extent * Math.cos(angle),
      );
    });
    fillPolygon(sheet.canvas, { vertices, color });
  } else {
    const height = radius * 2.4;
    drawText(sheet, mark, center, { color, width, height, aspectRatio: 0.85 });
  }
}

/** May draw a move number, a letter or a mark on a stone. */
export function annotateStone(
  sheet: Sheet,
  center: Vector2,
  stone: Color,
): void {
  const { random, style } = sheet;
  const color = stone === 'B' ? style.whiteStoneColor : style.inkColor;
  if (random.getBoolean(style.numberedRatio)) {
    const text = random.getBoolean(0.1)
      ? random.pickItem(LETTERS)
      : String(random.getInteger(1, random.pickItem([9, 99, 99, 250])));
    const { width, aspectRatio = 0.55 } = style.font;
    // The text stays inside the stone's rim.
    const height = Math.min(
      style.font.height,
      style.stoneRadius * (text.length === 1 ? 1.3 : 1.05),
    );
    const maxGlyphWidth = (style.stoneRadius * 1.1) / text.length;
    drawText(sheet, text, center, {
      ...style.font,
      color,
      height,
      width: Math.min(width, maxGlyphWidth * 0.4),
      aspectRatio: Math.min(aspectRatio, maxGlyphWidth / height),
    });
  } else if (random.getBoolean(style.markedRatio)) {
    const isColored = style.boardColor !== null && random.getBoolean();
    drawMark(sheet, center, isColored ? createRandomColor(random) : color);
  }
}

/** A student's answer: a number, cross or dot, at times inside a wobbly circle. */
function drawPencilMark(sheet: Sheet, point: Vector2): void {
  const { random } = sheet;
  const center = {
    x: point.x + random.getGaussian(0.08),
    y: point.y + random.getGaussian(0.08),
  };
  const pen = {
    color: jitterColor(random, random.pickItem(PENCIL_COLORS), 0.08),
    width: random.getFloat(0.03, 0.08),
    opacity: random.getFloat(0.4, 0.9),
  };
  const shape = random.pickItem([
    'text',
    'text',
    'circledText',
    'circle',
    'scribble',
  ]);
  if (shape === 'text' || shape === 'circledText') {
    drawText(sheet, random.pickItem(Array.from('111223345×')), center, {
      ...pen,
      height: random.getFloat(0.4, shape === 'text' ? 0.85 : 0.55),
      slant: random.getFloat(-0.1, 0.4),
    });
  }
  if (shape !== 'text') {
    const radius = random.getFloat(0.18, shape === 'scribble' ? 0.32 : 0.43);
    const step = shape === 'scribble' ? 2.7 : 0.5;
    const startAngle = random.getFloat(0, 2 * Math.PI);
    const aspectRatio = random.getFloat(0.8, 1.2);
    const vertices = Array.from({ length: 14 }, (_, index) => {
      const angle = startAngle + index * step;
      const distance = radius * (1 + random.getGaussian(0.07));
      return {
        x: center.x + distance * Math.cos(angle) * aspectRatio,
        y: center.y + distance * Math.sin(angle),
      };
    });
    drawPolyline(sheet, vertices, pen);
  }
}

/** A remark such as "11 points", set over the lines. */
function drawWord(sheet: Sheet, point: Vector2): void {
  const { random, style } = sheet;
  const text = createRandomText(random, random.getInteger(2, 6));
  const height = style.font.height * random.getFloat(0.6, 0.9);
  const center = { x: point.x + random.getFloat(-0.4, 0.4), y: point.y };
  const halfWidth = (text.length - 1) * height * 0.38;
  drawLine(
    sheet,
    { ...center, x: center.x - halfWidth },
    { ...center, x: center.x + halfWidth },
    { color: style.boardColor ?? style.paperColor, width: height * 1.4 },
  );
  drawText(sheet, text, center, {
    color: style.inkColor,
    height,
    width: style.font.width * 0.75,
  });
}

/** May draw a printed letter, a mark or a pencilled answer on an empty point. */
export function annotateEmptyPoint(sheet: Sheet, center: Vector2): void {
  const { random, style } = sheet;
  if (random.getBoolean(style.labeledRatio)) {
    if (random.getBoolean(0.75)) {
      const color = style.boardColor ?? style.paperColor;
      drawDisc(sheet, { center, color, radius: random.getFloat(0.28, 0.55) });
    }
    const color = style.inkColor;
    const kind = random.pickItem([
      'letter',
      'letter',
      'letter',
      'mark',
      'cross',
      'word',
    ]);
    if (kind === 'mark') {
      drawMark(sheet, center, color);
    } else if (kind === 'word') {
      drawWord(sheet, center);
    } else if (kind === 'cross') {
      drawText(sheet, '×', center, { ...style.font, color, aspectRatio: 0.8 });
    } else {
      drawText(sheet, random.pickItem(LETTERS), center, {
        ...style.font,
        color,
      });
    }
  } else if (random.getBoolean(style.pencilledRatio)) {
    drawPencilMark(sheet, center);
  }
}
