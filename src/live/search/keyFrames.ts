import { HIDDEN } from '../../vision/tracking/pointStates';
import type { Reading } from '../reading';
import { isExplained } from './position';
import type { KeyFrame, SearchWindow } from './types';

/** Repeated frames repeat their errors too, so their evidence is capped. */
const MAX_REPEAT_COUNT = 3;

export function createKeyFrame(reading: Reading, timestamp: string): KeyFrame {
  return {
    reading,
    firstTimestamp: timestamp,
    lastTimestamp: timestamp,
    repeatCount: 1,
    hasChange: true,
    missingCount: 0,
  };
}

/** True when the latest frames all showed the same, a resting hand included. */
export function isSceneStill({ frames }: SearchWindow): boolean {
  return frames.at(-1)?.repeatCount === MAX_REPEAT_COUNT;
}

function countHiddenPoints({ reading }: KeyFrame): number {
  return reading.states.filter(state => state === HIDDEN).length;
}

/** Of two last frames without a change, keeps the one that shows more. */
function dropRedundantFrame(frames: readonly KeyFrame[]): KeyFrame[] {
  const [first, second] = frames.slice(-2);
  if (frames.length < 2 || first.hasChange || second.hasChange) {
    return [...frames];
  }
  const hasFirstFewerHiddenPoints =
    countHiddenPoints(first) < countHiddenPoints(second);
  return [...frames.slice(0, -2), hasFirstFewerHiddenPoints ? first : second];
}

/** Returns the frames of `window` with `reading` merged into the last or appended. */
export function appendReading(
  { frames, finalCells }: SearchWindow,
  reading: Reading,
  timestamp: string,
): KeyFrame[] {
  const { states } = reading;
  const lastFrame = frames.at(-1);
  if (
    lastFrame?.reading.states.every((state, index) => state === states[index])
  ) {
    const repeatCount = Math.min(MAX_REPEAT_COUNT, lastFrame.repeatCount + 1);
    return [
      ...frames.slice(0, -1),
      { ...lastFrame, reading, lastTimestamp: timestamp, repeatCount },
    ];
  }
  const hasChange = states.some(
    (state, index) =>
      state !== HIDDEN && !isExplained(finalCells[index], state),
  );
  return [
    ...dropRedundantFrame(frames),
    { ...createKeyFrame(reading, timestamp), hasChange },
  ];
}
