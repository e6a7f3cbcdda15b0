import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The pictures that are on this phone. */
export const pictures = sqliteTable('pictures', {
  id: text().primaryKey(),
  /**
   * A trigger turns `yes` into `unknown` once a row that names the picture has been pushed. Before
   * that, the server may have dropped the picture as unused, or lost it in a restore.
   */
  onServer: text({ enum: ['yes', 'no', 'unknown'] }).notNull(),
  /** When the server last would not take it. Both times are by this phone's clock. */
  refusedAt: integer(),
  unusedSince: integer(),
});

/** Apart from `pictures`, because SQLite rewrites a whole row to change one column. */
export const pictureBytes = sqliteTable('pictureBytes', {
  id: text().primaryKey(),
  base64: text().notNull(),
});

/**
 * The pictures that saved questions and sessions name, whether or not they are on this phone.
 * Triggers keep it, so that a sync does not parse every session to find them.
 */
export const pictureUses = sqliteTable('pictureUses', {
  rowId: text().notNull(),
  pictureId: text().notNull(),
  /** The teacher whose row it is. */
  ownerId: text().notNull(),
});
