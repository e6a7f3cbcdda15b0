import type { Folder } from '@clicker/core/rows/folder';
import { eq } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../sync/synced-table';
import { checkOwningTeacher, type TableRules } from '../sync/table-rules';
import { users } from './users';

export const folders = pgTable(
  'folders',
  {
    ...syncedColumns,
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version)],
);

/** Teachers read and write their own folders. */
export const folderRules: TableRules<Folder> = {
  table: folders,
  readBy: { teacher: ({ id }) => eq(folders.ownerId, id) },
  writeCheck: checkOwningTeacher,
};
