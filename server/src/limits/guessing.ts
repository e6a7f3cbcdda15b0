import type { CodeKind } from '@clicker/core/accounts/codes';
import type { ErrorCode } from '@clicker/core/api/errors';
import { MINUTE } from '@clicker/core/durations';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { type Attempt, countAttempt, type Limits, uncountAttempt } from './counters';

export interface Guess extends Attempt<'password' | CodeKind> {
  address: string;
}

const WINDOW_MS = 15 * MINUTE;

/**
 * A whole school shares an address, so most limits on one are wide. An account's tight limit holds
 * for one address, so that a stranger who reaches it shuts out only themselves.
 */
export const GUESS_LIMITS = {
  password: { perSubjectAtAddress: 10, perSubject: 200, perAddress: 1000 },
  passwordReset: { perSubjectAtAddress: 10, perSubject: 200, perAddress: 300 },
  verification: { perSubject: 10, perAddress: 600 },
  class: { perSubject: 20, perAddress: 600 },
  note: { perSubject: 20, perAddress: 600 },
  slip: { perSubject: 20, perAddress: 1000 },
  invitation: { perAddress: 200 },
  // Only six digits, and a guess is tried against every child's code at once. An address has just
  // room for 60 parents at a meeting, each with a typo and a right code that is being checked.
  parentLink: {
    perSubject: 10,
    perAddress: 120,
    inAll: 800,
    reserve: { after: 400, perAddress: 4 },
  },
} satisfies Record<Guess['kind'], Limits>;

const WRONG_GUESSES: ErrorCode[] = ['wrongCredentials', 'wrongPassword', 'wrongCode'];

/** A code that was issued but no longer works. It is refused as a wrong one, but is no guess. */
export class StaleCodeError extends HttpError {
  constructor() {
    super('wrongCode');
  }
}

function isWrongGuess(error: unknown): boolean {
  if (error instanceof StaleCodeError) return false;
  return error instanceof HttpError && WRONG_GUESSES.includes(error.code);
}

/**
 * Runs `attempt` unless too many guesses have been wrong. A guess counts as wrong until it is known
 * not to be, so that parallel ones cannot outrun the limit. Call it outside any transaction.
 */
export async function limitGuessing<Result>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  guess: Guess,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const counters = await countAttempt(db, clock(), guess, GUESS_LIMITS[guess.kind], WINDOW_MS);
  let wasWrong = false;
  try {
    return await attempt();
  } catch (error) {
    wasWrong = isWrongGuess(error);
    throw error;
  } finally {
    if (!wasWrong) await uncountAttempt(db, counters);
  }
}
