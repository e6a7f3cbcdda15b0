import { type Enrollment, isOnRoster, MAX_ROSTER_SIZE } from '@clicker/core/rows/enrollment';
import { and, count, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Actor } from '../auth/actor';
import { epochMilliseconds } from '../database/columns';
import type { Database } from '../database/connect';
import { homeScopeOf } from '../sync/scopes';
import { syncedColumns } from '../sync/synced-table';
import { alters, isNewest, type TableRules } from '../sync/table-rules';
import { classes, inClassTaughtBy, loadClassRefusals } from './classes';
import { users } from './users';

export const enrollments = pgTable(
  'enrollments',
  {
    ...syncedColumns,
    rosterName: text().notNull(),
    rollNumber: integer(),
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    studentId: uuid().references(() => users.id),
    mergedIntoId: uuid().references((): AnyPgColumn => enrollments.id),
    clickerId: text(),
    joinedAt: epochMilliseconds().notNull().default(0),
  },
  (table) => [
    index().on(table.scopeId, table.version),
    index().on(table.classId),
    index().on(table.studentId),
  ],
);

/**
 * A class's teacher reads and writes its roster, and the principal reads it. Pupils and their
 * parents read the pupil's own entries. Only the server ties an entry to an account, or merges it.
 */
export const enrollmentRules: TableRules<Enrollment> = {
  table: enrollments,
  readBy: {
    teacher: (teacher) => inClassTaughtBy(teacher, enrollments.classId),
    principal: (principal) => eq(enrollments.scopeId, homeScopeOf(principal)),
    family: ({ enrollmentIds }) => inArray(enrollments.id, enrollmentIds),
  },
  async writeCheck(actor, batch, db) {
    const classIds = batch.map(({ pushed }) => pushed.classId);
    const refusalIn = await loadClassRefusals(actor, batch, db);
    const sizes = await countPupils(db, classIds);

    return (change) => {
      const { pushed, stored } = change;
      const refusal = alters(change, 'classId') ? 'forbidden' : refusalIn(change);
      if (refusal) return refusal;

      const { studentId = null, mergedIntoId = null } = stored ?? {};
      // The stamp is by the server's clock, and a fast phone must not date a joining after it.
      const joinedAt = stored?.joinedAt ?? Math.min(pushed.joinedAt, pushed.updatedAt);
      const entry = { ...pushed, studentId, mergedIntoId, joinedAt };
      if (!isNewest(change)) return entry;

      const size = (sizes.get(entry.classId) ?? 0) + placesTakenBy(entry) - placesTakenBy(stored);
      if (size > MAX_ROSTER_SIZE) return 'invalid';
      sizes.set(entry.classId, size);
      return entry;
    };
  },
};

/** `isOnRoster`, in SQL. */
const onRoster = and(isNull(enrollments.deletedAt), isNull(enrollments.mergedIntoId));

/** The read filter for a student's own rows that their present teachers may see. */
export function isPupilOf(teacher: Actor, studentId: AnyPgColumn): SQL {
  const isTaught = and(
    eq(classes.id, enrollments.classId),
    eq(classes.teacherId, teacher.id),
    isNull(classes.archivedAt),
    onRoster,
  );
  return sql`${studentId} IN (SELECT ${enrollments.studentId} FROM ${enrollments}, ${classes} WHERE ${isTaught})`;
}

function placesTakenBy(entry: Enrollment | undefined): number {
  return entry && isOnRoster(entry) ? 1 : 0;
}

async function countPupils(db: Database, classIds: string[]): Promise<Map<string, number>> {
  const { classId } = enrollments;
  const rosters = await db
    .select({ classId, size: count() })
    .from(enrollments)
    .where(and(inArray(classId, [...new Set(classIds)]), onRoster))
    .groupBy(classId);
  return new Map(rosters.map((roster) => [roster.classId, roster.size]));
}
