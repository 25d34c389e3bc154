import { wrap, type Remote } from 'comlink';
import type { KeyValueStorage } from '../../../src/services/persistence';
import { listRecordIds } from '../../../src/storage/recordKeys';
import type { RgbaImage } from '../../../src/types/image';
import type { ControlValues } from '../controls';
import { getLiveGame } from './games';
import { createHand, createShot, type renderShot, type Shot } from './shots';

/** A turn is a frame with the player's hand and two that confirm the stone. */
const FRAMES_PER_TURN = 3;
const MOVES_PER_TURN = { steady: 1, twoQuickMoves: 2, manual: 0 };
/** Survives a reload, so that a resumed recording finds the board as it left it. */
const MOVE_COUNT_KEY = 'previewLiveMoveCount';

type LiveControls = Pick<ControlValues, 'liveGame' | 'livePace' | 'liveView'>;

export interface LiveCamera {
  renderFrame(): Promise<RgbaImage>;
  /** Advances the game by one frame. */
  advanceFrame(): void;
  /** Plays `count` moves at once; a negative count takes moves back. */
  playMoves(count: number): void;
}

/** Two players under the fake camera. They keep pace with the recording, not with the clock. */
export function createLiveCamera(
  storage: KeyValueStorage,
  getControls: () => LiveControls,
): LiveCamera {
  let renderInWorker: Remote<typeof renderShot> | null = null;
  let lastFrame: { key: string; image: Promise<RgbaImage> } | null = null;
  let moveCount = Number(localStorage.getItem(MOVE_COUNT_KEY));
  let turnFrameIndex = FRAMES_PER_TURN - 1;

  function playMoves(count: number): void {
    const { moves } = getLiveGame(getControls().liveGame);
    moveCount = Math.max(0, Math.min(moves.length, moveCount + count));
    localStorage.setItem(MOVE_COUNT_KEY, String(moveCount));
  }

  function advanceFrame(): void {
    const { livePace, liveView } = getControls();
    if (turnFrameIndex < FRAMES_PER_TURN - 1) {
      turnFrameIndex += 1;
    } else if (liveView === 'game') {
      const previousMoveCount = moveCount;
      playMoves(MOVES_PER_TURN[livePace]);
      turnFrameIndex = moveCount > previousMoveCount ? 0 : turnFrameIndex;
    }
  }

  function getCurrentShot(): Shot {
    const { liveGame, liveView } = getControls();
    const game = getLiveGame(liveGame);
    const playedCount = Math.min(moveCount, game.moves.length);
    return liveView === 'game' && turnFrameIndex === 0
      ? {
          board: game.boards[playedCount],
          hand: createHand(game.moves[playedCount - 1]),
        }
      : createShot(game, playedCount, liveView);
  }

  async function renderFrame(): Promise<RgbaImage> {
    if (listRecordIds('live', await storage.getAllKeys()).length === 0) {
      playMoves(-moveCount);
      turnFrameIndex = FRAMES_PER_TURN - 1;
    }
    const shot = getCurrentShot();
    const key = JSON.stringify(shot);
    if (lastFrame?.key !== key) {
      renderInWorker ??= wrap<typeof renderShot>(
        new Worker(new URL('./render.worker.ts', import.meta.url), {
          type: 'module',
        }),
      );
      lastFrame = { key, image: renderInWorker(shot) };
    }
    return lastFrame.image;
  }

  return { renderFrame, advanceFrame, playMoves };
}
