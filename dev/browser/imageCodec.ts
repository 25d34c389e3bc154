import { transfer, wrap } from 'comlink';
import { STORED_PHOTO_SIZE, type ImageCodec } from '../../src/services/images';
import { ServiceError } from '../../src/services/ServiceError';
import { WORKING_IMAGE_SIZE } from '../../src/vision/types';
import { drawReducedImage } from './drawReducedImage';
import type { encodeBitmap } from './jpeg.worker';

const encodeRemotely = wrap<typeof encodeBitmap>(
  new Worker(new URL('./jpeg.worker.ts', import.meta.url), { type: 'module' }),
);

/** Hands `bitmap` over to the worker. */
async function writeJpeg(
  bitmap: ImageBitmap,
  maxSize: number,
): Promise<string> {
  return URL.createObjectURL(
    await encodeRemotely(transfer(bitmap, [bitmap]), maxSize),
  );
}

async function loadBitmap(uri: string): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(await (await fetch(uri)).blob());
  } catch (cause) {
    throw new ServiceError('imageUnreadable', `cannot decode ${uri}`, {
      cause,
    });
  }
}

export const browserImageCodec: ImageCodec = {
  async decodePhoto(uri) {
    const bitmap = await loadBitmap(uri);
    const context = drawReducedImage(bitmap, WORKING_IMAGE_SIZE);
    const { width, height } = context.canvas;
    const { data } = context.getImageData(0, 0, width, height);
    return {
      uri: await writeJpeg(bitmap, STORED_PHOTO_SIZE),
      image: { width, height, data },
    };
  },
  async encodeJpeg({ data, width, height }, maxSize) {
    const imageData = new ImageData(new Uint8ClampedArray(data), width, height);
    return writeJpeg(await createImageBitmap(imageData), maxSize);
  },
};
