import { z } from 'zod';
import { RULES } from './board';
import { countSchema } from './primitives';

/** Text limits, in Unicode code points. */
export const TEXT_LIMITS = { name: 40, rank: 8, event: 60, comment: 500 };
export const MAX_HANDICAP = 9;
export const MAX_KOMI = 361;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine(text => countCodePoints(text) <= maxLength, {
    message: `text must have at most ${maxLength} code points`,
  });
}

export const komiSchema = z.number().min(-MAX_KOMI).max(MAX_KOMI);

export const gameInfoSchema = z.object({
  blackName: createTextSchema(TEXT_LIMITS.name),
  blackRank: createTextSchema(TEXT_LIMITS.rank),
  whiteName: createTextSchema(TEXT_LIMITS.name),
  whiteRank: createTextSchema(TEXT_LIMITS.rank),
  komi: komiSchema,
  rules: z.enum(RULES),
  /** The user's calendar date, as YYYY-MM-DD. */
  date: z.iso.date(),
  event: createTextSchema(TEXT_LIMITS.event),
  /** An SGF `RE` value, or empty. */
  result: z.string(),
  /** Stones captured by Black. */
  capturesBlack: countSchema,
  /** Stones captured by White. */
  capturesWhite: countSchema,
  handicap: z.int().min(0).max(MAX_HANDICAP),
  comment: createTextSchema(TEXT_LIMITS.comment),
});

export type GameInfo = z.infer<typeof gameInfoSchema>;
