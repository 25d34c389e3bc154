export type { Hand } from './board/hand';
export {
  renderBoardScene,
  type BoardScene,
  type BoardSceneOptions,
} from './board/renderBoardScene';
export {
  NEGATIVE_KINDS,
  renderNegativeScene,
  type NegativeKind,
} from './negatives';
export { createRandomPosition } from './positions';
export { createRandom, type Random } from './random';
export type { Difficulty } from './scene';
export {
  renderDiagramScene,
  type DiagramScene,
} from './diagram/renderDiagramScene';
