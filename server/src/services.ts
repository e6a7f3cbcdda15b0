import type { Ai } from './ai/provider';
import type { Database } from './database/connect';
import type { Files } from './files/files';
import type { Mailer } from './mail/mailer';

/** What routes and jobs need from outside. An entry point hands these to `buildServer`. */
export interface Services {
  db: Database;
  mailer: Mailer;
  files: Files;
  /** Without it, the app says that AI is not set up. */
  ai?: Ai;
  /** The time in epoch milliseconds. */
  clock: () => number;
  /** Argon2. A hash names its own cost, so checking one needs no setting. */
  hashPassword: (password: string) => Promise<string>;
  /** Signs access tokens. Every process that serves one database needs the same. */
  jwtSecret: string;
}
