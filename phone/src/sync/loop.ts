import { backoffDelay } from './backoff';

/** Runs one piece of work whenever asked to, never twice at once. The work must not reject. */
export class Loop {
  private readonly work: () => Promise<void>;

  private running: Promise<void> | null = null;
  private isWanted = false;
  private failures = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(work: () => Promise<void>) {
    this.work = work;
  }

  get isRunning(): boolean {
    return this.running !== null;
  }

  get willRunAgain(): boolean {
    return this.isWanted;
  }

  /** Resolves once a run that began after the call has ended. */
  run(): Promise<void> {
    this.isWanted = true;
    this.running ??= this.runWhileWanted();
    return this.running;
  }

  /** Resolves once no run is under way. */
  async finished(): Promise<void> {
    await this.running;
  }

  /** Each call waits longer than the one before, until `forgetFailures`. */
  retryLater(): void {
    this.failures += 1;
    const delay = backoffDelay(this.failures, Math.random());
    this.retryTimer = setTimeout(() => void this.run(), delay);
  }

  forgetFailures(): void {
    this.failures = 0;
  }

  /** Calls off the runs that have not begun, and waits for the one that has. */
  stop(): Promise<void> {
    this.isWanted = false;
    clearTimeout(this.retryTimer);
    return this.finished();
  }

  private async runWhileWanted(): Promise<void> {
    // Lets `run` record this promise first, in case the work leads to another call of it.
    await Promise.resolve();
    while (this.isWanted) {
      this.isWanted = false;
      clearTimeout(this.retryTimer);
      await this.work();
    }
    this.running = null;
  }
}
