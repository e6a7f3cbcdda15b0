import assert from 'node:assert';
import type { User } from '@clicker/core/rows/user';
import { eq, sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor';
import type { Database, Transaction } from '../database/connect';
import { scopes } from '../tables/scopes';

export type Scope = typeof scopes.$inferSelect;

/** The scope that a user writes to. */
export function homeScopeOf(user: Pick<User, 'id' | 'schoolId'>): string {
  return user.schoolId ?? user.id;
}

export function scopesReadBy(db: Database, actor: Actor): Promise<Scope[]> {
  return db
    .select()
    .from(scopes)
    .where(eq(scopes.id, homeScopeOf(actor)));
}

/** Makes the scope's other writers wait, so what the transaction reads stays true until it ends. */
export async function lockScope(transaction: Transaction, scopeId: string): Promise<void> {
  await transaction.select().from(scopes).where(eq(scopes.id, scopeId)).for('update');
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
