// react-native-nitro-image on sharp, with the platform differences of its Kotlin and Swift source.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import sharp from 'sharp';

export const imageMock = {
  temporaryDirectory: '',
  undisposedImages: new Set(),
  resizeScales: [],
};

async function createImage(pipeline) {
  const { data, info } = await pipeline
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const raw = { width, height, channels: 4 };
  const openPixels = () => {
    if (!imageMock.undisposedImages.has(image)) {
      throw new Error('Image is used after dispose');
    }
    return sharp(data, { raw });
  };
  const image = {
    width,
    height,
    layer: { input: data, raw },
    dispose: () => imageMock.undisposedImages.delete(image),
    resizeAsync(newWidth, newHeight) {
      imageMock.resizeScales.push(newWidth / width);
      return createImage(
        openPixels().resize(newWidth, newHeight, { fit: 'fill' }),
      );
    },
    rotateAsync: degrees => createImage(openPixels().rotate(degrees)),
    mirrorHorizontallyAsync: () => createImage(openPixels().flop()),
    renderIntoAsync: other =>
      createImage(openPixels().composite([other.layer])),
    async toRawPixelDataAsync() {
      const bytes = new Uint8Array(await openPixels().raw().toBuffer());
      const pixelFormat = Platform.OS === 'ios' ? 'BGRA' : 'RGBA';
      if (pixelFormat === 'BGRA') {
        for (let offset = 0; offset < bytes.length; offset += 4) {
          [bytes[offset], bytes[offset + 2]] = [
            bytes[offset + 2],
            bytes[offset],
          ];
        }
      }
      return { buffer: bytes.buffer, width, height, pixelFormat };
    },
    async saveToTemporaryFileAsync() {
      const path = `${imageMock.temporaryDirectory}${randomUUID()}.jpg`;
      await openPixels().jpeg().toFile(path);
      return path;
    },
  };
  imageMock.undisposedImages.add(image);
  return image;
}

export const Images = {
  loadFromFileAsync: async uri =>
    createImage(
      sharp(uri.replace('file://', ''), {
        autoOrient: Platform.OS === 'ios',
        failOn: 'none',
      }),
    ),
  loadFromRawPixelDataAsync: ({ buffer, width, height }) =>
    createImage(
      sharp(Buffer.from(buffer), { raw: { width, height, channels: 4 } }),
    ),
  createBlankImageAsync: (width, height, _hasAlpha, { r, g, b }) => {
    const background = { r: r * 255, g: g * 255, b: b * 255 };
    return createImage(
      sharp({ create: { width, height, channels: 4, background } }),
    );
  },
};
