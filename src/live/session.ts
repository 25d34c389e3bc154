import { diffBoards, listPoints } from '../go/board';
import { getFinalBoard } from '../go/moveEditing';
import { countCaptures, getSetupBoard } from '../go/replay';
import type { LiveSession } from '../types/liveSession';
import type { GameRecord } from '../types/record';
import { listLikelyMoves } from './proposal';
import { commitGame, startRecording, startSearch } from './state';
import type { LiveState } from './types';
import { classifyUnclear } from './unclear';

type SessionOptions = Pick<LiveSession, 'id' | 'recordId' | 'intervalSec'> & {
  isPaused: boolean;
};

/** Writes the setup, the committed moves and their captures into `record`. */
export function applyRecordingToRecord(
  record: GameRecord,
  { setup, firstColor, moves, grid }: LiveState,
): GameRecord {
  const captures = countCaptures(moves);
  return {
    ...record,
    setupBlack: listPoints(setup, 'B'),
    setupWhite: listPoints(setup, 'W'),
    toMove: firstColor,
    moves,
    grid,
    info: {
      ...record.info,
      capturesBlack: captures.B,
      capturesWhite: captures.W,
    },
  };
}

/** Extracts what `resumeRecording` needs besides the record. */
export function createLiveSession(
  state: LiveState,
  { isPaused, ...identity }: SessionOptions,
): LiveSession {
  const { proposal } = state;
  const activeState = state.unclear === null ? 'watching' : 'unclear';
  return {
    ...identity,
    state: isPaused ? 'paused' : activeState,
    lastStableBoard: state.board.map(row => [...row]),
    pendingFrames: state.pendingFrames,
    grid: state.grid,
    proposal: proposal && {
      keptMoveCount: proposal.keptMoveCount,
      moves: proposal.moves,
    },
    ignoredReadings: state.ignoredReadings,
  };
}

function isProposalCurrent(session: LiveSession, state: LiveState): boolean {
  return diffBoards(session.lastStableBoard, state.board).length === 0;
}

export function resumeRecording(
  session: LiveSession,
  record: GameRecord,
): LiveState {
  const { grid, proposal, ignoredReadings } = session;
  const setup = getSetupBoard(record);
  const committed = commitGame(
    {
      ...startRecording({ grid, board: setup, firstColor: record.toMove }),
      lastTimestamp: record.updatedAt,
    },
    {
      moves: record.moves,
      board: getFinalBoard({ setup, moves: record.moves }),
      ignoredReadings,
    },
  );
  // The proposal does not fit a record that was edited since the session was stored.
  if (proposal === null || !isProposalCurrent(session, committed)) {
    return committed;
  }
  const moves = listLikelyMoves({ moves: record.moves, proposal });
  const board = getFinalBoard({ setup, moves });
  const state: LiveState = {
    ...committed,
    proposal: { ...proposal, board },
    search: startSearch({ board, moves, ignoredReadings }, record.toMove),
  };
  return { ...state, status: 'unclear', unclear: classifyUnclear(state) };
}
