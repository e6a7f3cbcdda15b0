import { activitiesOf, type Activity } from '@clicker/core/results/activity';
import type { Correction } from '@clicker/core/rows/correction';
import { inArray, isNotNull, or, type SQLWrapper } from 'drizzle-orm';
import { assignmentItems, assignments } from './homework-tables';
import { corrections, sessions, sheets } from './result-tables';
import { enrollments } from './school-tables';
import type { Database } from './store';

/** As they were asked, before any correction. An id that is no activity's is passed over. */
export async function readActivities(db: Database, ids: string[]): Promise<Activity[]> {
  const isPart = or(inArray(sessions.id, ids), inArray(sessions.firstSessionId, ids));
  const parts = await db.select().from(sessions).where(isPart);
  const set = await db.select().from(assignments).where(inArray(assignments.id, ids));
  const foundIds = [...parts, ...set].map(({ id }) => id);
  if (foundIds.length === 0) return [];

  const isTheirs = inArray(sheets.activityId, foundIds);
  const sheetIds = db.select({ id: sheets.id }).from(sheets).where(isTheirs);
  return activitiesOf({
    sessions: parts,
    assignments: set,
    items: await db.select().from(assignmentItems).where(inArray(assignmentItems.id, sheetIds)),
    sheets: await db.select().from(sheets).where(isTheirs),
    mergedEntries: await db.select().from(enrollments).where(isNotNull(enrollments.mergedIntoId)),
  });
}

/** Undone ones too. */
export function readCorrections(
  db: Database,
  activityIds: string[] | SQLWrapper,
): Promise<Correction[]> {
  return db.select().from(corrections).where(inArray(corrections.activityId, activityIds));
}
