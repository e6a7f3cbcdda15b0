import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../store/store';
import { pendingSync } from '../store/sync-tables';
import { enrollments, sheets, syncedTables } from '../store/tables';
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

  for (const { tableName } of edited) {
    if (tableName === 'sheets') await correctHandInTimes(db, userId, clocks);
    const table = syncedTables[tableName];
    await db
      .update(table)
      .set({ updatedAt: sql`max(${editedAt}, ${table.updatedAt} + 1)` })
      .from(pendingSync)
      .where(and(isUnstamped, isEntryOf(tableName)));
  }
  await db.update(pendingSync).set({ editedAt: null }).where(isUnstamped);
}

/** So that a wrong clock does not make a pupil's work late, or on time. */
async function correctHandInTimes(
  db: Database,
  studentId: string,
  { serverNow, phoneNow }: ClockReading,
): Promise<void> {
  const ownEntries = db
    .select({ id: enrollments.id })
    .from(enrollments)
    .where(eq(enrollments.studentId, studentId));
  const corrected = sql`min(${sheets.submittedAt} + ${serverNow - phoneNow}, ${serverNow})`;
  await db
    .update(sheets)
    .set({ submittedAt: sql`max(${corrected}, 0)` })
    .where(and(inArray(sheets.enrollmentId, ownEntries), eq(sheets.updatedAt, 0)));
}
