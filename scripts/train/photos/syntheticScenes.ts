import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createRandom,
  createRandomPosition,
  renderBoardScene,
  renderNegativeScene,
} from '../../../dev/synthetic';
import { formatBoard } from '../../../src/go/board';
import type { RgbaImage } from '../../../src/types/image';
import type { ImageEntry } from '../../support/imageManifest';
import { openImage } from '../../support/loadImage';
import { OCCLUDED_SYMBOL, TRAINING_NEGATIVE_KINDS } from '../scenes';
import { createTrainingStyle } from './trainingStyles';

const BOARD_SCENE_COUNT = 2200;
const NEGATIVE_SCENE_COUNT = 60;
const STYLE_STREAM = 1000;
/** Small boards dominate because they give more styles for the same rendering time. */
const WEIGHTED_BOARD_SIZES = [9, 9, 13, 13, 19];
const HAND_SIDES = ['bottom', 'top', 'left', 'right'] as const;

interface RenderedScene {
  image: RgbaImage;
  labels: Omit<ImageEntry, 'id' | 'file'>;
}

function renderBoard(seed: number): RenderedScene {
  const random = createRandom(seed, STYLE_STREAM);
  const size = random.pickItem(WEIGHTED_BOARD_SIZES);
  const density = random.getFloat(0.03, 0.85);
  const board = createRandomPosition({ seed, columnCount: size, density });
  const side = Math.round((size + 3) * random.getFloat(22, 40));
  const hand = {
    point: { x: random.getFloat(0, size), y: random.getFloat(0, size) },
    side: random.pickItem(HAND_SIDES),
    seed,
  };
  const { image, grid, occludedPoints } = renderBoardScene({
    board,
    seed,
    width: side,
    height: side,
    style: createTrainingStyle(random),
    hand: random.getBoolean(0.18) ? hand : undefined,
  });
  const symbols = formatBoard(board)
    .split('\n')
    .map(row => [...row]);
  for (const { x, y } of occludedPoints) {
    symbols[y][x] = OCCLUDED_SYMBOL;
  }
  return {
    image,
    labels: {
      mode: 'full',
      rows: symbols.map(row => row.join('')),
      gridCorners: grid.corners.map(({ x, y }) => [x, y]),
    },
  };
}

function renderNegative(seed: number): RenderedScene {
  const kind = TRAINING_NEGATIVE_KINDS[seed % TRAINING_NEGATIVE_KINDS.length];
  const image = renderNegativeScene({ kind, seed, width: 400, height: 400 });
  return { image, labels: { mode: 'none', tags: [kind] } };
}

/** Renders the synthetic scenes into `outputDirectory` once, and returns their manifest path. */
export async function prepareSyntheticScenes(
  outputDirectory: string,
): Promise<string> {
  const manifestPath = path.join(outputDirectory, 'manifest.json');
  if (existsSync(manifestPath)) {
    return manifestPath;
  }
  console.log(`rendering synthetic scenes into ${outputDirectory}`);
  await mkdir(outputDirectory, { recursive: true });
  const entries: ImageEntry[] = [];
  for (let seed = 0; seed < BOARD_SCENE_COUNT + NEGATIVE_SCENE_COUNT; seed++) {
    const { image, labels } =
      seed < BOARD_SCENE_COUNT ? renderBoard(seed) : renderNegative(seed);
    const id = `synthetic-${seed}`;
    const file = `${id}.jpg`;
    await openImage(image)
      .removeAlpha()
      .jpeg({ quality: createRandom(seed).getInteger(55, 95) })
      .toFile(path.join(outputDirectory, file));
    entries.push({ id, file, ...labels });
  }
  await writeFile(manifestPath, JSON.stringify(entries));
  return manifestPath;
}
