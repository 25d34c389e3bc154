import type { Random } from '../../dev/synthetic';
import type { Point } from '../../src/types/board';
import { addPoints } from '../../src/vision/geometry';
import { getLocalFrame, type LocalFrame } from '../../src/vision/localFrame';
import type { ScenePoint } from './scenes';

/** One of the 8 symmetries of the square. */
export type Symmetry = (offset: Point) => Point;

export function pickSymmetry(random: Random): Symmetry {
  const signX = random.pickItem([-1, 1]);
  const signY = random.pickItem([-1, 1]);
  return random.getBoolean()
    ? ({ x, y }) => ({ x: signX * x, y: signY * y })
    : ({ x, y }) => ({ x: signX * y, y: signY * x });
}

/** The true frame of a scene's point, turned or mirrored by `applySymmetry`. */
export function getTrueFrame(
  { scene, point }: ScenePoint,
  applySymmetry: Symmetry,
): LocalFrame {
  return getLocalFrame(
    step => scene.projectToPixels(addPoints(point, applySymmetry(step))),
    { x: 0, y: 0 },
  );
}
