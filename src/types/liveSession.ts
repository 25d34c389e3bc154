import { z } from 'zod';
import {
  colorSchema,
  countSchema,
  gridSchema,
  pointChangeSchema,
} from './primitives';
import { moveSchema } from './record';
import { intervalSecSchema } from './settings';

export const liveSessionSchema = z.object({
  id: z.string().min(1),
  /** The record that holds the setup and the committed moves. */
  recordId: z.string().min(1),
  intervalSec: intervalSecSchema,
  state: z.enum(['watching', 'paused', 'unclear', 'finished']),
  /** The position after the committed moves, indexed `[y][x]`. */
  lastStableBoard: z.array(z.array(colorSchema.nullable())),
  /** Consecutive frames that have not confirmed `lastStableBoard`. */
  pendingFrames: countSchema,
  grid: gridSchema,
  /** Moves that await acceptance and follow the first `keptMoveCount` of the record. */
  proposal: z
    .object({ keptMoveCount: countSchema, moves: z.array(moveSchema) })
    .nullable(),
  /** Camera readings that are known to differ from `lastStableBoard`. */
  ignoredReadings: z.array(pointChangeSchema),
});

export type LiveSession = z.infer<typeof liveSessionSchema>;
