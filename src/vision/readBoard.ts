import { hasPrintedStones } from './diagram/printedBoard';
import { readDiagram } from './diagram/readDiagram';
import { createPixelProjection, isValidGrid } from './gridProjection';
import { ImagePyramid } from './imagePyramid';
import { createLocator } from './lattice/locator';
import { refineProjection } from './lattice/refineProjection';
import { createUnknownReading } from './stones/pointReading';
import { createStoneReader } from './stones/stoneReader';
import type { GridReading, ReadingInput } from './types';

/** A coarse pass removes the error of the handles; a fine one follows lens distortion. */
const PROBES_PER_SIDE_BY_PASS = [7, 13];

/** Reads the stones under corners placed by hand, which may be a third of a cell off. */
export function readBoard({ image, grid }: ReadingInput): GridReading {
  const { columnCount, rowCount } = grid;
  if (!isValidGrid(grid)) {
    return createUnknownReading(grid);
  }
  const pyramid = new ImagePyramid(image);
  const runLocator = createLocator(pyramid);
  const projectToPixels = PROBES_PER_SIDE_BY_PASS.reduce(
    (projection, probesPerSide) =>
      refineProjection(runLocator, projection, {
        columnCount,
        rowCount,
        probesPerSide,
      }),
    createPixelProjection(grid, image),
  );
  const { quickReading, refineReading } = createStoneReader(
    { pyramid, projectToPixels },
    grid,
  );
  return hasPrintedStones(pyramid, { grid, reading: quickReading })
    ? readDiagram({ image, grid })
    : refineReading();
}
