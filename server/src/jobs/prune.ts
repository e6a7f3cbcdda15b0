import { sql } from 'drizzle-orm';
import type { Services } from '../services';
import { attempts } from '../tables/attempts';
import { codes } from '../tables/codes';
import { recentLinkCodes } from '../tables/recent-link-codes';
import { refreshTokens } from '../tables/refresh-tokens';

/** Only frees space: whatever reads these rows checks their expiry itself. */
export async function prune({ db, clock }: Pick<Services, 'db' | 'clock'>): Promise<void> {
  for (const table of [attempts, codes, recentLinkCodes, refreshTokens]) {
    // Waiting for a row that a request holds could deadlock with that request.
    await db.execute(sql`
      DELETE FROM ${table} WHERE ctid IN (
        SELECT ctid FROM ${table} WHERE ${table.expiresAt} <= ${clock()} FOR UPDATE SKIP LOCKED
      )
    `);
  }
}
