import type { RgbaImage } from '../../src/types/image';
import type { ImageSize } from '../../src/vision/geometry';
import { renderNegativeScene } from '../synthetic';
import { CLEAN_TABLE_MATERIAL } from '../synthetic/board/materials';

/** The table of the board scenes, without the board. */
export function renderEmptyTable({ width, height }: ImageSize): RgbaImage {
  return renderNegativeScene({
    kind: 'table',
    tableMaterial: CLEAN_TABLE_MATERIAL,
    seed: 1,
    width,
    height,
  });
}
