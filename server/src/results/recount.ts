import { activitiesOf, type Activity, activityIdOf } from '@clicker/core/results/activity';
import { classTopicTallies } from '@clicker/core/results/activity-tallies';
import { correctedActivity } from '@clicker/core/results/corrections';
import type { ClassTally } from '@clicker/core/rows/class-tally';
import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import type { Services } from '../services';
import { lockScopes } from '../sync/locks';
import { readRows, readRowsById } from '../sync/read-rows';
import { writePushedRows } from '../sync/write-rows';
import { changedActivities, classTallies, classTallyRules } from '../tables/class-tallies';
import { correctionRules, corrections } from '../tables/corrections';
import { readActivityRows } from './activity-rows';

/** The school's uploads wait while a page is counted. */
const ACTIVITIES_PER_PAGE = 25;

type Counter = Pick<Services, 'db' | 'clock'>;

export async function recountEverySchool(services: Counter): Promise<void> {
  const { schoolId } = changedActivities;
  for (const school of await services.db.selectDistinct({ schoolId }).from(changedActivities)) {
    let hasMore = true;
    while (hasMore) hasMore = await recountPage(services, school.schoolId);
  }
}

/** Counts some of a school's changed activities again, whole, and says whether others are left. */
export async function recountPage({ db, clock }: Counter, schoolId: string): Promise<boolean> {
  const isInSchool = eq(changedActivities.schoolId, schoolId);
  const waiting = await db
    .select()
    .from(changedActivities)
    .where(isInSchool)
    .limit(ACTIVITIES_PER_PAGE + 1);
  const ids = waiting.slice(0, ACTIVITIES_PER_PAGE).map(({ activityId }) => activityId);
  if (ids.length === 0) return false;

  await db.transaction(async (transaction) => {
    await lockScopes(transaction, [schoolId]);
    const isOnPage = and(isInSchool, inArray(changedActivities.activityId, ids));
    await transaction.delete(changedActivities).where(isOnPage);
    const counted = await countActivities(transaction, clock(), ids);
    // An id that another school holds is passed over, so that it cannot hold up the rest.
    const writes = counted.map((row) => ({ row, writerId: null }));
    await writePushedRows(transaction, classTallies, schoolId, writes);
  });
  return waiting.length > ids.length;
}

async function countActivities(
  transaction: Transaction,
  now: number,
  changedIds: string[],
): Promise<ClassTally[]> {
  const rows = await readActivityRows(transaction, changedIds);
  const ids = [...changedIds, ...rows.sessions.map(activityIdOf)];
  const storedCorrections = await readRows(
    transaction,
    correctionRules,
    inArray(corrections.activityId, ids),
  );

  // What is not counted again below has been deleted, and is left with no topics.
  const tallies = await readRowsById(transaction, classTallyRules, ids);
  for (const [id, stored] of tallies) tallies.set(id, { ...stored, topics: [] });
  for (const activity of activitiesOf(rows)) {
    tallies.set(activity.id, classTallyOf(correctedActivity(activity, storedCorrections), now));
  }
  return [...tallies.values()];
}

function classTallyOf(activity: Activity, updatedAt: number): ClassTally {
  const { id, classId, kind, heldAt } = activity;
  return {
    id,
    updatedAt,
    deletedAt: null,
    classId,
    kind,
    heldAt,
    topics: classTopicTallies(activity),
  };
}
