import {
  applyFrameResult,
  createFrameRequest,
  type LiveState,
} from '../../src/live';
import type { RgbaImage } from '../../src/types/image';
import type { AnalysisProcess } from './analysisProcess';

const FRAME_INTERVAL_MS = 4000;

export interface RecordedFrame {
  state: LiveState;
  /** Both include the time of the analysis task and of the state machine. */
  elapsedMs: number;
  cpuMs: number;
  /** The part that the app spends on the JavaScript thread. */
  mainThreadMs: number;
}

/** Feeds `images` to a recording as the app does, with nobody touching the phone. */
export async function* recordFrames(
  analysis: AnalysisProcess,
  start: LiveState,
  images: AsyncIterable<RgbaImage> | Iterable<RgbaImage>,
): AsyncIterable<RecordedFrame> {
  let state = start;
  let time = Date.parse(start.lastTimestamp);
  for await (const image of images) {
    time += FRAME_INTERVAL_MS;
    const { output, elapsedMs, cpuMs } = await analysis.runTask(
      'analyzeLiveFrame',
      createFrameRequest(state, image, new Date(time).toISOString()),
    );
    const startTime = performance.now();
    state = applyFrameResult(state, output);
    const mainThreadMs = performance.now() - startTime;
    yield {
      state,
      elapsedMs: elapsedMs + mainThreadMs,
      cpuMs: cpuMs + mainThreadMs,
      mainThreadMs,
    };
  }
}
