import { DrizzleQueryError } from 'drizzle-orm';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/api';
import { ApiError } from '../api/api-error';
import { authorize } from '../api/authorized';
import type { Network, Secrets } from '../device/device';
import type { Store } from '../store/store';
import { backoffDelay } from './backoff';
import { BatchSize } from './batch-size';
import { download } from './download';
import { adoptEpoch } from './epoch';
import { INITIAL_STATUS, phaseAfter, readProgress, type SyncStatus } from './status';
import { inTurn } from './turns';
import { upload } from './upload';

export interface SyncerOptions {
  store: Store;
  api: Api;
  secrets: Secrets;
  network: Pick<Network, 'onConnected'>;
  /** Shared by the accounts on one phone, so that they do not compete for a slow link. */
  turns?: Mutex;
  /** Called after rows arrive or leave, and after the server answers for queued ones. */
  onRowsChanged: () => void;
}

/** Decides when one account syncs, and reports how that is going. */
export class Syncer {
  readonly status: StoreApi<SyncStatus> = createStore(() => INITIAL_STATUS);

  private readonly options: SyncerOptions;
  private readonly turns: Mutex;

  /** Not stored, so that two phones restored from one backup never share it. */
  private readonly writerId: string;

  private readonly uploadSize = new BatchSize();
  private readonly downloadSize = new BatchSize();

  private lifetime = new AbortController();
  private subscriptions: (() => void)[] = [];
  private running: Promise<void> | null = null;
  private isRunWanted = false;
  private failures = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: SyncerOptions) {
    this.options = options;
    this.turns = options.turns ?? new Mutex();
    this.writerId = options.store.newId();
  }

  /** Syncs now, after each edit, and whenever the phone gets a connection. */
  start(): void {
    if (this.isStarted()) return;
    if (this.lifetime.signal.aborted) this.lifetime = new AbortController();

    const { store, network } = this.options;
    this.subscriptions = [
      store.onEdit(() => {
        // A run under way may be waiting on the network, and the counts should not wait with it.
        if (this.running) this.recount().catch(() => this.status.setState({ phase: 'failed' }));
        void this.sync();
      }),
      network.onConnected(() => {
        this.failures = 0;
        void this.sync();
      }),
    ];
    void this.sync();
  }

  /** Resolves once a run that began after the call has ended. Failure shows only in `status`. */
  sync(): Promise<void> {
    if (this.lifetime.signal.aborted) return Promise.resolve();
    this.isRunWanted = true;
    this.running ??= this.runWhileWanted();
    return this.running;
  }

  /** Cancels the request under way. Once this resolves, the store can be closed. */
  async stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.subscriptions = [];
    this.isRunWanted = false;
    clearTimeout(this.retryTimer);
    this.lifetime.abort();
    await this.running;
  }

  private isStarted(): boolean {
    return this.subscriptions.length > 0;
  }

  private async runWhileWanted(): Promise<void> {
    // Lets `sync` record this promise first, in case a listener to `status` calls it again.
    await Promise.resolve();
    while (this.isRunWanted) {
      this.isRunWanted = false;
      await this.run(this.lifetime.signal);
    }
    this.running = null;
  }

  private async run(signal: AbortSignal): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      this.status.setState({ phase: 'syncing' });
      await this.recount();
      await inTurn(this.turns, signal, () => this.exchangeRows(signal));
      await this.recount();
      this.failures = 0;
      if (!this.isRunWanted) this.status.setState({ phase: 'idle' });
    } catch (error) {
      const phase = signal.aborted ? 'idle' : phaseAfter(error);
      this.status.setState({ phase });
      // The status says only "failed", and the server's log knows nothing of a fault on the phone.
      if (!(error instanceof ApiError)) console.warn('Sync failed:', causeOf(error));
      // Waiting does not help when the user has to sign in or update.
      if (phase === 'offline' || phase === 'failed') this.retryLater();
    }
  }

  private async exchangeRows(signal: AbortSignal): Promise<void> {
    const { store, api, secrets, onRowsChanged } = this.options;
    const server = authorize({ api, secrets, userId: store.userId, signal });
    const onProgress = async (): Promise<void> => {
      await this.recount();
      onRowsChanged();
    };
    const transfer = { store, server, writerId: this.writerId, onProgress };

    const { now, epoch } = await api.health(signal);
    const clocks = { serverNow: now, phoneNow: store.now() };
    await store.write((db) => adoptEpoch(db, epoch));
    await upload({ ...transfer, size: this.uploadSize }, clocks);
    await download({ ...transfer, size: this.downloadSize }, epoch);
  }

  private async recount(): Promise<void> {
    this.status.setState(await this.options.store.read(readProgress));
  }

  private retryLater(): void {
    if (!this.isStarted()) return;
    this.failures += 1;
    const delay = backoffDelay(this.failures, Math.random());
    this.retryTimer = setTimeout(() => void this.sync(), delay);
  }
}

/** drizzle wraps the driver's error in one that quotes the rows, which do not belong in a log. */
function causeOf(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
