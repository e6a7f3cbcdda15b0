import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';

/** The counters behind the limits, here so that every process sees the same. Never synced. */
export const limitCounters = pgTable('attempts', {
  /** A digest of what is counted, and for whom. */
  key: text().primaryKey(),
  count: integer().notNull(),
  /** The end of the window, after which counting starts again. */
  expiresAt: epochMilliseconds().notNull(),
});
