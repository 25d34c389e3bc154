import {
  acceptProposal,
  applyRecordingToRecord,
  createLiveSession,
  resumeRecording,
  undoLastMove,
} from '../../src/live';
import { liveSessionSchema } from '../../src/types/liveSession';
import { formatMoves, setPoints } from '../go/notation';
import { applyFramePair, playSteps, startGame } from './simulatedRecording';

const RECORD = {
  id: 'record',
  boardSize: 9,
  info: {},
  updatedAt: '2026-01-01T00:00:00.000Z',
};
const OPTIONS = {
  id: 'session',
  recordId: 'record',
  intervalSec: 4,
  isPaused: false,
};

function resumeStoredSession(state, recordState = state) {
  const json = JSON.stringify(createLiveSession(state, OPTIONS));
  return resumeRecording(
    liveSessionSchema.parse(JSON.parse(json)),
    applyRecordingToRecord(RECORD, recordState),
  );
}

test('writes the captures of each color into the record', () => {
  const state = playSteps(
    startGame(setPoints('B A1, W A2'), 'W'),
    'W B1, - A1',
  );

  expect(applyRecordingToRecord(RECORD, state).info).toEqual({
    capturesBlack: 0,
    capturesWhite: 1,
  });
});

test('resumes after the committed moves', () => {
  const state = resumeStoredSession(
    playSteps(startGame(setPoints('B C3, B G7'), 'W'), 'W E5'),
  );

  expect(formatMoves(playSteps(state, 'B E3').moves)).toBe('W E5, B E3');
});

test('resumes with the proposal, which keeps growing', () => {
  const state = resumeStoredSession(
    playSteps(startGame(), 'B E5', 'W C3, B G7'),
  );

  expect(state.status).toBe('unclear');
  expect(formatMoves(playSteps(state, 'W C7').proposal.moves)).toBe(
    'W C3, B G7, W C7',
  );
});

test('still ignores an undone stone after resuming', () => {
  const playedState = playSteps(startGame(), 'B E5');

  expect(
    applyFramePair(
      resumeStoredSession(undoLastMove(playedState)),
      playedState.board,
    ).moves,
  ).toEqual([]);
});

test('drops a stored proposal that the record already holds', () => {
  const unclearState = playSteps(startGame(), 'B E5, W C3');
  const state = resumeStoredSession(unclearState, acceptProposal(unclearState));

  expect(state.proposal).toBeNull();
  expect(state.moves).toHaveLength(2);
});
