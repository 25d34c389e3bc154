import type { Random } from '../random';
import type { Vector2 } from './canvas';
import { drawPolyline, type Pen, type Surface } from './shapes';

/**
 * A stroke font. Each word is a polyline of `xy` digit pairs, with x from 0
 * to 4 and y from 0 (cap height) through 8 (baseline) to 9 (descender).
 */
const GLYPHS: Record<string, string> = {
  '0': '103042463818060210',
  '1': '112028 1838',
  '2': '0110304143070848',
  '3': '01103041433424 344547381807',
  '4': '38300646',
  '5': '400004133345473818 1807',
  '6': '4130100207183847453414 1405',
  '7': '00402418',
  '8': '14030110304143341405071838474534',
  '9': '0718384641301001031434 3443',
  A: '082048 1636',
  B: '08003041433404 3445473808',
  C: '4130100206183847',
  D: '00304246380800',
  E: '40000848 0434',
  F: '400008 0434',
  G: '41301002061838474525',
  H: '0008 4048 0444',
  J: '4047381807',
  K: '0008 4005 1448',
  L: '000848',
  M: '0800264048',
  N: '08004840',
  O: '103042463818060210',
  P: '08003041433404',
  Q: '103042463818060210 2649',
  R: '08003041433404 2448',
  S: '413010010345473818 1807',
  T: '0040 2028',
  X: '0048 4008',
  a: '13334448 451506071838 3847',
  b: '0008 0413334447381807',
  c: '4433130407183847',
  d: '4048 4433130407183847',
  e: '054544331304071848',
  f: '40302128 1343',
  '△': '20470720',
  '□': '0141470701',
  '×': '0147 4107',
};
const GLYPH_NAMES = Object.keys(GLYPHS);
const GLYPH_WIDTH = 4;
const GLYPH_HEIGHT = 8;
const ADVANCE = 1.4;

export interface TextStyle extends Pen {
  height: number;
  /** Glyph width divided by height. */
  aspectRatio?: number;
  slant?: number;
}

/** Draws `text` centered on `center`; characters without a glyph are spaces. */
export function drawText(
  surface: Surface,
  text: string,
  center: Vector2,
  style: TextStyle,
): void {
  const { height, aspectRatio = 0.55, slant = 0 } = style;
  const width = height * aspectRatio;
  Array.from(text).forEach((character, index) => {
    const centerX =
      center.x + (index - (text.length - 1) / 2) * width * ADVANCE;
    for (const stroke of GLYPHS[character]?.split(' ') ?? []) {
      const vertices = (stroke.match(/../g) ?? []).map(([x, y]) => {
        const offsetY = (Number(y) / GLYPH_HEIGHT - 0.5) * height;
        const offsetX = (Number(x) / GLYPH_WIDTH - 0.5) * width;
        return {
          x: centerX + offsetX - offsetY * slant,
          y: center.y + offsetY,
        };
      });
      drawPolyline(surface, vertices, style);
    }
  });
}

export function createRandomText(random: Random, length: number): string {
  return Array.from({ length }, () =>
    random.getBoolean(0.17) ? ' ' : random.pickItem(GLYPH_NAMES),
  ).join('');
}
