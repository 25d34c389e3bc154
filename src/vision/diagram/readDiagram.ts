import type { Point } from '../../types/board';
import type { Grid, RgbaImage } from '../../types/image';
import { createPixelProjection } from '../gridProjection';
import { isValidGrid } from '../homography';
import { ImagePyramid } from '../imagePyramid';
import { getLocalFrame, type LocalFrame } from '../patchSampler';
import { createUnknownReading } from '../stones/readStones';
import type { GridReading } from '../types';
import { probePoint, type PointProbe } from './probe';
import { readProbes } from './readProbes';

/** The neighbors that row-major order has already probed. */
const EARLIER_STEPS: readonly Point[] = [
  { x: -1, y: 0 },
  { x: -1, y: -1 },
  { x: 0, y: -1 },
  { x: 1, y: -1 },
];
/** Pulls the drift toward 0 where the neighbors do not look like intersections. */
const DRIFT_PRIOR_WEIGHT = 0.1;

interface DriftedProbe extends PointProbe {
  /** From where the corners put the point to where it is, in pixels. */
  drift: Point;
}

function predictDrift(probes: DriftedProbe[][], { x, y }: Point): Point {
  const neighbors = EARLIER_STEPS.flatMap(
    step => probes[y + step.y]?.[x + step.x] ?? [],
  );
  const weight = neighbors.reduce(
    (sum, { presence }) => sum + presence,
    DRIFT_PRIOR_WEIGHT,
  );
  const getMean = (axis: keyof Point): number =>
    neighbors.reduce(
      (sum, { presence, drift }) => sum + presence * drift[axis],
      0,
    ) / weight;
  return { x: getMean('x'), y: getMean('y') };
}

function probeWithDrift(
  pyramid: ImagePyramid,
  frame: LocalFrame,
  drift: Point,
): DriftedProbe {
  const { x, y } = frame.origin;
  const probe = probePoint(pyramid, {
    ...frame,
    origin: { x: x + drift.x, y: y + drift.y },
  });
  const { origin } = probe.frame;
  return { ...probe, drift: { x: origin.x - x, y: origin.y - y } };
}

/**
 * Reads the stones under corners placed by hand. Each point starts from the
 * drift of its neighbors, which follows a curved page away from the flat grid.
 */
export function readDiagram({
  image,
  grid,
}: {
  image: RgbaImage;
  grid: Grid;
}): GridReading {
  if (!isValidGrid(grid)) {
    return createUnknownReading(grid);
  }
  const pyramid = new ImagePyramid(image);
  const project = createPixelProjection(grid, image);
  const probes: DriftedProbe[][] = [];
  for (let y = 0; y < grid.rowCount; y++) {
    probes.push([]);
    for (let x = 0; x < grid.columnCount; x++) {
      const frame = getLocalFrame(project, { x, y });
      probes[y].push(
        probeWithDrift(pyramid, frame, predictDrift(probes, { x, y })),
      );
    }
  }
  return readProbes(pyramid, probes);
}
