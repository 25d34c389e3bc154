import { z } from 'zod';
import {
  boardSizeSchema,
  countSchema,
  regionSchema,
  timestampSchema,
} from './primitives';
import { RECORD_TYPES } from './record';

/** What the Library needs to list and search a record. */
export const recordSummarySchema = z.object({
  id: z.string().min(1),
  type: z.enum(RECORD_TYPES),
  boardSize: boardSizeSchema.nullable(),
  region: regionSchema.nullable(),
  createdAt: timestampSchema,
  blackName: z.string(),
  blackRank: z.string(),
  whiteName: z.string(),
  whiteRank: z.string(),
  event: z.string(),
  comment: z.string(),
  result: z.string(),
  moveCount: countSchema,
  /** The main position, as `formatBoard` writes it. */
  boardText: z.string().regex(/^[XO.\n]+$/),
});

export type RecordSummary = z.infer<typeof recordSummarySchema>;
