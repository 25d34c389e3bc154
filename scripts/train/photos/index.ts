import { writeModel } from '../engine/serializeModel';
import { trainModel } from '../engine/trainModel';
import { createClassifierSampler } from './classifierSamples';
import { createLocatorSampler } from './locatorSamples';
import { loadSceneSet } from './scenes';
import {
  CLASSIFIER_SETTINGS,
  EXPERT_SETTINGS,
  LOCATOR_SETTINGS,
} from './settings';

const RECIPES = {
  locator: { settings: LOCATOR_SETTINGS, createSampler: createLocatorSampler },
  classifier: {
    settings: CLASSIFIER_SETTINGS,
    createSampler: createClassifierSampler,
  },
  expert: { settings: EXPERT_SETTINGS, createSampler: createClassifierSampler },
};

/** Trains one of the models that read photos of physical boards. */
export async function trainPhotoModel(
  name: keyof typeof RECIPES,
  manifestPath: string,
): Promise<void> {
  const { settings, createSampler } = RECIPES[name];
  const scenes = await loadSceneSet(manifestPath);
  writeModel(name, await trainModel(settings, createSampler(scenes, settings)));
}
