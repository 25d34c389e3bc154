import { writeModel } from '../engine/serializeModel';
import { trainModel } from '../engine/trainModel';
import { loadCornerScenes } from './cornerScenes';
import { createFrameSample } from './frameSamples';
import { createPointSampler } from './pointSamples';
import {
  FRAME_SETTINGS,
  POINT_SETTINGS,
  QUICK_POINT_SETTINGS,
} from './settings';

/** Trains the models of Corner mode; `manifestPath` lists the training photos. */
export async function trainDiagramModels(manifestPath: string): Promise<void> {
  const scenes = await loadCornerScenes(manifestPath);
  writeModel(
    'diagramFrame',
    await trainModel(FRAME_SETTINGS, random =>
      createFrameSample(random, scenes),
    ),
  );
  const pointModels = {
    diagramQuickPoint: QUICK_POINT_SETTINGS,
    diagramPoint: POINT_SETTINGS,
  };
  for (const [name, settings] of Object.entries(pointModels)) {
    writeModel(
      name,
      await trainModel(settings, createPointSampler(scenes, settings)),
    );
  }
}
