import type { Database } from '../database/connect';
import { cancelJobsOf } from '../jobs/queue';
import { startNewEpoch } from '../sync/epoch';
import { codes } from '../tables/codes';
import { refreshTokens } from '../tables/refresh-tokens';

/**
 * A backup brings back codes that were used since, and mail that was sent. Sign-ins stay, because
 * signed-in phones are what return the lost work.
 */
export async function afterRestore(db: Database): Promise<string> {
  await db.transaction(async (transaction) => {
    await startNewEpoch(transaction);
    await transaction.delete(codes);
    await cancelJobsOf(transaction, 'mailCode');
  });
  return [
    'Each phone will upload all that it holds at its next sync.',
    'Slips, invitations, link codes and mailed codes have ended, and must be issued again.',
  ].join('\n');
}

export async function signOutEveryone(db: Database): Promise<string> {
  await db.delete(refreshTokens);
  return 'Everyone must sign in again. Phones keep their work until then.';
}
