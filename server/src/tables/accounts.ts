import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

/** The part of a user that never syncs. */
export const accounts = pgTable('accounts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  /** Raise it when the user gains or loses rows that already exist: it restarts their pull. */
  accessVersion: integer().notNull().default(0),
});
