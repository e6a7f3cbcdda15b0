import { and, eq, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { assignmentStarts } from '../store/homework-tables';
import { sheets } from '../store/result-tables';
import { enrollments } from '../store/school-tables';
import type { Database } from '../store/store';
import { pendingSync } from '../store/sync-tables';
import { syncedTables } from '../store/synced-tables';
import { isEntryOf } from './queue';

/** The two clocks at one moment. */
export interface ClockReading {
  serverNow: number;
  phoneNow: number;
}

/**
 * Gives each newly edited row its `updatedAt`: when the edit was made, by the server's clock.
 * That is never in the future, and always after the copy that was edited. A row is stamped once,
 * so sending it again cannot beat an edit made elsewhere in the meantime.
 */
export async function stampEdits(
  db: Database,
  userId: string,
  clocks: ClockReading,
): Promise<void> {
  const { serverNow, phoneNow } = clocks;
  const isUnstamped = isNotNull(pendingSync.editedAt);
  const editedAt = sql`min(${pendingSync.editedAt} + ${serverNow - phoneNow}, ${serverNow})`;

  const edited = await db
    .selectDistinct({ tableName: pendingSync.tableName })
    .from(pendingSync)
    .where(isUnstamped);
  if (edited.length === 0) return;

  await correctHomeworkTimes(db, userId, clocks);
  for (const { tableName } of edited) {
    const table = syncedTables[tableName];
    await db
      .update(table)
      .set({ updatedAt: sql`max(${editedAt}, ${table.updatedAt} + 1)` })
      .from(pendingSync)
      .where(and(isUnstamped, isEntryOf(tableName)));
  }
  await db.update(pendingSync).set({ editedAt: null }).where(isUnstamped);
}

/** So that a wrong clock neither makes a pupil's work late nor ends a test on their other phone. */
async function correctHomeworkTimes(
  db: Database,
  studentId: string,
  { serverNow, phoneNow }: ClockReading,
): Promise<void> {
  const ownEntries = db
    .select({ id: enrollments.id })
    .from(enrollments)
    .where(eq(enrollments.studentId, studentId));
  const corrected = (time: SQLiteColumn): SQL =>
    sql`max(min(${time} + ${serverNow - phoneNow}, ${serverNow}), 0)`;
  const isOwnAndNew = (table: typeof sheets | typeof assignmentStarts): SQL | undefined =>
    and(inArray(table.enrollmentId, ownEntries), eq(table.updatedAt, 0));

  await db
    .update(assignmentStarts)
    .set({ startedAt: corrected(assignmentStarts.startedAt) })
    .where(isOwnAndNew(assignmentStarts));
  await db
    .update(sheets)
    .set({ submittedAt: corrected(sheets.submittedAt) })
    .where(isOwnAndNew(sheets));
}
