import assert from 'node:assert';
import { id } from '@clicker/core/rows/fields';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { issueCodes } from '../codes/codes';
import type { Database } from '../database/connect';
import { cancelJob, queueJob } from '../jobs/queue';
import type { Services } from '../services';
import { accounts } from '../tables/accounts';
import { users } from '../tables/users';
import { codeMessage } from './messages';
import { MAILED_KINDS } from './wording';

const codeMailSchema = z.object({ kind: z.enum(MAILED_KINDS), userId: id });

type CodeMail = z.infer<typeof codeMailSchema>;

/** Asking again while the mail still waits sends one mail, not two. */
export function queueCodeMail(db: Database, mail: CodeMail): Promise<void> {
  return queueJob(db, { task: 'mailCode', key: jobKeyOf(mail), payload: mail });
}

export async function cancelCodeMail(db: Database, userId: string): Promise<void> {
  for (const kind of MAILED_KINDS) await cancelJob(db, jobKeyOf({ kind, userId }));
}

/** The job draws the code itself, so none rests in the queue and a late mail's code is fresh. */
export async function mailCode({ db, clock, mailer }: Services, payload: unknown): Promise<void> {
  const { kind, userId } = codeMailSchema.parse(payload);
  const [account] = await db
    .select({ email: accounts.email, language: users.language })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.userId))
    .where(eq(accounts.userId, userId));
  // The account was deleted after the job had started.
  if (!account?.email) return;

  const [issued] = await issueCodes(db, clock(), kind, [userId]);
  assert(issued);
  await mailer.send({ to: account.email, ...codeMessage(kind, issued.code, account.language) });
}

function jobKeyOf({ kind, userId }: CodeMail): string {
  return `${kind}:${userId}`;
}
