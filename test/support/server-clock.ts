export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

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
