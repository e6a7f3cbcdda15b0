import { MAX_PRINCIPALS_ROWS } from '@clicker/core/sync/limits';

/** Fifty sheets of fifty answers gzip to less than 50 kbit/s carries within the timeout. */
const FIRST_ROWS = 50;

/** Twice this is still well inside the timeout. */
const QUICK_MS = 2500;

/** How many rows to move in one request, learnt from how the link has coped so far. */
export class BatchSize {
  private current = FIRST_ROWS;

  get rows(): number {
    return this.current;
  }

  /** Only a full batch shows that the link could carry more. */
  recordSuccess(rows: number, elapsedMs: number): void {
    if (rows >= this.current && elapsedMs < QUICK_MS) {
      this.current = Math.min(this.current * 2, MAX_PRINCIPALS_ROWS);
    }
  }

  /** Falls faster than it grows, because each wrong guess costs a whole timeout. */
  recordTooMany(rows: number): void {
    this.current = Math.ceil(rows / 4);
  }
}
