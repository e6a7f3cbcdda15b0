import { HOUR } from '@clicker/core/durations';
import type { Services } from '../services';
import { type Attempt, countAttempt, type Limits } from './counters';

/** For an hour. Each is above a school's busiest, and bounds what a script can cost. */
export const RATE_LIMITS = {
  signUp: { perAddress: 2000 },
  /** Accounts made with one email. Each sends a mail, and deleting one frees the email again. */
  newAccount: { perSubject: 5 },
  /** Requests for a mailed code. The subject is the recipient. */
  mail: { perSubjectAtAddress: 5, perSubject: 20, perAddress: 300 },
  /** Requests for invitations, slips, class codes and link codes. */
  issuing: { perSubject: 300 },
} satisfies Record<string, Limits>;

/** Counts an action whatever comes of it, and refuses it past its limit. */
export async function limitRate(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  action: Attempt<keyof typeof RATE_LIMITS>,
): Promise<void> {
  await countAttempt(db, clock(), action, RATE_LIMITS[action.kind], HOUR);
}
