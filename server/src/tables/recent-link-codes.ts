import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';

/** Parent link codes that were issued lately, whether or not they still work. Never synced. */
export const recentLinkCodes = pgTable(
  'recent_link_codes',
  {
    hash: text().primaryKey(),
    studentId: uuid().notNull(),
    /** When the code stops being recent. */
    expiresAt: epochMilliseconds().notNull(),
  },
  (table) => [index().on(table.studentId)],
);
