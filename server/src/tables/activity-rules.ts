import type { Assignment } from '@clicker/core/rows/assignment';
import type { Session } from '@clicker/core/rows/session';
import type { RefusalReason } from '@clicker/core/sync/protocol';
import { inArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connect';
import type { Reach } from '../families/reach';
import { alters, type Change } from '../sync/table-rules';
import { formerTeachers, loadClassRefusals } from './classes';

type Activity = Session | Assignment;

/** The read filter for a family's sessions and assignments. */
export function isActivityIn(
  { classIds, keptActivityIds }: Reach,
  { id, classId }: { id: PgColumn; classId: PgColumn },
): SQL {
  return sql`(${inArray(classId, classIds)} OR ${id} = ANY(${sql.param(keptActivityIds)}))`;
}

/** The result says why the actor may not write a session or an assignment, or gives null. */
export async function loadActivityRefusals(
  actor: Actor,
  batch: Change<Activity>[],
  db: Database,
): Promise<(change: Change<Activity>, begunAt?: number) => RefusalReason | null> {
  const refusalIn = await loadClassRefusals(actor, batch, db);
  const mayBeAuthor = await loadAuthorCheck(actor, batch, db);

  return (change, begunAt) => {
    if (!change.stored && !mayBeAuthor(change.pushed)) return 'forbidden';
    if (alters(change, 'classId', 'teacherId')) return 'forbidden';
    return refusalIn(change, begunAt);
  };
}

/**
 * The result says whether the actor may add an activity in the name that it bears: their own, or
 * that of a teacher whom they followed, whose work only they can give back after a restore.
 */
async function loadAuthorCheck(
  actor: Actor,
  batch: Change<Activity>[],
  db: Database,
): Promise<(activity: Activity) => boolean> {
  const inherited = batch
    .map(({ pushed }) => pushed)
    .filter(({ teacherId }) => teacherId !== actor.id);
  if (inherited.length === 0) return () => true;

  const classIds = inherited.map(({ classId }) => classId);
  const former = await db
    .select()
    .from(formerTeachers)
    .where(inArray(formerTeachers.classId, classIds));
  return ({ classId, teacherId }) =>
    teacherId === actor.id ||
    former.some((each) => each.classId === classId && each.teacherId === teacherId);
}
