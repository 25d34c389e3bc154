import { writeModel } from '../engine/serializeModel';
import { trainModel } from '../engine/trainModel';
import { createFrameSample } from './frameSamples';
import { createPointSampler } from './pointSamples';
import { loadCornerScenes } from './scenes';
import { FRAME_SETTINGS, POINT_SETTINGS } from './settings';

/** Trains both models of Corner mode; `manifestPath` lists the training photos. */
export async function trainDiagramModels(manifestPath: string): Promise<void> {
  const scenes = await loadCornerScenes(manifestPath);
  writeModel(
    'diagramFrame',
    await trainModel(FRAME_SETTINGS, random =>
      createFrameSample(random, scenes),
    ),
  );
  writeModel(
    'diagramPoint',
    await trainModel(POINT_SETTINGS, createPointSampler(scenes)),
  );
}
