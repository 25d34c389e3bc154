import type { Random } from '../../../dev/synthetic';
import type { Point } from '../../../src/types/board';
import { createPixelProjection } from '../../../src/vision/gridProjection';
import { ImagePyramid } from '../../../src/vision/imagePyramid';
import type { Projection } from '../../../src/vision/patchSampler';
import {
  getEntryGrid,
  readImageManifest,
  type ImageEntry,
} from '../../support/imageManifest';
import { loadImage } from '../../support/loadImage';
import { prepareSyntheticScenes } from './syntheticScenes';

const SYNTHETIC_SCENE_DIRECTORY = 'build/training-scenes';

export const OFF_BOARD_SYMBOL = ' ';
export const UNKNOWN_SYMBOL = '?';

export interface Scene {
  id: string;
  pyramid: ImagePyramid;
  rows: string[];
  project: Projection;
}

export interface SceneSet {
  photos: Scene[];
  synthetic: Scene[];
  /** Images without a board, with an arbitrary grid and no rows. */
  negatives: Scene[];
}

/** One of the 8 symmetries of the square. */
export type Symmetry = (offset: Point) => Point;

const NEGATIVE_CELL_COUNT = 10;

async function loadScene(entry: ImageEntry): Promise<Scene> {
  const pyramid = new ImagePyramid(await loadImage(entry.file));
  const grid = getEntryGrid(entry);
  const cellSize = pyramid.width / NEGATIVE_CELL_COUNT;
  return {
    id: entry.id,
    pyramid,
    rows: entry.rows ?? [],
    project: grid
      ? createPixelProjection(grid, pyramid)
      : ({ x, y }) => ({ x: x * cellSize, y: y * cellSize }),
  };
}

export async function loadScenes(manifestPath: string): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const entry of readImageManifest(manifestPath)) {
    scenes.push(await loadScene(entry));
  }
  return scenes;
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

export function getSymbol({ rows }: Scene, { x, y }: Point): string {
  return rows[y]?.[x] ?? OFF_BOARD_SYMBOL;
}

/** A point of the grid of `scene`, extended by `margin` cells on each side. */
export function pickPoint(random: Random, scene: Scene, margin: number): Point {
  const size = scene.rows.length || NEGATIVE_CELL_COUNT;
  return {
    x: random.getInteger(-margin, size - 1 + margin),
    y: random.getInteger(-margin, size - 1 + margin),
  };
}

export function pickSymmetry(random: Random): Symmetry {
  const signX = random.pickItem([-1, 1]);
  const signY = random.pickItem([-1, 1]);
  return random.getBoolean()
    ? ({ x, y }) => ({ x: signX * x, y: signY * y })
    : ({ x, y }) => ({ x: signX * y, y: signY * x });
}
