import type { PlayoutBoard } from './PlayoutBoard';
import type { RandomInteger } from './random';
import type { SacrificeHistory } from './SacrificeHistory';

/** The state that successive playouts of one position share. */
export interface PlayoutContext {
  board: PlayoutBoard;
  getRandomInteger: RandomInteger;
  sacrifices: SacrificeHistory;
}
