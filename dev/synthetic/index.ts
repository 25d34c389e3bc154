export type { Hand } from './board/hand';
export {
  renderBoardScene,
  type BoardScene,
  type BoardSceneOptions,
} from './board/renderBoardScene';
export { NEGATIVE_KINDS, renderNegativeScene } from './negatives';
export { createRandomPosition } from './positions';
export { createRandom, type Random } from './random';
export { renderDiagramScene } from './diagram/renderDiagramScene';
