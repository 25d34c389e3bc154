import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { PROFILES } from '../../../dev/simulation/profiles';
import { renderFrame } from '../../../dev/simulation/renderFrame';
import { createFrameScript } from '../../../dev/simulation/script';
import { parseBoard } from '../../../src/go/board';
import type { RecordingStart } from '../../../src/live/state';
import type { GridCorners, RgbaImage } from '../../../src/types/image';
import { boardSizeSchema, colorSchema } from '../../../src/types/primitives';
import { loadImage } from '../../support/loadImage';
import { readGame } from '../../support/readGame';
import { listPlayedStones, type Stone } from './compareMoves';

/** The frames of one game, with what set-up confirms and the true moves. */
export interface Sequence {
  id: string;
  /** The totals that the sequence counts toward. */
  groups: string[];
  expectedStones: Stone[];
  getStart(): RecordingStart;
  readFrames(): AsyncIterable<RgbaImage>;
}

const recordedEntrySchema = z.object({
  id: z.string(),
  kind: z.string(),
  boardSize: boardSizeSchema,
  frameCount: z.int(),
  gridCorners: z.array(z.tuple([z.number(), z.number()])).length(4),
  initialRows: z.array(z.string()),
  moves: z
    .array(z.object({ color: colorSchema, x: z.int(), y: z.int() }))
    .min(1),
  tags: z.array(z.string()).default([]),
  source: z.object({ repo: z.string() }).optional(),
});
const gameEntrySchema = z.object({ file: z.string() });
const manifestSchema = z.array(z.union([recordedEntrySchema, gameEntrySchema]));

function createRecordedSequence(
  entry: z.infer<typeof recordedEntrySchema>,
  directory: string,
): Sequence {
  const { id, boardSize, moves, source, tags } = entry;
  const corners = entry.gridCorners.map(([x, y]) => ({ x, y })) as GridCorners;
  return {
    id,
    groups: [
      ...(source ? [`source ${source.repo}`] : []),
      ...tags.map(tag => `tag ${tag}`),
    ],
    expectedStones: moves,
    getStart: () => ({
      grid: { corners, columnCount: boardSize, rowCount: boardSize },
      board: parseBoard(entry.initialRows.join('\n')),
      firstColor: moves[0].color,
    }),
    async *readFrames() {
      for (let index = 0; index < entry.frameCount; index++) {
        const fileName = `${String(index).padStart(4, '0')}.jpg`;
        const image = await loadImage(path.join(directory, id, fileName));
        yield image;
        // A move needs two frames that agree, as a camera would take them.
        if (entry.kind === 'photo-per-move') {
          yield image;
        }
      }
    },
  };
}

/** Renders a game in each profile; `seed` chooses its scene and its timing. */
function listRenderedSequences(filePath: string, seed: number): Sequence[] {
  const game = readGame(filePath);
  return Object.entries(PROFILES).map(([profileName, profile]) => {
    const frames = createFrameScript({ ...game, profile, seed });
    const { width, height } = profile;
    const settings = { seed, width, height, difficulty: 'varied' as const };
    return {
      id: `${path.parse(filePath).name}-${profileName}`,
      groups: [`profile ${profileName}`],
      expectedStones: listPlayedStones(game.moves),
      getStart: () => ({
        grid: renderFrame(frames[0], settings).grid,
        board: game.setup,
        firstColor: game.moves[0].color,
      }),
      async *readFrames() {
        for (const frame of frames) {
          yield renderFrame(frame, settings).image;
        }
      },
    };
  });
}

/** Reads a manifest of recorded frames, or of SGF games to render. */
export function listSequences(manifestPath: string): Sequence[] {
  const directory = path.dirname(manifestPath);
  return manifestSchema
    .parse(JSON.parse(readFileSync(manifestPath, 'utf8')))
    .flatMap((entry, index) =>
      'id' in entry
        ? createRecordedSequence(entry, directory)
        : listRenderedSequences(path.join(directory, entry.file), index + 1),
    );
}
