import { inArray } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { accounts } from '../tables/accounts';
import { scopes } from '../tables/scopes';

// A transaction locks all its accounts, then all its scopes, and only then reads the rows that it
// will write. With each kind taken in the order of its ids, no two can wait for each other.

/** Until the transaction ends, these people cannot push, change school, be linked or be erased. */
export async function lockAccounts(transaction: Transaction, userIds: string[]): Promise<void> {
  await transaction
    .select({ userId: accounts.userId })
    .from(accounts)
    .where(inArray(accounts.userId, userIds))
    .orderBy(accounts.userId)
    .for('no key update');
}

/** Makes the scopes' other writers wait, so what the transaction reads stays true until it ends. */
export async function lockScopes(transaction: Transaction, scopeIds: string[]): Promise<void> {
  await transaction
    .select()
    .from(scopes)
    .where(inArray(scopes.id, scopeIds))
    .orderBy(scopes.id)
    .for('update');
}
