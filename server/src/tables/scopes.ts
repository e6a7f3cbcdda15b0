import { bigint, pgTable, uuid } from 'drizzle-orm/pg-core';

/** A counter of writes for each school, and for each account that has no school. Never synced. */
export const scopes = pgTable('scopes', {
  /** The id of that school or user. */
  id: uuid().primaryKey(),
  /** The last version given to a row. */
  version: bigint({ mode: 'number' }).notNull(),
});
