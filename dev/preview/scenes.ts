import type { BoardSize } from '../../src/types/board';
import type { RgbaImage } from '../../src/types/image';
import { createSampleBoard } from '../samples/games';
import { SAMPLE_PROBLEM } from '../samples/records';
import { renderBoardScene, renderDiagramScene } from '../synthetic';
import { renderEmptyTable } from './emptyTable';

const IMAGE_SIZE = { width: 768, height: 1024 };

function renderBoard(boardSize: BoardSize, seed: number): RgbaImage {
  return renderBoardScene({
    board: createSampleBoard(boardSize),
    seed,
    ...IMAGE_SIZE,
  }).image;
}

const SCENES = {
  board19: () => renderBoard(19, 1),
  board13: () => renderBoard(13, 2),
  finished9: () => renderBoard(9, 3),
  problem: () =>
    renderDiagramScene({
      board: SAMPLE_PROBLEM,
      corner: 'tl',
      seed: 4,
      ...IMAGE_SIZE,
    }).image,
  noBoard: () => renderEmptyTable(IMAGE_SIZE),
} satisfies Record<string, () => RgbaImage>;

export type SceneName = keyof typeof SCENES;
export const SCENE_NAMES = Object.keys(SCENES) as SceneName[];

export function renderScene(name: SceneName): RgbaImage {
  return SCENES[name]();
}
