import type { Random } from '../../../dev/synthetic';
import type { Point } from '../../../src/types/board';
import { OFF_GRID_CLASS } from '../../../src/vision/diagram/types';
import { addPoints, DIRECTIONS } from '../../../src/vision/geometry';
import { composeFrames } from '../../../src/vision/localFrame';
import { encodeFrame } from '../../../src/vision/network/encoding';
import { OFFSET_SCALE } from '../../../src/vision/network/types';
import { ReplayBuffer } from '../engine/ReplayBuffer';
import type { Sample, TrainingSettings } from '../engine/trainModel';
import { getSymbol, isOffBoard, OFF_BOARD_SYMBOL } from '../scenes';
import { getTrueFrame, pickSymmetry } from '../symmetry';
import type { CornerSceneSet } from './cornerScenes';
import { POINT_SETTINGS } from './settings';
import { pickSite, type Site } from './sites';

/** In the order of the model's classes. */
const CLASS_SYMBOLS = ['.', 'X', 'O', OFF_BOARD_SYMBOL];
const OFF_GRID_TARGETS = POINT_SETTINGS.heads.map((_, index) =>
  index === 0 ? OFF_GRID_CLASS : NaN,
);

/** A site with a loss in this range is replayed; above it, the label is often wrong. */
const MIN_HARD_LOSS = 0.25;
const MAX_HARD_LOSS = 7;
const HARD_SITE_CAPACITY = 20_000;
const HARD_SITE_RATIO = 0.3;
const MAX_OFFSET = 0.33;

function getTargets(site: Site, offset: Point, steps: Point[]): number[] {
  const { scene, point } = site;
  const classIndex = CLASS_SYMBOLS.indexOf(getSymbol(scene, point));
  if (classIndex === OFF_GRID_CLASS) {
    return OFF_GRID_TARGETS;
  }
  const isLastLine = (step: Point): boolean =>
    isOffBoard(scene, addPoints(point, step));
  const isEdge = (step: Point): boolean =>
    isLastLine(step) &&
    scene.edges[
      DIRECTIONS.findIndex(({ x, y }) => x === step.x && y === step.y)
    ];
  // The labeled corners of real photos are too inexact to teach offsets.
  const offsetScale = scene.kind === 'photo' ? NaN : OFFSET_SCALE;
  return [
    classIndex < 0 ? NaN : classIndex,
    offset.x * offsetScale,
    offset.y * offsetScale,
    ...steps.map(step => Number(isEdge(step))),
    ...steps.map(step => Number(isLastLine(step))),
    Number(scene.kind === 'diagram'),
  ];
}

export function createPointSampler(
  scenes: CornerSceneSet,
  settings: TrainingSettings,
): (random: Random) => Sample {
  const hardSites = new ReplayBuffer<Site>(HARD_SITE_CAPACITY);

  return random => {
    const replayedSite = hardSites.drawExample(random, HARD_SITE_RATIO);
    const site = replayedSite ?? pickSite(random, scenes);
    const applySymmetry = pickSymmetry(random);
    const hasLargeError =
      site.scene.kind !== 'photo' && random.getBoolean(0.25);
    const pickOffset = (): number =>
      hasLargeError
        ? random.getFloat(-MAX_OFFSET, MAX_OFFSET)
        : random.getGaussian(0.05);
    const pickAxisError = (): number =>
      random.getGaussian(hasLargeError ? 0.06 : 0.025);
    const offset = { x: pickOffset(), y: pickOffset() };
    const frame = composeFrames(getTrueFrame(site, applySymmetry), {
      origin: { x: -offset.x, y: -offset.y },
      xAxis: { x: 1 + pickAxisError(), y: pickAxisError() },
      yAxis: { x: pickAxisError(), y: 1 + pickAxisError() },
    });
    const collectHardSite = ([loss]: number[]): void => {
      if (loss > MIN_HARD_LOSS && loss < MAX_HARD_LOSS) {
        hardSites.addExample(site);
      }
    };
    return {
      input: encodeFrame(site.scene.pyramid, frame, settings),
      targets: [getTargets(site, offset, DIRECTIONS.map(applySymmetry))],
      onLoss: replayedSite ? undefined : collectHardSite,
    };
  };
}
