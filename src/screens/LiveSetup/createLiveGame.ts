import { createRecord } from '../../go/createRecord';
import {
  applyRecordingToRecord,
  createLiveSession,
  startRecording,
} from '../../live';
import type { BoardDetection } from '../../store/live/boardFinderStore';
import type { GameInfo } from '../../types/gameInfo';
import type { LiveSession } from '../../types/liveSession';
import type { GameRecord } from '../../types/record';
import type { Settings } from '../../types/settings';
import type { GamePlan } from './planGame';

interface LiveGameOptions {
  detection: BoardDetection;
  plan: GamePlan;
  info: GameInfo;
  intervalSec: number;
  settings: Settings;
  now: Date;
}

/** The record and the session of a game that has no move yet. */
export function createLiveGame({
  detection: { grid, board, ignoredReadings },
  plan: { boardSize, firstColor },
  info,
  intervalSec,
  settings,
  now,
}: LiveGameOptions): { record: GameRecord; session: LiveSession } {
  const live = {
    ...startRecording({ grid, board, firstColor }),
    ignoredReadings,
  };
  const record = applyRecordingToRecord(
    createRecord({ type: 'game', boardSize, info }, settings, now),
    live,
  );
  const session = createLiveSession(live, {
    id: record.id,
    recordId: record.id,
    intervalSec,
    isPaused: false,
  });
  return { record, session };
}
