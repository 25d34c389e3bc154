import { wrap, type Remote } from 'comlink';
import type { KeyValueStorage } from '../../../src/services/persistence';
import { listRecordIds } from '../../../src/storage/recordKeys';
import type { RgbaImage } from '../../../src/types/image';
import type { ControlValues } from '../controls';
import { getLiveGame } from './games';
import {
  createHand,
  createFrameContent,
  type renderFrameContent,
  type FrameContent,
} from './frameContent';

/** A turn is a frame with the player's hand and two that confirm the stone. */
const FRAMES_PER_TURN = 3;
const MOVES_PER_TURN = { steady: 1, twoQuickMoves: 2, manual: 0 };
/** Survives a reload, so that a resumed recording continues from the same position. */
const MOVE_COUNT_KEY = 'previewLiveMoveCount';

type LiveControls = Pick<ControlValues, 'liveGame' | 'livePace' | 'liveView'>;

export interface LiveCamera {
  renderFrame(): Promise<RgbaImage>;
  /** Advances the game by one frame. */
  advanceFrame(): void;
  /** Plays `moveOffset` moves at once; a negative value takes moves back. */
  playMoves(moveOffset: number): void;
}

/** Simulates a game for the fake camera. It advances by analyzed frames, not by elapsed time. */
export function createLiveCamera(
  storage: KeyValueStorage,
  getControls: () => LiveControls,
): LiveCamera {
  let renderInWorker: Remote<typeof renderFrameContent> | null = null;
  let lastFrame: { key: string; image: Promise<RgbaImage> } | null = null;
  let moveCount = Number(localStorage.getItem(MOVE_COUNT_KEY));
  let turnFrameIndex = FRAMES_PER_TURN - 1;

  function playMoves(moveOffset: number): void {
    const { moves } = getLiveGame(getControls().liveGame);
    moveCount = Math.max(0, Math.min(moves.length, moveCount + moveOffset));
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

  function getCurrentContent(): FrameContent {
    const { liveGame, liveView } = getControls();
    const game = getLiveGame(liveGame);
    const playedCount = Math.min(moveCount, game.moves.length);
    return liveView === 'game' && turnFrameIndex === 0
      ? {
          board: game.boards[playedCount],
          hand: createHand(game.moves[playedCount - 1]),
        }
      : createFrameContent(game, playedCount, liveView);
  }

  async function renderFrame(): Promise<RgbaImage> {
    if (listRecordIds('live', await storage.getAllKeys()).length === 0) {
      playMoves(-moveCount);
      turnFrameIndex = FRAMES_PER_TURN - 1;
    }
    const content = getCurrentContent();
    const key = JSON.stringify(content);
    if (lastFrame?.key !== key) {
      renderInWorker ??= wrap<typeof renderFrameContent>(
        new Worker(new URL('./render.worker.ts', import.meta.url), {
          type: 'module',
        }),
      );
      lastFrame = { key, image: renderInWorker(content) };
    }
    return lastFrame.image;
  }

  return { renderFrame, advanceFrame, playMoves };
}
