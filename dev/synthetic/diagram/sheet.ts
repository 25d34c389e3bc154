import type { Random } from '../random';
import type { Vector2 } from '../raster/canvas';
import type { Surface } from '../raster/shapes';
import type { DiagramStyle } from './style';

/** Everything needed to draw one diagram. */
export interface Sheet extends Surface {
  style: DiagramStyle;
  random: Random;
}

/** The same sheet with its origin at `offset`; a `mirror` of -1 flips it. */
export function moveSheet(sheet: Sheet, offset: Vector2, mirror = 1): Sheet {
  return {
    ...sheet,
    toPixel: (x, y) => sheet.toPixel(x * mirror + offset.x, y + offset.y),
  };
}
