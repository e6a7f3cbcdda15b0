import { SECOND } from '@clicker/core/durations';
import { and, count, eq, gt, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { uncountAttempt } from '../limits/counters';
import type { Services } from '../services';
import { aiJobs, type Outcome } from '../tables/ai-jobs';
import { isUnfinished } from './jobs';

/** How long the job of a process that was killed waits for another. */
const HELD_FOR = 15 * SECOND;

export type HeldJob = typeof aiJobs.$inferSelect;

/** The oldest, from among those who have the fewest running, so that nobody can hog the model. */
export async function takeNextJob({ db, clock }: Services): Promise<HeldJob | undefined> {
  const now = clock();
  const others = alias(aiJobs, 'others');
  const running = db
    .select({ userId: others.userId, jobs: count().as('jobs') })
    .from(others)
    .where(and(isNull(others.outcome), gt(others.heldUntil, now)))
    .groupBy(others.userId)
    .as('running');
  const next = db
    .select({ id: aiJobs.id })
    .from(aiJobs)
    .leftJoin(running, eq(running.userId, aiJobs.userId))
    .where(and(isUnfinished, lte(aiJobs.heldUntil, now)))
    .orderBy(sql`${running.jobs} NULLS FIRST`, aiJobs.createdAt)
    .limit(1)
    .for('update', { of: aiJobs, skipLocked: true });

  const [job] = await db
    .update(aiJobs)
    .set({ heldUntil: now + HELD_FOR, run: sql`${aiJobs.run} + 1`, progress: 0 })
    .where(eq(aiJobs.id, next))
    .returning();
  return job;
}

/** False once the job has been cancelled, or taken up by another process. */
export async function keepHolding(
  { db, clock }: Services,
  job: HeldJob,
  progress: number,
): Promise<boolean> {
  const { rowCount } = await db
    .update(aiJobs)
    .set({ heldUntil: clock() + HELD_FOR, progress })
    .where(isStillHeld(job));
  return rowCount === 1;
}

export async function releaseJob({ db }: Services, job: HeldJob): Promise<void> {
  await db.update(aiJobs).set({ heldUntil: 0 }).where(isStillHeld(job));
}

export async function finishJob({ db }: Services, job: HeldJob, outcome: Outcome): Promise<void> {
  await db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(aiJobs)
      .set({ outcome, request: null })
      .where(isStillHeld(job));
    if (rowCount === 1 && costNothing(job, outcome))
      await uncountAttempt(transaction, job.counters);
  });
}

function costNothing({ progress }: HeldJob, outcome: Outcome): boolean {
  return (
    progress === 0 &&
    outcome.state === 'failed' &&
    ['busy', 'misconfigured'].includes(outcome.failure)
  );
}

function isStillHeld({ id, run }: HeldJob): SQL | undefined {
  return and(eq(aiJobs.id, id), eq(aiJobs.run, run));
}
