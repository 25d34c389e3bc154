import { expose } from 'comlink';
import { drawReducedImage } from './drawReducedImage';

const JPEG_QUALITY = 0.88;

/** On the main thread Chromium would encode in idle time, which can take seconds to come. */
export function encodeBitmap(
  bitmap: ImageBitmap,
  maxSize: number,
): Promise<Blob> {
  const { canvas } = drawReducedImage(bitmap, maxSize);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

expose(encodeBitmap);
