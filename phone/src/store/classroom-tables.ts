import { BUILT_IN_IMAGES } from '@clicker/core/rows/activity-image';
import type { Shape } from '@clicker/core/rows/note';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns } from './synced-columns';

export const notes = sqliteTable('notes', {
  ...syncedColumns,
  ownerId: text().notNull(),
  title: text().notNull(),
  shareCode: text(),
});

export const noteShapes = sqliteTable('noteShapes', {
  ...syncedColumns,
  ownerId: text().notNull(),
  noteId: text().notNull(),
  drawnAt: integer().notNull(),
  shape: text({ mode: 'json' }).$type<Shape>(),
});

export const activityImages = sqliteTable('activityImages', {
  ...syncedColumns,
  builtIn: text({ enum: BUILT_IN_IMAGES }).notNull(),
  pictureId: text(),
});

/** What the class kit and the games remember of the class with the same id. It never syncs. */
export const classKits = sqliteTable('classKits', {
  id: text().primaryKey(),
  /** Those whom the name picker has called on in this round, in order. */
  pickedIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  /** One for each team on the scoreboard. */
  scores: text({ mode: 'json' }).$type<number[]>().notNull(),
  /** A percentage. */
  record: integer(),
});
