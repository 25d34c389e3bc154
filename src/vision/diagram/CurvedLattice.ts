import type { Point } from '../../types/board';
import { getPointKey } from '../geometry';
import type { ImagePyramid } from '../imagePyramid';
import type { Bounds } from '../latticeBounds';
import { LeastSquares } from '../linearSystem';
import type { LocalFrame } from '../localFrame';
import { probePoint, type PointProbe } from './probe';

/** Weights of a neighbor by its distance in cells, on each axis. */
const NEIGHBOR_WEIGHTS = [1, 0.8, 0.35, 0.06];
/** How firmly a fit keeps the axes of the nearest probed point. */
const AXIS_PRIOR_WEIGHT = 0.3;
/** Keeps a fit determined where no neighbor looks like an intersection. */
const MIN_PRESENCE = 0.02;

/**
 * Probes points around a seed at (0, 0). Each location is extrapolated from
 * its neighbors alone, so the lattice follows a page however it bends.
 */
export class CurvedLattice {
  private readonly probes = new Map<number, PointProbe>();

  constructor(readonly pyramid: ImagePyramid, seed: LocalFrame) {
    this.probes.set(getPointKey({ x: 0, y: 0 }), probePoint(pyramid, seed));
  }

  /** `point` lies within one step of `bounds`, whose points are all probed. */
  getProbe(point: Point, bounds: Bounds): PointProbe {
    const key = getPointKey(point);
    const probe =
      this.probes.get(key) ??
      probePoint(this.pyramid, this.fitFrame(point, bounds));
    this.probes.set(key, probe);
    return probe;
  }

  /** Fits an affine frame at `point` to the probes inside `bounds` that are near it. */
  fitFrame(point: Point, bounds: Bounds): LocalFrame {
    const radius = NEIGHBOR_WEIGHTS.length - 1;
    const fitX = new LeastSquares(3);
    const fitY = new LeastSquares(3);
    const addEquation = (
      coefficients: number[],
      value: Point,
      weight: number,
    ): void => {
      fitX.addEquation(coefficients, value.x, weight);
      fitY.addEquation(coefficients, value.y, weight);
    };
    const bottom = Math.min(bounds.bottom, point.y + radius);
    const right = Math.min(bounds.right, point.x + radius);
    for (let y = Math.max(bounds.top, point.y - radius); y <= bottom; y++) {
      for (let x = Math.max(bounds.left, point.x - radius); x <= right; x++) {
        const { frame, presence } = this.getProbe({ x, y }, bounds);
        const weight =
          NEIGHBOR_WEIGHTS[Math.abs(x - point.x)] *
          NEIGHBOR_WEIGHTS[Math.abs(y - point.y)] *
          Math.max(MIN_PRESENCE, presence);
        addEquation([1, x - point.x, y - point.y], frame.origin, weight);
      }
    }
    const nearestPoint = {
      x: Math.max(bounds.left, Math.min(bounds.right, point.x)),
      y: Math.max(bounds.top, Math.min(bounds.bottom, point.y)),
    };
    const nearest = this.getProbe(nearestPoint, bounds).frame;
    addEquation([0, 1, 0], nearest.xAxis, AXIS_PRIOR_WEIGHT);
    addEquation([0, 0, 1], nearest.yAxis, AXIS_PRIOR_WEIGHT);
    const solutionX = fitX.solveEquations();
    const solutionY = fitY.solveEquations();
    if (!solutionX || !solutionY) {
      return nearest;
    }
    return {
      origin: { x: solutionX[0], y: solutionY[0] },
      xAxis: { x: solutionX[1], y: solutionY[1] },
      yAxis: { x: solutionX[2], y: solutionY[2] },
    };
  }
}
