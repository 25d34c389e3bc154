import type { RgbaImage } from '../../src/types/image';
import { renderNegativeScene } from '../synthetic';
import { CLEAN_TABLE_MATERIAL } from '../synthetic/board/materials';
import type { Size } from '../synthetic/raster/canvas';

/** The table of the board scenes, without the board. */
export function renderEmptyTable({ width, height }: Size): RgbaImage {
  return renderNegativeScene({
    kind: 'table',
    tableMaterial: CLEAN_TABLE_MATERIAL,
    seed: 1,
    width,
    height,
  });
}
