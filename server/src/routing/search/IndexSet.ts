const MAX_STAMP = 0xffff;

/** A set of integers below a fixed bound that is cleared in constant time. */
export class IndexSet {
  private readonly stamps: Uint16Array;
  private stamp = 1;

  constructor(capacity: number) {
    this.stamps = new Uint16Array(capacity);
  }

  has(index: number): boolean {
    return this.stamps[index] === this.stamp;
  }

  add(index: number): void {
    this.stamps[index] = this.stamp;
  }

  clear(): void {
    if (this.stamp === MAX_STAMP) {
      this.stamps.fill(0);
      this.stamp = 0;
    }
    this.stamp++;
  }
}
