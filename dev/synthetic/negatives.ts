import type { RgbaImage } from '../../src/types/image';
import type { ImageSize } from '../../src/vision/geometry';
import { createTableMaterial, type Material } from './board/materials';
import { drawTable } from './board/surroundings';
import { createCamera, createPlane, type PinholeCamera } from './camera';
import { createRandom, type Random } from './random';
import { createCanvas } from './raster/canvas';
import { createRandomColor, jitterColor, type Rgb } from './raster/color';
import { CLEAN_PHOTO_STYLE, photographCanvas } from './raster/photograph';
import { drawLine, fillRectangle, type Surface } from './raster/shapes';
import { createRandomText, drawText } from './raster/text';

export const NEGATIVE_KINDS = [
  'noise',
  'flat',
  'table',
  'graphPaper',
  'chessBoard',
  'textPage',
] as const;
export type NegativeKind = (typeof NEGATIVE_KINDS)[number];

interface NegativeContext extends Surface {
  camera: PinholeCamera;
  random: Random;
  tableMaterial?: Material;
}

/** The camera frames a square of this side. */
const VIEW_SIZE = 24;
const PAGE = { left: -8, top: -8, right: 32, bottom: 32 };
const PAPER_COLOR: Rgb = [238, 236, 228];
const CHESS_SQUARE_COUNT = 8;

function drawNoise({ canvas, random }: NegativeContext): void {
  canvas.data.forEach((_, offset) => {
    canvas.data[offset] = random.getFloat(0, 255);
  });
}

function drawBareTable(context: NegativeContext): void {
  drawTable(
    context,
    context.tableMaterial ?? createTableMaterial(context.random),
    0,
  );
}

function drawGraphPaper(context: NegativeContext): void {
  const { random } = context;
  const spacing = random.getFloat(0.5, 1.2);
  const color = jitterColor(random, [110, 140, 170], 0.3);
  const pen = { color, width: random.getFloat(0.03, 0.07) };
  const { left: start, right: end } = PAGE;
  fillRectangle(context, PAGE, { color: PAPER_COLOR });
  for (let offset = start; offset <= end; offset += spacing) {
    drawLine(context, { x: offset, y: start }, { x: offset, y: end }, pen);
    drawLine(context, { x: start, y: offset }, { x: end, y: offset }, pen);
  }
}

function drawChessBoard(context: NegativeContext): void {
  const { random } = context;
  const colors = [
    jitterColor(random, [232, 214, 180], 0.08),
    jitterColor(random, [90, 66, 44], 0.5),
  ];
  const side = VIEW_SIZE / CHESS_SQUARE_COUNT;
  drawBareTable(context);
  for (let row = 0; row < CHESS_SQUARE_COUNT; row++) {
    for (let column = 0; column < CHESS_SQUARE_COUNT; column++) {
      const left = column * side;
      const top = row * side;
      fillRectangle(
        context,
        { left, top, right: left + side, bottom: top + side },
        { color: colors[(row + column) % 2] },
      );
    }
  }
}

function drawTextPage(context: NegativeContext): void {
  const { random } = context;
  const height = random.getFloat(0.35, 0.8);
  const style = { color: [30, 30, 30] as const, width: height / 8, height };
  fillRectangle(context, PAGE, { color: PAPER_COLOR });
  for (let y = 0; y < VIEW_SIZE; y += height * 2) {
    const text = createRandomText(random, Math.floor(VIEW_SIZE / height));
    drawText(context, text, { x: VIEW_SIZE / 2, y }, style);
  }
}

const DRAW_FUNCTIONS: Record<
  NegativeKind,
  ((context: NegativeContext) => void) | null
> = {
  noise: drawNoise,
  flat: null,
  table: drawBareTable,
  graphPaper: drawGraphPaper,
  chessBoard: drawChessBoard,
  textPage: drawTextPage,
};

/** Renders an image that holds no Go board; `tableMaterial` defaults to a random one. */
export function renderNegativeScene(
  options: ImageSize & {
    kind: NegativeKind;
    seed: number;
    tableMaterial?: Material;
  },
): RgbaImage {
  const random = createRandom(options.seed);
  const canvas = createCanvas(options, createRandomColor(random));
  const camera = createCamera(
    { left: 0, top: 0, right: VIEW_SIZE, bottom: VIEW_SIZE },
    {
      tilt: random.getFloat(0, 0.4),
      azimuth: random.getGaussian(0.08),
      roll: 0,
      distance: 2.5,
      fill: random.getFloat(0.85, 1),
      offset: { x: 0, y: 0 },
    },
    options,
  );
  DRAW_FUNCTIONS[options.kind]?.({
    ...createPlane(canvas, camera),
    camera,
    random,
    tableMaterial: options.tableMaterial,
  });
  return photographCanvas(canvas, CLEAN_PHOTO_STYLE);
}
