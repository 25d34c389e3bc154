import { FEATURE_COUNT } from '../../../src/live/search/moveFeatures';
import { writeModel } from '../engine/serializeModel';
import { trainModel, type TrainingSettings } from '../engine/trainModel';
import { listSamplePairs } from './samples';
import { loadSelfPlayGames } from './selfPlay';

const SETTINGS: TrainingSettings = {
  pixelsPerCell: 1,
  inputChannelCount: FEATURE_COUNT,
  layers: [
    { kernelSize: 1, stride: 1, channelCount: 32 },
    { kernelSize: 1, stride: 1, channelCount: 16 },
  ],
  heads: [{ kind: 'sigmoid', weight: 1 }],
  outputSize: 1,
  batchSize: 128,
  stepCount: 6_000,
  learningRate: 0.004,
  sparsityWeight: 0,
  seed: 3,
};

/** Trains the network that tells moves in the order played from exchanged ones. */
export async function trainMoveOrderModel(): Promise<void> {
  const pairs = loadSelfPlayGames().flatMap(listSamplePairs);
  const model = await trainModel(SETTINGS, random => {
    const isPlayed = random.getBoolean();
    const [played, exchanged] = random.pickItem(pairs);
    return {
      input: isPlayed ? played : exchanged,
      targets: [[Number(isPlayed)]],
    };
  });
  writeModel('moveOrder', model);
}
