import type { RgbaImage } from '../types/image';
import { trackBoard } from '../vision/tracking/trackBoard';
import type { FrameObservation, TrackerState } from '../vision/tracking/types';
import { createReading, type Reading } from './reading';
import { STATE_MASK } from './search/position';
import { addFrame } from './search/recovery';
import type { SearchWindow } from './search/types';
import type { SearchResult } from './search/window';
import type { LiveState } from './types';

/** The bounded part of the state that the analysis of a frame needs. */
interface FrameContext {
  revision: number;
  timestamp: string;
  tracker: TrackerState;
  search: SearchWindow;
}

export interface FrameRequest extends FrameContext {
  image: RgbaImage;
}

export interface FrameResult {
  revision: number;
  timestamp: string;
  tracker: TrackerState;
  content:
    | { status: 'blackFrame' | 'boardLost' }
    | ({ status: 'observed'; reading: Reading } & SearchResult);
}

/** Creates the input of the `analyzeLiveFrame` task. */
export function createFrameRequest(
  state: LiveState,
  image: RgbaImage,
  timestamp: string,
): FrameRequest {
  const { revision, tracker, search } = state;
  return { revision, timestamp, tracker, search, image };
}

export function interpretObservation(
  { revision, timestamp, tracker, search }: FrameContext,
  observation: FrameObservation,
): FrameResult {
  if (observation.status !== 'observed') {
    return { revision, timestamp, tracker, content: observation };
  }
  const reading = createReading(observation);
  const searchResult = addFrame(search, reading, timestamp);
  return {
    revision,
    timestamp,
    tracker,
    content: { status: 'observed', reading, ...searchResult },
  };
}

/** The heavy part of a frame: tracking, classification and the move search. */
export function analyzeLiveFrame(request: FrameRequest): FrameResult {
  const { tracker, observation } = trackBoard({
    image: request.image,
    tracker: request.tracker,
    expectedStates: request.search.finalCells.map(cell => cell & STATE_MASK),
  });
  return interpretObservation({ ...request, tracker }, observation);
}
