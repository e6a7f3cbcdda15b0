import { MAX_INBOX_SIZE, type Notification } from '@clicker/core/api/inbox';
import { groupedBy } from '@clicker/core/grouped';
import { isSetFor } from '@clicker/core/homework/status';
import { type Assignment, kindOf } from '@clicker/core/rows/assignment';
import { and, desc, eq, gt, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { assignments } from '../tables/assignments';
import { enrollments } from '../tables/enrollments';
import { notifications } from '../tables/notifications';
import { parentLinks } from '../tables/parent-links';
import { users } from '../tables/users';

/** An assignment that is set for one child of one parent. */
interface Concern extends Pick<Assignment, 'title' | 'durationMin' | 'dueAt'> {
  assignmentId: string;
  parentId: string;
  childName: string;
}

export function notifyParents(db: Database, now: number, assignmentIds: string[]): Promise<void> {
  return notify(db, now, inArray(assignments.id, assignmentIds));
}

/** It leaves out what has been withdrawn, and the work of a child who is no longer linked. */
export async function readInbox(
  db: Database,
  now: number,
  parentId: string,
): Promise<Notification[]> {
  const isTheirs = eq(parentLinks.parentId, parentId);
  // The link, or the child's place in the class, may be newer than work that is still open.
  await notify(db, now, and(isTheirs, gt(assignments.dueAt, now)));

  const newest = await db
    .select()
    .from(notifications)
    .where(eq(notifications.parentId, parentId))
    .orderBy(desc(notifications.createdAt), notifications.assignmentId)
    .limit(MAX_INBOX_SIZE);
  const ids = newest.map(({ assignmentId }) => assignmentId);
  const concerns = await findConcerns(db, and(isTheirs, inArray(assignments.id, ids)));
  const byAssignment = groupedBy(concerns, ({ assignmentId }) => assignmentId);

  return newest.flatMap(({ assignmentId, createdAt }) => {
    const children = byAssignment.get(assignmentId) ?? [];
    const [work] = children;
    if (!work) return [];
    const { title, dueAt } = work;
    const kind = kindOf(work);
    const childNames = children.map(({ childName }) => childName);
    return { type: 'assignment', assignmentId, dueAt, kind, title, childNames, createdAt };
  });
}

async function notify(db: Database, now: number, filter: SQL | undefined): Promise<void> {
  const concerns = await findConcerns(db, filter);
  // As two arrays, since a statement binds at most 65,535 values.
  const parentIds = sql.param(concerns.map(({ parentId }) => parentId));
  const assignmentIds = sql.param(concerns.map(({ assignmentId }) => assignmentId));
  await db
    .insert(notifications)
    .select(
      sql`SELECT *, ${now}::bigint FROM unnest(${parentIds}::uuid[], ${assignmentIds}::uuid[])`,
    )
    .onConflictDoNothing();
}

/** In a fixed order, so that two writers of the same notifications cannot wait for each other. */
async function findConcerns(db: Database, filter: SQL | undefined): Promise<Concern[]> {
  const { id: assignmentId, title, durationMin, dueAt, withdrawnAt } = assignments;
  const { parentId } = parentLinks;
  const work = { assignmentId, title, durationMin, dueAt, withdrawnAt };
  const found = await db
    .select({ ...work, parentId, childName: users.name, pupil: enrollments })
    .from(assignments)
    .innerJoin(enrollments, eq(enrollments.classId, assignments.classId))
    // A child who has changed school stays on the old one's rosters.
    .innerJoin(
      users,
      and(eq(users.id, enrollments.studentId), eq(users.scopeId, assignments.scopeId)),
    )
    .innerJoin(parentLinks, and(eq(parentLinks.studentId, users.id), isNull(parentLinks.deletedAt)))
    .where(filter)
    .orderBy(parentId, assignmentId, users.name);
  return found.filter((concern) => isSetFor(concern, concern.pupil));
}
