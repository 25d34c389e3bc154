import type { Image } from 'react-native-nitro-image';
import { type Frame, HybridFrameConverter } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import type { RgbaImage } from '../../../types/image';
import { ServiceError } from '../../ServiceError';
import { readWorkingImage } from '../images/imageOperations';
import { runInImageScope } from '../images/imageScope';

const FRAME_TIMEOUT_MS = 5000;

interface FrameReader {
  /** A worklet that the camera thread calls with every frame. */
  onFrame(frame: Frame): void;
  /** Rejects with `timeout` when the camera delivers no frame. */
  readFrame(): Promise<RgbaImage>;
}

/** Converts only the frames that `readFrame` requests, and releases all others at once. */
export function createFrameReader(): FrameReader {
  const isFrameRequested = createSynchronizable(false);
  let resolveImage: ((image: Image) => void) | null = null;
  let pendingRead: Promise<RgbaImage> | null = null;

  function receiveImage(image: Image): void {
    if (resolveImage) {
      resolveImage(image);
    } else {
      image.dispose();
    }
  }

  function onFrame(frame: Frame): void {
    'worklet';
    try {
      if (isFrameRequested.getBlocking()) {
        isFrameRequested.setBlocking(false);
        const image = HybridFrameConverter.convertFrameToImage(frame);
        scheduleOnRN(receiveImage, image);
      }
    } finally {
      frame.dispose();
    }
  }

  function requestImage(): Promise<Image> {
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<Image>((resolve, reject) => {
      const message = `No camera frame within ${FRAME_TIMEOUT_MS} ms`;
      timer = setTimeout(
        () => reject(new ServiceError('timeout', message)),
        FRAME_TIMEOUT_MS,
      );
      resolveImage = resolve;
      isFrameRequested.setBlocking(true);
    }).finally(() => {
      clearTimeout(timer);
      resolveImage = null;
      isFrameRequested.setBlocking(false);
    });
  }

  function readFrame(): Promise<RgbaImage> {
    // Overlapping calls share one frame.
    pendingRead ??= runInImageScope(async trackResource =>
      readWorkingImage(trackResource(await requestImage()), trackResource),
    ).finally(() => {
      pendingRead = null;
    });
    return pendingRead;
  }

  return { onFrame, readFrame };
}
