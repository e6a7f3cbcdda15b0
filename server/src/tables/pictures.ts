import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { users } from './users';

/**
 * The pictures in questions. Never synced. A pupil can learn an id before its picture has uploaded,
 * so the owner is part of the key: whoever uploads under that id first takes nothing from them.
 */
export const pictures = pgTable(
  'pictures',
  {
    id: uuid().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Drawn by the server, so that no upload can name another's file. */
    fileId: uuid().notNull(),
    uploadedAt: epochMilliseconds().notNull(),
    /** When to look again whether anything still names the picture. */
    keptUntil: epochMilliseconds().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.ownerId] }),
    index().on(table.ownerId),
    index().on(table.keptUntil),
  ],
);
