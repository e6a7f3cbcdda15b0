import { TABLE_NAMES, type TableName } from '@clicker/core/rows/tables';
import { eq, inArray, notInArray, or, type SQL, sql } from 'drizzle-orm';
import { assignmentStarts } from '../store/homework-tables';
import { practiceSheets } from '../store/practice-tables';
import { sheets } from '../store/result-tables';
import { classes, enrollments } from '../store/school-tables';
import type { Database } from '../store/store';
import { pendingSync, syncState } from '../store/sync-tables';
import { syncedTables } from '../store/synced-tables';

/**
 * Records the server's epoch. A new one means that the server was restored from a backup, and that
 * this phone may hold the only copy of some rows.
 */
export async function adoptEpoch(db: Database, userId: string, epoch: string): Promise<void> {
  const [state] = await db.select().from(syncState);
  if (state?.epoch === epoch) return;

  if (state?.epoch) await queueEverything(db, userId);
  await db.update(syncState).set({ epoch });
}

/** Rows keep their stamps, so the newest copy wins whichever phone sends first. */
async function queueEverything(db: Database, userId: string): Promise<void> {
  const ownEntries = db
    .select({ id: enrollments.id })
    .from(enrollments)
    .where(eq(enrollments.studentId, userId));
  const ownHomework = db
    .select({ id: assignmentStarts.id })
    .from(assignmentStarts)
    .where(inArray(assignmentStarts.enrollmentId, ownEntries));

  // The server would refuse a pupil's sheets from sessions, and anyone else's practice.
  const offered: Partial<Record<TableName, SQL>> = {
    sheets: or(notInArray(sheets.enrollmentId, ownEntries), inArray(sheets.id, ownHomework)),
    practiceSheets: eq(practiceSheets.studentId, userId),
  };
  const isOwnHomework: Partial<Record<TableName, SQL>> = {
    assignmentStarts: inArray(assignmentStarts.id, ownHomework),
    sheets: inArray(sheets.id, ownHomework),
  };
  const ownClasses = db
    .select({ id: classes.id })
    .from(classes)
    .where(eq(classes.teacherId, userId));

  for (const tableName of TABLE_NAMES) {
    const table = syncedTables[tableName];
    // The restore may have undone a pupil's joining or a handover. Work since must outlast a refusal.
    const isOwnWork =
      'classId' in table
        ? or(inArray(table.classId, ownClasses), isOwnHomework[tableName])
        : sql`FALSE`;
    await db.run(sql`
      INSERT OR IGNORE INTO ${pendingSync} (tableName, rowId, afterRestore)
      SELECT ${tableName}, id, NOT (${isOwnWork}) FROM ${table}
      WHERE ${offered[tableName] ?? sql`TRUE`}
    `);
  }
}
