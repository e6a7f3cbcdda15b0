import { isOnRoster } from '@clicker/core/rows/enrollment';
import { inArray } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { assignmentStarts } from '../tables/assignment-starts';
import { enrollments } from '../tables/enrollments';
import { sheets } from '../tables/sheets';
import { users } from '../tables/users';
import { readLinksOf } from './links';

/**
 * What a student or a parent may read. A cursor holds its digest, so any change to it restarts that
 * user's pull, and no writer has to work out whom it has affected.
 */
export interface Reach {
  scopeIds: string[];
  schoolIds: string[];
  userIds: string[];
  linkIds: string[];
  /** Removed and merged entries too: their sheets stay the pupil's. */
  enrollmentIds: string[];
  /** The classes that the pupils are in now. */
  classIds: string[];
  /** In the classes that they were removed from, the activities that they took part in. */
  keptActivityIds: string[];
}

export async function loadReach(db: Database, userId: string): Promise<Reach> {
  const links = await readLinksOf(db, userId);
  // A student and their parents, or a parent and their children.
  const userIds = [userId, ...links.flatMap((link) => [link.parentId, link.studentId])];
  const people = await db.select().from(users).where(inArray(users.id, userIds));
  const entries = await db
    .select()
    .from(enrollments)
    .where(inArray(enrollments.studentId, userIds));

  const classIds = entries.filter(isOnRoster).map((entry) => entry.classId);
  const formerEntryIds = entries
    .filter((entry) => !classIds.includes(entry.classId))
    .map((entry) => entry.id);

  return {
    scopeIds: sortedSet([...people, ...entries].map((row) => row.scopeId)),
    schoolIds: sortedSet(people.flatMap((person) => person.schoolId ?? [])),
    userIds: sortedSet(userIds),
    linkIds: sortedSet(links.map((link) => link.id)),
    enrollmentIds: sortedSet(entries.map((entry) => entry.id)),
    classIds: sortedSet(classIds),
    keptActivityIds: sortedSet(await findActivitiesOf(db, formerEntryIds)),
  };
}

async function findActivitiesOf(db: Database, enrollmentIds: string[]): Promise<string[]> {
  const begun = db
    .select({ activityId: assignmentStarts.assignmentId })
    .from(assignmentStarts)
    .where(inArray(assignmentStarts.enrollmentId, enrollmentIds));
  const found = await db
    .select({ activityId: sheets.activityId })
    .from(sheets)
    .where(inArray(sheets.enrollmentId, enrollmentIds))
    .union(begun);
  return found.map(({ activityId }) => activityId);
}

/** The same ids have to give the same digest, in whatever order the database returns them. */
function sortedSet(ids: string[]): string[] {
  return [...new Set(ids)].sort();
}
