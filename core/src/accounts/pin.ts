import { z } from 'zod';
import { MINUTE } from '../durations';
import type { Role } from '../rows/user';

const FREE_TRIES = 5;
const FIRST_WAIT_MS = MINUTE;

/** Short enough that a pupil who guesses on purpose cannot cost the teacher a lesson. */
const LONGEST_WAIT_MS = 15 * MINUTE;

/** Long enough to send a code by message and come back. */
const SHORT_ABSENCE_MS = MINUTE;

export const pin = z
  .string()
  .refine((typed) => /^\p{Nd}{4,8}$/u.test(typed), { params: { problem: 'pin' } });

/** An adult's account shows other people's results, so a child on the same phone is kept out. */
export function needsPin(role: Role): boolean {
  return role !== 'student';
}

/** Whether the phone may have changed hands since the app was last in sight. */
export function isLongAbsence(leftAt: number, now: number): boolean {
  return Math.abs(now - leftAt) > SHORT_ABSENCE_MS;
}

export interface WrongTries {
  count: number;
  lastAt: number;
}

/** How long until another PIN may be tried. The wait doubles with each further wrong one. */
export function pinWaitMs({ count, lastAt }: WrongTries, now: number): number {
  if (count < FREE_TRIES) return 0;
  const waitMs = Math.min(FIRST_WAIT_MS * 2 ** (count - FREE_TRIES), LONGEST_WAIT_MS);
  // A clock that a flat battery has set back by years must not make the wait years long.
  return Math.max(0, waitMs - Math.abs(now - lastAt));
}
