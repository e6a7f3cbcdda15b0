import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { accounts } from './accounts';

/** One row for each sign-in. Never synced. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    /** Access tokens name it, so that they end with the row. */
    signInId: uuid().primaryKey(),
    hash: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => accounts.userId, { onDelete: 'cascade' }),
    expiresAt: epochMilliseconds().notNull(),
  },
  (table) => [index().on(table.userId)],
);
