import { createHash } from 'node:crypto';

/** Makes the same choices for the same seed. */
export class Dice {
  private readonly seed: number;
  private throws = 0;

  constructor(seed: number) {
    this.seed = seed;
  }

  below(limit: number) {
    const digest = createHash('sha256').update(`${this.seed}/${this.throws++}`).digest();
    return digest.readUInt32BE() % limit;
  }

  /** Undefined when there is nothing to pick. */
  pick<Item>(items: Item[]): Item {
    return items[this.below(items.length)];
  }
}
