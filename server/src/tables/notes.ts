import type { Note, NoteShape, Shape } from '@clicker/core/rows/note';
import { eq, sql } from 'drizzle-orm';
import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { syncedColumns } from '../sync/synced-table';
import { checkOwningTeacher, type TableRules } from '../sync/table-rules';
import { users } from './users';

const ownedColumns = {
  ...syncedColumns,
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
};

export const notes = pgTable(
  'notes',
  { ...ownedColumns, title: text().notNull(), shareCode: text().unique('notes_share_code_unique') },
  (table) => [index().on(table.scopeId, table.version)],
);

/** Teachers read and write their own notes. The server issues the code, and deleting a note ends it. */
export const noteRules: TableRules<Note> = {
  table: notes,
  readBy: { teacher: ({ id }) => eq(notes.ownerId, id) },
  writeCheck(actor) {
    const checkOwner = checkOwningTeacher<Note>(actor);
    return ({ pushed, stored }) => {
      const shareCode = stored && pushed.deletedAt === null ? stored.shareCode : null;
      return checkOwner({ pushed: { ...pushed, shareCode }, stored });
    };
  },
};

export const noteShapes = pgTable(
  'note_shapes',
  {
    ...ownedColumns,
    /** Anyone can name any id, so a note's shapes are only those that are also its owner's. */
    noteId: uuid().notNull(),
    drawnAt: epochMilliseconds().notNull(),
    shape: json().$type<Shape>(),
  },
  (table) => [
    index().on(table.scopeId, table.version),
    index().on(table.ownerId, table.noteId, table.id),
    index('note_shapes_picture_id_index')
      .on(sql`(shape ->> 'pictureId')`)
      .where(sql`shape ->> 'pictureId' IS NOT NULL`),
  ],
);

export const noteShapeRules: TableRules<NoteShape> = {
  table: noteShapes,
  readBy: { teacher: ({ id }) => eq(noteShapes.ownerId, id) },
  writeCheck: checkOwningTeacher,
};
