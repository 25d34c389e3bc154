import type { Point } from '../../types/board';
import {
  addPoints,
  averageOffsets,
  DIRECTIONS,
  getPointKey,
  subtractPoints,
  type WeightedOffset,
} from '../geometry';
import {
  fitHomography,
  projectPoint,
  type Correspondence,
  type Homography,
} from '../homography';
import {
  getLocalFrame,
  projectOffset,
  type LocalFrame,
  type Projection,
} from '../localFrame';
import type { Locator, Probe } from './locator';

/** A probed point: `source` is in lattice coordinates, `target` in image pixels. */
export interface LatticeNode extends Correspondence {
  probe: Probe;
  /** High for a certain match close to its prediction; at most 1. */
  weight: number;
  /** Where the probe was centered, in image pixels. */
  origin: Point;
  /** Whether the locator found a point of the board near `origin`. */
  isMatch: boolean;
}

/** No point of a 19×19 board is further than this from the seed, with a border of 1. */
const MAX_COORDINATE = 19;
const MAX_NODE_COUNT = 700;
const MAX_MATCH_OFFSET = 0.4;
const HALF_WEIGHT_OFFSET = 0.25;
const CERTAIN_WEIGHT = 0.85;

/** The homography is refitted whenever the matches have grown by this factor. */
const REFIT_GROWTH = 1.12;
/** These keep the first fits, on few points, close to the seed's affine frame. */
const AFFINE_WEIGHT = 1;
const SEED_WEIGHT = 0.2;
/** Pulls the drift toward 0, because one neighbor may be an off-center stone. */
const DRIFT_PRIOR_WEIGHT = 0.3;

/** Runs the locator in `frame`, the predicted frame of the lattice point `source`. */
export function probeNode(
  runLocator: Locator,
  source: Point,
  frame: LocalFrame,
): LatticeNode {
  const probe = runLocator(frame);
  const { x, y } = probe.offset;
  return {
    source,
    target: projectOffset(frame, probe.offset),
    probe,
    weight:
      1 /
      (1 + Math.exp(-probe.latticeLogit)) /
      (1 + (x * x + y * y) / HALF_WEIGHT_OFFSET ** 2),
    origin: frame.origin,
    isMatch:
      probe.latticeLogit > 0 &&
      Math.max(Math.abs(x), Math.abs(y)) < MAX_MATCH_OFFSET,
  };
}

/** Removes and returns the oldest certain node of `frontier`, or else the oldest. */
function popFrontierNode(frontier: LatticeNode[]): LatticeNode {
  const index = frontier.findIndex(node => node.weight >= CERTAIN_WEIGHT);
  return frontier.splice(Math.max(0, index), 1)[0];
}

/**
 * The points of a board that a flood fill reaches from a seed at (0, 0). Unlike
 * `growBounds`, it grows point by point, which leads around hands and glare.
 */
export class Lattice {
  private readonly nodes = new Map<number, LatticeNode>();
  private homography: Homography;

  constructor(
    private readonly runLocator: Locator,
    private readonly seed: LocalFrame,
  ) {
    const { origin, xAxis, yAxis } = seed;
    this.homography = [
      ...[xAxis.x, yAxis.x, origin.x],
      ...[xAxis.y, yAxis.y, origin.y],
      ...[0, 0, 1],
    ];
    this.growFromSeed();
  }

  get nodeCount(): number {
    return this.nodes.size;
  }

  getNode(point: Point): LatticeNode | undefined {
    return this.nodes.get(getPointKey(point));
  }

  listMatches(): LatticeNode[] {
    return [...this.nodes.values()].filter(node => node.isMatch);
  }

  /** Probes `point` in `frame`, replacing any earlier result. */
  probePoint(point: Point, frame: LocalFrame): LatticeNode {
    const node = probeNode(this.runLocator, point, frame);
    this.nodes.set(getPointKey(point), node);
    return node;
  }

  private readonly projectToPixels: Projection = point =>
    projectPoint(this.homography, point);

  /** The homography's frame, shifted as the matched neighbors are, which follows curvature. */
  private predictFrame(point: Point): LocalFrame {
    const frame = getLocalFrame(this.projectToPixels, point);
    const drifts: WeightedOffset[] = [];
    for (let y = point.y - 1; y <= point.y + 1; y++) {
      for (let x = point.x - 1; x <= point.x + 1; x++) {
        const neighbor = this.getNode({ x, y });
        if (neighbor?.isMatch) {
          const { source, target, weight } = neighbor;
          drifts.push({
            offset: subtractPoints(target, this.projectToPixels(source)),
            weight,
          });
        }
      }
    }
    const drift = averageOffsets(drifts, DRIFT_PRIOR_WEIGHT);
    return { ...frame, origin: addPoints(frame.origin, drift) };
  }

  private refitHomography(matches: readonly LatticeNode[]): void {
    const seedPoints = DIRECTIONS.map(source => ({
      source,
      target: projectOffset(this.seed, source),
      weight: SEED_WEIGHT,
    }));
    this.homography =
      fitHomography([...matches, ...seedPoints], AFFINE_WEIGHT) ??
      this.homography;
  }

  private isUnvisited(point: Point): boolean {
    return (
      Math.max(Math.abs(point.x), Math.abs(point.y)) <= MAX_COORDINATE &&
      !this.getNode(point)
    );
  }

  /** Grows from the most certain match first, so that uncertain points meet a settled fit. */
  private growFromSeed(): void {
    const matches = [this.probePoint({ x: 0, y: 0 }, this.seed)];
    const frontier = [...matches];
    let fittedCount = DIRECTIONS.length - 1;
    while (frontier.length > 0 && this.nodeCount < MAX_NODE_COUNT) {
      const { source } = popFrontierNode(frontier);
      for (const direction of DIRECTIONS) {
        const point = addPoints(source, direction);
        if (this.isUnvisited(point)) {
          const node = this.probePoint(point, this.predictFrame(point));
          if (node.isMatch) {
            matches.push(node);
            frontier.push(node);
          }
        }
      }
      if (matches.length >= fittedCount * REFIT_GROWTH) {
        this.refitHomography(matches);
        fittedCount = matches.length;
      }
    }
  }
}
