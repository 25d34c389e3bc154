import { runMain } from '../support/runMain';
import { trainDiagramModels } from './diagram';
import { trainMoveOrderModel } from './moveOrder';
import { trainPhotoModel } from './photos';

const TRAINERS: Record<string, (manifestPath: string) => Promise<void>> = {
  locator: manifestPath => trainPhotoModel('locator', manifestPath),
  classifier: manifestPath => trainPhotoModel('classifier', manifestPath),
  refiner: manifestPath => trainPhotoModel('refiner', manifestPath),
  diagram: trainDiagramModels,
  moveOrder: trainMoveOrderModel,
};

const MODEL_NAMES = Object.keys(TRAINERS);
const USAGE = `usage: npm run train -- <training manifest.json> [model]...
  models: ${MODEL_NAMES.join(', ')}`;

/** Trains the models named on the command line, or all of them. */
async function main(): Promise<void> {
  const [manifestPath, ...requestedNames] = process.argv.slice(2);
  if (
    manifestPath === undefined ||
    requestedNames.some(name => !MODEL_NAMES.includes(name))
  ) {
    throw new Error(USAGE);
  }
  for (const name of requestedNames.length > 0 ? requestedNames : MODEL_NAMES) {
    console.log(`training ${name}`);
    await TRAINERS[name](manifestPath);
  }
}

runMain(main);
