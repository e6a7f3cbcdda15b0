import type { Note } from '@clicker/core/rows/note';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connect';
import { cancelJobsOf } from '../jobs/queue';
import { redrawJoinCodes } from '../schools/manage-class';
import { startNewEpoch } from '../sync/epoch';
import { lockScopes } from '../sync/locks';
import { readRows } from '../sync/read-rows';
import { writeRows } from '../sync/write-rows';
import { aiJobs } from '../tables/ai-jobs';
import { classes, classRules } from '../tables/classes';
import { codes } from '../tables/codes';
import { noteRules, notes } from '../tables/notes';
import { refreshTokens } from '../tables/refresh-tokens';
import { schools } from '../tables/schools';

/**
 * A backup brings back codes that were used or replaced since, and jobs that were done. Sign-ins
 * stay, because signed-in phones are what return the lost work.
 */
export async function afterRestore(db: Database): Promise<string> {
  await db.transaction(async (transaction) => {
    await startNewEpoch(transaction);
    await transaction.delete(codes);
    await transaction.delete(aiJobs);
    await resetLastingCodes(transaction);
    await cancelJobsOf(transaction, 'mailCode');
  });
  return [
    'Each phone will upload all that it holds at its next sync.',
    "Slips, invitations, link codes, notes' codes and mailed codes have ended, and must be issued again.",
    'Every class has a new code.',
    'Access that was taken away since the backup is back. Tell the schools: see docs/operating.md.',
  ].join('\n');
}

async function resetLastingCodes(transaction: Transaction): Promise<void> {
  for (const { id } of await transaction.select().from(schools).orderBy(schools.id)) {
    await lockScopes(transaction, [id]);
    // A code would reopen a class whose teacher's account is erased.
    const hasCode = and(eq(classes.scopeId, id), isNotNull(classes.joinCode));
    await redrawJoinCodes(transaction, id, await readRows(transaction, classRules, hasCode));

    const shared = await readRows(
      transaction,
      noteRules,
      and(eq(notes.scopeId, id), isNotNull(notes.shareCode)),
    );
    await writeRows<Note>(
      transaction,
      notes,
      id,
      shared.map((note) => ({ ...note, shareCode: null })),
    );
  }
}

export async function signOutEveryone(db: Database): Promise<string> {
  await db.delete(refreshTokens);
  return 'Everyone must sign in again. Phones keep their work until then.';
}
