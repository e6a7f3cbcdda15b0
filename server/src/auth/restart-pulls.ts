import { inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { accounts } from '../tables/accounts';

/** For users who have gained or lost rows that already exist. Their accounts must be locked. */
export async function restartPulls(transaction: Transaction, userIds: string[]): Promise<void> {
  await transaction
    .update(accounts)
    .set({ accessVersion: sql`${accounts.accessVersion} + 1` })
    .where(inArray(accounts.userId, userIds));
}
