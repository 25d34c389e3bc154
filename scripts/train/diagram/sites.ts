import type { Random } from '../../../dev/synthetic';
import type { Point } from '../../../src/types/board';
import {
  getLocalFrame,
  type LocalFrame,
} from '../../../src/vision/patchSampler';
import type { Symmetry } from '../photos/scenes';
import type { CornerScene, CornerSceneSet } from './scenes';

/** A point on or near the grid of a scene. */
export interface Site {
  scene: CornerScene;
  point: Point;
}

/** Each kind's share of the samples is its share of this list. */
const SCENE_KINDS = (
  [
    ['diagram', 38],
    ['board', 6],
    ['photo', 5],
    ['negative', 2],
  ] as const
).flatMap(([kind, count]) => new Array<CornerScene['kind']>(count).fill(kind));

const NEGATIVE_SPAN = 8;
/** How far outside the grid some sites lie, in cells; photos show the most clutter. */
const FAR_MARGINS = { diagram: 4, board: 4, photo: 12 };

function pickPoint(random: Random, scene: CornerScene): Point {
  if (scene.kind === 'negative') {
    return {
      x: random.getFloat(0, NEGATIVE_SPAN),
      y: random.getFloat(0, NEGATIVE_SPAN),
    };
  }
  const columnCount = scene.rows[0].length;
  const rowCount = scene.rows.length;
  const margin =
    !scene.hasNeighbors && random.getBoolean(scene.kind === 'photo' ? 0.5 : 0.2)
      ? FAR_MARGINS[scene.kind]
      : 0;
  const x = random.getInteger(-margin, columnCount - 1 + margin);
  const y = random.getInteger(-margin, rowCount - 1 + margin);
  if (random.getBoolean(0.6)) {
    return { x, y };
  }
  // The outermost lines and the first points past them settle the region.
  return random.getBoolean()
    ? {
        x: random.pickItem([
          -1,
          -1,
          0,
          columnCount - 1,
          columnCount,
          columnCount,
        ]),
        y,
      }
    : { x, y: random.pickItem([-1, -1, 0, rowCount - 1, rowCount, rowCount]) };
}

function isInsideImage({ scene, point }: Site): boolean {
  const { x, y } = scene.project(point);
  return (
    x >= 0 && y >= 0 && x < scene.pyramid.width && y < scene.pyramid.height
  );
}

export function pickSite(random: Random, scenes: CornerSceneSet): Site {
  const kind = random.pickItem(SCENE_KINDS);
  for (;;) {
    const scene = random.pickItem(scenes[kind]);
    const site = { scene, point: pickPoint(random, scene) };
    if (isInsideImage(site)) {
      return site;
    }
  }
}

export function getNeighborPoint({ point }: Site, step: Point): Point {
  return { x: point.x + step.x, y: point.y + step.y };
}

/** The true frame of `site`, turned or mirrored by `symmetry`. */
export function getSiteFrame(site: Site, symmetry: Symmetry): LocalFrame {
  return getLocalFrame(
    step => site.scene.project(getNeighborPoint(site, symmetry(step))),
    { x: 0, y: 0 },
  );
}
