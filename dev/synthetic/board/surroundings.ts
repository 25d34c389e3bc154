import { COLORS, type Color } from '../../../src/types/board';
import { createPlane, rotateVector, type Vector3 } from '../camera';
import type { Random } from '../random';
import { blendPixel, type Vector2 } from '../raster/canvas';
import { createRandomColor, scaleColor, type Rgb } from '../raster/color';
import { drawDisc, drawLine, type Rectangle } from '../raster/shapes';
import { createShader, type Material } from './materials';
import type { RenderContext } from './renderContext';
import { drawEllipsoids, type Ellipsoid } from './stones';
import type { BoardStyle } from './style';

const BOWL_RADIUS = 2.7;
const BOWL_FLATNESS = 0.55;
const BOWL_COLOR: Rgb = [150, 88, 44];
const BOWL_OPENING_RADIUS = 2.05;
const BOWL_STONE_COUNT = 45;
const GOLDEN_ANGLE = 2.39996;

export function drawTable(
  { canvas, camera }: Omit<RenderContext, 'lighting'>,
  material: Material,
  z: number,
): void {
  const getColor = createShader(material, camera, z);
  for (let y = 0; y < canvas.height; y++) {
    for (let x = 0; x < canvas.width; x++) {
      blendPixel(canvas, y * canvas.width + x, getColor(x, y), 1);
    }
  }
}

export function createStone(
  { stones }: BoardStyle,
  color: Color,
  base: Vector3,
): Ellipsoid {
  return { ...stones, base, color: stones.colors[color] };
}

function drawBowl(
  context: RenderContext,
  style: BoardStyle,
  bowl: { center: Vector2; color: Color },
): void {
  const { center, color } = bowl;
  drawEllipsoids(context, [
    {
      base: { ...center, z: -style.thickness },
      color: BOWL_COLOR,
      radius: BOWL_RADIUS,
      flatness: BOWL_FLATNESS,
      gloss: 50,
      shininess: 12,
      sheen: 10,
    },
  ]);
  const z = BOWL_RADIUS * BOWL_FLATNESS * 1.65 - style.thickness;
  const rim = createPlane(context.canvas, context.camera, z);
  const radius = BOWL_OPENING_RADIUS;
  drawDisc(rim, {
    center,
    radius: radius + 0.15,
    color: scaleColor(BOWL_COLOR, 1.2),
  });
  drawDisc(rim, { center, radius, color: scaleColor(BOWL_COLOR, 0.25) });
  const stones = Array.from({ length: BOWL_STONE_COUNT }, (_, index) => {
    const distance = (radius - 0.5) * Math.sqrt(1 - index / BOWL_STONE_COUNT);
    const { x, y } = rotateVector({ x: distance, y: 0 }, index * GOLDEN_ANGLE);
    const base = { x: center.x + x, y: center.y + y, z: z - 0.25 };
    return createStone(style, color, base);
  });
  // Layers shade each other, as in a heap.
  for (const layerIndex of [0, 1, 2]) {
    drawEllipsoids(
      context,
      stones.filter((_, index) => index % 3 === layerIndex),
    );
  }
}

/** A point `distance` outside a random side of `outline`. */
function pickOutsidePoint(
  random: Random,
  { left, top, right, bottom }: Rectangle,
  distance: number,
): Vector2 {
  const x = random.getFloat(left, right);
  const y = random.getFloat(top, bottom);
  return random.pickItem([
    { x, y: top - distance },
    { x, y: bottom + distance },
    { x: left - distance, y },
    { x: right + distance, y },
  ]);
}

/** Draws what lies on the table around `outline`: bowls, plates, books and pens. */
export function drawSurroundings(
  context: RenderContext,
  style: BoardStyle,
  { outline, random }: { outline: Rectangle; random: Random },
): void {
  const table = createPlane(context.canvas, context.camera, -style.thickness);
  for (let index = 0; index < style.clutterCount; index++) {
    const center = pickOutsidePoint(random, outline, random.getFloat(1, 5));
    const color = createRandomColor(random);
    const extent = random.getFloat(0.2, 3);
    if (random.getBoolean()) {
      drawDisc(table, { center, color, radius: extent });
    } else {
      const x = center.x + random.getFloat(-4, 4);
      const y = center.y + random.getFloat(-4, 4);
      drawLine(table, center, { x, y }, { color, width: extent });
    }
  }
  const distance = BOWL_RADIUS + 0.7;
  const height = outline.bottom - outline.top;
  const centers = [
    { x: outline.right + distance, y: height * random.getFloat(0.55, 0.8) },
    { x: outline.left - distance, y: height * random.getFloat(0.1, 0.35) },
  ];
  centers.slice(0, style.bowlCount).forEach((center, index) => {
    drawBowl(context, style, { center, color: COLORS[index] });
  });
}

/** Captured stones in a loose row beside the grid, on the margin or the table. */
export function createPrisoners(
  style: BoardStyle,
  { outline, random }: { outline: Rectangle; random: Random },
): Ellipsoid[] {
  const isOnMargin = style.margin > 1.1 && random.getBoolean();
  const distance = isOnMargin ? -0.15 : random.getFloat(0.7, 1.6);
  const z = isOnMargin ? 0 : -style.thickness;
  const color = random.pickItem(COLORS);
  const isLeft = random.getBoolean();
  const x = isLeft ? outline.left - distance : outline.right + distance;
  const startY = random.getFloat(outline.top, outline.bottom / 2);
  return Array.from({ length: style.prisonerCount }, (_, index) =>
    createStone(style, color, {
      x: x + random.getGaussian(isOnMargin ? 0.05 : 0.25),
      y: startY + index * 1.1 + random.getGaussian(0.1),
      z,
    }),
  ).filter(({ base }) => base.y < outline.bottom);
}
