import { pickWoodColor } from '../board/materials';
import type { Random } from '../random';
import {
  createRandomColor,
  jitterColor,
  mixColors,
  scaleColor,
  WHITE_RGB,
  type Rgb,
} from '../raster/color';
import type { TextStyle } from '../raster/text';

/** The source of the image; a bilevel scan has only black and white. */
export type Medium = 'photo' | 'scan' | 'bilevelScan' | 'ebook' | 'screenshot';

/** Lengths are in cell widths. */
export interface DiagramStyle {
  paperColor: Rgb;
  /** A panel of this color lies behind the grid. */
  boardColor: Rgb | null;
  margin: number;
  inkColor: Rgb;
  lineColor: Rgb;
  lineWidth: number;
  edgeLineWidth: number;
  /** How far lines run past the last line of an open side. */
  stubLength: number;
  cellHeight: number;
  starRadius: number;
  stoneRadius: number;
  outlineWidth: number;
  whiteStoneColor: Rgb;
  /** Apps draw stones with highlights and shadows; 0 is flat. */
  stoneShading: number;
  font: Omit<TextStyle, 'color'>;
  hasCoordinates: boolean;
  /** Distance from the edges to a box around the diagram. */
  boxDistance: number | null;
  /** Whether other diagrams may share the page. */
  hasNeighbors: boolean;
  /** Fractions of the points that carry each annotation. */
  numberedRatio: number;
  markedRatio: number;
  labeledRatio: number;
  pencilledRatio: number;
}

export const CLEAN_DIAGRAM_STYLE: DiagramStyle = {
  paperColor: [244, 240, 230],
  boardColor: null,
  margin: 0.7,
  inkColor: [28, 26, 26],
  lineColor: [40, 38, 38],
  lineWidth: 0.035,
  edgeLineWidth: 0.08,
  stubLength: 0.45,
  cellHeight: 1,
  starRadius: 0.09,
  stoneRadius: 0.48,
  outlineWidth: 0.04,
  whiteStoneColor: [244, 240, 230],
  stoneShading: 0,
  font: { height: 0.5, width: 0.06 },
  hasCoordinates: false,
  boxDistance: null,
  hasNeighbors: false,
  numberedRatio: 0,
  markedRatio: 0,
  labeledRatio: 0,
  pencilledRatio: 0,
};

function createPrintStyle(random: Random, medium: Medium): DiagramStyle {
  const paperColor =
    medium === 'ebook'
      ? WHITE_RGB
      : mixColors([246, 246, 246], [226, 206, 168], random.getFloat() ** 2);
  const inkColor = scaleColor([70, 68, 68], random.getFloat());
  const lineWidth = 0.016 * 4.5 ** random.getFloat();
  const isClosed = random.getBoolean(0.08);
  const edgeRatio =
    isClosed || random.getBoolean(0.7)
      ? random.getFloat(isClosed ? 2.2 : 1.3, 3.5)
      : 1;
  const tint = random.getBoolean()
    ? mixColors(pickWoodColor(random), WHITE_RGB, random.getFloat(0, 0.6))
    : jitterColor(random, scaleColor(paperColor, 0.88), 0.1);
  const hasPanel = medium !== 'bilevelScan' && random.getBoolean(0.12);
  const pickRatio = (probability: number, max: number): number =>
    random.getBoolean(probability) ? random.getFloat(0, max) : 0;
  return {
    paperColor,
    boardColor: hasPanel ? tint : null,
    margin: random.getFloat(0.5, 1.2),
    inkColor,
    lineColor: mixColors(inkColor, paperColor, pickRatio(0.4, 0.4)),
    lineWidth,
    edgeLineWidth: Math.min(0.16, lineWidth * edgeRatio),
    stubLength: isClosed
      ? 0
      : random.getFloat(
          0.18,
          random.pickItem([0.55, 0.55, 0.75, hasPanel ? 0.8 : 1]),
        ),
    cellHeight: random.getBoolean(0.7) ? 1 : random.getFloat(0.96, 1.1),
    starRadius: random.getFloat(0.04, 0.15),
    stoneRadius: random.getFloat(random.pickItem([0.39, 0.46, 0.46]), 0.515),
    outlineWidth: Math.min(0.09, lineWidth * random.getFloat(0.7, 2)),
    whiteStoneColor: paperColor,
    stoneShading: hasPanel ? pickRatio(0.4, 1) : 0,
    font: {
      height: random.getFloat(0.4, 0.68),
      width: random.getFloat(0.04, 0.125),
      aspectRatio: random.getFloat(0.42, 0.66),
      slant: pickRatio(0.2, 0.25),
    },
    hasCoordinates: random.getBoolean(0.12),
    boxDistance: random.getBoolean(0.08) ? random.getFloat(0.12, 0.75) : null,
    hasNeighbors: random.getBoolean(0.35),
    numberedRatio: Math.min(1, pickRatio(0.55, 1.2)),
    markedRatio: pickRatio(0.4, 0.3),
    labeledRatio: pickRatio(0.5, 0.14),
    pencilledRatio: medium === 'ebook' ? 0 : pickRatio(0.3, 0.12),
  };
}

function createScreenshotStyle(random: Random): DiagramStyle {
  const style = createPrintStyle(random, 'ebook');
  const boardColor = random.getBoolean(0.85)
    ? pickWoodColor(random)
    : mixColors(createRandomColor(random), WHITE_RGB, 0.35);
  const stoneShading = random.getBoolean(0.7) ? random.getFloat(0.3, 1) : 0;
  const hasCoordinates = random.getBoolean(0.45);
  return {
    ...style,
    stubLength: random.getBoolean(0.6) ? 0.5 : random.getFloat(0.3, 0.85),
    paperColor: random.pickItem([
      WHITE_RGB,
      boardColor,
      createRandomColor(random),
    ]),
    boardColor,
    margin: random.getFloat(hasCoordinates ? 1 : 0.5, 1.5),
    lineColor: mixColors(style.inkColor, boardColor, random.getFloat(0, 0.4)),
    outlineWidth: random.getBoolean(0.6) ? 0 : style.outlineWidth * 0.6,
    whiteStoneColor: scaleColor(WHITE_RGB, random.getFloat(0.9, 1)),
    stoneShading,
    hasCoordinates,
  };
}

export function createDiagramStyle(
  random: Random,
  medium: Medium,
): DiagramStyle {
  return medium === 'screenshot'
    ? createScreenshotStyle(random)
    : createPrintStyle(random, medium);
}
