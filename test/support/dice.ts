import { derivedId } from '@pora/core/model/ids';

/** Random choices that repeat for the same seed. */
export class Dice {
  private state: number;
  private ids = 0;

  constructor(private readonly seed: number) {
    this.state = Number.parseInt(this.id().slice(0, 8), 16);
  }

  /** From 0 up to, but not including, 1. */
  fraction() {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return this.state / 2 ** 32;
  }

  below(limit: number) {
    return Math.floor(this.fraction() * limit);
  }

  chance(share: number) {
    return this.fraction() < share;
  }

  pick<Item>(items: readonly Item[]) {
    return items[this.below(items.length)];
  }

  id() {
    return derivedId('dice', String(this.seed), String(this.ids++));
  }
}
