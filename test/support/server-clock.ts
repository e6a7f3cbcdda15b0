/** Runs with another clock, and can be set ahead of it or behind it. */
export class TestClock {
  private readonly source: () => number;
  private offset = 0;

  constructor(source: () => number) {
    this.source = source;
  }

  readonly now = () => this.source() + this.offset;

  moveBy(milliseconds: number) {
    this.offset += milliseconds;
  }
}
