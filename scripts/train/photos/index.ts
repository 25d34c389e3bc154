import { writeModel } from '../engine/serializeModel';
import { trainModel } from '../engine/trainModel';
import { createClassifierSampler } from './classifierSamples';
import { createLocatorSampler } from './locatorSamples';
import { loadSceneSet } from './sceneSet';
import {
  CLASSIFIER_SETTINGS,
  LOCATOR_SETTINGS,
  REFINER_SETTINGS,
} from './settings';

const TRAINING_CONFIGS = {
  locator: { settings: LOCATOR_SETTINGS, createSampler: createLocatorSampler },
  classifier: {
    settings: CLASSIFIER_SETTINGS,
    createSampler: createClassifierSampler,
  },
  refiner: {
    settings: REFINER_SETTINGS,
    createSampler: createClassifierSampler,
  },
};

/** Trains one of the models that read photos of physical boards. */
export async function trainPhotoModel(
  name: keyof typeof TRAINING_CONFIGS,
  manifestPath: string,
): Promise<void> {
  const { settings, createSampler } = TRAINING_CONFIGS[name];
  const scenes = await loadSceneSet(manifestPath);
  writeModel(name, await trainModel(settings, createSampler(scenes, settings)));
}
