import { randomUUID } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import sharp from 'sharp';
import { imageCodec } from '../../../src/services/native/images/imageCodec';
import { imageMock } from './support/nitroImage.mock';

jest.mock('react-native-fs', () => require('./support/reactNativeFs.mock'));
jest.mock('react-native-nitro-image', () =>
  require('./support/nitroImage.mock'),
);

const QUADRANTS_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="64">
  <rect width="96" height="64" fill="#FFFFFF"/>
  <rect width="48" height="32" fill="#FF0000"/>
  <rect x="48" width="48" height="32" fill="#00FF00"/>
  <rect y="32" width="48" height="32" fill="#0000FF"/>
</svg>`;

const createQuadrants = () => sharp(Buffer.from(QUADRANTS_SVG));
const readSize = uri => sharp(uri.replace('file://', '')).metadata();

function writePhoto(bytes) {
  const path = `${RNFS.DocumentDirectoryPath}/${randomUUID()}`;
  writeFileSync(path, bytes);
  return `file://${path}`;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  imageMock.temporaryDirectory = RNFS.TemporaryDirectoryPath;
  imageMock.resizeScales = [];
});

describe.each(['android', 'ios'])('on %s', platform => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'returns upright RGBA pixels for EXIF orientation %i',
    async orientation => {
      jest.replaceProperty(Platform, 'OS', platform);
      const jpeg = await createQuadrants()
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();
      const expected = await sharp(jpeg, { autoOrient: true })
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });

      const { image } = await imageCodec.decodePhoto(writePhoto(jpeg));

      expect(image.width).toBe(expected.info.width);
      expect(expected.data.equals(image.data)).toBe(true);
    },
  );
});

test('reduces a 48-megapixel photo by at most half in each step', async () => {
  const jpeg = await sharp({
    create: { width: 8000, height: 6000, channels: 3, background: '#DDAE5C' },
  })
    .jpeg({ optimizeCoding: false })
    .toBuffer();

  const { uri, image } = await imageCodec.decodePhoto(writePhoto(jpeg));

  expect(await readSize(uri)).toMatchObject({ width: 2048, height: 1536 });
  expect([image.width, image.height]).toEqual([1024, 768]);
  expect(Math.min(...imageMock.resizeScales)).toBeGreaterThanOrEqual(0.5);
});

test('reads transparent pixels as white', async () => {
  const png = await sharp({
    create: { width: 1, height: 1, channels: 4, background: '#00000000' },
  })
    .png()
    .toBuffer();

  const { image } = await imageCodec.decodePhoto(writePhoto(png));

  expect([...image.data]).toEqual([255, 255, 255, 255]);
});

test.each(['jpeg', 'png'])('rejects a truncated %s file', async format => {
  const bytes = await createQuadrants().toFormat(format).toBuffer();

  await expect(
    imageCodec.decodePhoto(writePhoto(bytes.subarray(0, -20))),
  ).rejects.toMatchObject({ code: 'imageUnreadable' });
});

test('rejects a truncated JPEG whose thumbnail is complete', async () => {
  const jpeg = await createQuadrants().jpeg().toBuffer();
  const thumbnailSegment = Buffer.from('ffe10006ffd8ffd9', 'hex');
  const bytes = Buffer.concat([
    jpeg.subarray(0, 2),
    thumbnailSegment,
    jpeg.subarray(2, -20),
  ]);

  await expect(imageCodec.decodePhoto(writePhoto(bytes))).rejects.toMatchObject(
    { code: 'imageUnreadable' },
  );
});

test('accepts a motion photo, which has data after the end marker', async () => {
  const jpeg = await createQuadrants().jpeg().toBuffer();
  const bytes = Buffer.concat([jpeg, Buffer.from('0000ffda0000', 'hex')]);

  const { image } = await imageCodec.decodePhoto(writePhoto(bytes));

  expect(image.width).toBe(96);
});

test.each([
  ['an empty file', ''],
  ['a text file', '(;FF[4])'],
])('rejects %s and writes no temporary file', async (_description, text) => {
  await expect(imageCodec.decodePhoto(writePhoto(text))).rejects.toMatchObject({
    code: 'imageUnreadable',
  });
  expect(readdirSync(RNFS.TemporaryDirectoryPath)).toEqual([]);
});

test('disposes every image after decoding', async () => {
  const jpeg = createQuadrants().withMetadata({ orientation: 5 }).jpeg();

  await imageCodec.decodePhoto(writePhoto(await jpeg.toBuffer()));

  expect(imageMock.undisposedImages.size).toBe(0);
});

test('disposes every image when writing the JPEG fails', async () => {
  const uri = writePhoto(await createQuadrants().jpeg().toBuffer());
  imageMock.temporaryDirectory += 'missing/';

  await expect(imageCodec.decodePhoto(uri)).rejects.toBeDefined();

  expect(imageMock.undisposedImages.size).toBe(0);
});

test('encodes a view into a larger buffer as a JPEG within maxSize', async () => {
  const data = new Uint8Array(8 + 40 * 20 * 4).fill(255).subarray(8);

  const uri = await imageCodec.encodeJpeg({ width: 40, height: 20, data }, 10);

  expect(await readSize(uri)).toMatchObject({ width: 10, height: 5 });
});
