import type { RgbaImage } from '../../types/image';
import { createSerialQueue } from '../serialQueue';

const FAILURE_RETRY_DELAY_MS = 2000;

export type FrameReader = () => Promise<RgbaImage>;
/** Consumes frames from `readFrame` until the returned function is called. */
export type FrameWatcher = (readFrame: FrameReader) => () => void;

interface FrameHandlers {
  /** Resolves with the delay before the next frame, in milliseconds. */
  processFrame(image: RgbaImage, isStopped: () => boolean): Promise<number>;
  /** Called when reading or processing a frame rejects; the loop continues. */
  onFailure(): void;
}

/**
 * Reads a frame only after the previous one is processed, also across a stop
 * and a restart, so a slow analysis lowers the frame rate and builds no backlog.
 */
export function createFrameLoop({
  processFrame,
  onFailure,
}: FrameHandlers): FrameWatcher {
  const enqueue = createSerialQueue();

  return readFrame => {
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function runIteration(): Promise<void> {
      if (isStopped) {
        return;
      }
      let delayMs = FAILURE_RETRY_DELAY_MS;
      try {
        const image = await readFrame();
        if (!isStopped) {
          delayMs = await processFrame(image, () => isStopped);
        }
      } catch (error) {
        // A read that was pending when the camera was released is expected to reject.
        if (!isStopped) {
          console.warn('Processing a camera frame failed', error);
          onFailure();
        }
      }
      if (!isStopped) {
        timer = setTimeout(() => enqueue(runIteration), delayMs);
      }
    }

    enqueue(runIteration);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  };
}
