import type { Random } from '../../../dev/synthetic';

/** Keeps the latest `capacity` hard examples, so that training can draw them again. */
export class ReplayBuffer<Example> {
  private readonly examples: Example[] = [];
  private addedCount = 0;

  constructor(private readonly capacity: number) {}

  addExample(example: Example): void {
    this.examples[this.addedCount++ % this.capacity] = example;
  }

  /** A stored example with `probability`, and otherwise null. */
  drawExample(random: Random, probability: number): Example | null {
    return this.examples.length > 0 && random.getBoolean(probability)
      ? random.pickItem(this.examples)
      : null;
  }
}
