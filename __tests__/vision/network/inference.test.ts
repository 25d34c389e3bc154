import fc from 'fast-check';
import { runModel } from '../../../src/vision/network/inference';
import { ACTIVATION_SCALE } from '../../../src/vision/network/types';

const CHANNEL_COUNT = 16;
const SCALE = 1 / 256;

function createLayer(weights, { kernelSize = 1, stride = 1, bias = 0 } = {}) {
  return {
    kernelSize,
    stride,
    channelCount: CHANNEL_COUNT,
    weights: Buffer.from(Int8Array.from(weights).buffer).toString('hex'),
    scales: new Array(CHANNEL_COUNT).fill(SCALE),
    biases: new Array(CHANNEL_COUNT).fill(bias),
  };
}

const runLayers = (layers, size, values) =>
  runModel(
    { pixelsPerCell: 1, layers },
    {
      width: size,
      height: size,
      channelCount: 1,
      data: Int16Array.from(values),
    },
  );

test('a strided layer equals the plain sum of products', () => {
  const listIntegers = (max, length) =>
    fc.array(fc.integer({ min: -max, max }), {
      minLength: length,
      maxLength: length,
    });
  fc.assert(
    fc.property(
      listIntegers(127, 4 * CHANNEL_COUNT),
      listIntegers(2000, 16),
      (weights, values) => {
        const { data } = runLayers(
          [createLayer(weights, { kernelSize: 2, stride: 2, bias: 1 })],
          4,
          values,
        );
        const lastWindow = [values[10], values[11], values[14], values[15]];
        data.slice(-CHANNEL_COUNT).forEach((actual, channel) => {
          const sum = lastWindow.reduce(
            (total, value, index) =>
              total + value * weights[index * CHANNEL_COUNT + channel],
            0,
          );
          expect(
            Math.abs(actual - sum * SCALE - ACTIVATION_SCALE),
          ).toBeLessThan(1.5);
        });
      },
    ),
    { seed: 1 },
  );
});

test('a hidden layer passes on no negative value', () => {
  const layers = [
    createLayer(new Array(CHANNEL_COUNT).fill(-100)),
    createLayer(new Array(CHANNEL_COUNT ** 2).fill(100)),
  ];
  expect([...runLayers(layers, 1, [500]).data]).toEqual(
    new Array(CHANNEL_COUNT).fill(0),
  );
});
