import type { Point } from '../../types/board';
import { addPoints, averageOffsets, subtractPoints } from '../geometry';
import { createPixelProjection, isValidGrid } from '../gridProjection';
import { ImagePyramid } from '../imagePyramid';
import { getLocalFrame, type LocalFrame } from '../localFrame';
import { createUnknownReading } from '../stones/pointReading';
import type { GridReading, ReadingInput } from '../types';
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
  return averageOffsets(
    neighbors.map(({ drift, presence }) => ({
      offset: drift,
      weight: presence,
    })),
    DRIFT_PRIOR_WEIGHT,
  );
}

function probeWithDrift(
  pyramid: ImagePyramid,
  frame: LocalFrame,
  drift: Point,
): DriftedProbe {
  const origin = addPoints(frame.origin, drift);
  const probe = probePoint(pyramid, { ...frame, origin });
  return { ...probe, drift: subtractPoints(probe.frame.origin, frame.origin) };
}

/**
 * Reads the stones under corners placed by hand. Each point starts from the
 * drift of its neighbors, which follows a curved page away from the flat grid.
 */
export function readDiagram({ image, grid }: ReadingInput): GridReading {
  if (!isValidGrid(grid)) {
    return createUnknownReading(grid);
  }
  const pyramid = new ImagePyramid(image);
  const projectToPixels = createPixelProjection(grid, image);
  const probes: DriftedProbe[][] = [];
  for (let y = 0; y < grid.rowCount; y++) {
    probes.push([]);
    for (let x = 0; x < grid.columnCount; x++) {
      const frame = getLocalFrame(projectToPixels, { x, y });
      probes[y].push(
        probeWithDrift(pyramid, frame, predictDrift(probes, { x, y })),
      );
    }
  }
  return readProbes(pyramid, probes);
}
