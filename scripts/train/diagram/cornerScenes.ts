import {
  createRandom,
  createRandomPosition,
  renderBoardScene,
  renderDiagramScene,
  renderNegativeScene,
  type Random,
} from '../../../dev/synthetic';
import { MEDIA } from '../../../dev/synthetic/diagram/renderDiagramScene';
import { formatBoard } from '../../../src/go/board';
import { CORNERS, type Board } from '../../../src/types/board';
import type { RgbaImage } from '../../../src/types/image';
import { createPixelProjection } from '../../../src/vision/gridProjection';
import { ImagePyramid } from '../../../src/vision/imagePyramid';
import { loadImage, openImage } from '../../support/loadImage';
import { loadScenes, TRAINING_NEGATIVE_KINDS, type Scene } from '../scenes';
import { SCENE_COUNTS } from './settings';

export interface CornerScene extends Scene {
  /** Whether the left, right, top and bottom lines are edges of the board. */
  edges: boolean[];
  kind: 'diagram' | 'board' | 'photo' | 'negative';
  /** Points two or more cells outside the grid may belong to another diagram. */
  hasNeighbors: boolean;
}

export type CornerSceneSet = Record<CornerScene['kind'], CornerScene[]>;

const LAYOUT_STREAM = 2000;
/** Keeps training scenes apart from the small seeds that tests and benchmarks use. */
const FIRST_SEED = 1_000_000;
const ALL_EDGES = [true, true, true, true];
const NEGATIVE_SIZE = 320;
/** Image pixels for each cell; a diagram fills from half to all of its image. */
const MIN_CELL_SIZE = 17;
const MIN_BILEVEL_CELL_SIZE = 38;
const MAX_CELL_SIZE = 52;

/** Adds what a phone or scanner does to an image: a tone curve, sharpening and JPEG. */
async function simulateCameraProcessing(
  image: RgbaImage,
  random: Random,
): Promise<RgbaImage> {
  const gamma = 2 ** random.getGaussian(0.35);
  const toneCurve = Uint8Array.from(
    { length: 256 },
    (_, level) => 255 * (level / 255) ** gamma,
  );
  const data = image.data.map(level => toneCurve[level]);
  const pipeline = openImage({ ...image, data }).removeAlpha();
  if (random.getBoolean(0.25)) {
    pipeline.sharpen({ sigma: random.getFloat(0.6, 1.6) });
  }
  const quality = random.getInteger(35, 95);
  return loadImage(await pipeline.jpeg({ quality }).toBuffer());
}

function createPosition(
  random: Random,
  columnCount: number,
  rowCount: number,
): Board {
  return createRandomPosition({
    seed: random.getInteger(0, FIRST_SEED),
    columnCount,
    rowCount,
    density: random.getFloat(0.08, 0.65),
  });
}

/** Cuts the right and bottom off some images, as a cropped screenshot does. */
function cropImage(image: RgbaImage, random: Random): RgbaImage {
  const pickLength = (length: number): number =>
    random.getBoolean(0.2)
      ? Math.round(length * random.getFloat(0.65, 0.9))
      : length;
  const width = pickLength(image.width);
  const height = pickLength(image.height);
  const data = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    const start = y * image.width * 4;
    data.set(image.data.subarray(start, start + width * 4), y * width * 4);
  }
  return { width, height, data };
}

async function renderDiagram(seed: number): Promise<CornerScene> {
  const random = createRandom(seed, LAYOUT_STREAM);
  // Small regions give more styles and more border points for the same memory.
  const board = createPosition(
    random,
    random.getInteger(2, 10),
    random.getInteger(3, 10),
  );
  const medium = random.pickItem(MEDIA);
  const minCellSize =
    medium === 'bilevelScan' ? MIN_BILEVEL_CELL_SIZE : MIN_CELL_SIZE;
  const cellSize =
    minCellSize * (MAX_CELL_SIZE / minCellSize) ** random.getFloat();
  const hasNeighbors = random.getBoolean(0.25);
  const { image, edges, projectToPixels } = renderDiagramScene({
    board,
    corner: random.pickItem(CORNERS),
    isWholeBoard: random.getBoolean(0.15),
    seed,
    width: Math.round((board[0].length + 2) * cellSize),
    height: Math.round((board.length + 2) * cellSize),
    difficulty: 'varied',
    medium,
    style: { hasNeighbors },
  });
  return {
    id: `diagram-${seed}`,
    kind: 'diagram',
    pyramid: new ImagePyramid(
      await simulateCameraProcessing(cropImage(image, random), random),
    ),
    rows: formatBoard(board).split('\n'),
    projectToPixels,
    edges: [edges.left, edges.right, edges.top, edges.bottom],
    hasNeighbors,
  };
}

async function renderBoardCorner(seed: number): Promise<CornerScene> {
  const random = createRandom(seed, LAYOUT_STREAM);
  const board = createPosition(random, 13, 13);
  const span = random.getFloat(5, 9);
  const side = Math.round((span + 2) * random.getFloat(24, 42));
  const { image, grid } = renderBoardScene({
    board,
    seed,
    width: side,
    height: side,
    difficulty: 'varied',
    subject: { left: -2, top: -2, right: span, bottom: span },
    viewpoint: { tilt: random.getFloat(0, 0.7), distance: 3.5, fill: 1 },
  });
  return {
    id: `board-${seed}`,
    kind: 'board',
    pyramid: new ImagePyramid(await simulateCameraProcessing(image, random)),
    rows: formatBoard(board).split('\n'),
    projectToPixels: createPixelProjection(grid, image),
    edges: ALL_EDGES,
    hasNeighbors: false,
  };
}

async function renderNegativeImage(seed: number): Promise<CornerScene> {
  const random = createRandom(seed, LAYOUT_STREAM);
  const kind = random.pickItem(TRAINING_NEGATIVE_KINDS);
  const image = renderNegativeScene({
    kind,
    seed,
    width: NEGATIVE_SIZE,
    height: NEGATIVE_SIZE,
  });

  return {
    id: `${kind}-${seed}`,
    kind: 'negative',
    pyramid: new ImagePyramid(await simulateCameraProcessing(image, random)),
    rows: [],
    projectToPixels: point => point,
    edges: ALL_EDGES,
    hasNeighbors: false,
  };
}

async function renderScenes(
  count: number,
  renderScene: (seed: number) => Promise<CornerScene>,
): Promise<CornerScene[]> {
  const scenes: CornerScene[] = [];
  for (let index = 0; index < count; index++) {
    scenes.push(await renderScene(FIRST_SEED + index));
  }
  return scenes;
}

/** Renders the synthetic scenes and loads the photos of `manifestPath`. */
export async function loadCornerScenes(
  manifestPath: string,
): Promise<CornerSceneSet> {
  const photos = await loadScenes(manifestPath);
  return {
    diagram: await renderScenes(SCENE_COUNTS.diagrams, renderDiagram),
    board: await renderScenes(SCENE_COUNTS.boards, renderBoardCorner),
    negative: await renderScenes(SCENE_COUNTS.negatives, renderNegativeImage),
    photo: photos.map(scene => ({
      ...scene,
      kind: 'photo',
      edges: ALL_EDGES,
      hasNeighbors: false,
    })),
  };
}
