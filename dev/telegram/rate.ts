/** A steady rate with room for a short burst, on real time. */
export class Rate {
  private credit: number;
  private checkedAt = performance.now();

  constructor(private readonly perSecond: number, private readonly burst: number) {
    this.credit = burst;
  }

  take(): boolean {
    const now = performance.now();
    this.credit = Math.min(this.burst, this.credit + (now - this.checkedAt) / 1000 * this.perSecond);
    this.checkedAt = now;
    if (this.credit < 1)
      return false;
    this.credit--;
    return true;
  }
}
