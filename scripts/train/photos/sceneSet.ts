import type { Random } from '../../../dev/synthetic';
import type { Point } from '../../../src/types/board';
import { loadScenes, NEGATIVE_CELL_COUNT, type Scene } from '../scenes';
import { prepareSyntheticScenes } from './syntheticScenes';

const SYNTHETIC_SCENE_DIRECTORY = 'build/training-scenes';

export interface SceneSet {
  photos: Scene[];
  synthetic: Scene[];
  /** Images without a board, with an arbitrary grid and no rows. */
  negatives: Scene[];
}

export async function loadSceneSet(manifestPath: string): Promise<SceneSet> {
  const rendered = await loadScenes(
    await prepareSyntheticScenes(SYNTHETIC_SCENE_DIRECTORY),
  );
  return {
    photos: await loadScenes(manifestPath),
    synthetic: rendered.filter(scene => scene.rows.length > 0),
    negatives: rendered.filter(scene => scene.rows.length === 0),
  };
}

/** A point of the grid of `scene`, extended by `margin` cells on each side. */
export function pickPoint(random: Random, scene: Scene, margin: number): Point {
  const size = scene.rows.length || NEGATIVE_CELL_COUNT;
  return {
    x: random.getInteger(-margin, size - 1 + margin),
    y: random.getInteger(-margin, size - 1 + margin),
  };
}
