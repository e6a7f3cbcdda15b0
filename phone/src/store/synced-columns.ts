import { integer, text } from 'drizzle-orm/sqlite-core';

export const syncedColumns = {
  id: text().primaryKey(),
  /** Zero until the row's first upload. */
  updatedAt: integer().notNull().default(0),
  deletedAt: integer(),
};
