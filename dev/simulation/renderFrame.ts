import {
  renderBoardScene,
  type BoardScene,
  type BoardSceneOptions,
} from '../synthetic';
import type { ScriptedFrame } from './script';

/** What stays the same throughout a game: the room, the board and the camera. */
type SceneSettings = Pick<
  BoardSceneOptions,
  'seed' | 'width' | 'height' | 'difficulty'
>;

/** Leaves space around the board, so that a bump keeps it in the picture. */
const BOARD_FILL = 0.88;

export function renderFrame(
  frame: ScriptedFrame,
  settings: SceneSettings,
): BoardScene {
  return renderBoardScene({
    ...settings,
    ...frame,
    viewpoint: { fill: BOARD_FILL, offset: { x: 0, y: 0 } },
  });
}
