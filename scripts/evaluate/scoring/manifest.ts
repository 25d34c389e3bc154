import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { parseBoard } from '../../../src/go/board';
import { countScore } from '../../../src/go/scoring';
import type { Board, Point, Rules } from '../../../src/types/board';
import type { ScoreResult } from '../../../src/types/score';

const entrySchema = z.object({
  id: z.string(),
  rows: z.array(z.string()),
  deadStones: z.array(z.tuple([z.int(), z.int()])),
  komi: z.number(),
  blackPrisoners: z.int().nullable(),
  whitePrisoners: z.int().nullable(),
  /** Results with `deadStones` removed; absent or null when unknown. */
  expected: z
    .object({ area: z.string(), territory: z.string().nullable() })
    .optional(),
  tags: z.array(z.string()),
  source: z.object({ repo: z.string() }),
});

export type ScoringEntry = z.infer<typeof entrySchema>;

export async function readManifest(
  manifestPath: string,
): Promise<ScoringEntry[]> {
  const text = await readFile(manifestPath, 'utf8');
  return z.array(entrySchema).parse(JSON.parse(text));
}

export function getBoard(entry: ScoringEntry): Board {
  return parseBoard(entry.rows.join('\n'));
}

export function getLabeledDeadStones(entry: ScoringEntry): Point[] {
  return entry.deadStones.map(([x, y]) => ({ x, y }));
}

export function toCoordinatePairs(
  points: readonly Point[],
): [number, number][] {
  return points.map(({ x, y }) => [x, y]);
}

export function scoreEntry(
  entry: ScoringEntry,
  deadStones: readonly Point[],
  rules: Rules,
): ScoreResult {
  return countScore({
    board: getBoard(entry),
    deadStones,
    rules,
    komi: entry.komi,
    captures: { B: entry.blackPrisoners ?? 0, W: entry.whitePrisoners ?? 0 },
  }).score;
}
