import { inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { changedActivities } from '../tables/class-tallies';
import { sheets } from '../tables/sheets';

// Writers only note what they changed, under the school's lock, so that no upload waits for a count.

export async function noteActivities(
  transaction: Transaction,
  schoolId: string,
  activityIds: string[],
): Promise<void> {
  const notes = [...new Set(activityIds)].map((activityId) => ({ schoolId, activityId }));
  await transaction.insert(changedActivities).values(notes).onConflictDoNothing();
}

export async function noteActivitiesOfPupils(
  transaction: Transaction,
  enrollmentIds: string[],
): Promise<void> {
  const isTheirs = inArray(sheets.enrollmentId, enrollmentIds);
  await transaction
    .insert(changedActivities)
    .select(sql`SELECT ${sheets.scopeId}, ${sheets.activityId} FROM ${sheets} WHERE ${isTheirs}`)
    .onConflictDoNothing();
}
