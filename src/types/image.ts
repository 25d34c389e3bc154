/** Upright 8-bit pixels; `data.length` is `width * height * 4`. */
export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

/** A location in an image, as fractions of its width and height. */
export interface ImagePoint {
  x: number;
  y: number;
}

/** The outermost intersections: top-left, top-right, bottom-right, bottom-left. */
export type GridCorners = [ImagePoint, ImagePoint, ImagePoint, ImagePoint];

/** Where the lines of a board or diagram lie in an image. */
export interface Grid {
  corners: GridCorners;
  columnCount: number;
  rowCount: number;
}
