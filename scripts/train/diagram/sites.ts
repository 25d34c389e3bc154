import type { Random } from '../../../dev/synthetic';
import type { Point } from '../../../src/types/board';
import { isInsideImage } from '../../../src/vision/geometry';
import {
  createSquareFrame,
  projectOffset,
} from '../../../src/vision/localFrame';
import type { ScenePoint } from '../scenes';
import type { CornerScene, CornerSceneSet } from './cornerScenes';

export type Site = ScenePoint<CornerScene>;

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
  const pickBorderLine = (lineCount: number): number =>
    random.pickItem([-1, -1, 0, lineCount - 1, lineCount, lineCount]);
  return random.getBoolean()
    ? { x: pickBorderLine(columnCount), y }
    : { x, y: pickBorderLine(rowCount) };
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
    scene: { ...scene, projectToPixels: point => projectOffset(frame, point) },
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
    if (isInsideImage(scene.pyramid, site.scene.projectToPixels(site.point))) {
      return site;
    }
  }
}
