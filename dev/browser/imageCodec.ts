import { STORED_PHOTO_SIZE, type ImageCodec } from '../../src/services/images';
import { ServiceError } from '../../src/services/ServiceError';
import { WORKING_IMAGE_SIZE } from '../../src/vision/types';

const JPEG_QUALITY = 0.88;

function drawReducedImage(
  bitmap: ImageBitmap,
  maxSize: number,
): CanvasRenderingContext2D {
  const scale = Math.min(1, maxSize / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error(`no 2d context for a ${width}×${height} canvas`);
  }
  // Transparent screenshots of diagrams read as ink on white paper.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return context;
}

/** Closes `bitmap`. */
async function writeJpeg(
  bitmap: ImageBitmap,
  maxSize: number,
): Promise<string> {
  const { canvas } = drawReducedImage(bitmap, maxSize);
  bitmap.close();
  // Chromium runs `toBlob` in idle time, which can delay it by seconds.
  const response = await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
  return URL.createObjectURL(await response.blob());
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
