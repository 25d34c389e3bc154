import {
  PROBLEM_BOARD_SIZE,
  type Board,
  type Corner,
  type Point,
} from '../../../src/types/board';
import type { Grid, RgbaImage } from '../../../src/types/image';
import type { ImageSize } from '../../../src/vision/geometry';
import { createCamera, projectWorldPoint, type Viewpoint } from '../camera';
import { createRandom, type Random } from '../random';
import { binarizeCanvas } from '../raster/binarize';
import { createCanvas } from '../raster/canvas';
import {
  blurCanvas,
  CLEAN_PHOTO_STYLE,
  createPhotoStyle,
  photographCanvas,
  type PhotoStyle,
} from '../raster/photograph';
import type { Rectangle, Surface } from '../raster/shapes';
import { locateGrid, type SceneOptions } from '../scene';
import { drawDiagram, getExtent, type Edges } from './drawDiagram';
import { drawPageContent, drawShowThrough } from './page';
import type { Sheet } from './sheet';
import {
  CLEAN_DIAGRAM_STYLE,
  createDiagramStyle,
  type DiagramStyle,
  type Medium,
} from './style';

export interface DiagramSceneOptions extends SceneOptions {
  /** The visible region, 2 to 19 lines each way. */
  board: Board;
  corner: Corner;
  /** Draws all four edges, as for a 9×9 or 13×13 board. */
  isWholeBoard?: boolean;
  medium?: Medium;
  /** How far the page sags at the diagram's side, as a fraction of its width. */
  curvature?: number;
  /** Replaces parts of the seeded style. */
  style?: Partial<DiagramStyle>;
}

export interface DiagramScene {
  image: RgbaImage;
  grid: Grid;
  edges: Edges;
  /** Maps grid coordinates to pixels, following the curve of the page. */
  projectToPixels(point: Point): Point;
}

/** Repeated in proportion to how often each is drawn. */
export const MEDIA: Medium[] = [
  'photo',
  'photo',
  'photo',
  'photo',
  'scan',
  'bilevelScan',
  'ebook',
  'screenshot',
  'screenshot',
];
const MAX_CURVATURE = 0.22;

const CLEAN_VIEWPOINT: Viewpoint = {
  tilt: 0.14,
  azimuth: 0.02,
  roll: 0,
  distance: 3,
  fill: 0.78,
  offset: { x: 0, y: 0 },
};

const FLAT_PHOTO_STYLE: PhotoStyle = {
  ...CLEAN_PHOTO_STYLE,
  gradient: { x: 0, y: 0 },
  vignette: 0,
  noiseLevel: 0,
};

function getEdges({ board, corner, isWholeBoard }: DiagramSceneOptions): Edges {
  const isFullWidth = isWholeBoard || board[0].length === PROBLEM_BOARD_SIZE;
  const isFullHeight = isWholeBoard || board.length === PROBLEM_BOARD_SIZE;
  return {
    left: isFullWidth || corner.endsWith('l'),
    right: isFullWidth || corner.endsWith('r'),
    top: isFullHeight || corner.startsWith('t'),
    bottom: isFullHeight || corner.startsWith('b'),
  };
}

function createViewpoint(
  random: Random,
  medium: Medium,
  { hasNeighbors }: DiagramStyle,
): Viewpoint {
  const isTopDown = medium !== 'photo';
  const isDigital = medium === 'ebook' || medium === 'screenshot';
  const fill = random.getBoolean()
    ? random.getFloat(0.85, 1.02)
    : random.getFloat(0.45, 0.85);
  // Among neighbors, the diagram must stay the central one.
  const maxOffset = hasNeighbors ? 0.12 : 0.9;
  return {
    tilt: isTopDown ? 0 : Math.min(0.7, Math.abs(random.getGaussian(0.3))),
    azimuth: isDigital ? 0 : random.getGaussian(isTopDown ? 0.015 : 0.08),
    roll: 0,
    distance: random.getFloat(2.5, 5),
    fill: isTopDown ? fill : fill * 0.94,
    offset: {
      x: random.getFloat(-maxOffset, maxOffset),
      y: random.getFloat(-maxOffset, maxOffset),
    },
  };
}

