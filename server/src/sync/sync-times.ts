import { MINUTE } from '@clicker/core/durations';
import type { SyncTime } from '@clicker/core/rows/class-tally';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import type { Services } from '../services';
import { accounts } from '../tables/accounts';
import { syncTimes } from '../tables/sync-times';
import { users } from '../tables/users';
import { lockScopes } from './locks';
import { writeRows } from './write-rows';

/** A phone pulls after it has pushed, so this is a time by which its work had arrived. */
export async function noteSync({ db, clock }: Services, teacherId: string): Promise<void> {
  await db
    .update(accounts)
    .set({ syncedAt: clock() })
    .where(and(eq(accounts.userId, teacherId), lt(accounts.syncedAt, clock() - MINUTE)));
}

/** Copies the times into synced rows. That takes the school's lock, which teachers' pulls are spared. */
export async function publishSyncTimes(db: Database, schoolId: string): Promise<void> {
  if ((await findUnpublished(db, schoolId)).length === 0) return;
  await db.transaction(async (transaction) => {
    await lockScopes(transaction, [schoolId]);
    await writeRows(transaction, syncTimes, schoolId, await findUnpublished(transaction, schoolId));
  });
}

async function findUnpublished(db: Database, schoolId: string): Promise<SyncTime[]> {
  const found = await db
    .select({ id: users.id, syncedAt: accounts.syncedAt })
    .from(users)
    .innerJoin(accounts, eq(accounts.userId, users.id))
    .leftJoin(syncTimes, eq(syncTimes.id, users.id))
    .where(
      and(
        eq(users.scopeId, schoolId),
        gt(accounts.syncedAt, sql`coalesce(${syncTimes.syncedAt}, 0)`),
      ),
    );
  return found.map((time) => ({ ...time, updatedAt: time.syncedAt, deletedAt: null }));
}
