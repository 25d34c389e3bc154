import type { Random } from '../../../dev/synthetic';
import {
  createVariedBoardStyle,
  type BoardStyle,
} from '../../../dev/synthetic/board/style';
import {
  createRandomColor,
  jitterColor,
  mixColors,
  scaleColor,
  WHITE_RGB,
} from '../../../dev/synthetic/raster/color';

interface Variation {
  probability: number;
  getChanges(style: BoardStyle, random: Random): Partial<BoardStyle>;
}

/** Cases that are rare in the training photos and easy to misread. */
const VARIATIONS: Record<string, Variation> = {
  anyBoardColor: {
    probability: 0.12,
    getChanges: ({ material }, random) => {
      const color = mixColors(
        createRandomColor(random),
        WHITE_RGB,
        random.getFloat(0.2, 0.7),
      );
      return {
        material: { ...material, color, accentColor: scaleColor(color, 0.93) },
      };
    },
  },
  creamStones: {
    probability: 0.08,
    getChanges: ({ stones }, random) => ({
      stones: {
        ...stones,
        colors: {
          ...stones.colors,
          W: jitterColor(random, [232, 220, 180], 0.04),
        },
      },
    }),
  },
  thickStonesFromLowAngle: {
    probability: 0.14,
    getChanges: ({ stones, viewpoint }, random) => ({
      stones: {
        ...stones,
        radius: random.getFloat(0.47, 0.52),
        flatness: random.getFloat(0.42, 0.56),
      },
      viewpoint: {
        ...viewpoint,
        tilt: random.getFloat(0.55, 0.9),
        fill: random.getFloat(0.85, 1),
      },
      margin: random.getFloat(0.4, 0.8),
      hasCoordinates: false,
    }),
  },
  illustratedMargin: {
    probability: 0.06,
    getChanges: ({ table, material }, random) => ({
      table: {
        ...table,
        pattern: 'blotches',
        color: material.color,
        accentColor: createRandomColor(random),
        frequency: random.getFloat(1.5, 5),
      },
      margin: random.getFloat(0.1, 0.4),
      thickness: 0.02,
      hasCoordinates: false,
    }),
  },
  offCenterStones: {
    probability: 0.25,
    getChanges: ({ stones }, random) => ({
      stones: { ...stones, scatter: random.getFloat(0.1, 0.2) },
    }),
  },
  grayWhiteStones: {
    probability: 0.1,
    getChanges: ({ stones }, random) => ({
      stones: {
        ...stones,
        colors: {
          ...stones.colors,
          W: scaleColor(stones.colors.W, random.getFloat(0.75, 0.9)),
        },
      },
    }),
  },
  faintLines: {
    probability: 0.25,
    getChanges: ({ line }, random) => ({
      line: {
        ...line,
        width: random.getFloat(0.02, 0.05),
        opacity: random.getFloat(0.12, 0.5),
      },
    }),
  },
  reflectiveLines: {
    probability: 0.04,
    getChanges: ({ line }) => ({ line: { ...line, color: [235, 235, 240] } }),
  },
  thickLines: {
    probability: 0.06,
    getChanges: ({ line }, random) => ({
      line: { ...line, width: random.getFloat(0.07, 0.12), opacity: 1 },
      edgeLineWidth: random.getFloat(0.1, 0.22),
    }),
  },
  largeStarPoints: {
    probability: 0.25,
    getChanges: ({ stones }, random) => ({
      starRadius: stones.radius * random.getFloat(0.33, 0.56),
    }),
  },
  thickFrame: {
    probability: 0.15,
    getChanges: ({ line, margin }, random) => {
      const frameWidth = random.getFloat(0.08, 0.28);
      return {
        line: { ...line, opacity: random.getFloat(0.7, 1) },
        margin: Math.max(margin, 0.7),
        frameWidth,
        frameDistance: frameWidth / 2 + random.getFloat(0.04, 0.3),
      };
    },
  },
};

export function createTrainingStyle(random: Random): BoardStyle {
  return Object.values(VARIATIONS).reduce(
    (style, { probability, getChanges }) =>
      random.getBoolean(probability)
        ? { ...style, ...getChanges(style, random) }
        : style,
    createVariedBoardStyle(random),
  );
}
