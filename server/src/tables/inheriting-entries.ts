import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { enrollments } from './enrollments';

/** Merged entries that have no account of their own, only their roster name's. Never synced. */
export const inheritingEntries = pgTable('inheriting_entries', {
  enrollmentId: uuid()
    .primaryKey()
    .references(() => enrollments.id),
});
