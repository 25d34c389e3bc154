import { getOpponent, isSamePoint } from '../go/board';
import { createMove } from '../go/moveEditing';
import type { PointChange } from '../types/board';
import type { RgbaImage } from '../types/image';
import type { FrameObservation } from '../vision/tracking/types';
import { encodeState, toIndex } from './cells';
import {
  interpretObservation,
  type FrameContext,
  type FrameRequest,
  type FrameResult,
} from './frameAnalysis';
import { applyMoveRule, includesChange } from './moveRule';
import { reviseProposal } from './proposal';
import { CONFIDENT_WEIGHT, listDifferences, type Reading } from './reading';
import { commitGame, getNextColor } from './state';
import type { LiveState } from './types';
import { describeUnclear } from './unclear';

/** In fast play no two frames agree; a proposal this long is shown anyway. */
const UNSTABLE_PROPOSAL_LENGTH = 3;

function createFrameContext(state: LiveState, timestamp: string): FrameContext {
  const { revision, tracker, search } = state;
  return { revision, timestamp, tracker, search };
}

/** Creates the input of the `analyzeLiveFrame` task. */
export function createFrameRequest(
  state: LiveState,
  image: RgbaImage,
  timestamp: string,
): FrameRequest {
  return { ...createFrameContext(state, timestamp), image };
}

function listChanges(state: LiveState, reading: Reading): PointChange[] {
  return listDifferences(state.board, reading).filter(
    change => !includesChange(state.ignoredReadings, change),
  );
}

/** Keeps the ignored readings that `reading` does not contradict. */
function filterIgnoredReadings(
  ignoredReadings: readonly PointChange[],
  { states, weights }: Reading,
  size: number,
): PointChange[] {
  return ignoredReadings.filter(({ point, state }) => {
    const index = toIndex(point, size);
    return (
      weights[index] < CONFIDENT_WEIGHT || states[index] === encodeState(state)
    );
  });
}

/** Applies the move rule to `changes`, which two consecutive frames show. */
function applyStableFrame(
  state: LiveState,
  { changes, reading, timestamp }: StableFrame,
): LiveState {
  const { moves, board } = state;
  const color = getNextColor(state);
  const result = applyMoveRule(board, color, changes);
  if (result.status === 'unclear') {
    const points = changes.map(({ point }) => point);
    return { ...state, unclear: describeUnclear(state, points) };
  }
  if (result.status === 'unchanged') {
    const ignoredReadings = filterIgnoredReadings(
      state.ignoredReadings,
      reading,
      board.length,
    );
    return commitGame(state, { moves, board, ignoredReadings });
  }

  const { point, captured } = result;
  const proposedMove = state.proposal?.moves.find(
    move =>
      move.color === color && move.point && isSamePoint(move.point, point),
  );
  const move = createMove({
    index: moves.length,
    color,
    point,
    captured,
    timestamp: proposedMove?.timestamp ?? timestamp,
    photoUri: proposedMove?.photoUri ?? null,
  });
  const unliftedStones = captured.map(stone => ({
    point: stone,
    state: getOpponent(color),
  }));
  return commitGame(
    { ...state, newMovePoints: move.photoUri === null ? [point] : [] },
    {
      moves: [...moves, move],
      board: result.board,
      ignoredReadings: filterIgnoredReadings(
        [...state.ignoredReadings, ...unliftedStones],
        reading,
        board.length,
      ),
    },
  );
}

interface StableFrame {
  changes: PointChange[];
  reading: Reading;
  timestamp: string;
}

/** Keeps `unclear` in step with the proposal until two frames agree again. */
function applyUnstableFrame(state: LiveState): LiveState {
  const { proposal, unclear, isLastFrameClear } = state;
  const isProposalLong =
    isLastFrameClear &&
    (proposal?.moves.length ?? 0) >= UNSTABLE_PROPOSAL_LENGTH;
  if (unclear?.reason === 'stonesChanged' && !isProposalLong) {
    return state;
  }
  const description =
    unclear !== null || isProposalLong ? describeUnclear(state) : null;
  return {
    ...state,
    unclear: description?.reason === 'stonesChanged' ? null : description,
  };
}

function applyUnreadableFrame(
  state: LiveState,
  status: 'blackFrame' | 'boardLost',
): LiveState {
  const next = { ...state, isLastFrameClear: false, isNextFrameUrgent: false };
  if (status === 'blackFrame') {
    return { ...next, status };
  }
  // One frame without the board is usually an arm in front of the lens.
  return state.isLastFrameClear
    ? { ...next, status: 'handOverBoard', isNextFrameUrgent: true }
    : { ...next, status: 'unclear', unclear: { reason: status, points: [] } };
}

/** Advances by an analyzed frame. A result that predates an edit is discarded. */
export function applyFrameResult(
  previous: LiveState,
  { revision, timestamp, tracker, content }: FrameResult,
): LiveState {
  if (revision !== previous.revision) {
    return previous;
  }
  let state: LiveState = {
    ...previous,
    tracker,
    grid: tracker.grid,
    newMovePoints: [],
    lastTimestamp: timestamp,
    pendingFrames: previous.pendingFrames + 1,
  };
  if (content.status !== 'observed') {
    return applyUnreadableFrame(state, content.status);
  }

  const { reading, continuation, isRearranged } = content;
  const changes = listChanges(state, reading);
  const previousChanges =
    previous.isLastFrameClear && previous.lastReading
      ? listChanges(state, previous.lastReading)
      : null;
  const isStable =
    !reading.isObstructed &&
    previousChanges?.length === changes.length &&
    changes.every(
      ({ point, state: pointState }, index) =>
        previousChanges[index].state === pointState &&
        isSamePoint(previousChanges[index].point, point),
    );
  state = {
    ...state,
    ...reviseProposal(state, continuation),
    search: content.window,
    lastReading: reading,
    isLastFrameClear: !reading.isObstructed,
    isNextFrameUrgent: !isStable,
  };
  if (!isStable) {
    state = isRearranged ? state : applyUnstableFrame(state);
  } else if (isRearranged) {
    state = { ...state, unclear: { reason: 'boardRearranged', points: [] } };
  } else {
    state = applyStableFrame(state, { changes, reading, timestamp });
  }
  if (reading.isObstructed) {
    return { ...state, status: 'handOverBoard' };
  }
  return { ...state, status: state.unclear ? 'unclear' : 'watching' };
}

/** Advances by an observation, running the move search on the calling thread. */
export function advanceRecording(
  state: LiveState,
  observation: FrameObservation,
  timestamp: string,
): LiveState {
  const context = createFrameContext(state, timestamp);
  return applyFrameResult(state, interpretObservation(context, observation));
}
