/** @jest-environment node */
import { trainModel } from '../../scripts/train/engine/trainModel';
import { readChannels, runModel } from '../../src/vision/network/inference';
import { ACTIVATION_SCALE } from '../../src/vision/network/types';

const SETTINGS = {
  pixelsPerCell: 1,
  inputChannelCount: 1,
  layers: [
    { kernelSize: 2, stride: 1, channelCount: 16 },
    { kernelSize: 2, stride: 1, channelCount: 16 },
    { kernelSize: 1, stride: 1, channelCount: 16 },
  ],
  heads: [{ kind: 'softmax', classCount: 2, weight: 1 }],
  outputSize: 1,
  batchSize: 16,
  stepCount: 400,
  learningRate: 0.05,
  sparsityWeight: 0,
  seed: 1,
};

/** The class is the exclusive or of opposite corners, which no single window sees. */
function createSample(first, last) {
  const data = Int16Array.from(
    [first, 0, 0, 0, 0, 0, 0, 0, last],
    value => value * ACTIVATION_SCALE,
  );
  return {
    input: { width: 3, height: 3, channelCount: 1, data },
    targets: [[Number(first !== last)]],
  };
}

const trainXorModel = () =>
  trainModel(SETTINGS, random =>
    createSample(random.pickItem([-1, 1]), random.pickItem([-1, 1])),
  );

let model;
beforeAll(async () => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  model = await trainXorModel();
});

test.each([
  [-1, -1],
  [-1, 1],
  [1, -1],
  [1, 1],
])(
  'the trained model classifies corners %i and %i in the app',
  (first, last) => {
    const { input, targets } = createSample(first, last);
    const logits = readChannels(runModel(model, input), 0, 2);
    expect(logits.indexOf(Math.max(...logits))).toBe(targets[0][0]);
  },
);

test('the same seed gives the same weights', async () => {
  expect(await trainXorModel()).toEqual(model);
});
