import { eq } from 'drizzle-orm';
import { integer, type PgColumn, type PgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connect';
import { alters, type Change, newRowsPast, type WriteCheck } from '../sync/table-rules';
import { users } from './users';

// What practice sheets, flashcards and certificates share: each is one student's own. They are in
// that student's scope, and move with them when they change school.

export const studentColumns = {
  studentId: uuid()
    .notNull()
    .references(() => users.id),
};

export const courseColumns = {
  board: text().notNull(),
  grade: integer().notNull(),
  subject: text().notNull(),
};

interface Quota {
  table: PgTable & { studentId: PgColumn };
  maxRows: number;
}

/** The check for rows that only their student writes, up to a number. */
export async function loadOwnRowCheck<Row extends { studentId: string }>(
  actor: Actor,
  batch: Change<Row>[],
  db: Database,
  { table, maxRows }: Quota,
): Promise<WriteCheck<Row>> {
  if (actor.role !== 'student') return () => 'forbidden';
  const room = maxRows - (await db.$count(table, eq(table.studentId, actor.id)));
  const pastLimit = newRowsPast(room, batch);

  return (change) => {
    if (change.pushed.studentId !== actor.id || alters(change, 'studentId')) return 'forbidden';
    return pastLimit.has(change) ? 'tooLarge' : change.pushed;
  };
}
