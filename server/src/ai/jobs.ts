import type { AiRequest } from '@clicker/core/ai/tasks';
import { type JobState, MAX_DAILY_AI_REQUESTS } from '@clicker/core/api/ai';
import { DAY } from '@clicker/core/durations';
import { and, eq, gt, isNull, lt, type SQL, sql } from 'drizzle-orm';
import { HttpError } from '../http/errors';
import { countAttempt } from '../limits/counters';
import type { Services } from '../services';
import { aiJobs } from '../tables/ai-jobs';
import type { Ai } from './provider';

const MAX_UNFINISHED_JOBS = 1000;
const MAX_UNFINISHED_PER_USER = 10;

/** The rest of a day's requests is kept for addresses that have made few. */
const SHARE_OPEN_TO_ALL = 0.8;

/** Long enough for a phone that is offline for a school week. */
const KEPT_FOR = 7 * DAY;

export const isUnfinished = isNull(aiJobs.outcome);

interface OwnJob {
  jobId: string;
  userId: string;
}

export async function addJob(
  { db, clock }: Services,
  { dailyRequests }: Ai,
  { jobId: id, userId, address }: OwnJob & { address: string },
  request: AiRequest,
): Promise<void> {
  const now = clock();
  await db.transaction(async (transaction) => {
    // A phone may send a request again while its first copy is still being stored.
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${id}))`);
    if (await transaction.$count(aiJobs, eq(aiJobs.id, id))) return;
    const unfinished = await transaction.$count(aiJobs, isUnfinished);
    const own = await transaction.$count(aiJobs, and(isUnfinished, eq(aiJobs.userId, userId)));
    if (unfinished >= MAX_UNFINISHED_JOBS || own >= MAX_UNFINISHED_PER_USER) {
      throw new HttpError('aiBusy');
    }

    const limits = {
      perSubject: MAX_DAILY_AI_REQUESTS,
      inAll: dailyRequests,
      reserve: { after: dailyRequests * SHARE_OPEN_TO_ALL, perAddress: MAX_DAILY_AI_REQUESTS },
    };
    const counters = await countAttempt(
      transaction,
      now,
      { kind: 'ai', subject: userId, address },
      limits,
      DAY,
    );
    await transaction
      .insert(aiJobs)
      .values({ id, userId, request, counters, createdAt: now, expiresAt: now + KEPT_FOR });
  });
}

/** Somebody else's job is not found, just like one that does not exist. */
export async function readJob({ db, clock }: Services, own: OwnJob): Promise<JobState> {
  const { outcome, progress, heldUntil, createdAt } = aiJobs;
  const [job] = await db
    .select({ outcome, progress, createdAt, isHeld: gt(heldUntil, clock()).mapWith(Boolean) })
    .from(aiJobs)
    .where(isOwn(own));
  if (!job) throw new HttpError('notFound');
  if (job.outcome) return job.outcome;
  if (job.isHeld) return { state: 'running', progress: job.progress };

  const ahead = await db.$count(aiJobs, and(isUnfinished, lt(createdAt, job.createdAt)));
  return { state: 'waiting', ahead };
}

export async function removeJob({ db }: Services, own: OwnJob): Promise<void> {
  await db.delete(aiJobs).where(isOwn(own));
}

function isOwn({ jobId, userId }: OwnJob): SQL | undefined {
  return and(eq(aiJobs.id, jobId), eq(aiJobs.userId, userId));
}
