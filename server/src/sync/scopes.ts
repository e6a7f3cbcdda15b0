import assert from 'node:assert';
import type { User } from '@clicker/core/rows/user';
import { inArray, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connect';
import { scopes } from '../tables/scopes';

export type Scope = typeof scopes.$inferSelect;

/** The scope that a user writes to. */
export function homeScopeOf(user: Pick<User, 'id' | 'schoolId'>): string {
  return user.schoolId ?? user.id;
}

export function readScopes(db: Database, ids: string[]): Promise<Scope[]> {
  return db.select().from(scopes).where(inArray(scopes.id, ids)).orderBy(scopes.id);
}

/**
 * Takes the scope's next `count` versions and gives the first. The counter stays locked until the
 * transaction ends, so versions commit in order and none can appear behind a reader's cursor.
 */
export async function takeVersions(
  transaction: Transaction,
  scopeId: string,
  count: number,
): Promise<number> {
  const [scope] = await transaction
    .insert(scopes)
    .values({ id: scopeId, version: count })
    .onConflictDoUpdate({ target: scopes.id, set: { version: sql`${scopes.version} + ${count}` } })
    .returning();
  assert(scope);
  return scope.version - count + 1;
}
