import assert from 'node:assert';
import type { IssuedCode } from '@clicker/core/api/school';
import { DAY } from '@clicker/core/durations';
import { and, desc, eq, gt, inArray } from 'drizzle-orm';
import { issueCodes, MAX_DRAWS, redeemCode } from '../codes/codes';
import type { Database, Transaction } from '../database/connect';
import { digestOf } from '../database/digest';
import { HttpError } from '../http/errors';
import { StaleCodeError } from '../limits/guessing';
import { recentLinkCodes } from '../tables/recent-link-codes';

// A link code is short-lived, so parents often type one that has expired, or was used or replaced.
// Recent codes are remembered so that this does not use up the few guesses that all parents share.

const RECENT_FOR_MS = DAY;

/** Recent codes cannot be drawn, so a few accounts must not be able to hold them all. */
const MAX_RECENT_PER_STUDENT = 3;

/** Never gives a recent code, since anyone who knows one can keep trying it for free. */
export function drawLinkCode(db: Database, now: number, studentId: string): Promise<IssuedCode> {
  return db.transaction(async (transaction) => {
    for (let round = 0; round < MAX_DRAWS; round++) {
      const [issued] = await issueCodes(transaction, now, 'parentLink', [studentId]);
      assert(issued);
      const [remembered] = await transaction
        .insert(recentLinkCodes)
        .values({ hash: digestOf(issued.code), studentId, expiresAt: now + RECENT_FOR_MS })
        .onConflictDoNothing()
        .returning();
      if (!remembered) continue;

      await forgetOldest(transaction, studentId);
      return issued;
    }
    throw new Error('Every link code that was drawn is a recent one.');
  });
}

async function forgetOldest(transaction: Transaction, studentId: string): Promise<void> {
  const oldest = transaction
    .select({ hash: recentLinkCodes.hash })
    .from(recentLinkCodes)
    .where(eq(recentLinkCodes.studentId, studentId))
    .orderBy(desc(recentLinkCodes.expiresAt))
    .offset(MAX_RECENT_PER_STUDENT);
  await transaction.delete(recentLinkCodes).where(inArray(recentLinkCodes.hash, oldest));
}

/** Uses a code up, and gives the id of its student. */
export async function redeemLinkCode(
  transaction: Transaction,
  now: number,
  code: string,
): Promise<string> {
  try {
    const { subjectId } = await redeemCode(transaction, now, 'parentLink', code);
    return subjectId;
  } catch (error) {
    const isStale = error instanceof HttpError && (await isRecent(transaction, now, code));
    throw isStale ? new StaleCodeError() : error;
  }
}

async function isRecent(db: Database, now: number, code: string): Promise<boolean> {
  const matches = and(eq(recentLinkCodes.hash, digestOf(code)), gt(recentLinkCodes.expiresAt, now));
  return (await db.$count(recentLinkCodes, matches)) > 0;
}
