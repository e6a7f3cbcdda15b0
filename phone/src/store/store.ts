import type { Rows, TableName, Unstamped } from '@clicker/core/rows/tables';
import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import type { Device, SqlConnection, SqlValue } from '../device/device';
import { migrate } from './migrate';
import { recountChangedActivities } from './recount';
import { pendingSync } from './sync-tables';
import { syncedTables } from './synced-tables';
import { inPages, upsert } from './upsert';

/** The connection, or a transaction on it. */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

type StoreDevice = Pick<Device, 'databases' | 'now' | 'newId'>;

export interface Edit {
  db: Database;
  /** Writes rows and queues them for upload. To delete a row, save it with `deletedAt` set. */
  save: <Table extends TableName>(table: Table, rows: Unstamped<Rows[Table]>[]) => Promise<void>;
}

type EditListener = (edit: { isLocal: boolean }) => void;

/** One account's SQLite file. */
export class Store {
  readonly userId: string;
  readonly now: () => number;
  readonly newId: () => string;

  private readonly connection: SqlConnection;
  private readonly db: Database;
  private readonly editListeners = new Set<EditListener>();

  /** There is one connection, so a statement run during a transaction would become part of it. */
  private readonly mutex = new Mutex();

  static async open(device: StoreDevice, userId: string): Promise<Store> {
    const connection = await device.databases.open(fileNameOf(userId));
    try {
      await connection.execute('PRAGMA journal_mode = WAL');
      await migrate(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
    return new Store(device, userId, connection);
  }

  static remove(device: StoreDevice, userId: string): Promise<void> {
    return device.databases.remove(fileNameOf(userId));
  }

  private constructor(device: StoreDevice, userId: string, connection: SqlConnection) {
    this.userId = userId;
    this.now = device.now;
    this.newId = device.newId;
    this.connection = connection;
    this.db = drizzle(async (sql, parameters: SqlValue[], method) => {
      // The driver's types cannot say "no row", so `.get()` would return a row of undefined values.
      if (method === 'get') throw new Error('Take the first of all rows instead of calling get().');
      return { rows: await connection.query(sql, parameters) };
    });
  }

  read<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => work(this.db));
  }

  /** A transaction that uploads nothing: for what stays on this phone or came from the server. */
  write<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() =>
      this.db.transaction(async (db) => {
        const result = await work(db);
        await recountChangedActivities(db, this.userId);
        return result;
      }),
    );
  }

  /** A transaction for the user's own changes. */
  async edit<Result>(work: (edit: Edit) => Promise<Result>): Promise<Result> {
    const result = await this.write((db) =>
      work({ db, save: (table, rows) => saveRows(db, table, rows, this.now()) }),
    );
    for (const listener of this.editListeners) listener({ isLocal: false });
    return result;
  }

  /** An edit that screens show, but that has nothing to upload and so starts no sync. */
  async editLocally(work: (db: Database) => Promise<unknown>): Promise<void> {
    await this.write(work);
    for (const listener of this.editListeners) listener({ isLocal: true });
  }

  /** Calls back after each committed edit. Returns a function that stops it. */
  onEdit(listener: EditListener): () => void {
    this.editListeners.add(listener);
    return () => this.editListeners.delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}

function fileNameOf(userId: string): string {
  return `account-${userId}.db`;
}

async function saveRows(
  db: Database,
  tableName: TableName,
  rows: readonly { id: string }[],
  editedAt: number,
): Promise<void> {
  await upsert(db, syncedTables[tableName], rows, { keep: ['updatedAt'] });
  for (const page of inPages(rows)) {
    await db.insert(pendingSync).values(page.map(({ id }) => ({ tableName, rowId: id, editedAt })));
  }
}
