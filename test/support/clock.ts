/** Runs at real speed from wherever it was last set. */
export class TestClock {
  private offset = 0;
  private source = () => Date.now();

  constructor(start: string | Date) {
    this.set(start);
  }

  now = () => new Date(this.source() + this.offset);

  set(to: string | Date) {
    this.offset = new Date(to).getTime() - this.source();
  }

  advance(ms: number) {
    this.offset += ms;
  }

  /** From now on it moves only when it is set or advanced. */
  freeze() {
    const stoppedAt = this.source();
    this.source = () => stoppedAt;
  }
}
