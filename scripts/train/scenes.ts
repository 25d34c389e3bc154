import { NEGATIVE_KINDS } from '../../dev/synthetic';
import type { Point } from '../../src/types/board';
import { createPixelProjection } from '../../src/vision/gridProjection';
import { ImagePyramid } from '../../src/vision/imagePyramid';
import type { Projection } from '../../src/vision/localFrame';
import {
  getEntryGrid,
  readImageManifest,
  type ImageEntry,
} from '../support/imageManifest';
import { loadImage } from '../support/loadImage';

export const OFF_BOARD_SYMBOL = ' ';
export const UNKNOWN_SYMBOL = '?';
/** Marks a point of `rows` that a hand hides. */
export const OCCLUDED_SYMBOL = 'H';

/** Locally, graph paper is an empty grid; only its extent tells them apart. */
export const TRAINING_NEGATIVE_KINDS = NEGATIVE_KINDS.filter(
  kind => kind !== 'graphPaper',
);

/** The arbitrary grid over an image without a board has this many cells across. */
export const NEGATIVE_CELL_COUNT = 10;

export interface Scene {
  id: string;
  pyramid: ImagePyramid;
  rows: string[];
  projectToPixels: Projection;
}

/** A point on or near the grid of a scene. */
export interface ScenePoint<SceneType extends Scene = Scene> {
  scene: SceneType;
  point: Point;
}

async function loadScene(entry: ImageEntry): Promise<Scene> {
  const pyramid = new ImagePyramid(await loadImage(entry.file));
  const grid = getEntryGrid(entry);
  const cellSize = pyramid.width / NEGATIVE_CELL_COUNT;
  return {
    id: entry.id,
    pyramid,
    rows: entry.rows ?? [],
    projectToPixels: grid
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

export function getSymbol({ rows }: Scene, { x, y }: Point): string {
  return rows[y]?.[x] ?? OFF_BOARD_SYMBOL;
}

export function isOffBoard(scene: Scene, point: Point): boolean {
  return getSymbol(scene, point) === OFF_BOARD_SYMBOL;
}
