import {
  blendPixel,
  clampToUnit,
  getPixelBounds,
  getSegmentBounds,
  type Canvas,
  type Vector2,
} from './canvas';
import type { Rgb } from './color';

// A global lookup is slow inside Jest's sandbox.
const { abs, ceil, floor, hypot, max, min, sign, sqrt } = Math;

/** A flat or curved sheet, measured in grid cells, as it appears on a canvas. */
export interface Surface {
  canvas: Canvas;
  toPixel(x: number, y: number): Vector2;
}

interface Paint {
  color: Rgb;
  opacity?: number;
}

export interface Pen extends Paint {
  width: number;
}

interface Disc extends Paint {
  center: Vector2;
  radius: number;
  /** Makes the disc a ring. */
  innerRadius?: number;
  /** Width of the blurred rim. */
  softness?: number;
}

/** Long lines are split so that they follow a curved surface. */
const MAX_SEGMENT_LENGTH = 1;

function drawSegment(
  { canvas, toPixel }: Surface,
  from: Vector2,
  to: Vector2,
  { color, width, opacity = 1 }: Pen,
): void {
  const start = toPixel(from.x, from.y);
  const end = toPixel(to.x, to.y);
  const length = hypot(end.x - start.x, end.y - start.y);
  const unitX = (end.x - start.x) / length;
  const unitY = (end.y - start.y) / length;
  const scale = width / 2 / hypot(to.x - from.x, to.y - from.y);
  const side = toPixel(
    from.x - (to.y - from.y) * scale,
    from.y + (to.x - from.x) * scale,
  );
  const halfWidth = abs(
    (side.y - start.y) * unitX - (side.x - start.x) * unitY,
  );
  const { left, right, top, bottom } = getSegmentBounds(
    canvas,
    { from: start, to: end },
    halfWidth,
  );
  for (let y = top; y <= bottom; y++) {
    const deltaY = y + 0.5 - start.y;
    for (let x = left; x <= right; x++) {
      const deltaX = x + 0.5 - start.x;
      const along = deltaX * unitX + deltaY * unitY;
      const across = abs(deltaY * unitX - deltaX * unitY);
      if (across < halfWidth + 0.5 && along >= 0 && along < length) {
        const coverage =
          min(across + 0.5, halfWidth) - max(across - 0.5, -halfWidth);
        blendPixel(canvas, y * canvas.width + x, color, coverage * opacity);
      }
    }
  }
}

/** Draws a line with square caps. */
export function drawLine(
  surface: Surface,
  from: Vector2,
  to: Vector2,
  pen: Pen,
): void {
  const length = hypot(to.x - from.x, to.y - from.y);
  if (length === 0) {
    return;
  }
  const cap = pen.width / 2 / length;
  const segmentCount = ceil(length / MAX_SEGMENT_LENGTH);
  const getVertex = (index: number): Vector2 => {
    const fraction = (index / segmentCount) * (1 + 2 * cap) - cap;
    return {
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    };
  };
  for (let index = 0; index < segmentCount; index++) {
    drawSegment(surface, getVertex(index), getVertex(index + 1), pen);
  }
}

export function drawPolyline(
  surface: Surface,
  vertices: readonly Vector2[],
  pen: Pen,
): void {
  for (let index = 1; index < vertices.length; index++) {
    drawLine(surface, vertices[index - 1], vertices[index], pen);
  }
}

