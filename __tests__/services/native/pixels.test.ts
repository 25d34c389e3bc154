import { convertToRgbaImage } from '../../../src/services/native/images/pixels';

test.each([
  ['BGRA', [30, 20, 10, 255]],
  ['ARGB', [255, 10, 20, 30]],
  ['XBGR', [0, 30, 20, 10]],
  ['RGBX', [10, 20, 30, 0]],
])('reorders every %s pixel of a large image', async (pixelFormat, pixel) => {
  const { buffer } = new Uint8Array(
    Buffer.alloc(300 * 300 * 4, Buffer.from(pixel)),
  );

  const image = await convertToRgbaImage({
    buffer,
    width: 300,
    height: 300,
    pixelFormat,
  });

  const expected = Buffer.alloc(300 * 300 * 4, Buffer.from([10, 20, 30, 255]));
  expect(expected.equals(image.data)).toBe(true);
});

test('rejects a buffer with padded rows', async () => {
  const buffer = new ArrayBuffer(32);

  await expect(
    convertToRgbaImage({ buffer, width: 3, height: 2, pixelFormat: 'RGBA' }),
  ).rejects.toThrow('received 32 bytes');
});
