import { z } from 'zod';
import { RULES } from './board';
import { countSchema, pointSchema } from './primitives';

export const scoreResultSchema = z.object({
  rules: z.enum(RULES),
  komi: z.number(),
  deadStones: z.array(pointSchema),
  blackTerritory: countSchema,
  whiteTerritory: countSchema,
  blackStones: countSchema,
  whiteStones: countSchema,
  blackPrisoners: countSchema,
  whitePrisoners: countSchema,
  blackTotal: z.number(),
  whiteTotal: z.number(),
  winner: z.enum(['B', 'W', 'draw']),
  margin: z.number().nonnegative(),
});

export type ScoreResult = z.infer<typeof scoreResultSchema>;
