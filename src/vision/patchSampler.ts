import type { Point } from '../types/board';
import { GREEN_MASK, RED_BLUE_MASK, type ImagePyramid } from './imagePyramid';
import {
  getCellSize,
  getLocalFrame,
  projectOffset,
  type LocalFrame,
  type Projection,
} from './localFrame';

/** A rectified image, with pixels packed as in `PyramidLevel`. */
export interface Patch {
  width: number;
  height: number;
  pixels: Int32Array;
}

export interface PatchLayout {
  width: number;
  height: number;
  pixelsPerCell: number;
}

interface PixelRectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

const OUTSIDE_PIXEL = 0x808080;

/** Level pixels may be this much larger than the sample spacing, so that thin lines are not skipped. */
const LEVEL_BIAS = 1.25;

/** Coordinates are fixed-point integers, because an interpreter allocates its floats. */
const COORDINATE_BITS = 16;
const COORDINATE_SCALE = 1 << COORDINATE_BITS;
const WEIGHT_BITS = 7;
const WEIGHT_SCALE = 1 << WEIGHT_BITS;
const WEIGHT_SHIFT = COORDINATE_BITS - WEIGHT_BITS;
const RED_BLUE_ROUNDING = 0x00400040;
const GREEN_ROUNDING = 0x00004000;

/** Fills `rectangle` of `patch` by bilinear sampling, centered on the origin of `frame`. */
function sampleRectangle(
  pyramid: ImagePyramid,
  frame: LocalFrame,
  target: { patch: Patch; rectangle: PixelRectangle; pixelsPerCell: number },
): void {
  const { patch, rectangle, pixelsPerCell } = target;
  const spacing = getCellSize(frame) / pixelsPerCell;
  const levelIndex = pyramid.getLevelIndex(spacing * LEVEL_BIAS);
  const { width, height, pixels } = pyramid.getLevel(levelIndex);
  const scale = COORDINATE_SCALE >> levelIndex;
  const columnStepX = ((frame.xAxis.x * scale) / pixelsPerCell) | 0;
  const columnStepY = ((frame.xAxis.y * scale) / pixelsPerCell) | 0;
  const rowStepX = ((frame.yAxis.x * scale) / pixelsPerCell) | 0;
  const rowStepY = ((frame.yAxis.y * scale) / pixelsPerCell) | 0;
  const start = projectOffset(frame, {
    x: (1 - rectangle.width) / 2 / pixelsPerCell,
    y: (1 - rectangle.height) / 2 / pixelsPerCell,
  });
  const startX = (start.x * scale - COORDINATE_SCALE / 2) | 0;
  const startY = (start.y * scale - COORDINATE_SCALE / 2) | 0;
  const output = patch.pixels;
  const maxLeft = width - 2;
  const maxTop = height - 2;

  for (let row = 0; row < rectangle.height; row++) {
    let x = startX + row * rowStepX;
    let y = startY + row * rowStepY;
    let index = (rectangle.top + row) * patch.width + rectangle.left;
    const endIndex = index + rectangle.width;
    for (; index < endIndex; index++, x += columnStepX, y += columnStepY) {
      const left = x >> COORDINATE_BITS;
      const top = y >> COORDINATE_BITS;
      if (left < 0 || top < 0 || left > maxLeft || top > maxTop) {
        output[index] = OUTSIDE_PIXEL;
        continue;
      }
      const rightWeight = (x >> WEIGHT_SHIFT) & (WEIGHT_SCALE - 1);
      const bottomWeight = (y >> WEIGHT_SHIFT) & (WEIGHT_SCALE - 1);
      const weight11 = (rightWeight * bottomWeight) >> WEIGHT_BITS;
      const weight10 = rightWeight - weight11;
      const weight01 = bottomWeight - weight11;
      const weight00 = WEIGHT_SCALE - rightWeight - weight01;
      const sourceIndex = top * width + left;
      const pixel00 = pixels[sourceIndex];
      const pixel10 = pixels[sourceIndex + 1];
      const pixel01 = pixels[sourceIndex + width];
      const pixel11 = pixels[sourceIndex + width + 1];
      const redBlue =
        (pixel00 & RED_BLUE_MASK) * weight00 +
        (pixel10 & RED_BLUE_MASK) * weight10 +
        (pixel01 & RED_BLUE_MASK) * weight01 +
        (pixel11 & RED_BLUE_MASK) * weight11 +
        RED_BLUE_ROUNDING;
      const green =
        (pixel00 & GREEN_MASK) * weight00 +
        (pixel10 & GREEN_MASK) * weight10 +
        (pixel01 & GREEN_MASK) * weight01 +
        (pixel11 & GREEN_MASK) * weight11 +
        GREEN_ROUNDING;
      output[index] =
        ((redBlue >> WEIGHT_BITS) & RED_BLUE_MASK) |
        ((green >> WEIGHT_BITS) & GREEN_MASK);
    }
  }
}

function createPatch({ width, height }: PatchLayout): Patch {
  return { width, height, pixels: new Int32Array(width * height) };
}

/** Samples a patch centered on the origin of `frame`. Outside the image it is gray. */
export function sampleAffinePatch(
  pyramid: ImagePyramid,
  frame: LocalFrame,
  layout: PatchLayout,
): Patch {
  const { width, height, pixelsPerCell } = layout;
  const patch = createPatch(layout);
  const rectangle = { left: 0, top: 0, width, height };
  sampleRectangle(pyramid, frame, { patch, rectangle, pixelsPerCell });
  return patch;
}

/**
 * Samples a patch centered on the grid coordinates `center`. Each cell-sized
 * tile has its own affine frame, so the patch follows perspective and curvature.
 */
export function sampleProjectedPatch(
  pyramid: ImagePyramid,
  projectToPixels: Projection,
  layout: PatchLayout & { center: Point },
): Patch {
  const { center, pixelsPerCell } = layout;
  const patch = createPatch(layout);
  for (let top = 0; top < patch.height; top += pixelsPerCell) {
    const height = Math.min(pixelsPerCell, patch.height - top);
    for (let left = 0; left < patch.width; left += pixelsPerCell) {
      const width = Math.min(pixelsPerCell, patch.width - left);
      const frame = getLocalFrame(projectToPixels, {
        x: center.x + (left + (width - patch.width) / 2) / pixelsPerCell,
        y: center.y + (top + (height - patch.height) / 2) / pixelsPerCell,
      });
      const rectangle = { left, top, width, height };
      sampleRectangle(pyramid, frame, { patch, rectangle, pixelsPerCell });
    }
  }
  return patch;
}
