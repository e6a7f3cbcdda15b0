import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { schools } from './schools';
import { users } from './users';

/** The part of a user that never syncs. */
export const accounts = pgTable(
  'accounts',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    email: text().unique(),
    emailVerifiedAt: epochMilliseconds(),
    username: text().unique(),
    passwordHash: text().notNull(),
    /** The school whose slip made the account. Its teachers may reset the password. */
    slipSchoolId: uuid().references(() => schools.id),
    /** Raise it when the user gains or loses rows that already exist: it restarts their pull. */
    accessVersion: integer().notNull().default(0),
    /** A teacher's last pull, to within a minute. Zero for anyone else. */
    syncedAt: epochMilliseconds().notNull().default(0),
  },
  ({ email, username }) => [
    check('accounts_email_or_username', sql`${email} IS NOT NULL OR ${username} IS NOT NULL`),
  ],
);
