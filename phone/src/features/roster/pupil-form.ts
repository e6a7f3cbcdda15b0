import { valueOfDigits } from '@clicker/core/roster/digits';
import { type RosterEntry, rosterEntrySchema } from '@clicker/core/rows/enrollment';
import { z } from 'zod';

export interface PupilForm {
  rosterName: string;
  rollNumber: string;
}

/** A Hindi or Urdu keypad types its own script's digits. */
function readRollNumber(typed: string): number | null {
  if (typed === '') return null;
  return /^\p{Nd}+$/u.test(typed) ? valueOfDigits(typed) : Number.NaN;
}

export function pupilFormSchema(classmates: RosterEntry[]): z.ZodType<RosterEntry, PupilForm> {
  return rosterEntrySchema.extend({
    rollNumber: z
      .string()
      .trim()
      .transform(readRollNumber)
      .pipe(rosterEntrySchema.shape.rollNumber)
      .refine((roll) => roll === null || classmates.every((other) => other.rollNumber !== roll), {
        params: { problem: 'rollNumberTaken' },
      }),
  });
}
