import { listPoints } from '../../../src/go/board';
import { COLORS, type Board, type Point } from '../../../src/types/board';
import type { Grid, RgbaImage } from '../../../src/types/image';
import {
  createCamera,
  createPlane,
  followObject,
  type Viewpoint,
} from '../camera';
import { createRandom } from '../random';
import { createCanvas } from '../raster/canvas';
import { scaleColor, type Rgb } from '../raster/color';
import { photographCanvas, type PhotoStyle } from '../raster/photograph';
import type { Rectangle } from '../raster/shapes';
import { locateGrid, type SceneOptions } from '../scene';
import { drawHand, isCovered, type Hand } from './hand';
import type { RenderContext } from './renderContext';
import { drawSlab, getOutline } from './slab';
import { drawEllipsoids, type Ellipsoid } from './stones';
import {
  createCleanBoardStyle,
  createVariedBoardStyle,
  type BoardStyle,
} from './style';
import {
  createPrisoners,
  createStone,
  drawSurroundings,
  drawTable,
} from './surroundings';

export interface BoardSceneOptions extends SceneOptions {
  /** A square position. */
  board: Board;
  hand?: Hand;
  /** Moves the board on the table, in cells. */
  boardShift?: Point;
  /** Turns the board about its center, in radians. */
  boardRotation?: number;
  /** Multiplies the scene's exposure. */
  exposure?: number;
  /** Multiplies the gain of each channel. */
  whiteBalance?: Rgb;
  noiseSeed?: number;
  /** What the camera frames, in cells from the top-left point. Defaults to the whole board. */
  subject?: Rectangle;
  /** Replaces parts of the seeded viewpoint. */
  viewpoint?: Partial<Viewpoint>;
  /** Replaces parts of the seeded style. */
  style?: Partial<BoardStyle>;
}

export interface BoardScene {
  image: RgbaImage;
  grid: Grid;
  /** The points that the hand or arm hides, wholly or in part. */
  occludedPoints: Point[];
}

const STYLE_STREAM = 1;
const SURROUNDINGS_STREAM = 2;
const PRISONERS_STREAM = 3;
const FIRST_STONE_STREAM = 4;
const MAX_STONE_OFFSET = 1 / 3;
/** A hand that comes within this many cells of a point hides it. */
const OCCLUSION_RADIUS = 0.25;

/** The frames of a game share their table and empty board, which take half the time. */
let lastBackground: { key: string; data: Float32Array } | null = null;

/** Each point has its own random stream, so a stone keeps its offset in later frames. */
function createStones(
  board: Board,
  style: BoardStyle,
  seed: number,
): Ellipsoid[] {
  return COLORS.flatMap(color =>
    listPoints(board, color).map(({ x, y }) => {
      const random = createRandom(
        seed,
        FIRST_STONE_STREAM + y * board.length + x,
      );
      const offsetX = random.getGaussian(style.stones.scatter);
      const offsetY = random.getGaussian(style.stones.scatter);
      const scale = Math.min(
        1,
        MAX_STONE_OFFSET / Math.hypot(offsetX, offsetY),
      );
      const stone = createStone(style, color, {
        x: x + offsetX * scale,
        y: y * style.cellHeight + offsetY * scale,
        z: 0,
      });
      return {
        ...stone,
        color: scaleColor(stone.color, random.getFloat(0.96, 1.03)),
        gloss: stone.gloss * random.getFloat(0.7, 1.2),
      };
    }),
  );
}

function addHand(
  context: RenderContext,
  hand: Hand,
  { board, cellHeight }: { board: Board; cellHeight: number },
): Point[] {
  const point = { x: hand.point.x, y: hand.point.y * cellHeight };
  const capsules = drawHand(context, { ...hand, point });
  const { toPixel } = createPlane(context.canvas, context.camera);
  return board
    .flatMap((row, y) => row.map((_, x) => ({ x, y })))
    .filter(({ x, y }) =>
      isCovered(
        capsules,
        toPixel(x, y * cellHeight),
        toPixel(x + OCCLUSION_RADIUS, y * cellHeight),
      ),
    );
}

function adjustPhotoStyle(
  photo: PhotoStyle,
  options: BoardSceneOptions,
): PhotoStyle {
  const { exposure = 1, whiteBalance = [1, 1, 1], noiseSeed } = options;
  const getGain = (channel: number): number =>
    photo.whiteBalance[channel] * whiteBalance[channel];
  return {
    ...photo,
    exposure: photo.exposure * exposure,
    whiteBalance: [getGain(0), getGain(1), getGain(2)],
    noiseSeed: noiseSeed ?? photo.noiseSeed,
  };
}

/** Renders a physical board. The seed alone fixes the table, board, light and camera. */
export function renderBoardScene(options: BoardSceneOptions): BoardScene {
  const { board, seed, difficulty = 'clean', hand } = options;
  const createStyle =
    difficulty === 'clean' ? createCleanBoardStyle : createVariedBoardStyle;
  const style = {
    ...createStyle(createRandom(seed, STYLE_STREAM)),
    ...options.style,
  };
  const { lighting, cellHeight } = style;
  const outline = getOutline(style, board.length);
  const canvas = createCanvas(options);
  const viewpoint = { ...style.viewpoint, ...options.viewpoint };
  const tableCamera = createCamera(
    options.subject ?? outline,
    viewpoint,
    options,
  );
  const camera = followObject(tableCamera, {
    pivot: {
      x: (outline.left + outline.right) / 2,
      y: (outline.top + outline.bottom) / 2,
    },
    shift: options.boardShift ?? { x: 0, y: 0 },
    rotation: options.boardRotation ?? 0,
  });
  const tableContext = { canvas, camera: tableCamera, lighting };
  const context = { canvas, camera, lighting };

  const backgroundKey = JSON.stringify([
    seed,
    style,
    tableCamera,
    camera,
    outline,
    canvas.width,
    canvas.height,
  ]);
  if (lastBackground?.key === backgroundKey) {
    canvas.data.set(lastBackground.data);
  } else {
    drawTable(tableContext, style.table, -style.thickness);
    drawSurroundings(tableContext, style, {
      outline,
      random: createRandom(seed, SURROUNDINGS_STREAM),
    });
    drawSlab(context, style, board.length);
    lastBackground = { key: backgroundKey, data: canvas.data.slice() };
  }
  drawEllipsoids(context, [
    ...createStones(board, style, seed),
    ...createPrisoners(style, {
      outline,
      random: createRandom(seed, PRISONERS_STREAM),
    }),
  ]);
  const occludedPoints = hand
    ? addHand(context, hand, { board, cellHeight })
    : [];
  return {
    image: photographCanvas(canvas, adjustPhotoStyle(style.photo, options)),
    grid: locateGrid(createPlane(canvas, camera), board, cellHeight),
    occludedPoints,
  };
}
