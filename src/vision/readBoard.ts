import type { Grid, RgbaImage } from '../types/image';
import { hasPrintedStones } from './diagram/printedBoard';
import { readDiagram } from './diagram/readDiagram';
import { createPixelProjection } from './gridProjection';
import { isValidGrid } from './homography';
import { ImagePyramid } from './imagePyramid';
import { createLocator } from './lattice/locator';
import { refineProjection } from './lattice/refineProjection';
import { createUnknownReading, readStones } from './stones/readStones';
import type { GridReading } from './types';
import locatorModel from './weights/locator.json';

/** A coarse pass removes the error of the handles; a fine one follows lens distortion. */
const PROBES_PER_SIDE_BY_PASS = [7, 13];

/** Reads the stones under corners placed by hand, which may be a third of a cell off. */
export function readBoard({
  image,
  grid,
}: {
  image: RgbaImage;
  grid: Grid;
}): GridReading {
  const { columnCount, rowCount } = grid;
  if (!isValidGrid(grid)) {
    return createUnknownReading(grid);
  }
  const pyramid = new ImagePyramid(image);
  const locate = createLocator(pyramid, locatorModel);
  const project = PROBES_PER_SIDE_BY_PASS.reduce(
    (estimate, probesPerSide) =>
      refineProjection(locate, estimate, {
        columnCount,
        rowCount,
        probesPerSide,
      }),
    createPixelProjection(grid, image),
  );
  const { quickReading, refineReading } = readStones(
    { pyramid, project },
    grid,
  );
  return hasPrintedStones(pyramid, { grid, reading: quickReading })
    ? readDiagram({ image, grid })
    : refineReading();
}
