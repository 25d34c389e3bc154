import { z } from 'zod';
import { RULES } from './board';
import { komiSchema } from './gameInfo';
import { boardSizeSchema } from './primitives';

export const MIN_INTERVAL_SEC = 2;
export const MAX_INTERVAL_SEC = 10;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'ja', 'ko', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const intervalSecSchema = z
  .int()
  .min(MIN_INTERVAL_SEC)
  .max(MAX_INTERVAL_SEC);

export const settingsSchema = z.object({
  defaultSize: boardSizeSchema,
  defaultKomi: komiSchema,
  defaultRules: z.enum(RULES),
  intervalSec: intervalSecSchema,
  cloudLinked: z.boolean(),
  analyticsOptOut: z.boolean(),
  appearance: z.enum(APPEARANCES),
  language: z.enum(['system', ...LANGUAGES]),
  hasSeenFramingTip: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultSize: 19,
  defaultKomi: 7.5,
  defaultRules: 'area',
  intervalSec: 4,
  cloudLinked: false,
  analyticsOptOut: false,
  appearance: 'system',
  language: 'system',
  hasSeenFramingTip: false,
};
