import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Logger, runMigrations } from 'graphile-worker';
import { Client, Pool } from 'pg';

const MIGRATIONS_FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url));

/** The job queue's migrations report each step. One that fails also throws. */
const SILENT = new Logger(() => () => undefined);

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export interface Connection {
  db: Database & { $client: Pool };
  close: () => Promise<void>;
}

/** Brings the database's tables up to date, then opens a pool on it. */
export async function connect(connectionString: string): Promise<Connection> {
  await migrateInTurn(connectionString);

  const pool = new Pool({ connectionString });
  pool.on('error', survive);
  pool.on('connect', (client) => client.on('error', survive));
  return { db: drizzle(pool, { casing: 'snake_case' }), close: () => pool.end() };
}

/** drizzle takes no lock of its own, and several processes may start at once. */
async function migrateInTurn(connectionString: string): Promise<void> {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
    await runMigrations({ connectionString, logger: SILENT });
  } finally {
    // The lock ends with the connection.
    await client.end();
  }
}

function survive(): void {
  // An 'error' event with no listener would end the process. The pool replaces a broken
  // connection, and a request that was using it fails with an error of its own.
}
