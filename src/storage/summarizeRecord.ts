import { formatBoard } from '../go/board';
import { getMainBoard } from '../go/replay';
import type { GameRecord } from '../types/record';
import type { RecordSummary } from '../types/recordSummary';

export function summarizeRecord(record: GameRecord): RecordSummary {
  const { info } = record;
  return {
    id: record.id,
    type: record.type,
    boardSize: record.boardSize,
    region: record.region,
    createdAt: record.createdAt,
    blackName: info.blackName,
    blackRank: info.blackRank,
    whiteName: info.whiteName,
    whiteRank: info.whiteRank,
    event: info.event,
    comment: info.comment,
    result: info.result,
    moveCount: record.moves.length,
    boardText: formatBoard(getMainBoard(record)),
  };
}
