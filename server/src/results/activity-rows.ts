import { activityIdOf, type ActivityRows } from '@clicker/core/results/activity';
import { and, inArray, isNotNull, or } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { readRows } from '../sync/read-rows';
import { assignmentItemRules, assignmentItems } from '../tables/assignment-items';
import { assignmentRules, assignments } from '../tables/assignments';
import { enrollmentRules, enrollments } from '../tables/enrollments';
import { sessionRules, sessions } from '../tables/sessions';
import { sheetRules, sheets } from '../tables/sheets';

/** The id of any part of a session brings all of its parts. */
export async function readActivityRows(db: Database, ids: string[]): Promise<ActivityRows> {
  const { id, firstSessionId, classId } = sessions;
  const named = await db
    .select({ id, firstSessionId, classId })
    .from(sessions)
    .where(inArray(id, ids));
  const firstIds = named.map(activityIdOf);
  // A session can name any id as its first, so only one of the same class is believed.
  const isPart = and(
    inArray(
      classId,
      named.map((session) => session.classId),
    ),
    or(inArray(id, firstIds), inArray(firstSessionId, firstIds)),
  );
  const parts = await readRows(db, sessionRules, isPart);
  const set = await readRows(db, assignmentRules, inArray(assignments.id, ids));

  const all = [...parts, ...set];
  const isHandedIn = inArray(
    sheets.activityId,
    set.map((assignment) => assignment.id),
  );
  const handedInIds = db.select({ id: sheets.id }).from(sheets).where(isHandedIn);
  const isMerged = and(
    inArray(
      enrollments.classId,
      all.map((activity) => activity.classId),
    ),
    isNotNull(enrollments.mergedIntoId),
  );
  return {
    sessions: parts,
    assignments: set,
    items: await readRows(db, assignmentItemRules, inArray(assignmentItems.id, handedInIds)),
    sheets: await readRows(
      db,
      sheetRules,
      inArray(
        sheets.activityId,
        all.map((activity) => activity.id),
      ),
    ),
    mergedEntries: await readRows(db, enrollmentRules, isMerged),
  };
}
