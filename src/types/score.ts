import { z } from 'zod';
import { RULES } from './board';
import { countSchema, pointSchema } from './primitives';

/** A count with every term of its explanation, so it needs no board. */
export const scoreResultSchema = z.object({
  rules: z.enum(RULES),
  komi: z.number(),
  deadStones: z.array(pointSchema),
  /** Surrounded points, including those under dead stones and seki eyes. */
  blackTerritory: countSchema,
  whiteTerritory: countSchema,
  /** Living stones; counted under area rules. */
  blackStones: countSchema,
  whiteStones: countSchema,
  /** Stones captured by this color during play; counted under territory rules. */
  blackPrisoners: countSchema,
  whitePrisoners: countSchema,
  /** Dead stones of this color; counted for its opponent under territory rules. */
  blackDeadStones: countSchema,
  whiteDeadStones: countSchema,
  /** Seki eye points subtracted from the total; 0 unless they are excluded. */
  blackSekiEyePoints: countSchema,
  whiteSekiEyePoints: countSchema,
  /** Points added to White's total; 0 under territory rules. */
  handicapCompensation: countSchema,
  blackTotal: z.number(),
  whiteTotal: z.number(),
  winner: z.enum(['B', 'W', 'draw']),
  margin: z.number().nonnegative(),
});

export type ScoreResult = z.infer<typeof scoreResultSchema>;
