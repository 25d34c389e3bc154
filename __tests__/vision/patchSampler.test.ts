import { ImagePyramid } from '../../src/vision/imagePyramid';
import {
  sampleAffinePatch,
  sampleProjectedPatch,
} from '../../src/vision/patchSampler';

const SIZE = 64;

/** Red is 4 × x, green is 4 × y and blue is 255. */
function createRampImage(byteOffset = 0) {
  const data = new Uint8Array(SIZE * SIZE * 4 + byteOffset).subarray(
    byteOffset,
  );
  for (let index = 0; index < SIZE * SIZE; index++) {
    data.set(
      [4 * (index % SIZE), 4 * Math.floor(index / SIZE), 255, 255],
      4 * index,
    );
  }
  return { width: SIZE, height: SIZE, data };
}

const unpackPixel = pixel => [pixel & 0xff, (pixel >> 8) & 0xff, pixel >> 16];

function samplePixel(image, origin, cellSize) {
  const frame = {
    origin,
    xAxis: { x: cellSize, y: 0 },
    yAxis: { x: 0, y: cellSize },
  };
  const layout = { width: 1, height: 1, pixelsPerCell: 1 };
  return unpackPixel(
    sampleAffinePatch(new ImagePyramid(image), frame, layout).pixels[0],
  );
}

test.each([1, 2, 4, 8])(
  'a sample %i pixels wide has the color at its center',
  cellSize => {
    expect(samplePixel(createRampImage(), { x: 20, y: 33 }, cellSize)).toEqual([
      78, 130, 255,
    ]);
  },
);

test('a sample outside the image is gray', () => {
  expect(samplePixel(createRampImage(), { x: -5, y: 10 }, 1)).toEqual([
    128, 128, 128,
  ]);
});

test('pixels at an unaligned byte offset are read', () => {
  expect(samplePixel(createRampImage(1), { x: 20, y: 33 }, 1)).toEqual([
    78, 130, 255,
  ]);
});

test('a projected patch follows its projection', () => {
  const projectTransposed = ({ x, y }) => ({ x: 4 * y, y: 4 * x });
  const layout = {
    width: 6,
    height: 6,
    pixelsPerCell: 4,
    center: { x: 10, y: 5 },
  };
  const { pixels } = sampleProjectedPatch(
    new ImagePyramid(createRampImage()),
    projectTransposed,
    layout,
  );
  expect(unpackPixel(pixels[5])).toEqual([68, 168, 255]);
});

test('a pyramid refuses data of the wrong length', () => {
  expect(
    () => new ImagePyramid({ width: 2, height: 2, data: new Uint8Array(3) }),
  ).toThrow('data.length must be 16, received 3');
});
