import { randomUUID } from 'node:crypto';
import type { IssuedCode } from '@clicker/core/api/school';
import type { ParentLink } from '@clicker/core/rows/parent-link';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connect';
import { HttpError } from '../http/errors';
import { lockAccounts } from '../sync/locks';
import { readRows, readRowsById } from '../sync/read-rows';
import { writeRows } from '../sync/write-rows';
import { isLinkOf, parentLinkRules, parentLinks } from '../tables/parent-links';
import { userRules } from '../tables/users';
import { drawLinkCode, redeemLinkCode } from './link-codes';

export const MAX_PARENTS = 4;
export const MAX_CHILDREN = 10;

/** The links that a student or a parent has now. */
export function readLinksOf(db: Database, userId: string): Promise<ParentLink[]> {
  return readRows(db, parentLinkRules, and(isLinkOf(userId), isNull(parentLinks.deletedAt)));
}

export async function issueLinkCode(
  db: Database,
  now: number,
  studentId: string,
): Promise<IssuedCode> {
  await requireRoomForParent(db, studentId);
  return drawLinkCode(db, now, studentId);
}

export async function linkChild(
  transaction: Transaction,
  now: number,
  parentId: string,
  code: string,
): Promise<void> {
  const studentId = await redeemLinkCode(transaction, now, code);
  await lockAccounts(transaction, [parentId, studentId]);

  // Either may have been erased while this waited for the lock.
  const people = await readRowsById(transaction, userRules, [parentId, studentId]);
  if (people.get(parentId)?.deletedAt !== null) throw new HttpError('signInNeeded');
  if (people.get(studentId)?.deletedAt !== null) throw new HttpError('wrongCode');

  const children = await readLinksOf(transaction, parentId);
  if (children.some((link) => link.studentId === studentId)) return;
  if (children.length >= MAX_CHILDREN) throw new HttpError('tooManyLinks');
  await requireRoomForParent(transaction, studentId);

  const link = { id: randomUUID(), updatedAt: now, deletedAt: null, parentId, studentId };
  await writeRows<ParentLink>(transaction, parentLinks, parentId, [link]);
}

async function requireRoomForParent(db: Database, studentId: string): Promise<void> {
  const parents = await readLinksOf(db, studentId);
  if (parents.length >= MAX_PARENTS) throw new HttpError('tooManyLinks');
}

/** The ended link stays, so that a repeated request can be told from a stranger's. */
export async function unlink(
  transaction: Transaction,
  now: number,
  userId: string,
  linkId: string,
): Promise<void> {
  const [link] = await transaction
    .select()
    .from(parentLinks)
    .where(and(eq(parentLinks.id, linkId), isLinkOf(userId)))
    .for('update');
  if (!link) throw new HttpError('forbidden');
  if (link.deletedAt !== null) return;

  const ended: ParentLink = { ...link, deletedAt: now };
  await writeRows(transaction, parentLinks, link.parentId, [ended]);
}
