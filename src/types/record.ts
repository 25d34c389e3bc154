import { z } from 'zod';
import { PROBLEM_BOARD_SIZE, type Point } from './board';
import { gameInfoSchema } from './gameInfo';
import {
  boardSizeSchema,
  colorSchema,
  countSchema,
  gridSchema,
  pointChangeSchema,
  pointSchema,
  regionSchema,
  timestampSchema,
} from './primitives';
import { scoreResultSchema } from './score';

export const RECORD_TYPES = ['game', 'position', 'problem'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const moveSchema = z.object({
  /** 0-based index in `GameRecord.moves`. */
  index: countSchema,
  color: colorSchema,
  /** Null for a pass. */
  point: pointSchema.nullable(),
  captured: z.array(pointSchema),
  /** Relative to the documents directory. */
  photoUri: z.string().nullable(),
  timestamp: timestampSchema,
  /** True when live recording inferred the order of this move. */
  isOrderGuessed: z.boolean(),
  /** Board edits after this move that no sequence of moves expresses. */
  corrections: z.array(pointChangeSchema),
});

const recordFieldsSchema = z.object({
  id: z.string().min(1),
  type: z.enum(RECORD_TYPES),
  /** Null for a problem, whose points are 19×19 coordinates inside `region`. */
  boardSize: boardSizeSchema.nullable(),
  region: regionSchema.nullable(),
  setupBlack: z.array(pointSchema),
  setupWhite: z.array(pointSchema),
  /** The side to move in the setup position. */
  toMove: colorSchema,
  /** The moves of a game, or the solution line of a problem. */
  moves: z.array(moveSchema),
  /** Relative to the documents directory; null for a position entered by hand. */
  photoUri: z.string().nullable(),
  /** Where the board lies in the photo. */
  grid: gridSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  info: gameInfoSchema,
  score: scoreResultSchema.nullable(),
});

export type Move = z.infer<typeof moveSchema>;
export type GameRecord = z.infer<typeof recordFieldsSchema>;

function arePointsOnBoard(record: GameRecord): boolean {
  const boardSize = record.boardSize ?? PROBLEM_BOARD_SIZE;
  const isOnBoard = ({ x, y }: Point): boolean =>
    x < boardSize && y < boardSize;
  const isMoveOnBoard = ({ point, captured, corrections }: Move): boolean =>
    (point === null || isOnBoard(point)) &&
    captured.every(isOnBoard) &&
    corrections.every(change => isOnBoard(change.point));
  return (
    record.setupBlack.every(isOnBoard) &&
    record.setupWhite.every(isOnBoard) &&
    record.moves.every(isMoveOnBoard)
  );
}

export const gameRecordSchema = recordFieldsSchema.refine(arePointsOnBoard, {
  message: 'every coordinate must be less than boardSize',
});