export function drawDisc({ canvas, toPixel }: Surface, disc: Disc): void {
  const { center, radius, innerRadius, color } = disc;
  const { opacity = 1, softness = 0 } = disc;
  const origin = toPixel(center.x, center.y);
  const east = toPixel(center.x + radius, center.y);
  const south = toPixel(center.x, center.y + radius);
  const eastX = (east.x - origin.x) / radius;
  const eastY = (east.y - origin.y) / radius;
  const southX = (south.x - origin.x) / radius;
  const southY = (south.y - origin.y) / radius;
  const determinant = eastX * southY - eastY * southX;
  const sharpness = 1 / max(softness, 1 / sqrt(abs(determinant)));
  const extent = radius + softness / 2;
  const { left, right, top, bottom } = getPixelBounds(canvas, origin, {
    x: extent * hypot(eastX, southX),
    y: extent * hypot(eastY, southY),
  });
  for (let y = top; y <= bottom; y++) {
    const deltaY = (y + 0.5 - origin.y) / determinant;
    for (let x = left; x <= right; x++) {
      const deltaX = (x + 0.5 - origin.x) / determinant;
      const u = deltaX * southY - deltaY * southX;
      const v = deltaY * eastX - deltaX * eastY;
      const distance = sqrt(u * u + v * v);
      let coverage = clampToUnit((radius - distance) * sharpness + 0.5);
      if (innerRadius !== undefined) {
        coverage -= clampToUnit((innerRadius - distance) * sharpness + 0.5);
      }
      if (coverage > 0) {
        blendPixel(canvas, y * canvas.width + x, color, coverage * opacity);
      }
    }
  }
}

interface Polygon extends Paint {
  /** The vertices of a convex polygon, in pixels. */
  vertices: readonly Vector2[];
  /** Width of the blurred rim, in pixels. */
  softness?: number;
  /** Replaces `color` for each pixel. */
  getColor?(x: number, y: number): Rgb;
}

/** Rows of [a, b, c] such that ax + by + c is the distance inside an edge. */
function getEdgeEquations(vertices: readonly Vector2[]): Float64Array {
  const [first, second, third] = vertices;
  const winding = sign(
    (second.x - first.x) * (third.y - first.y) -
      (second.y - first.y) * (third.x - first.x),
  );
  return Float64Array.from(
    vertices.flatMap((from, index) => {
      const to = vertices[(index + 1) % vertices.length];
      const scale = winding / hypot(to.x - from.x, to.y - from.y);
      const a = (from.y - to.y) * scale;
      const b = (to.x - from.x) * scale;
      return [a, b, -a * from.x - b * from.y];
    }),
  );
}

function getInsideDistance(edges: Float64Array, x: number, y: number): number {
  let distance = Infinity;
  for (let offset = 0; offset < edges.length; offset += 3) {
    distance = min(
      distance,
      edges[offset] * x + edges[offset + 1] * y + edges[offset + 2],
    );
  }
  return distance;
}

export function fillPolygon(canvas: Canvas, polygon: Polygon): void {
  const { vertices, color, opacity = 1, softness = 1, getColor } = polygon;
  const edges = getEdgeEquations(vertices);
  const xs = vertices.map(vertex => vertex.x);
  const ys = vertices.map(vertex => vertex.y);
  const left = max(0, floor(min(...xs) - softness));
  const right = min(canvas.width, ceil(max(...xs) + softness));
  const bottom = min(canvas.height, ceil(max(...ys) + softness));
  for (let y = max(0, floor(min(...ys) - softness)); y < bottom; y++) {
    let distance = 0;
    for (let x = left; x < right; x++) {
      // The distance changes by at most 1 per pixel, so far from the rim a bound suffices.
      distance =
        abs(distance) > softness + 1
          ? distance - sign(distance)
          : getInsideDistance(edges, x + 0.5, y + 0.5);
      const coverage = clampToUnit(distance / softness + 0.5);
      if (coverage > 0) {
        const pixelColor = getColor ? getColor(x + 0.5, y + 0.5) : color;
        blendPixel(
          canvas,
          y * canvas.width + x,
          pixelColor,
          coverage * opacity,
        );
      }
    }
  }
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Top-left, top-right, bottom-right, bottom-left. */
export function listVertices(rectangle: Rectangle): Vector2[] {
  const { left, top, right, bottom } = rectangle;
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function fillRectangle(
  { canvas, toPixel }: Surface,
  rectangle: Rectangle,
  paint: Omit<Polygon, 'vertices'>,
): void {
  const vertices = listVertices(rectangle).map(({ x, y }) => toPixel(x, y));
  fillPolygon(canvas, { ...paint, vertices });
}
