import { DrizzleQueryError } from 'drizzle-orm';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/api';
import { ApiError } from '../api/api-error';
import { authorize, type AuthorizedApi } from '../api/authorized';
import type { Network, Secrets } from '../device/device';
import type { Store } from '../store/store';
import { removeUnusedPictures } from '../store/unused-pictures';
import { BatchSize } from './batch-size';
import { download } from './download';
import { adoptEpoch } from './epoch';
import { Loop } from './loop';
import { downloadPictures, uploadPictures } from './pictures/exchange';
import { INITIAL_STATUS, phaseAfter, readStoredStatus, type SyncStatus } from './status';
import type { Transfer } from './transfer';
import { giveWay, inTurn } from './turns';
import { upload } from './upload';

export interface SyncerOptions {
  store: Store;
  api: Api;
  secrets: Secrets;
  network: Pick<Network, 'onConnected'>;
  /** Shared by the accounts on one phone, so that they do not compete for a slow link. */
  turns?: Mutex;
  /** Whatever else the account needs doing, as the last step of each run. */
  afterPull?: (server: AuthorizedApi) => Promise<void>;
  /** Called after rows or pictures arrive or leave, and after the server answers for queued ones. */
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

  private readonly rows = new Loop(() => this.runRows(this.lifetime.signal));

  /** A loop of their own, since one picture can take longer than a week's answers. */
  private readonly pictures = new Loop(() => this.runPictures(this.lifetime.signal));

  private lifetime = new AbortController();
  private subscriptions: (() => void)[] = [];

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
      store.onEdit(({ isLocal }) => {
        if (isLocal) return;
        // A run under way may be waiting on the network, and the counts should not wait with it.
        if (this.rows.isRunning)
          this.recount().catch(() => this.status.setState({ phase: 'failed' }));
        void this.sync();
      }),
      network.onConnected(() => {
        this.rows.forgetFailures();
        this.pictures.forgetFailures();
        void this.sync();
      }),
    ];
    void this.sync();
  }

  /**
   * Resolves once a run of rows that began after the call has ended. Pictures follow by themselves.
   * Failure shows only in `status`.
   */
  sync(): Promise<void> {
    return this.lifetime.signal.aborted ? Promise.resolve() : this.rows.run();
  }

  /** Like `sync`, and also waits for the pictures, which on a slow link can take many minutes. */
  async syncWithPictures(): Promise<void> {
    await this.sync();
    await this.pictures.finished();
  }

  /** Cancels the request under way. Once this resolves, the store can be closed. */
  async stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.subscriptions = [];
    this.lifetime.abort();
    await Promise.all([this.rows.stop(), this.pictures.stop()]);
  }

  private isStarted(): boolean {
    return this.subscriptions.length > 0;
  }

  private async runRows(signal: AbortSignal): Promise<void> {
    try {
      this.status.setState({ phase: 'syncing' });
      await this.recount();
      await inTurn(this.turns, signal, () => this.exchangeRows(signal));
      await this.recount();
      this.rows.forgetFailures();
      if (!signal.aborted) void this.pictures.run();
      if (!this.rows.willRunAgain) this.status.setState({ phase: 'idle' });
    } catch (error) {
      this.status.setState({ phase: signal.aborted ? 'idle' : phaseAfter(error) });
      this.handleFailure(this.rows, error, signal);
    }
  }

  /** It leaves the phase to the rows. A picture that fails to upload shows as still waiting. */
  private async runPictures(signal: AbortSignal): Promise<void> {
    const { store } = this.options;
    const transfer = { ...this.transferUntil(signal), giveWay: () => giveWay(this.turns, signal) };
    try {
      await store.write((db) => removeUnusedPictures(db, store.now()));
      await uploadPictures(transfer);
      await downloadPictures(transfer);
      this.pictures.forgetFailures();
    } catch (error) {
      this.handleFailure(this.pictures, error, signal);
    }
  }

  private async exchangeRows(signal: AbortSignal): Promise<void> {
    const { store, api, afterPull } = this.options;
    const transfer = this.transferUntil(signal);

    const { now, epoch } = await api.health(signal);
    const clocks = { serverNow: now, phoneNow: store.now() };
    await store.write((db) => adoptEpoch(db, store.userId, epoch));

    // A pull puts rows that lacked their parent back in the queue, and they need another round.
    let refusedRows: number;
    do {
      await upload({ ...transfer, size: this.uploadSize }, clocks);
      refusedRows = this.status.getState().refusedRows;
      await download({ ...transfer, size: this.downloadSize }, epoch);
    } while (this.status.getState().refusedRows < refusedRows);

    await afterPull?.(transfer.server);
  }

  private transferUntil(signal: AbortSignal): Omit<Transfer, 'size'> {
    const { store, api, secrets, onRowsChanged } = this.options;
    const server = authorize({ api, secrets, userId: store.userId, signal });
    const onProgress = async (): Promise<void> => {
      await this.recount();
      onRowsChanged();
    };
    return { store, server, writerId: this.writerId, onProgress };
  }

  private async recount(): Promise<void> {
    this.status.setState(await this.options.store.read(readStoredStatus));
  }

  private handleFailure(loop: Loop, error: unknown, signal: AbortSignal): void {
    // The status says only "failed", and the server's log knows nothing of a fault on the phone.
    if (!(error instanceof ApiError)) console.warn('Sync failed:', causeOf(error));
    if (signal.aborted || !this.isStarted()) return;

    // Waiting does not help when the user has to sign in or update.
    const phase = phaseAfter(error);
    if (phase === 'offline' || phase === 'failed') loop.retryLater();
  }
}

/** drizzle wraps the driver's error in one that quotes the rows, which do not belong in a log. */
function causeOf(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
