import type { ImagePyramid } from '../imagePyramid';
import { isCertainBoard, isPlausibleBoard, scoreEvidence } from './acceptance';
import { Lattice } from './Lattice';
import { locateWindow, type BoardLocation } from './locateWindow';
import type { Locator } from './locator';
import { findSeed, listSearchAreas } from './seeds';

/** Bounds the time on images that are full of lattices, such as graph paper. */
const MAX_PROBE_COUNT = 1600;

/**
 * Grows a lattice from one seed after another. It stops at the first that is
 * certainly a 9×9, 13×13 or 19×19 board, and otherwise takes the best plausible one.
 */
export function findBoard(
  pyramid: ImagePyramid,
  runLocator: Locator,
): BoardLocation | null {
  const candidates: BoardLocation[] = [];
  let probeCount = 0;
  const runCountedLocator: Locator = frame => {
    probeCount++;
    return runLocator(frame);
  };
  for (const area of listSearchAreas(pyramid)) {
    const seed = findSeed(pyramid, runCountedLocator, area);
    const location = seed && locateWindow(new Lattice(runCountedLocator, seed));
    if (location && isCertainBoard(location.evidence)) {
      return location;
    }
    if (location && isPlausibleBoard(location.evidence)) {
      candidates.push(location);
    }
    if (probeCount > MAX_PROBE_COUNT) {
      break;
    }
  }
  candidates.sort(
    (first, second) =>
      scoreEvidence(second.evidence) - scoreEvidence(first.evidence),
  );
  return candidates[0] ?? null;
}
