import type { Database } from './database/connect';

/** What the routes need from outside. An entry point hands these to `buildServer`. */
export interface Services {
  db: Database;
  /** The time in epoch milliseconds. */
  clock: () => number;
  /** Signs access tokens. Every process that serves one database needs the same. */
  jwtSecret: string;
}
