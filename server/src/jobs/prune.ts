import { DAY } from '@clicker/core/durations';
import { lt, sql } from 'drizzle-orm';
import type { Services } from '../services';
import { aiJobs } from '../tables/ai-jobs';
import { formerTeachers } from '../tables/classes';
import { codes } from '../tables/codes';
import { limitCounters } from '../tables/limit-counters';
import { recentLinkCodes } from '../tables/recent-link-codes';
import { refreshTokens } from '../tables/refresh-tokens';

/** How long a class's former teacher has to upload what they did before the handover. */
const UPLOAD_GRACE = 90 * DAY;

export async function prune({ db, clock }: Pick<Services, 'db' | 'clock'>): Promise<void> {
  await db.delete(formerTeachers).where(lt(formerTeachers.until, clock() - UPLOAD_GRACE));

  // Whatever reads a code, a counter or a token checks its expiry itself.
  for (const table of [aiJobs, limitCounters, codes, recentLinkCodes, refreshTokens]) {
    // Waiting for a row that a request holds could deadlock with that request.
    await db.execute(sql`
      DELETE FROM ${table} WHERE ctid IN (
        SELECT ctid FROM ${table} WHERE ${table.expiresAt} <= ${clock()} FOR UPDATE SKIP LOCKED
      )
    `);
  }
}
