import type { SyncedRow } from '@clicker/core/sync/protocol';
import { eq, inArray } from 'drizzle-orm';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connect';
import { classes, formerTeachers } from '../tables/classes';
import { enrollments } from '../tables/enrollments';
import { homeScopeOf } from './scopes';

/** Where one user's pushed rows go. */
export interface WrittenScopes {
  ids: string[];
  scopeOf: (row: SyncedRow) => string;
}

/** Class work goes to its class's school, which its pupil or teacher may have left since. */
export async function loadWrittenScopes(db: Database, actor: Actor): Promise<WrittenScopes> {
  const classIds =
    actor.role === 'student'
      ? db
          .select({ id: enrollments.classId })
          .from(enrollments)
          .where(eq(enrollments.studentId, actor.id))
      : db
          .select({ id: formerTeachers.classId })
          .from(formerTeachers)
          .where(eq(formerTeachers.teacherId, actor.id));
  const known = await db.select().from(classes).where(inArray(classes.id, classIds));

  const home = homeScopeOf(actor);
  const schoolsByClass = new Map(known.map(({ id, schoolId }) => [id, schoolId]));
  return {
    ids: [home, ...schoolsByClass.values()],
    scopeOf: (row) => ('classId' in row ? schoolsByClass.get(row.classId) : undefined) ?? home,
  };
}
