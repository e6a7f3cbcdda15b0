import { userInfo } from 'node:os';
import { URL } from 'node:url';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/clicker_dev';

/** Every PostgreSQL server has it, so others can be created and dropped from there. */
const MAINTENANCE_DATABASE = 'postgres';

/** Its message is a sentence for the developer, and needs no stack trace. */
export class NoDatabaseError extends Error {}

/** `DATABASE_URL`, or the development database on this computer. */
export function developmentDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  // pg would read $USER, which containers often leave unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

/** The address of another database on the same server. */
export function siblingDatabaseUrl(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = nameOf(databaseUrl);
  return administer(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount !== 0) return;
    // The default template may have an encoding that holds only some scripts.
    await client.query(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  });
}

/** Not `WITH (FORCE)`, which fails for an ordinary role whenever autovacuum is in the database. */
export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = nameOf(databaseUrl);
  return administer(databaseUrl, async (client) => {
    await client.query(`ALTER DATABASE ${escapeIdentifier(name)} ALLOW_CONNECTIONS false`);
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [name],
    );
    await client.query(`DROP DATABASE ${escapeIdentifier(name)}`);
  });
}

function nameOf(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function administer(
  databaseUrl: string,
  work: (client: Client) => Promise<void>,
): Promise<void> {
  const client = new Client(siblingDatabaseUrl(databaseUrl, MAINTENANCE_DATABASE));
  try {
    await client.connect();
  } catch (cause) {
    throw new NoDatabaseError(explain(cause, `${client.host}:${client.port}`), { cause });
  }
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

/** A socket's error has a system `code`. pg's complaint about a missing password has none. */
function explain(error: unknown, address: string): string {
  if (error instanceof Error && (error instanceof DatabaseError || !('code' in error))) {
    return `PostgreSQL at ${address} did not let us in (${error.message}): create a role as the README shows, or set DATABASE_URL.`;
  }
  return `No PostgreSQL server answers at ${address}: start one, or set DATABASE_URL.`;
}
