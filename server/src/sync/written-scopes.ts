import type { SyncedRow } from '@clicker/core/sync/protocol';
import { eq } from 'drizzle-orm';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connect';
import { enrollments } from '../tables/enrollments';
import { homeScopeOf } from './scopes';

/** Where one user's pushed rows go. */
export interface WrittenScopes {
  ids: string[];
  scopeOf: (row: SyncedRow) => string;
}

/** Class work goes to its class's school, which a student may have left since they did it. */
export async function loadWrittenScopes(db: Database, actor: Actor): Promise<WrittenScopes> {
  const home = homeScopeOf(actor);
  if (actor.role !== 'student') return { ids: [home], scopeOf: () => home };

  const entries = await db.select().from(enrollments).where(eq(enrollments.studentId, actor.id));
  const schoolsByClass = new Map(entries.map(({ classId, scopeId }) => [classId, scopeId]));
  return {
    ids: [home, ...schoolsByClass.values()],
    scopeOf: (row) => ('classId' in row ? schoolsByClass.get(row.classId) : undefined) ?? home,
  };
}
