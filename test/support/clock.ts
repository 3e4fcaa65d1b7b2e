/** Runs at real speed from wherever it was last set. */
export class TestClock {
  private offset = 0;

  constructor(start: string | Date) {
    this.set(start);
  }

  now = () => new Date(Date.now() + this.offset);

  set(to: string | Date) {
    this.offset = new Date(to).getTime() - Date.now();
  }

  advance(ms: number) {
    this.offset += ms;
  }
}
