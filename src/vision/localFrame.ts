import type { Point } from '../types/board';

/** Maps grid coordinates, which may be fractional, to image pixels. */
export type Projection = (point: Point) => Point;

/** An affine piece of a grid in image pixels: a location and the steps of one cell. */
export interface LocalFrame {
  origin: Point;
  xAxis: Point;
  yAxis: Point;
}

export function getLocalFrame(
  projectToPixels: Projection,
  point: Point,
): LocalFrame {
  const step = 0.25;
  const origin = projectToPixels(point);
  const getAxis = ({ x, y }: Point): Point => ({
    x: (x - origin.x) / step,
    y: (y - origin.y) / step,
  });
  return {
    origin,
    xAxis: getAxis(projectToPixels({ x: point.x + step, y: point.y })),
    yAxis: getAxis(projectToPixels({ x: point.x, y: point.y + step })),
  };
}

export function createSquareFrame(
  origin: Point,
  cellSize: number,
  angle: number,
): LocalFrame {
  const x = cellSize * Math.cos(angle);
  const y = cellSize * Math.sin(angle);
  return { origin, xAxis: { x, y }, yAxis: { x: -y, y: x } };
}

/** The image location at `offset` cells from the origin of `frame`. */
export function projectOffset(frame: LocalFrame, offset: Point): Point {
  const { origin, xAxis, yAxis } = frame;
  return {
    x: origin.x + offset.x * xAxis.x + offset.y * yAxis.x,
    y: origin.y + offset.x * xAxis.y + offset.y * yAxis.y,
  };
}

/** Converts `change`, which is in the cells of `frame`, to image pixels. */
export function composeFrames(
  frame: LocalFrame,
  change: LocalFrame,
): LocalFrame {
  const axes = { ...frame, origin: { x: 0, y: 0 } };
  return {
    origin: projectOffset(frame, change.origin),
    xAxis: projectOffset(axes, change.xAxis),
    yAxis: projectOffset(axes, change.yAxis),
  };
}

/** The signed area of one cell in square pixels; negative when `frame` is mirrored. */
export function getCellArea({ xAxis, yAxis }: LocalFrame): number {
  return xAxis.x * yAxis.y - xAxis.y * yAxis.x;
}

/** The side in pixels of a square with the area of one cell. */
export function getCellSize(frame: LocalFrame): number {
  return Math.sqrt(Math.abs(getCellArea(frame)));
}

/** The sine of the angle between the axes; negative when `frame` is mirrored. */
export function getAxisSine(frame: LocalFrame): number {
  const { xAxis, yAxis } = frame;
  return (
    getCellArea(frame) /
    (Math.hypot(xAxis.x, xAxis.y) * Math.hypot(yAxis.x, yAxis.y))
  );
}

/** Chooses the signs and order of the axes so that x points right, y down, unmirrored. */
export function orientFrame({ origin, xAxis, yAxis }: LocalFrame): LocalFrame {
  const getSlant = ({ x, y }: Point): number => Math.abs(y) / Math.hypot(x, y);
  const [horizontal, vertical] =
    getSlant(xAxis) <= getSlant(yAxis) ? [xAxis, yAxis] : [yAxis, xAxis];
  const flipAxis = (axis: Point, isFlipped: boolean): Point =>
    isFlipped ? { x: -axis.x, y: -axis.y } : axis;
  const frame = {
    origin,
    xAxis: flipAxis(horizontal, horizontal.x < 0),
    yAxis: vertical,
  };
  return { ...frame, yAxis: flipAxis(vertical, getCellArea(frame) < 0) };
}
