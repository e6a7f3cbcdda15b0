const MOST_STARTS = 5;
// Android's 30 seconds, and one more because it notes each start a little after we do.
const WINDOW_MS = 31_000;
const RESTART_GAP_MS = 7000;

/** When scans were started. Android refuses an app's sixth start in 30 seconds. */
export class ScanStarts {
  private times: number[] = [];

  constructor(private readonly now: () => number) {}

  add(): void {
    this.times = [...this.times, this.now()].slice(-MOST_STARTS);
  }

  msSinceLast(): number {
    return this.msSince(this.times.at(-1));
  }

  msUntilStart(): number {
    return Math.max(0, WINDOW_MS - this.msSince(this.times.at(-MOST_STARTS)));
  }

  /** Replacing a scan that still runs is less urgent, so it does not use up the starts at once. */
  msUntilRestart(): number {
    return Math.max(this.msUntilStart(), RESTART_GAP_MS - this.msSinceLast());
  }

  private msSince(time: number | undefined): number {
    // The phone's clock can be set back.
    return time === undefined ? Infinity : Math.abs(this.now() - time);
  }
}
