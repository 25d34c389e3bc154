import type { FrameResult } from './frameAnalysis';
import { reviseProposal } from './proposal';
import { isSceneStill } from './search/keyFrames';
import { applyStableFrame, isStableReading } from './stableFrame';
import type { LiveState } from './types';
import { classifyUnclear } from './unclear';

/** In fast play no two frames agree; a proposal this long is shown anyway. */
const UNSTABLE_PROPOSAL_LENGTH = 3;

/** Keeps `unclear` in step with the proposal until two frames agree again. */
function applyUnstableFrame(state: LiveState): LiveState {
  const { proposal, unclear, isLastFrameUnobstructed } = state;
  const isProposalLong =
    isLastFrameUnobstructed &&
    (proposal?.moves.length ?? 0) >= UNSTABLE_PROPOSAL_LENGTH;
  if (unclear?.reason === 'stonesChanged' && !isProposalLong) {
    return state;
  }
  const nextUnclear =
    unclear !== null || isProposalLong ? classifyUnclear(state) : null;
  return {
    ...state,
    unclear: nextUnclear?.reason === 'stonesChanged' ? null : nextUnclear,
  };
}

function applyUnreadableFrame(
  state: LiveState,
  status: 'blackFrame' | 'boardLost',
): LiveState {
  const next = {
    ...state,
    isLastFrameUnobstructed: false,
    isNextFrameUrgent: false,
  };
  if (status === 'blackFrame') {
    return { ...next, status };
  }
  // One frame without the board is usually an arm in front of the lens.
  return state.lastReading !== null
    ? {
        ...next,
        lastReading: null,
        status: 'handOverBoard',
        isNextFrameUrgent: true,
      }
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
  const isStable = isStableReading(previous, reading);
  state = {
    ...state,
    ...reviseProposal(state, continuation),
    search: content.window,
    lastReading: reading,
    isLastFrameUnobstructed: !reading.isObstructed,
    isNextFrameUrgent: !isStable && !isSceneStill(content.window),
  };
  if (!isStable) {
    state = isRearranged ? state : applyUnstableFrame(state);
  } else if (isRearranged) {
    state = { ...state, unclear: { reason: 'boardRearranged', points: [] } };
  } else {
    state = applyStableFrame(state, reading);
  }
  if (reading.isObstructed) {
    return { ...state, status: 'handOverBoard' };
  }
  return { ...state, status: state.unclear ? 'unclear' : 'watching' };
}