function createMediumPhotoStyle(random: Random, medium: Medium): PhotoStyle {
  const photo = createPhotoStyle(random);
  if (medium === 'photo') {
    const { glare, exposure, blurPassCount } = photo;
    return {
      ...photo,
      exposure: exposure * 0.85,
      glare: glare && { ...glare, strength: glare.strength * 0.6 },
      blurPassCount: blurPassCount * 0.7,
      noiseLevel: photo.noiseLevel * 0.5,
    };
  }
  return {
    ...FLAT_PHOTO_STYLE,
    exposure: medium === 'scan' ? random.getFloat(0.9, 1.15) : 1,
    noiseLevel: medium === 'scan' ? photo.noiseLevel * 0.4 : 0,
    blurPassCount: random.getFloat(0, 0.8),
  };
}

/** The page falls away toward the spine, which lies on the side of the sign of `curvature`. */
function createPageProjection(
  subject: Rectangle,
  view: ImageSize & { viewpoint: Viewpoint; curvature: number },
): Surface['toPixel'] {
  const { viewpoint, curvature } = view;
  const camera = createCamera(subject, viewpoint, view);
  const width = subject.right - subject.left;
  const centerX = (subject.left + subject.right) / 2;
  return (x, y) => {
    const towardSpine = (Math.sign(curvature) * (x - centerX)) / width;
    const bend = Math.min(1.2, Math.max(0, towardSpine + 0.5));
    const sag = Math.abs(curvature) * width * bend ** 3;
    const shortening =
      0.9 * curvature * Math.abs(curvature) * width * bend ** 5;
    return projectWorldPoint(camera, { x: x - shortening, y, z: -sag });
  };
}

/** Binarizes at a threshold between the paper and the thinnest lines. */
function simulateBilevelScan({ canvas, toPixel, style, random }: Sheet): void {
  const cellSize = toPixel(1, 0).x - toPixel(0, 0).x;
  const lineDarkness =
    (255 - style.lineColor[1]) * Math.min(1, (style.lineWidth * cellSize) / 2);
  blurCanvas(canvas, 0.7);
  binarizeCanvas(canvas, {
    threshold:
      Math.max(255 - style.paperColor[1], 20) +
      lineDarkness * random.getFloat(0.3, 0.6),
    grainSize: cellSize * random.getFloat(0.05, 0.15),
  });
}

/** Renders a diagram in a book or on a screen. */
export function renderDiagramScene(options: DiagramSceneOptions): DiagramScene {
  const { board, seed, difficulty = 'clean' } = options;
  const random = createRandom(seed);
  const isVaried = difficulty === 'varied';
  const medium =
    options.medium ?? (isVaried ? random.pickItem(MEDIA) : 'photo');
  const style = {
    ...(isVaried ? createDiagramStyle(random, medium) : CLEAN_DIAGRAM_STYLE),
    ...options.style,
  };
  const isCurved = isVaried && medium === 'photo' && random.getBoolean(0.6);
  const diagram = { board, edges: getEdges(options) };
  const canvas = createCanvas(options, style.paperColor);
  const toPixel = createPageProjection(
    getExtent(diagram, style, style.margin),
    {
      ...canvas,
      viewpoint: isVaried
        ? createViewpoint(random, medium, style)
        : CLEAN_VIEWPOINT,
      curvature:
        options.curvature ??
        (isCurved ? random.getFloat(-MAX_CURVATURE, MAX_CURVATURE) : 0),
    },
  );
  const sheet = { canvas, toPixel, style, random };

  if (
    isVaried &&
    (medium === 'photo' || medium === 'scan') &&
    random.getBoolean(0.4)
  ) {
    drawShowThrough(sheet, diagram);
  }
  if (isVaried) {
    drawPageContent(sheet, diagram);
  }
  drawDiagram(sheet, diagram);
  if (medium === 'bilevelScan') {
    simulateBilevelScan(sheet);
  }
  return {
    image: photographCanvas(
      canvas,
      isVaried ? createMediumPhotoStyle(random, medium) : CLEAN_PHOTO_STYLE,
    ),
    grid: locateGrid(sheet, board, style.cellHeight),
    edges: diagram.edges,
    projectToPixels: ({ x, y }) => toPixel(x, y * style.cellHeight),
  };
}
