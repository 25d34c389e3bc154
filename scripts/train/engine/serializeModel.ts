import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Model, SerializedLayer } from '../../../src/vision/network/types';
import type { TrainableLayer } from './TrainableLayer';

const MAX_WEIGHT = 127;
const SIGNIFICANT_DIGITS = 4;
const MIN_SCALE = 1e-6;
const WEIGHTS_DIRECTORY = 'src/vision/weights';

function roundValue(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** Quantizes the weights to signed bytes, with one scale for each output channel. */
export function serializeLayer(layer: TrainableLayer): SerializedLayer {
  const { channelCount } = layer.shape;
  const { values } = layer.weights;
  const maxima = new Array<number>(channelCount).fill(0);
  values.forEach((value, index) => {
    const channel = index % channelCount;
    maxima[channel] = Math.max(maxima[channel], Math.abs(value));
  });
  const scales = maxima.map(maximum =>
    roundValue(Math.max(MIN_SCALE, maximum / MAX_WEIGHT)),
  );
  const bytes = Int8Array.from(values, (value, index) =>
    Math.round(value / scales[index % channelCount]),
  );
  return {
    ...layer.shape,
    scales,
    biases: Array.from(layer.biases.values, roundValue),
    weights: Buffer.from(bytes.buffer).toString('hex'),
  };
}

/** Writes `src/vision/weights/<name>.json`, relative to the working directory. */
export function writeModel(name: string, model: Model): void {
  const outputPath = path.join(WEIGHTS_DIRECTORY, `${name}.json`);
  writeFileSync(outputPath, `${JSON.stringify(model)}\n`);
  console.log(`wrote ${outputPath}`);
}
