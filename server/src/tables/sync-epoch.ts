import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** One row, which a migration inserts. Never synced. */
export const syncEpoch = pgTable('sync_epoch', {
  /** Random, because a counter would repeat itself when one backup is restored twice. */
  epoch: uuid().primaryKey(),
});
