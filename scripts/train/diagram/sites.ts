import type { Random } from '../../../dev/synthetic';
import type { Point } from '../../../src/types/board';
import {
  createSquareFrame,
  isInsideImage,
} from '../../../src/vision/diagram/modelInput';
import { addPoints } from '../../../src/vision/lattice/Lattice';
import {
  getLocalFrame,
  projectOffset,
  type LocalFrame,
} from '../../../src/vision/patchSampler';
import type { Symmetry } from '../photos/scenes';
import type { CornerScene, CornerSceneSet } from './scenes';

/** A point on or near the grid of a scene. */
export interface Site {
  scene: CornerScene;
  point: Point;
}

/** Each kind is repeated in proportion to its number of samples. */
const SCENE_KINDS = (
  [
    ['diagram', 38],
    ['board', 6],
    ['photo', 5],
    ['negative', 3],
  ] as const
).flatMap(([kind, count]) => new Array<CornerScene['kind']>(count).fill(kind));

const MIN_NEGATIVE_CELL_SIZE = 9;
const MAX_NEGATIVE_CELL_SIZE = 60;
/** How far outside the grid some sites lie, in cells; photos show the most clutter. */
const FAR_MARGINS = { diagram: 4, board: 4, photo: 12, negative: 0 };

function pickSitePoint(random: Random, scene: CornerScene): Point {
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

/** Lays a grid of any scale over an image without one; squares resemble stones most at 0° and 45°. */
function pickNegativeSite(random: Random, scene: CornerScene): Site {
  const cellSize = random.getFloat(
    MIN_NEGATIVE_CELL_SIZE,
    MAX_NEGATIVE_CELL_SIZE,
  );
  const angle = random.pickItem([0, Math.PI / 4]) + random.getGaussian(0.1);
  const frame = createSquareFrame(
    {
      x: random.getFloat(0, scene.pyramid.width),
      y: random.getFloat(0, scene.pyramid.height),
    },
    cellSize,
    angle,
  );
  return {
    scene: { ...scene, project: point => projectOffset(frame, point) },
    point: { x: 0, y: 0 },
  };
}

export function pickSite(random: Random, scenes: CornerSceneSet): Site {
  const kind = random.pickItem(SCENE_KINDS);
  for (;;) {
    const scene = random.pickItem(scenes[kind]);
    const site =
      kind === 'negative'
        ? pickNegativeSite(random, scene)
        : { scene, point: pickSitePoint(random, scene) };
    if (isInsideImage(scene.pyramid, site.scene.project(site.point))) {
      return site;
    }
  }
}

/** The true frame of `site`, turned or mirrored by `symmetry`. */
export function getSiteFrame(site: Site, symmetry: Symmetry): LocalFrame {
  return getLocalFrame(
    step => site.scene.project(addPoints(site.point, symmetry(step))),
    { x: 0, y: 0 },
  );
}
