import { randomInt } from 'node:crypto';
import { CODE_SHAPES, type CodeShape } from '@clicker/core/accounts/codes';
import type { IssuedCode } from '@clicker/core/api/school';
import { DAY, HOUR, MINUTE } from '@clicker/core/durations';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connect';
import { digestOf } from '../database/digest';
import { HttpError } from '../http/errors';
import { codes, type SingleUseKind } from '../tables/codes';

export const CODE_LIVES_MS: Record<SingleUseKind, number> = {
  parentLink: 15 * MINUTE,
  passwordReset: 30 * MINUTE,
  verification: HOUR,
  invitation: 7 * DAY,
  slip: 30 * DAY,
};

/** Enough unless most codes of a shape are in use at once. */
export const MAX_DRAWS = 20;

type StoredCode = typeof codes.$inferSelect;

type CodeGrant = Pick<StoredCode, 'subjectId' | 'role'>;

interface Draw {
  subjectId: string;
  code: string;
}

export function drawCode({ alphabet, length }: CodeShape): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/**
 * Gives a code for each subject, in order. It replaces the subject's earlier code of that kind,
 * except that a school can have many invitations open.
 */
export async function issueCodes(
  db: Database,
  now: number,
  kind: SingleUseKind,
  subjectIds: string[],
  { role }: Pick<StoredCode, 'role'> = { role: null },
): Promise<IssuedCode[]> {
  const shape = CODE_SHAPES[kind];
  const expiresAt = now + CODE_LIVES_MS[kind];
  const draws = subjectIds.map((subjectId) => ({ subjectId, code: drawCode(shape) }));

  let unstored = draws;
  for (let round = 0; unstored.length > 0; round++) {
    if (round === MAX_DRAWS) throw new Error(`No free ${kind} code was found.`);
    unstored = await storeDraws(db, { kind, role, expiresAt }, unstored);
    for (const draw of unstored) draw.code = drawCode(shape);
  }
  return draws.map(({ code }) => ({ code, expiresAt }));
}

/** Gives back the draws that clashed with a code in use. */
async function storeDraws(
  db: Database,
  terms: Pick<StoredCode, 'kind' | 'role' | 'expiresAt'>,
  draws: Draw[],
): Promise<Draw[]> {
  const subjectIds = draws.map(({ subjectId }) => subjectId);
  if (terms.kind !== 'invitation') await revokeCodes(db, subjectIds, terms.kind);

  const stored = await db
    .insert(codes)
    .values(draws.map(({ subjectId, code }) => ({ ...terms, subjectId, hash: digestOf(code) })))
    .onConflictDoNothing()
    .returning();
  const subjectByHash = new Map(stored.map(({ hash, subjectId }) => [hash, subjectId]));
  return draws.filter(({ subjectId, code }) => subjectByHash.get(digestOf(code)) !== subjectId);
}

function isOpenCode(now: number, kind: SingleUseKind, code: string): SQL | undefined {
  return and(eq(codes.kind, kind), eq(codes.hash, digestOf(code)), gt(codes.expiresAt, now));
}

/** Gives what redeeming a code would, and leaves it open. */
export async function readCode(
  db: Database,
  now: number,
  kind: SingleUseKind,
  code: string,
): Promise<CodeGrant> {
  const [found] = await db
    .select()
    .from(codes)
    .where(isOpenCode(now, kind, code));
  if (!found) throw new HttpError('wrongCode');
  return found;
}

/** Uses a code up, unless the transaction rolls back. With `subjectId`, only that subject's fits. */
export async function redeemCode(
  transaction: Transaction,
  now: number,
  kind: SingleUseKind,
  code: string,
  subjectId?: string,
): Promise<CodeGrant> {
  const [redeemed] = await transaction
    .delete(codes)
    .where(
      and(
        isOpenCode(now, kind, code),
        subjectId === undefined ? undefined : eq(codes.subjectId, subjectId),
      ),
    )
    .returning({ subjectId: codes.subjectId, role: codes.role });
  if (!redeemed) throw new HttpError('wrongCode');
  return redeemed;
}

/** Ends the subjects' codes of one kind, or of all. */
export async function revokeCodes(
  db: Database,
  subjectIds: string[],
  kind?: SingleUseKind,
): Promise<void> {
  await db
    .delete(codes)
    .where(and(inArray(codes.subjectId, subjectIds), kind && eq(codes.kind, kind)));
}
