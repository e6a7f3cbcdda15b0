import type { Class } from '@clicker/core/rows/class';
import type { RefusalReason } from '@clicker/core/sync/protocol';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import {
  index,
  integer,
  type PgColumn,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Actor } from '../auth/actor';
import { epochMilliseconds } from '../database/columns';
import type { Database } from '../database/connect';
import { drawJoinCodes } from '../schools/join-codes';
import { readRows } from '../sync/read-rows';
import { homeScopeOf } from '../sync/scopes';
import { syncedColumns } from '../sync/synced-table';
import { alters, type Change, type TableRules } from '../sync/table-rules';
import { schools } from './schools';
import { users } from './users';

export const classes = pgTable(
  'classes',
  {
    ...syncedColumns,
    name: text().notNull(),
    grade: integer().notNull(),
    subject: text().notNull(),
    board: text().notNull(),
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    teacherId: uuid()
      .notNull()
      .references(() => users.id),
    /** Should two schools draw one code at the same moment, one push fails and is sent again. */
    joinCode: text().unique('classes_join_code_unique'),
    archivedAt: epochMilliseconds(),
  },
  (table) => [index().on(table.scopeId, table.version), index().on(table.teacherId)],
);

/** Who has taught a class before its present teacher, and until when. Never synced. */
export const formerTeachers = pgTable(
  'former_teachers',
  {
    teacherId: uuid()
      .notNull()
      .references(() => users.id),
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    until: epochMilliseconds().notNull(),
  },
  (table) => [primaryKey({ columns: [table.teacherId, table.classId] })],
);

/**
 * Teachers read and write their own classes, in their own school. The server issues the code.
 * The principal reads them all. Pupils and their parents read a class without its code, or
 * changing it would shut nobody out.
 */
export const classRules: TableRules<Class> = {
  table: classes,
  readBy: {
    teacher: ({ id }) => eq(classes.teacherId, id),
    principal: (principal) => eq(classes.scopeId, homeScopeOf(principal)),
    family: ({ classIds }) => inArray(classes.id, classIds),
  },
  hiddenFromFamily: { joinCode: null },
  async writeCheck(actor, batch, db) {
    const newClasses = batch.filter(({ stored }) => !stored);
    const freeCodes = await drawJoinCodes(newClasses.length, (codes) => findTakenCodes(db, codes));

    return (change) => {
      const { pushed, stored } = change;
      if (actor.role !== 'teacher') return 'forbidden';
      if (pushed.teacherId !== actor.id || pushed.schoolId !== actor.schoolId) return 'forbidden';
      if (alters(change, 'teacherId', 'schoolId')) return 'forbidden';
      return { ...pushed, joinCode: stored ? stored.joinCode : (freeCodes.pop() ?? null) };
    };
  },
};

export async function findTakenCodes(db: Database, codes: string[]): Promise<Class['joinCode'][]> {
  const holders = await readRows(db, classRules, inArray(classes.joinCode, codes));
  return holders.map((holder) => holder.joinCode);
}

/** The read filter for rows that belong to a class. */
export function inClassTaughtBy(actor: Actor, classId: PgColumn): SQL {
  return sql`${classId} IN (SELECT ${classes.id} FROM ${classes} WHERE ${eq(classes.teacherId, actor.id)})`;
}

interface ClassRow {
  classId: string;
  updatedAt: number;
}

/**
 * Looks up a batch's classes. The result says why the actor may not write in one, or gives null.
 * A class's former teacher may still add what they began before it was handed on, and send it again.
 * They may change nothing, since a clock that is set back would let them do so long afterwards.
 */
export async function loadClassRefusals(
  actor: Actor,
  batch: Change<ClassRow>[],
  db: Database,
): Promise<(change: Change<ClassRow>, begunAt?: number) => RefusalReason | null> {
  if (actor.role !== 'teacher') return () => 'forbidden';

  const classIds = new Set(batch.map(({ pushed }) => pushed.classId));
  const wasTheirs = and(
    eq(formerTeachers.classId, classes.id),
    eq(formerTeachers.teacherId, actor.id),
  );
  const found = await db
    .select({ id: classes.id, teacherId: classes.teacherId, until: formerTeachers.until })
    .from(classes)
    .leftJoin(formerTeachers, wasTheirs)
    .where(inArray(classes.id, [...classIds]));

  return ({ pushed, stored }, begunAt = pushed.updatedAt) => {
    const taught = found.find(({ id }) => id === pushed.classId);
    if (!taught) return 'parentMissing';
    if (taught.teacherId === actor.id) return null;
    if (taught.until === null) return 'forbidden';
    const isFromBefore = stored ? pushed.updatedAt === stored.updatedAt : begunAt <= taught.until;
    return isFromBefore ? null : 'forbidden';
  };
}
